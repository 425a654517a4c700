import { reasonedDecisionSchema } from '@fuel-fleet/domain/approvals';
import type { LoadRecord } from '@fuel-fleet/domain/loads';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { useSendDecision } from './use-send-decision.ts';

/** Keeps a BOL number on one line when the sheet's title wraps. */
const NO_BREAK_HYPHEN = '\u2011';

const reasonFormSchema = reasonedDecisionSchema.pick({ reason: true });

const DECISIONS = {
  reject: { variant: 'danger', icon: X, reasonKeys: ['photo', 'litres', 'bolNumber', 'route', 'duplicate'] },
  reopen: { variant: 'secondary', icon: Undo, reasonKeys: ['mistake', 'rate', 'details'] },
} as const;

interface CommonReasonsProps {
  reasons: string[];
  selectedReason: string;
  onSelect: (reason: string) => void;
}

function CommonReasons({ reasons, selectedReason, onSelect }: CommonReasonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('approvals.commonReasons')}>
      <ListCard>
        {reasons.map((reason) => {
          const isSelected = reason === selectedReason;
          return (
            <Touchable key={reason} role="radio" aria-checked={isSelected} onPress={() => onSelect(reason)}>
              <ListRow
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : undefined}
                title={reason}
              />
            </Touchable>
          );
        })}
      </ListCard>
    </View>
  );
}

interface ReasonedDecisionButtonProps {
  decision: keyof typeof DECISIONS;
  load: LoadRecord;
  onDecided?: () => void;
}

/** A button that asks for a reason in a sheet, then sends the decision. Closing the sheet keeps the typed reason. */
export function ReasonedDecisionButton({ decision, load, onDecided }: ReasonedDecisionButtonProps): ReactNode {
  const { variant, icon, reasonKeys } = DECISIONS[decision];
  const { bolNumber } = load;
  const { t } = useTranslation();
  const showToast = useToast();
  const sendDecision = useSendDecision(load);
  const [isOpen, setIsOpen] = useState(false);
  const { form, submission } = useSubmittableForm({
    schema: reasonFormSchema,
    defaultValues: { reason: '' },
    guardsUnsavedChanges: false,
    submitValues: (values) => sendDecision(decision, values),
    onSuccess() {
      setIsOpen(false);
      showToast(t(`approvals.${decision}.done`, { bolNumber }));
      onDecided?.();
    },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <>
      <Button variant={variant} icon={icon} label={t(`approvals.${decision}.action`)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t(`approvals.${decision}.title`, { bolNumber: bolNumber.replaceAll('-', NO_BREAK_HYPHEN) })}
          onClose={() => setIsOpen(false)}
          footer={
            <>
              <ErrorBanner error={submission.submitError} />
              <Button
                variant={decision === 'reject' ? 'danger' : 'primary'}
                label={t(`approvals.${decision}.confirm`)}
                isBusy={submission.isSubmitting}
                onPress={submission.submitForm}
              />
            </>
          }
        >
          <FormTextField
            form={form}
            name="reason"
            label={t('approvals.reason')}
            placeholder={t('approvals.reasonPlaceholder')}
            hint={t('approvals.reasonHint')}
            multiline
          />
          <CommonReasons
            reasons={reasonKeys.map((key) => t(`approvals.commonReason.${key}`))}
            selectedReason={reason}
            onSelect={(selectedReason) => form.setValue('reason', selectedReason, { shouldValidate: true })}
          />
        </Sheet>
      )}
    </>
  );
}
