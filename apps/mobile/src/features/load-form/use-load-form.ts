import { getLocalDate } from '@fuel-fleet/domain/calendar';
import { pickLoadInput, type LoadInput } from '@fuel-fleet/domain/loads';
import { estimateLoadPay, type PayBreakdown } from '@fuel-fleet/domain/pay';
import { buildRouteKey } from '@fuel-fleet/domain/rates';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { firstValueFrom } from 'rxjs';
import { useSubmittableForm, type Submission } from '../../components/forms/use-submittable-form.ts';
import { deleteLoadDraft, type LoadFormValues } from '../../data/mutations/load-draft.ts';
import { observeRecords } from '../../data/queries/records.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { useToast } from '../../ui/Toast.tsx';
import { createLoadFormSchema, type LoadFormHandle } from './load-form-schema.ts';

interface LoadFormOptions {
  loadId: string;
  defaultValues: LoadFormValues;
  /** A new load has a draft, so leaving its form loses nothing. */
  isNew: boolean;
  /** The last write of the draft failed, so leaving would lose input after all. */
  isDraftStale?: boolean;
}

/** The driver's load form. It saves to the outbox, shows the estimated pay and closes the screen. */
export function useLoadForm({ loadId, defaultValues, isNew, isDraftStale = false }: LoadFormOptions): {
  form: LoadFormHandle;
  submission: Submission;
} {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { clock, database, drafts, outbox } = useAccount();
  const referenceData = useReferenceData();
  const schema = useMemo(() => createLoadFormSchema(referenceData, () => clock.getNow()), [referenceData, clock]);

  async function saveLoad(input: LoadInput): Promise<PayBreakdown | undefined> {
    const rates = await firstValueFrom(observeRecords(database, 'rate', buildRouteKey(input)));
    await outbox.saveRecord('load', loadId, pickLoadInput(input));
    if (isNew) {
      // The load is saved whether or not this succeeds, and `findUnsavedLoadDraft` ignores the draft of a saved load.
      await deleteLoadDraft(drafts).catch(() => undefined);
    }
    return estimateLoadPay(rates, getLocalDate(input.loadedAt, referenceData.organisation.timeZone), input.litres);
  }

  return useSubmittableForm({
    schema,
    defaultValues,
    guardsUnsavedChanges: !isNew || isDraftStale,
    submitValues: saveLoad,
    onSuccess(pay) {
      showToast(t('loads.form.saved', { pay: pay ? formatter.formatMoney(pay.payAmount) : t('loads.rateNotSet') }));
      navigation.goBack();
    },
  });
}
