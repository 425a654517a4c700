import type { IncomeFilter } from '@fuel-fleet/domain/insights';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDocumentExport } from '../../components/use-document-export.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { useColors } from '../../ui/theme.ts';

interface CsvExportButtonProps {
  path: string;
  filter: IncomeFilter;
  /** The start of the file's name. */
  title: string;
}

export function CsvExportButton({ path, filter, title }: CsvExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { mutate: exportDocument, isPending } = useDocumentExport();
  if (isPending) {
    return <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />;
  }
  const name = t('insights.exportName', {
    title,
    firstDate: filter.firstWeekStart,
    lastDate: getWeekEnd(filter.lastWeekStart),
  });
  return (
    <IconButton
      icon={Share}
      label={t('insights.export')}
      onPress={() => exportDocument({ path, query: filter, name, extension: 'csv', destination: 'share_sheet' })}
    />
  );
}
