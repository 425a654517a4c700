import { addAccessorialAddOns, type AccessorialAmounts } from '@fuel-fleet/domain/accessorials';
import { moneyInputSchema } from '@fuel-fleet/domain/number-input';
import { calculateLoadPay, type PayBreakdown } from '@fuel-fleet/domain/pay';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getAccessorialLabel } from '../../components/accessorial-label.ts';
import { useSubmittableForm, type Submission } from '../../components/forms/use-submittable-form.ts';
import type { LoadView } from '../../data/queries/loads.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useToast } from '../../ui/Toast.tsx';
import { useSendDecision } from './use-send-decision.ts';

const approvalFormSchema = z.object({ accessorialAmounts: z.array(moneyInputSchema.nullable()) });
type ApprovalValues = z.infer<typeof approvalFormSchema>;
export type ApprovalFormHandle = UseFormReturn<z.input<typeof approvalFormSchema>, unknown, ApprovalValues>;

interface ApprovalForm {
  form: ApprovalFormHandle;
  submission: Submission;
  /** Includes the prices that are valid so far. Undefined when the route has no rate. */
  pay: PayBreakdown | undefined;
}

/** The form whose fields are the prices of a load's accessorials, and whose submission approves the load. */
export function useApprovalForm(load: LoadView, onApproved: () => void): ApprovalForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showToast = useToast();
  const sendDecision = useSendDecision(load);

  function calculatePay(amounts: AccessorialAmounts): PayBreakdown | undefined {
    const terms =
      load.pay && addAccessorialAddOns(load.pay, load.accessorials, amounts, (claim) => getAccessorialLabel(t, claim));
    return terms && calculateLoadPay(terms, load.litres);
  }

  const { form, submission } = useSubmittableForm({
    schema: approvalFormSchema,
    defaultValues: { accessorialAmounts: load.accessorials.map(() => '') },
    // A rejection also closes the screen, and must not ask about the prices.
    guardsUnsavedChanges: false,
    submitValues: ({ accessorialAmounts }) =>
      sendDecision('approve', { accessorialAmounts, expectedPayAmount: calculatePay(accessorialAmounts)?.payAmount }),
    onSuccess({ bolNumber, payAmount }) {
      showToast(t('approvals.review.approved', { bolNumber, pay: payAmount && formatter.formatMoney(payAmount) }));
      onApproved();
    },
  });

  const typedAmounts = useWatch({ control: form.control, name: 'accessorialAmounts' });
  const validAmounts = typedAmounts.map((text) => moneyInputSchema.safeParse(text).data ?? null);
  return { form, submission, pay: calculatePay(validAmounts) };
}
