import { editAlertSchema, type AlertInput, type AlertRecord } from '@fuel-fleet/domain/alerts';
import { addMilliseconds, HOUR_MS } from '@fuel-fleet/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useCommand } from '../../data/api/use-command.ts';
import { useAccount } from '../../data/session/session-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { useToast } from '../../ui/Toast.tsx';
import { AlertContentFields } from './AlertContentFields.tsx';
import { AlertExpiryField } from './AlertExpiryField.tsx';
import { AlertGate } from './AlertGate.tsx';
import { AlertZoneField } from './AlertZoneField.tsx';

type AlertContent = Omit<AlertInput, 'expiresAt'>;

const DEFAULT_PRESET_HOURS = 4;
const BLANK_CONTENT: AlertContent = { alertType: 'rack_down', title: '', body: '', zoneIds: [] };

interface NewAlertFormProps {
  initialContent: AlertContent;
  onPublished: (alert: AlertRecord) => void;
}

function NewAlertForm({ initialContent, onPublished }: NewAlertFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useAccount();
  const showToast = useToast();
  const [id] = useState(() => generateUuid());
  const [expiresAt] = useState(() => addMilliseconds(clock.getNow(), DEFAULT_PRESET_HOURS * HOUR_MS));
  const { alertType, title, body, zoneIds } = initialContent;

  const publishCommand = useCommand((api, input: AlertInput) =>
    api.sendRequest<AlertRecord>('POST', '/alerts', { body: { ...input, id } }),
  );
  const { form, submission } = useSubmittableForm({
    schema: editAlertSchema,
    defaultValues: { alertType, title, body, zoneIds, expiresAt },
    submitValues: (input) => publishCommand.mutateAsync(input),
    onSuccess(alert) {
      showToast(t('alerts.editor.publishedToast'));
      onPublished(alert);
    },
  });

  return (
    <FormScreen title={t('alerts.newAlert')} submitLabel={t('alerts.editor.publish')} submission={submission}>
      <AlertContentFields form={form} />
      <AlertZoneField form={form} />
      <AlertExpiryField form={form} initialPresetHours={DEFAULT_PRESET_HOURS} />
    </FormScreen>
  );
}

export function NewAlertScreen({ navigation, route }: RouteProps<'NewAlert'>): ReactNode {
  const { t } = useTranslation();
  if (route.params === undefined) {
    return <NewAlertForm initialContent={BLANK_CONTENT} onPublished={() => navigation.goBack()} />;
  }
  return (
    <AlertGate
      alertId={route.params.sourceAlertId}
      title={t('alerts.newAlert')}
      renderScreen={(sourceAlert) => (
        <NewAlertForm
          initialContent={sourceAlert}
          onPublished={(alert) => navigation.popTo('AlertDetail', { alertId: alert.id })}
        />
      )}
    />
  );
}
