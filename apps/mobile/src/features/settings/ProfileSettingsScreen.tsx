import { memberInputSchema } from '@fuel-fleet/domain/members';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { formatEmailAddress } from '../../i18n/format-email-address.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Column } from '../../ui/layout.tsx';

const formSchema = memberInputSchema.pick({ fullName: true, phone: true });

export function ProfileSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { fullName, phone, email } = useReferenceData().currentUser;
  const { form, submission } = useCommandForm({
    schema: formSchema,
    defaultValues: { fullName, phone: phone ?? '' },
    sendCommand: (api, body) => api.sendRequest('PATCH', '/account', { body }),
    successMessage: t('accounts.settings.profileSaved'),
  });
  return (
    <FormScreen title={t('accounts.settings.profile')} submitLabel={t('common.save')} submission={submission}>
      <Column align="center">
        <Avatar fullName={form.watch('fullName')} size={88} />
      </Column>
      <FormTextField
        form={form}
        name="fullName"
        nextName="phone"
        label={t('accounts.fields.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="phone"
        label={t('accounts.fields.phone')}
        hint={t('accounts.settings.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <Banner icon={Mail} title={t('accounts.settings.signInAddress')} message={formatEmailAddress(email)} />
    </FormScreen>
  );
}
