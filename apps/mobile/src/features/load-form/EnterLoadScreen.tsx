import type { LoadEntry, LoadRecord } from '@fuel-fleet/domain/loads';
import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useDriverOptions } from '../../components/use-driver-options.ts';
import { useCommand } from '../../data/api/use-command.ts';
import { useLoads } from '../../data/queries/loads.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import type { Account } from '../../data/session/account.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { uploadOriginals } from '../../data/uploads/upload-originals.ts';
import { getValidationMessage } from '../../i18n/error-messages.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { SelectField } from '../../ui/SelectField.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { createEmptyFormValues, createLoadFormSchema } from './load-form-schema.ts';
import { LoadFormLayout } from './LoadFormLayout.tsx';
import { RecentRoutes } from './RouteFields.tsx';

/** How many of the fleet's newest loads supply the chosen driver's recent routes and truck. */
const RECENT_FLEET_LOAD_COUNT = 300;

async function sendLoadEntry(account: Account, entry: LoadEntry): Promise<LoadRecord> {
  await uploadOriginals(account, entry.photoPaths);
  return account.api.sendRequest('POST', '/loads', { body: entry });
}

/** A broker's form for a load that its driver could not log. */
export function EnterLoadScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const account = useAccount();
  const referenceData = useReferenceData();
  const driverOptions = useDriverOptions();
  const fleetLoads = useLoads({ limit: RECENT_FLEET_LOAD_COUNT }) ?? [];
  const [loadId] = useState(() => generateUuid());
  const enterLoad = useCommand((_api, entry: LoadEntry) => sendLoadEntry(account, { ...entry, id: loadId }));

  const { form, submission } = useSubmittableForm({
    schema: createLoadFormSchema(referenceData, () => account.clock.getNow()),
    defaultValues: createEmptyFormValues('', referenceData.trucks, [], account.clock.getNow()),
    submitValues: enterLoad.mutateAsync,
    onSuccess({ bolNumber }) {
      showToast(t('approvals.entry.saved', { bolNumber }));
      navigation.goBack();
    },
  });
  const driverField = useController({ control: form.control, name: 'driverId' });
  const recentLoads = fleetLoads.filter((load) => load.driverId === driverField.field.value);
  const lastTruckId = recentLoads.find((load) => referenceData.trucks.get(load.truckId)?.active)?.truckId;
  const { getFieldState, resetField } = form;

  // The truck follows the chosen driver until the broker picks one.
  useEffect(() => {
    if (lastTruckId !== undefined && !getFieldState('truckId').isDirty) {
      resetField('truckId', { defaultValue: lastTruckId });
    }
  }, [getFieldState, lastTruckId, resetField]);

  return (
    <LoadFormLayout
      title={t('approvals.entry.title')}
      submitLabel={t('loads.form.save')}
      loadId={loadId}
      form={form}
      submission={submission}
      recentLoads={recentLoads}
    >
      <StatusBanner offlineMessage={t('status.offlineCommand')} />
      <SelectField
        label={t('common.role.driver')}
        options={driverOptions}
        emptyMessage={t('approvals.entry.noDrivers')}
        value={driverField.field.value}
        error={getValidationMessage(t, driverField.fieldState.error?.message)}
        onChange={driverField.field.onChange}
      />
      <RecentRoutes form={form} recentLoads={recentLoads} />
    </LoadFormLayout>
  );
}
