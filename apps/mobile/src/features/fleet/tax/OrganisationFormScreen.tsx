import { organisationInputSchema } from '@fuel-fleet/domain/organisation';
import { PROVINCE_PRESETS, provinceSchema, timeZoneSchema, type Province } from '@fuel-fleet/domain/provinces';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField, FormTextField } from '../../../components/forms/FormFields.tsx';
import { FormScreen } from '../../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../../components/forms/use-command-form.ts';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { SelectField } from '../../../ui/SelectField.tsx';

export function OrganisationFormScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, province, timeZone } = useReferenceData().organisation;
  const { form, submission } = useCommandForm({
    schema: organisationInputSchema,
    defaultValues: { name, province, timeZone },
    sendCommand: (api, body) => api.sendRequest('PATCH', '/organisation', { body }),
    successMessage: t('fleet.tax.organisationSaved'),
  });
  const { field: provinceField } = useController({ control: form.control, name: 'province' });
  const preset = PROVINCE_PRESETS[provinceField.value];
  const provinceHint = t('fleet.tax.provinceHint', {
    kind: t(`common.taxKind.${preset.taxKind}`),
    rate: formatter.formatPercentage(preset.hstRate),
  });

  function selectProvince(selectedProvince: Province): void {
    if (selectedProvince !== provinceField.value) {
      provinceField.onChange(selectedProvince);
      form.setValue('timeZone', PROVINCE_PRESETS[selectedProvince].timeZone);
    }
  }

  return (
    <FormScreen title={t('fleet.tax.editOrganisation')} submitLabel={t('common.save')} submission={submission}>
      <FormTextField
        form={form}
        name="name"
        label={t('fleet.tax.organisationName')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <SelectField
        label={t('fleet.tax.province')}
        hint={provinceField.value === province ? undefined : provinceHint}
        options={provinceSchema.options.map((value) => ({ value, label: t(`common.provinces.${value}`) }))}
        value={provinceField.value}
        onChange={selectProvince}
      />
      <FormSelectField
        form={form}
        name="timeZone"
        label={t('fleet.tax.timeZone')}
        hint={t('fleet.tax.timeZoneHint')}
        options={timeZoneSchema.options.map((value) => ({ value, label: t(`fleet.tax.timeZones.${value}`) }))}
      />
    </FormScreen>
  );
}
