import type { ImportLayout, ImportMapping } from '@fuel-fleet/domain/imports';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { EqualColumns } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SelectField } from '../../ui/SelectField.tsx';

export type TableSelection = Pick<ImportMapping, 'sheetName' | 'headerRowNumber'>;

interface FileCardProps {
  fileName: string;
  layout: ImportLayout;
  onSelectTable: (selection: TableSelection) => void;
}

/** Names the file, and lets the user correct which sheet and header row are read. */
export function FileCard({ fileName, layout, onSelectTable }: FileCardProps): ReactNode {
  const { t } = useTranslation();
  const { sheetName, sheetNames, headerRowNumber, leadingRows } = layout;
  const rowOptions = leadingRows.map(({ rowNumber, text }) => ({
    value: String(rowNumber),
    label: t('imports.row', { number: rowNumber }),
    detail: text,
  }));
  return (
    <>
      <ListCard>
        <ListRow leading={<IconTile icon={FileSpreadsheet} tone="success" />} title={fileName} />
      </ListCard>
      <EqualColumns>
        {sheetNames.length > 1 && (
          <SelectField
            label={t('imports.mapping.sheet')}
            value={sheetName ?? ''}
            options={sheetNames.map((name) => ({ value: name, label: name }))}
            onChange={(name) => onSelectTable({ sheetName: name })}
          />
        )}
        <SelectField
          label={t('imports.mapping.headerRow')}
          value={String(headerRowNumber)}
          options={[{ value: '0', label: t('imports.mapping.noHeaderRow') }, ...rowOptions]}
          onChange={(value) => onSelectTable({ sheetName, headerRowNumber: Number(value) })}
        />
      </EqualColumns>
    </>
  );
}
