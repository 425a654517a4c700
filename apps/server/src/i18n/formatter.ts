import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { LOCALES, type Language } from '@fuel-fleet/domain/language';
import type { Decimal } from '@fuel-fleet/domain/money';
import { DateTime } from 'luxon';
import { COMMON_MESSAGES } from './common.messages.ts';

export interface Formatter {
  /** Keeps up to six decimals, for a rate per litre. */
  formatMoney: (amount: Decimal) => string;
  /** `rate` is a fraction: '0.13' is 13%. */
  formatPercentage: (rate: Decimal) => string;
  formatLitres: (litres: number) => string;
  formatDate: (date: LocalDate) => string;
  formatDateRange: (firstDate: LocalDate, lastDate: LocalDate) => string;
  /** `pattern` is a Luxon format string. */
  formatDateWithPattern: (date: LocalDate, pattern: string) => string;
  /** `time` is 'HH:mm'. */
  formatTime: (time: string) => string;
}

/** Dates and times are already wall-clock values, so they are read and written in UTC. */
function createFormatter(language: Language): Formatter {
  const locale = LOCALES[language];
  const { firstDayOfMonth, timePattern } = COMMON_MESSAGES[language];
  const moneyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'CAD', maximumFractionDigits: 6 });
  const percentageFormat = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 6 });
  const numberFormat = new Intl.NumberFormat(locale);
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });

  function formatIsoText(isoText: string, pattern: string): string {
    return DateTime.fromISO(isoText, { zone: 'utc', locale }).toFormat(pattern);
  }

  /** `Intl` writes neither the French ordinal "1er" nor a no-break space between a day and its month. */
  function refineDayOfMonth(dateText: string): string {
    return dateText.replace(/\b1\b/, firstDayOfMonth).replace(/\b(\d\w*) /, '$1\u00a0');
  }

  function formatDate(date: LocalDate): string {
    return refineDayOfMonth(dateFormat.format(new Date(date)));
  }

  return {
    formatMoney: (amount) => moneyFormat.format(Number(amount)).replace('-', '−'),
    formatPercentage: (rate) => percentageFormat.format(Number(rate)),
    formatLitres: (litres) => `${numberFormat.format(litres)} L`,
    formatDate,
    formatDateRange: (firstDate, lastDate) => `${formatDate(firstDate)} – ${formatDate(lastDate)}`,
    formatDateWithPattern: (date, pattern) => refineDayOfMonth(formatIsoText(date, pattern)),
    formatTime: (time) => formatIsoText(time, timePattern),
  };
}

export const FORMATTERS: Record<Language, Formatter> = { en: createFormatter('en'), fr: createFormatter('fr') };
