import type { LocalDate } from './calendar.ts';
import { findEffectiveVersion, type EffectiveDated } from './effective-dates.ts';
import type { Decimal } from './money.ts';
import type { TaxKind } from './provinces.ts';

/** The organisation's tax rate from the week that starts on `effectiveFrom`. */
export interface TaxRateRecord extends EffectiveDated {
  type: 'tax_rate';
  id: string;
  orgId: string;
  hstRate: Decimal;
  taxKind: TaxKind;
}

/** A driver's registration from the week that starts on `effectiveFrom`. */
export interface DriverTaxSettingRecord extends EffectiveDated {
  type: 'driver_tax_setting';
  id: string;
  orgId: string;
  driverId: string;
  hstRegistered: boolean;
  hstNumber: string | null;
  isZeroRated: boolean;
}

export interface TaxHistory {
  taxRates: readonly TaxRateRecord[];
  driverTaxSettings: readonly DriverTaxSettingRecord[];
}

export interface WeeklyTax {
  hstRegistered: boolean;
  /** "0" for a zero-rated driver. */
  hstRate: Decimal;
  hstNumber: string | null;
  isZeroRated: boolean;
  taxKind: TaxKind;
}

export function getTaxRate(taxRates: readonly TaxRateRecord[], weekStart: LocalDate): TaxRateRecord {
  const taxRate = findEffectiveVersion(taxRates, weekStart);
  if (taxRate === undefined) {
    throw new Error(`No tax rate is effective at weekStart=${weekStart}`);
  }
  return taxRate;
}

export function getWeeklyTax(history: TaxHistory, driverId: string, weekStart: LocalDate): WeeklyTax {
  const { hstRate, taxKind } = getTaxRate(history.taxRates, weekStart);
  const settings = history.driverTaxSettings.filter((setting) => setting.driverId === driverId);
  const {
    hstRegistered = false,
    hstNumber = null,
    isZeroRated = false,
  } = findEffectiveVersion(settings, weekStart) ?? {};
  return { hstRegistered, hstNumber, isZeroRated, taxKind, hstRate: isZeroRated ? '0' : hstRate };
}
