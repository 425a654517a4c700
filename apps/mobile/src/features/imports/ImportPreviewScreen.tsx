import type { ImportPreviewRow, ImportResult, ImportRowError } from '@fuel-fleet/domain/imports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { TruncationNote } from '../../components/TruncationNote.tsx';
import { useErrorToast } from '../../components/use-error-toast.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { useServices } from '../../services/services-context.ts';
import { Button, TextButton } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { IMPORT_STEP_COUNT, ImportStepScreen } from './ImportStepScreen.tsx';
import { PendingImport } from './PendingImport.tsx';
import { ChangedRow, describeRowError, RefusedRow } from './PreviewRows.tsx';
import { PreviewSummary } from './PreviewSummary.tsx';
import { useImportCommand, useImportPreview } from './use-import.ts';

type RowOutcome = ImportPreviewRow | ImportRowError;

/** One row of a grid has several outcomes, so the row number is not a key. */
function addKeys(outcomes: RowOutcome[]): { key: string; outcome: RowOutcome }[] {
  return outcomes.map((outcome, index) => ({ key: String(index), outcome }));
}

function ShareErrorsButton({ errors }: { errors: ImportRowError[] }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const showErrorToast = useErrorToast();

  function shareErrors(): void {
    const descriptions = errors.map((error) => describeRowError(t, error));
    const text = descriptions.map(({ location, cause }) => `${location}\n${cause}`).join('\n\n');
    shareSheet.shareText(text).catch(showErrorToast);
  }

  return (
    <TextButton
      isCompact
      label={t('common.share')}
      accessibilityLabel={t('imports.preview.shareRefused')}
      onPress={shareErrors}
    />
  );
}

function PreviewList({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const { previewRows, errors, createdCount, updatedCount, unchangedCount, refusedCount } = result;
  const changeGroups = (['update', 'create'] as const).map((action) => ({
    key: action,
    title: t(`imports.preview.${action}`),
    items: addKeys(previewRows.filter((row) => row.action === action)),
  }));
  const refusedGroup = {
    key: 'refused',
    title: t('imports.preview.refused'),
    action: <ShareErrorsButton errors={errors} />,
    items: addKeys(errors),
  };
  const emptyState =
    unchangedCount > 0
      ? ({ icon: CircleCheck, tone: 'success', name: 'upToDate' } as const)
      : ({ icon: FileSpreadsheet, tone: 'neutral', name: 'noRows' } as const);
  return (
    <GroupedList
      groups={[refusedGroup, ...changeGroups]}
      getItemKey={(item) => item.key}
      renderItem={({ outcome }) =>
        'action' in outcome ? <ChangedRow row={outcome} /> : <RefusedRow error={outcome} />
      }
      header={
        <>
          <StatusBanner offlineMessage={t('imports.offline')} />
          {previewRows.length + errors.length > 0 && <PreviewSummary result={result} />}
        </>
      }
      footer={
        <TruncationNote
          listedCount={previewRows.length + errors.length}
          totalCount={createdCount + updatedCount + refusedCount}
        />
      }
      empty={
        <EmptyState
          icon={emptyState.icon}
          tone={emptyState.tone}
          title={t(`imports.preview.${emptyState.name}Title`)}
          message={t(`imports.preview.${emptyState.name}Message`)}
        />
      }
    />
  );
}

export function ImportPreviewScreen({ navigation, route: { params } }: RouteProps<'ImportPreview'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const query = useImportPreview(params);
  const command = useImportCommand(params);

  function applyImport(): void {
    command.mutate(undefined, {
      onSuccess({ createdCount, updatedCount }) {
        showToast(t('imports.preview.applied', { createdCount, updatedCount }));
        navigation.pop(IMPORT_STEP_COUNT);
      },
    });
  }

  function renderFooter({ createdCount, updatedCount, unchangedCount, refusedCount }: ImportResult): ReactNode {
    const count = createdCount + updatedCount;
    if (count === 0 && refusedCount === 0 && unchangedCount > 0) {
      return <Button label={t('common.done')} onPress={() => navigation.pop(IMPORT_STEP_COUNT)} />;
    }
    if (count === 0) {
      return <Button variant="secondary" label={t('imports.preview.backToColumns')} onPress={navigation.goBack} />;
    }
    return (
      <>
        <ErrorBanner error={command.error} />
        <Button label={t('imports.preview.apply', { count })} isBusy={command.isPending} onPress={applyImport} />
      </>
    );
  }

  return (
    <ImportStepScreen title={t('imports.preview.title')} stepNumber={3} footer={query.data && renderFooter(query.data)}>
      {query.data === undefined ? <PendingImport query={query} /> : <PreviewList result={query.data} />}
    </ImportStepScreen>
  );
}
