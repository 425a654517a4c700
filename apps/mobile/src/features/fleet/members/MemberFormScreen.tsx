import { memberInputSchema } from '@fuel-fleet/domain/members';
import type { UserRecord } from '@fuel-fleet/domain/users';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { FormScreen } from '../../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../../components/forms/use-command-form.ts';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { getValidationMessage } from '../../../i18n/error-messages.ts';
import type { RouteProps } from '../../../routes/routes.ts';
import { MissingRecordScreen } from '../MissingRecordScreen.tsx';
import { MemberZonesField } from './MemberZonesField.tsx';

function MemberForm({ member }: { member: UserRecord }): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = useCommandForm({
    schema: memberInputSchema,
    defaultValues: { fullName: member.fullName, phone: member.phone ?? '', zoneIds: member.zoneIds },
    sendCommand: (api, body) => api.sendRequest('PATCH', `/users/${member.id}`, { body }),
    successMessage: t('fleet.member.saved'),
  });
  const zoneIds = useController({ control: form.control, name: 'zoneIds' });

  return (
    <FormScreen title={t('fleet.member.editTitle')} submitLabel={t('common.save')} submission={submission}>
      <FormTextField
        form={form}
        name="fullName"
        nextName="phone"
        label={t('fleet.member.fullName')}
        autoCapitalize="words"
      />
      <FormTextField form={form} name="phone" label={t('fleet.member.phoneOptional')} inputMode="tel" />
      <MemberZonesField
        zoneIds={zoneIds.field.value}
        onChange={zoneIds.field.onChange}
        error={getValidationMessage(t, zoneIds.fieldState.error?.message)}
      />
    </FormScreen>
  );
}

export function MemberFormScreen({ route }: RouteProps<'MemberForm'>): ReactNode {
  const { t } = useTranslation();
  const member = useReferenceData().users.get(route.params.userId);
  return member ? <MemberForm member={member} /> : <MissingRecordScreen title={t('fleet.member.editTitle')} />;
}
