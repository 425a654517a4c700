import type { DocumentExportQuery } from '@fuel-fleet/domain/documents';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDocumentExport } from '../../components/use-document-export.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { useColors } from '../../ui/theme.ts';

interface AuditExportButtonProps {
  /** The name of the driver, truck or fleet, for the archive's name. */
  subjectName: string;
  query?: DocumentExportQuery;
}

export function AuditExportButton({ subjectName, query }: AuditExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const documentExport = useDocumentExport();
  const name = t('documents.export.fileName', { name: subjectName, date: useToday() });
  if (documentExport.isPending) {
    return (
      <ActivityIndicator aria-label={t('documents.export.preparing')} color={colors.primary} style={styles.progress} />
    );
  }
  return (
    <IconButton
      icon={Share}
      label={t('documents.export.action')}
      onPress={() =>
        documentExport.mutate({ path: '/documents/export', query, name, extension: 'zip', destination: 'share_sheet' })
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: { width: 44 },
});
