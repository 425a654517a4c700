import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDocumentExport, type DocumentExport } from './use-document-export.ts';
import { IconTile, type IconComponent } from '../ui/Icon.tsx';
import { ListRow } from '../ui/ListRow.tsx';
import { useColors } from '../ui/theme.ts';

interface ExportRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  request: DocumentExport;
}

export function ExportRow({ icon, title, subtitle, request }: ExportRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { mutate: exportDocument, isPending } = useDocumentExport();

  /** The row stays a button during the export, so a screen reader keeps its focus. */
  function startExport(): void {
    if (!isPending) {
      exportDocument(request);
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      trailing={isPending && <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />}
      hasChevron={!isPending}
      onPress={startExport}
    />
  );
}
