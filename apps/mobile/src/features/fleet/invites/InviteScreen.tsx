import { inviteInputSchema, type InviteInput, type InviteRecord } from '@fuel-fleet/domain/invites';
import type { Role } from '@fuel-fleet/domain/users';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { FormScreen } from '../../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../../components/forms/use-submittable-form.ts';
import { useCommand } from '../../../data/api/use-command.ts';
import type { RouteProps } from '../../../routes/routes.ts';
import { ListCard } from '../../../ui/Card.tsx';
import { IconTile } from '../../../ui/Icon.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { SegmentedControl } from '../../../ui/SegmentedControl.tsx';
import { useToast } from '../../../ui/Toast.tsx';
import { FleetItemRow } from '../FleetItemRow.tsx';
import { SEGMENT_ICONS } from '../segments.ts';
import { usePendingInviteItems } from '../use-fleet-items.ts';

const ROLES: Role[] = ['driver', 'mechanic', 'broker'];

function PendingInvites({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  const items = (usePendingInviteItems() ?? []).filter((item) => item.segment === role);
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('fleet.invite.pending')} />
      <ListCard>
        {items.map((item) => (
          <FleetItemRow key={item.record.id} item={item} />
        ))}
      </ListCard>
    </>
  );
}

export function InviteScreen({ route, navigation }: RouteProps<'Invite'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [newId] = useState(() => generateUuid());
  const command = useCommand((api, input: InviteInput) =>
    api.sendRequest<InviteRecord>('POST', '/invites', { body: { ...input, newId } }),
  );
  const { form, submission } = useSubmittableForm({
    schema: inviteInputSchema,
    defaultValues: { role: route.params?.role ?? 'driver', label: '' },
    submitValues: (values) => command.mutateAsync(values),
    onSuccess(invite) {
      showToast(t('fleet.invite.created'));
      navigation.replace('InviteDetail', { inviteId: invite.id });
    },
  });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormScreen title={t('fleet.invite.title')} submitLabel={t('fleet.invite.create')} submission={submission}>
      <SegmentedControl
        label={t('fleet.invite.role')}
        options={ROLES.map((value) => ({ value, label: t(`common.role.${value}`) }))}
        value={role}
        onChange={(value) => form.setValue('role', value)}
      />
      <ListCard>
        <ListRow
          leading={<IconTile icon={SEGMENT_ICONS[role]} />}
          title={t('fleet.invite.access')}
          subtitle={t(`fleet.invite.roleDescription.${role}`)}
        />
      </ListCard>
      <FormTextField
        form={form}
        name="label"
        label={t('fleet.invite.label')}
        hint={t('fleet.invite.labelHint')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
      <PendingInvites role={role} />
    </FormScreen>
  );
}
