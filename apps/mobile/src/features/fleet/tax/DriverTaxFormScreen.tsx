import { getWeekStart } from '@fuel-fleet/domain/calendar';
import { driverTaxSettingInputSchema, getTaxRate, getWeeklyTax, type TaxHistory } from '@fuel-fleet/domain/tax';
import type { UserRecord } from '@fuel-fleet/domain/users';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { FormScreen } from '../../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../../components/forms/use-command-form.ts';
import { SkeletonScreen } from '../../../components/SkeletonScreen.tsx';
import { useToday } from '../../../data/queries/current-time.ts';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import type { RouteProps } from '../../../routes/routes.ts';
import { ListCard } from '../../../ui/Card.tsx';
import { SwitchRow } from '../../../ui/ListRow.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { MissingRecordScreen } from '../MissingRecordScreen.tsx';
import { EffectiveWeekField } from './EffectiveWeekField.tsx';
import { useTaxHistory } from './use-tax-history.ts';

/** At this scale, the 15 characters of a tax number fit a width of 320 dp. */
const MAX_NUMBER_FONT_SCALE = 1.5;

function DriverTaxForm({ driver, history }: { driver: UserRecord; history: TaxHistory }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentWeekStart = getWeekStart(useToday());
  const currentTax = getWeeklyTax(history, driver.id, currentWeekStart);
  const { form, submission } = useCommandForm({
    schema: driverTaxSettingInputSchema,
    defaultValues: {
      hstRegistered: currentTax.hstRegistered,
      hstNumber: currentTax.hstNumber ?? '',
      isZeroRated: currentTax.isZeroRated,
      effectiveFrom: currentWeekStart,
    },
    sendCommand: (api, body) => api.sendRequest('PUT', `/users/${driver.id}/tax-settings`, { body }),
    successMessage: t('fleet.tax.driverSaved'),
  });
  const { field: registeredField } = useController({ control: form.control, name: 'hstRegistered' });
  const { field: zeroRatedField } = useController({ control: form.control, name: 'isZeroRated' });
  const { field: weekField } = useController({ control: form.control, name: 'effectiveFrom' });
  const weekStart = weekField.value ?? currentWeekStart;
  const { hstRate, taxKind } = getTaxRate(history.taxRates, weekStart);
  const kind = t(`common.taxKind.${taxKind}`);

  return (
    <FormScreen title={t('fleet.tax.driverTitle')} submitLabel={t('common.save')} submission={submission}>
      <SectionHeader title={driver.fullName} />
      <ListCard>
        <SwitchRow
          title={t('fleet.tax.registered', { kind })}
          subtitle={t('fleet.tax.registeredHint', { rate: formatter.formatPercentage(hstRate) })}
          value={registeredField.value}
          onChange={registeredField.onChange}
        />
        {registeredField.value && (
          <SwitchRow
            title={t('fleet.tax.zeroRated')}
            subtitle={t('fleet.tax.zeroRatedHint', { kind })}
            value={zeroRatedField.value ?? false}
            onChange={zeroRatedField.onChange}
          />
        )}
      </ListCard>
      {registeredField.value && (
        <FormTextField
          form={form}
          name="hstNumber"
          label={t('fleet.tax.number', { kind })}
          hint={t('fleet.tax.numberHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
          enterKeyHint="done"
        />
      )}
      <EffectiveWeekField
        weekStart={weekStart}
        versions={history.driverTaxSettings.filter((setting) => setting.driverId === driver.id)}
        onChange={weekField.onChange}
      />
    </FormScreen>
  );
}

export function DriverTaxFormScreen({ route }: RouteProps<'DriverTaxForm'>): ReactNode {
  const { t } = useTranslation();
  const driver = useReferenceData().users.get(route.params.userId);
  const history = useTaxHistory();
  if (driver === undefined) {
    return <MissingRecordScreen title={t('fleet.tax.driverTitle')} />;
  }
  if (history === undefined) {
    return <SkeletonScreen title={t('fleet.tax.driverTitle')} isForm />;
  }
  return <DriverTaxForm driver={driver} history={history} />;
}
