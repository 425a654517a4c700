import { EMAIL_CODE_VALIDITY_MINUTES } from '@fuel-fleet/domain/auth';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { usePasswordFieldProps } from '../../components/forms/credential-fields.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { formatEmailAddress } from '../../i18n/format-email-address.ts';
import { Button } from '../../ui/Button.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import type { IdentityCheck, IdentityValues } from './use-identity-check.ts';

interface FormProps<Values extends IdentityValues> {
  form: UseFormReturn<Values, unknown, FieldValues>;
}

function CodeFields<Values extends IdentityValues>({ form }: FormProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { email } = useReferenceData().currentUser;
  const name = 'emailCode' as Path<Values>;
  const codeRequest = useMutation({
    mutationFn: () => api.sendRequest('POST', '/auth/magic-link', { body: { email, purpose: 'confirmation' } }),
    onSuccess: () => form.setFocus(name),
  });
  const emailText = formatEmailAddress(email);
  const isSent = codeRequest.isSuccess;
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={Mail}
        label={t(isSent ? 'accounts.emailCode.resend' : 'privacy.identity.sendCode')}
        isBusy={codeRequest.isPending}
        onPress={codeRequest.mutate}
      />
      <ErrorBanner error={codeRequest.error} />
      <FormTextField
        form={form}
        name={name}
        label={t('accounts.fields.emailCode')}
        hint={
          isSent
            ? t('privacy.identity.codeSent', { email: emailText, minuteCount: EMAIL_CODE_VALIDITY_MINUTES })
            : t('privacy.identity.codeUnsent', { email: emailText })
        }
        isFigure
        inputMode="numeric"
        autoComplete="one-time-code"
      />
    </>
  );
}

interface IdentityFieldsProps<Values extends IdentityValues> extends FormProps<Values> {
  identityCheck: IdentityCheck;
  submitForm: () => void;
}

/** Asks for the password or an e-mailed code. These are the last fields of their form. */
export function IdentityFields<Values extends IdentityValues>(props: IdentityFieldsProps<Values>): ReactNode {
  const { form, identityCheck, submitForm } = props;
  const { t } = useTranslation();
  const passwordProps = usePasswordFieldProps('current-password', submitForm);
  return (
    <>
      <SectionHeader title={t('privacy.identity.title')} />
      {identityCheck.hasPassword && (
        <SegmentedControl
          label={t('privacy.identity.title')}
          options={[
            { value: 'password', label: t('privacy.identity.withPassword') },
            { value: 'emailCode', label: t('privacy.identity.withCode') },
          ]}
          value={identityCheck.method}
          onChange={identityCheck.setMethod}
        />
      )}
      {identityCheck.method === 'password' ? (
        <FormTextField
          form={form}
          name={'password' as Path<Values>}
          {...passwordProps}
          label={t('privacy.identity.currentPassword')}
        />
      ) : (
        <CodeFields form={form} />
      )}
    </>
  );
}
