import {
  areTargetsConflicting,
  isRateImportKind,
  listImportFields,
  type ColumnTarget,
  type ImportColumn,
  type ImportKind,
} from '@fuel-fleet/domain/imports';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { Badge } from '../../ui/Badge.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { PickerSheet, type PickerOption } from '../../ui/PickerSheet.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';

const IGNORED = 'ignored';

interface ColumnListProps {
  kind: ImportKind;
  columns: ImportColumn[];
  targets: ColumnTarget[];
  onChange: (targets: ColumnTarget[]) => void;
}

function useTargetOptions(kind: ImportKind): PickerOption[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { terminals } = useReferenceData();
  const gridTerminals = formatter.sortByName(isRateImportKind(kind) ? terminals.values() : [], ({ name }) => name);
  return [
    ...listImportFields(kind).map((field) => ({ value: field, label: t(`imports.field.${field}`) })),
    ...gridTerminals.map(({ id, name, city }) => ({
      value: id,
      label: t('imports.fromTerminal', { terminal: name }),
      detail: city,
    })),
  ];
}

/** The file's columns, each with sample values and what it is imported as. */
export function ColumnList({ kind, columns, targets, onChange }: ColumnListProps): ReactNode {
  const { t } = useTranslation();
  const options = useTargetOptions(kind);
  const isNarrowLayout = useIsNarrowLayout();
  const [editedIndex, setEditedIndex] = useState<number>();

  function selectTarget(value: string): void {
    const target = value === IGNORED ? null : value;
    const compatibleTargets = targets.map((other) => (areTargetsConflicting(target, other) ? null : other));
    onChange(compatibleTargets.map((other, index) => (index === editedIndex ? target : other)));
    setEditedIndex(undefined);
  }

  function renderColumn({ name, sampleValues }: ImportColumn, index: number): ReactNode {
    const label = options.find((option) => option.value === targets[index])?.label;
    return (
      <ListRow
        key={index}
        title={name}
        subtitle={joinDetails(...sampleValues.slice(0, 2)) || t('imports.mapping.emptyColumn')}
        isStacked={isNarrowLayout}
        trailing={
          label === undefined ? (
            <Badge label={t('imports.mapping.ignored')} />
          ) : (
            <Badge tone="success" icon={Check} label={label} />
          )
        }
        onPress={() => setEditedIndex(index)}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('imports.mapping.columns')}
        detail={t('imports.mapping.matchedCount', { matched: targets.filter(Boolean).length, total: columns.length })}
      />
      <ListCard>{columns.map(renderColumn)}</ListCard>
      {editedIndex !== undefined && (
        <PickerSheet
          title={columns[editedIndex]?.name ?? ''}
          options={[{ value: IGNORED, label: t('imports.mapping.ignore') }, ...options]}
          selectedValues={[targets[editedIndex] ?? IGNORED]}
          onSelect={selectTarget}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
