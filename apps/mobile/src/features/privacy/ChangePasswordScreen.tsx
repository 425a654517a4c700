import { newPasswordSchema } from '@fuel-fleet/domain/auth';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePasswordFieldProps } from '../../components/forms/credential-fields.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import { Banner } from '../../ui/Banner.tsx';
import { IdentityFields } from './IdentityFields.tsx';
import { EMPTY_IDENTITY_VALUES, useIdentityCheck } from './use-identity-check.ts';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const identityCheck = useIdentityCheck();
  const { form, submission } = useCommandForm({
    schema: z.object({ newPassword: newPasswordSchema, ...identityCheck.fieldSchemas }),
    defaultValues: { newPassword: '', ...EMPTY_IDENTITY_VALUES },
    sendCommand: (api, body) => api.sendRequest('POST', '/auth/password', { body }),
    successMessage: t('privacy.password.saved'),
  });
  const passwordProps = usePasswordFieldProps('new-password', () => form.setFocus(identityCheck.method));
  return (
    <FormScreen
      title={t(identityCheck.hasPassword ? 'privacy.password.changeTitle' : 'privacy.password.setTitle')}
      submitLabel={t('privacy.password.submit')}
      submission={submission}
      worksReadOnly
    >
      <FormTextField
        form={form}
        name="newPassword"
        {...passwordProps}
        label={t('accounts.fields.newPassword')}
        enterKeyHint="next"
        submitBehavior="submit"
      />
      <IdentityFields form={form} identityCheck={identityCheck} submitForm={submission.submitForm} />
      <Banner
        icon={Smartphone}
        title={t('privacy.password.otherDevices')}
        message={t('privacy.password.otherDevicesMessage')}
      />
    </FormScreen>
  );
}
