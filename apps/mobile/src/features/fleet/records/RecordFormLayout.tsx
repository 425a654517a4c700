import { FLEET_RESOURCE_PATHS, type FleetRecord } from '@fuel-fleet/domain/fleet';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormScreen } from '../../../components/forms/FormScreen.tsx';
import { useCommandButton } from '../../../components/use-command-button.ts';
import type { ApiClient } from '../../../data/api/api-client.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { EqualColumns } from '../../../ui/layout.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { getRecordName } from '../record-names.ts';
import type { RecordEditor } from './use-record-form.ts';

function RecordActions({ record }: { record: FleetRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = getRecordName(t, record);
  const path = `${FLEET_RESOURCE_PATHS[record.type]}/${record.id}`;

  const archiveExplanation = { icon: Archive, message: t('fleet.record.archiveMessage') };
  const archiveCommand = {
    sendCommand: (api: ApiClient) => api.sendRequest('POST', `${path}/archive`),
    successMessage: t('fleet.record.archived', { name }),
    onSuccess: () => navigation.goBack(),
  };
  const archiveButton = useCommandButton({
    ...archiveCommand,
    confirmation: {
      ...archiveExplanation,
      title: t('fleet.record.archiveTitle', { name }),
      confirmLabel: t('fleet.record.archive'),
    },
  });
  const archiveInsteadButton = useCommandButton({
    ...archiveCommand,
    confirmation: {
      ...archiveExplanation,
      title: t('fleet.record.inUseTitle', { name }),
      confirmLabel: t('fleet.record.archiveInstead'),
    },
  });
  const restoreButton = useCommandButton({
    sendCommand: (api) => api.sendRequest('POST', `${path}/restore`),
    successMessage: t('fleet.record.restored', { name }),
  });
  const deleteButton = useCommandButton({
    confirmation: {
      title: t('fleet.record.deleteTitle', { name }),
      message: t(`fleet.record.deleteMessage.${record.type}`),
      confirmLabel: t('fleet.record.deleteConfirm'),
      isDestructive: true,
    },
    sendCommand: (api) => api.sendRequest('DELETE', path),
    successMessage: t('fleet.record.deleted', { name }),
    onSuccess: () => navigation.goBack(),
    errorHandlers: { RECORD_IN_USE: archiveInsteadButton.onPress },
  });

  return (
    <View style={styles.actions}>
      <EqualColumns>
        {record.active ? (
          <Button
            isCompact
            variant="neutral"
            icon={Archive}
            label={t('fleet.record.archive')}
            onPress={archiveButton.onPress}
            isBusy={archiveButton.isBusy || archiveInsteadButton.isBusy}
          />
        ) : (
          <Button
            isCompact
            variant="secondary"
            icon={ArchiveRestore}
            label={t('fleet.record.restore')}
            {...restoreButton}
          />
        )}
        <Button isCompact variant="danger" icon={Trash} label={t('common.delete')} {...deleteButton} />
      </EqualColumns>
    </View>
  );
}

export function RecordFormLayout({ editor, children }: { editor: RecordEditor; children: ReactNode }): ReactNode {
  const { type, record, submission, submitAndAddAnother } = editor;
  const { t } = useTranslation();
  return (
    <FormScreen
      title={record ? t(`fleet.record.editTitle.${type}`) : t(`fleet.segment.${type}.add`)}
      submitLabel={t('common.save')}
      submission={submission}
    >
      {record?.active === false && (
        <Banner icon={Archive} title={t('fleet.archived')} message={t('fleet.record.archivedNotice')} />
      )}
      {children}
      {record ? (
        <RecordActions record={record} />
      ) : (
        <Button
          isCompact
          variant="secondary"
          label={t('fleet.record.saveAndAddAnother')}
          isDisabled={submission.isSubmitting}
          onPress={submitAndAddAnother}
          style={styles.actions}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.md },
});
