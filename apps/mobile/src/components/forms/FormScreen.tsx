import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { FormContent } from '../../ui/FormContent.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ErrorBanner } from '../ErrorState.tsx';
import { StatusBanner } from '../StatusBanner.tsx';
import type { Submission } from './use-submittable-form.ts';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  submission: Submission;
  /** True for a form that saves to the outbox. Otherwise the offline banner says that saving needs a connection. */
  worksOffline?: boolean;
  /** True for a form that needs no subscription. */
  worksReadOnly?: boolean;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The frame of a signed-in form: Cancel, status, fields, and a submit button that stays enabled. */
export function FormScreen({
  title,
  submitLabel,
  submitVariant,
  submission,
  worksOffline,
  worksReadOnly,
  headerAction,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={title} isForm action={headerAction} />}
      footer={
        <>
          <ErrorBanner error={submission.submitError} />
          <Button
            label={submitLabel}
            variant={submitVariant}
            isBusy={submission.isSubmitting}
            onPress={submission.submitForm}
          />
        </>
      }
    >
      <FormContent submitCount={submission.submitCount}>
        <StatusBanner
          offlineMessage={worksOffline ? undefined : t('status.offlineCommand')}
          offlineIdleMessage={t('status.offlineForm')}
          worksReadOnly={worksReadOnly}
        />
        {children}
      </FormContent>
    </Screen>
  );
}
