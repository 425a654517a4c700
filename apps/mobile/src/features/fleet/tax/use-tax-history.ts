import type { TaxHistory } from '@fuel-fleet/domain/tax';
import { useRecords } from '../../../data/queries/records.ts';

/** Returns undefined until a tax rate has been read. Every organisation has one from its creation. */
export function useTaxHistory(): TaxHistory | undefined {
  const taxRates = useRecords('tax_rate');
  const driverTaxSettings = useRecords('driver_tax_setting');
  return taxRates?.length && driverTaxSettings ? { taxRates, driverTaxSettings } : undefined;
}
