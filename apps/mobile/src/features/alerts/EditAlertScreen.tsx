import { editAlertSchema, type AlertRecord } from '@fuel-fleet/domain/alerts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { AlertContentFields } from './AlertContentFields.tsx';
import { AlertExpiryField } from './AlertExpiryField.tsx';
import { AlertGate } from './AlertGate.tsx';
import { AlertZoneField } from './AlertZoneField.tsx';

function EditAlertForm({ alert }: { alert: AlertRecord }): ReactNode {
  const { t } = useTranslation();
  const { id, alertType, title, body, zoneIds, expiresAt } = alert;

  const { form, submission } = useCommandForm({
    schema: editAlertSchema,
    defaultValues: { alertType, title, body, zoneIds, expiresAt, notifiesAgain: false },
    sendCommand: (api, input) => api.sendRequest('PUT', `/alerts/${id}`, { body: input }),
    successMessage: t('alerts.editor.savedToast'),
  });
  const { field: notifiesAgainField } = useController({ control: form.control, name: 'notifiesAgain' });

  return (
    <FormScreen title={t('alerts.editor.editTitle')} submitLabel={t('alerts.editor.save')} submission={submission}>
      <AlertContentFields form={form} />
      <AlertZoneField form={form} />
      <AlertExpiryField form={form} />
      <ListCard>
        <SwitchRow
          title={t('alerts.editor.notifyAgain')}
          subtitle={t('alerts.editor.notifyAgainHint')}
          value={notifiesAgainField.value ?? false}
          onChange={notifiesAgainField.onChange}
        />
      </ListCard>
    </FormScreen>
  );
}

export function EditAlertScreen({ route }: RouteProps<'EditAlert'>): ReactNode {
  const { t } = useTranslation();
  return (
    <AlertGate
      alertId={route.params.alertId}
      title={t('alerts.editor.editTitle')}
      renderScreen={(alert) => <EditAlertForm alert={alert} />}
    />
  );
}
