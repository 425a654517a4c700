import { magicLinkRequestSchema } from '@fuel-fleet/domain/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { AuthFormScreen } from './AuthFormScreen.tsx';
import { useEmailFieldProps } from '../../components/forms/credential-fields.tsx';
import { useAuthentication } from './use-authentication.ts';

export function RequestCodeScreen({ route, navigation }: RouteProps<'RequestCode'>): ReactNode {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const { signedInUser, requestMagicLink } = useAuthentication();
  const emailProps = useEmailFieldProps();
  const { form, submission } = useSubmittableForm({
    schema: magicLinkRequestSchema,
    defaultValues: route.params,
    async submitValues(request) {
      await requestMagicLink(request);
      return request.email;
    },
    onSuccess: (email) => navigation.navigate(purpose === 'sign_in' ? 'EmailCode' : 'ResetPassword', { email }),
    guardsUnsavedChanges: false,
  });
  return (
    <AuthFormScreen
      title={t(`accounts.requestCode.${purpose}.title`)}
      message={t(`accounts.requestCode.${purpose}.message`)}
      submitLabel={t('accounts.requestCode.submit')}
      submission={submission}
    >
      <FormTextField
        form={form}
        name="email"
        {...emailProps}
        readOnly={signedInUser !== undefined}
        autoFocus={route.params.email === ''}
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
    </AuthFormScreen>
  );
}
