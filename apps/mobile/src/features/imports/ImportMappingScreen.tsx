import { IMPORT_FIELDS, isRateImportKind, listUnmappedFields, type ImportResult } from '@fuel-fleet/domain/imports';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useToday } from '../../data/queries/current-time.ts';
import { useAppNavigation, type RouteProps, type Routes } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { FormContent } from '../../ui/FormContent.tsx';
import { ColumnList } from './ColumnList.tsx';
import { ConstantFields, MissingColumnBanner, RateFields } from './ConstantFields.tsx';
import { FileCard, type TableSelection } from './FileCard.tsx';
import { ImportStepScreen } from './ImportStepScreen.tsx';
import { createMappingFormSchema, requiresColumn } from './mapping-form.ts';
import { PendingImport } from './PendingImport.tsx';
import { useImportPreview } from './use-import.ts';

type MappingFormProps = Routes['ImportMapping'] & {
  /** The dry run with the mapping that the server detected. */
  result: ImportResult;
  onSelectTable: (selection: TableSelection) => void;
};

function MappingForm({ kind, file, result: { layout, errors }, onSelectTable }: MappingFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { sheetName, headerRowNumber, columns } = layout;
  const lacksUnit = errors.some(({ code }) => code === 'UNIT_MISSING' || code === 'CURRENCY_AMBIGUOUS');
  const blankConstants = Object.fromEntries(IMPORT_FIELDS[kind].required.map((field) => [field, '']));
  const { form, submission } = useSubmittableForm({
    schema: createMappingFormSchema(kind),
    defaultValues: {
      targets: columns.map((column) => column.target),
      constants: { ...blankConstants, effectiveFrom: today },
      unit: lacksUnit ? '' : 'from_file',
    },
    submitValues: (mapping) => Promise.resolve({ ...mapping, sheetName, headerRowNumber }),
    onSuccess: (mapping) => navigation.navigate('ImportPreview', { kind, file, mapping }),
  });
  const { field: targets } = useController({ control: form.control, name: 'targets' });
  const unmappedFields = listUnmappedFields(kind, targets.value);
  const missingColumnField = unmappedFields.find(requiresColumn);

  return (
    <ImportStepScreen
      title={t('imports.mapping.title')}
      stepNumber={2}
      footer={
        <>
          {missingColumnField && <MissingColumnBanner field={missingColumnField} />}
          <Button label={t('imports.mapping.preview')} onPress={submission.submitForm} />
        </>
      }
    >
      <FormContent submitCount={submission.submitCount}>
        <StatusBanner offlineMessage={t('status.offlineCommand')} />
        <FileCard fileName={file.name} layout={layout} onSelectTable={onSelectTable} />
        <ConstantFields form={form} fields={unmappedFields.filter((field) => !requiresColumn(field))} />
        {isRateImportKind(kind) && <RateFields form={form} hasDateColumn={targets.value.includes('effectiveFrom')} />}
        <ColumnList kind={kind} columns={columns} targets={targets.value} onChange={targets.onChange} />
      </FormContent>
    </ImportStepScreen>
  );
}

export function ImportMappingScreen({ route: { params } }: RouteProps<'ImportMapping'>): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<TableSelection>({});
  const query = useImportPreview({ ...params, mapping: selection });
  if (query.data === undefined) {
    return (
      <ImportStepScreen title={t('imports.mapping.title')} stepNumber={2}>
        <PendingImport query={query} />
      </ImportStepScreen>
    );
  }
  return <MappingForm key={JSON.stringify(selection)} {...params} result={query.data} onSelectTable={setSelection} />;
}
