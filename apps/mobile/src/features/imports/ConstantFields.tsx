import type { ImportField } from '@fuel-fleet/domain/imports';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormSelectField, FormTextField } from '../../components/forms/FormFields.tsx';
import { useRecordOptions } from '../../components/use-record-options.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { Banner } from '../../ui/Banner.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { MAX_FOOTER_FONT_SCALE } from '../../ui/tokens.ts';
import { UNIT_CHOICES, type MappingFormHandle } from './mapping-form.ts';

export function MissingColumnBanner({ field }: { field: ImportField }): ReactNode {
  const { t } = useTranslation();
  const title = t('imports.mapping.missingColumn', { field: t(`imports.field.${field}`) });
  return <Banner tone="warning" icon={TriangleAlert} title={title} maxFontScale={MAX_FOOTER_FONT_SCALE} />;
}

/** Asks for one value for all rows, for each of the required `fields` that has no column. */
export function ConstantFields({ form, fields }: { form: MappingFormHandle; fields: ImportField[] }): ReactNode {
  const { t } = useTranslation();
  const terminalOptions = useRecordOptions(useReferenceData().terminals);

  function renderField(field: ImportField): ReactNode {
    const name = `constants.${field}` as const;
    const label = t('imports.mapping.constant', { field: t(`imports.field.${field}`) });
    if (field === 'terminal') {
      return <FormSelectField key={field} form={form} name={name} label={label} options={terminalOptions} />;
    }
    return (
      <FormTextField
        key={field}
        form={form}
        name={name}
        label={label}
        inputMode={field === 'amount' || field === 'capacityLitres' ? 'decimal' : 'text'}
        autoCapitalize="words"
        enterKeyHint="done"
      />
    );
  }

  return (
    fields.length > 0 && (
      <>
        <SectionHeader title={t('imports.mapping.missing')} />
        {fields.map(renderField)}
      </>
    )
  );
}

export function RateFields({ form, hasDateColumn }: { form: MappingFormHandle; hasDateColumn: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormSelectField
        form={form}
        name="unit"
        label={t('imports.mapping.unitLabel')}
        hint={t('imports.mapping.unitHint')}
        options={UNIT_CHOICES.map((value) => ({ value, label: t(`imports.mapping.unit.${value}`) }))}
      />
      {!hasDateColumn && (
        <FormDateField
          form={form}
          name="constants.effectiveFrom"
          mode="date"
          label={t('imports.mapping.startLabel')}
          hint={t('imports.mapping.startHint')}
        />
      )}
    </>
  );
}
