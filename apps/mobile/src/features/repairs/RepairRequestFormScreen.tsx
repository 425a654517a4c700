import {
  repairRequestInputSchema,
  type RepairRequestInput,
  type RepairRequestRecord,
} from '@fuel-fleet/domain/repairs';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { FormSelectField, FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useFleetTruckOptions } from '../../components/use-fleet-truck-options.ts';
import { useCommand } from '../../data/api/use-command.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { TextButton } from '../../ui/Button.tsx';
import type { PickerOption } from '../../ui/PickerSheet.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { MechanicAppBanner } from './MechanicAppBanner.tsx';
import { RepairRequestGate } from './RepairRequestGate.tsx';

/** The active trucks and mechanics, and those that `request` already names. */
function useRepairOptions(request: RepairRequestRecord | undefined): Record<'trucks' | 'mechanics', PickerOption[]> {
  const formatter = useFormatter();
  const { users } = useReferenceData();
  const truckOptions = useFleetTruckOptions((truck) => truck.active || truck.id === request?.truckId);
  const mechanicOptions = [...users.values()]
    .filter((user) => user.role === 'mechanic' && (user.active || user.id === request?.mechanicId))
    .map(({ id, fullName }) => ({ value: id, label: fullName }));
  return {
    trucks: truckOptions,
    mechanics: formatter.sortByName(mechanicOptions, (option) => option.label),
  };
}

function RepairRequestForm({ request }: { request?: RepairRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { trucks, mechanics } = useRepairOptions(request);
  const [newId] = useState(() => generateUuid());
  const command = useCommand((api, body: RepairRequestInput) =>
    request === undefined
      ? api.sendRequest<RepairRequestRecord>('POST', '/repair-requests', { body: { ...body, newId } })
      : api.sendRequest<RepairRequestRecord>('PUT', `/repair-requests/${request.id}`, { body }),
  );
  const { form, submission } = useSubmittableForm({
    schema: repairRequestInputSchema,
    defaultValues: {
      truckId: request?.truckId ?? '',
      description: request?.description ?? '',
      mechanicId: request?.mechanicId ?? '',
    },
    submitValues: (values) => command.mutateAsync(values),
    onSuccess(savedRequest) {
      showToast(t('chat.repairs.form.saved'));
      if (request === undefined) {
        navigation.replace('RepairRequest', { requestId: savedRequest.id });
      } else {
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      title={t(request === undefined ? 'chat.repairs.form.newTitle' : 'chat.repairs.form.editTitle')}
      submitLabel={t('chat.repairs.form.submit')}
      submission={submission}
    >
      <FormSelectField
        form={form}
        name="truckId"
        label={t('chat.repairs.truck')}
        options={trucks}
        emptyMessage={t('chat.repairs.form.noTrucks')}
      />
      <FormTextField
        form={form}
        name="description"
        label={t('chat.repairs.description')}
        placeholder={t('chat.repairs.form.descriptionPlaceholder')}
        multiline
      />
      <FormSelectField
        form={form}
        name="mechanicId"
        label={t('chat.repairs.mechanic')}
        options={[...mechanics, { value: '', label: t('chat.repairs.unassigned') }]}
      />
      {mechanics.length === 0 && (
        <TextButton
          icon={UserPlus}
          label={t('chat.repairs.form.inviteMechanic')}
          onPress={() => navigation.navigate('Invite', { role: 'mechanic' })}
        />
      )}
      <MechanicAppBanner />
    </FormScreen>
  );
}

export function RepairRequestFormScreen({ route }: RouteProps<'RepairRequestForm'>): ReactNode {
  if (route.params === undefined) {
    return <RepairRequestForm />;
  }
  return (
    <RepairRequestGate
      requestId={route.params.requestId}
      renderScreen={(request) => <RepairRequestForm request={request} />}
    />
  );
}
