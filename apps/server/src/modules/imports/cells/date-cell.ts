import { localDateSchema } from '@fuel-fleet/domain/fields';
import { normalizeSearchText } from '@fuel-fleet/domain/text-search';
import { z } from 'zod';

/** English and French, in full or abbreviated. */
const MONTH_PATTERNS = [
  /^jan/,
  /^fe[bv]/,
  /^mar/,
  /^a[pv]r/,
  /^ma[yi]/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|aou)/,
  /^sep/,
  /^oct/,
  /^nov/,
  /^dec/,
];

function buildDateText(year: string, month: string | number, day: string): string {
  return `${year.length === 2 ? `20${year}` : year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function findMonthNumber(name: string): number | undefined {
  const index = MONTH_PATTERNS.findIndex((pattern) => pattern.test(name));
  return index < 0 ? undefined : index + 1;
}

/** Orders a date's parts as year, month and day. Returns undefined when more than one order is possible. */
function orderDateParts(text: string): string | undefined {
  const parts = normalizeSearchText(text)
    .replace(/[t ]\d{1,2}:\d{2}.*$/, '')
    .replace(/(?<=\d)(st|nd|rd|th|er)\b/, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .split(/[ ,./-]+/);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) {
    return text;
  }
  const firstAsMonth = findMonthNumber(first);
  const secondAsMonth = findMonthNumber(second);
  if (/^\d{4}$/.test(first)) {
    return buildDateText(first, secondAsMonth ?? second, third);
  }
  if (firstAsMonth !== undefined) {
    return buildDateText(third, firstAsMonth, second);
  }
  if (secondAsMonth !== undefined) {
    return buildDateText(third, secondAsMonth, first);
  }
  if (third.length !== 4) {
    return undefined;
  }
  if (Number(first) > 12 || Number(first) === Number(second)) {
    return buildDateText(third, second, first);
  }
  return Number(second) > 12 ? buildDateText(third, first, second) : undefined;
}

export const dateCellSchema = z
  .string()
  .transform(orderDateParts)
  .pipe(z.string('DATE_AMBIGUOUS'))
  .pipe(localDateSchema);
