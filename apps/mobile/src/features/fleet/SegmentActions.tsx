import type { ImportKind } from '@fuel-fleet/domain/imports';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListExport } from '../../components/use-list-export.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button, TextButton } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { FloatingButton } from '../../ui/FloatingButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { isRole, SEGMENT_ICONS, SEGMENT_IMPORT_KINDS, type Segment } from './segments.ts';

function useAddButton(segment: Segment): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: t(`fleet.segment.${segment}.add`),
    onPress: () =>
      isRole(segment)
        ? navigation.navigate('Invite', { role: segment })
        : navigation.navigate('FleetRecordForm', { type: segment }),
  };
}

export function FloatingAddButton({ segment }: { segment: Segment }): ReactNode {
  return <FloatingButton {...useAddButton(segment)} />;
}

export function EmptySegment({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addButton = useAddButton(segment);
  const kind = SEGMENT_IMPORT_KINDS[segment];
  return (
    <EmptyState
      icon={SEGMENT_ICONS[segment]}
      title={t(`fleet.segment.${segment}.emptyTitle`)}
      message={t(`fleet.segment.${segment}.emptyMessage`)}
    >
      <Button icon={Plus} {...addButton} />
      {kind && (
        <Button
          variant="secondary"
          icon={FileUp}
          label={t('imports.importSpreadsheet')}
          onPress={() => navigation.navigate('Import', { kind })}
        />
      )}
    </EmptyState>
  );
}

export function SpreadsheetActions({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { exportList, isExporting } = useListExport(kind);
  return (
    <Row gap="xl" justify="flex-end" canWrap>
      <TextButton
        isCompact
        icon={FileUp}
        label={t('imports.import')}
        onPress={() => navigation.navigate('Import', { kind })}
      />
      <TextButton isCompact icon={Share} label={t('imports.export')} isDisabled={isExporting} onPress={exportList} />
    </Row>
  );
}
