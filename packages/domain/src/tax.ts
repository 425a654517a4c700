import { z } from 'zod';
import type { LocalDate } from './calendar.ts';
import { findEffectiveVersion, type EffectiveDated } from './effective-dates.ts';
import { allowBlank, weekStartSchema } from './fields.ts';
import { shiftDecimalPoint, type Decimal } from './money.ts';
import { createNumberInputSchema } from './number-input.ts';
import { taxKindSchema, type TaxKind } from './provinces.ts';

const BUSINESS_NUMBER_LENGTH = 9;
const TAX_PERCENTAGE_DECIMALS = 3;

function passesLuhnCheck(digits: string): boolean {
  const terms = [...digits].reverse().map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2));
  return terms.reduce((sum, term) => sum + (term > 9 ? term - 9 : term), 0) % 10 === 0;
}

/** A business number, `RT` and an account number: "123456782RT0001". Ignores case, spaces and hyphens. */
export const hstNumberSchema = z
  .string('REQUIRED')
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .pipe(
    z
      .string()
      .regex(/^\d{9}RT\d{4}$/, { error: 'HST_NUMBER_FORMAT', abort: true })
      .refine((hstNumber) => passesLuhnCheck(hstNumber.slice(0, BUSINESS_NUMBER_LENGTH)), 'HST_NUMBER_CHECKSUM'),
  );

/** A fraction below 1: "0.13" is 13%. */
export const hstRateSchema = z.string('REQUIRED').regex(/^0(\.\d{1,5})?$/, 'TAX_RATE_INVALID');

/** The form field for a tax rate: a typed percentage in, a fraction out. A comma can only mark decimals here. */
export const taxPercentageInputSchema = z
  .string()
  .transform((text) => text.replace('%', '').replace(',', '.'))
  .pipe(createNumberInputSchema(TAX_PERCENTAGE_DECIMALS))
  .transform((percentage) => shiftDecimalPoint(percentage, -2))
  .pipe(hstRateSchema);

export const taxRateInputSchema = z.object({
  hstRate: hstRateSchema,
  /** Defaults to the kind that is effective in the week of `effectiveFrom`. */
  taxKind: taxKindSchema.optional(),
  /** Defaults to the current week. */
  effectiveFrom: weekStartSchema.nullish(),
});
export type TaxRateInput = z.infer<typeof taxRateInputSchema>;

/** `hstNumber` and `isZeroRated` are dropped unless `hstRegistered` is true. */
export const driverTaxSettingInputSchema = z
  .discriminatedUnion(
    'hstRegistered',
    [
      z.object({ hstRegistered: z.literal(false), effectiveFrom: weekStartSchema.nullish() }),
      z.object({
        hstRegistered: z.literal(true),
        hstNumber: allowBlank(hstNumberSchema),
        isZeroRated: z.boolean().default(false),
        effectiveFrom: weekStartSchema.nullish(),
      }),
    ],
    'REQUIRED',
  )
  .transform((input) => ({ hstNumber: null, isZeroRated: false, ...input }));
export type DriverTaxSettingInput = z.infer<typeof driverTaxSettingInputSchema>;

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
