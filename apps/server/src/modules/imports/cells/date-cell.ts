import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { localDateSchema } from '@fuel-fleet/domain/fields';
import { normalizeSearchText } from '@fuel-fleet/domain/text-search';
import { z } from 'zod';

type DateOrder = 'day_first' | 'month_first';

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

/** A number above 12 is a day. Returns undefined when `texts` show neither order, or both. */
function findDateOrder(texts: string[]): DateOrder | undefined {
  const matches = texts.map((text) => /^(\d{1,2})[ ./-](\d{1,2})[ ./-]\d{4}/.exec(text));
  const hasDayFirst = matches.some((match) => Number(match?.[1]) > 12);
  const hasMonthFirst = matches.some((match) => Number(match?.[2]) > 12);
  if (hasDayFirst === hasMonthFirst) {
    return undefined;
  }
  return hasDayFirst ? 'day_first' : 'month_first';
}

/** Orders a date's parts as year, month and day. Returns undefined when more than one order is possible. */
function orderDateParts(text: string, columnOrder: DateOrder | undefined): string | undefined {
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
  const order = Number(first) === Number(second) ? 'day_first' : (findDateOrder([text]) ?? columnOrder);
  if (order === undefined || third.length !== 4) {
    return undefined;
  }
  return order === 'day_first' ? buildDateText(third, second, first) : buildDateText(third, first, second);
}

/** `columnTexts` holds every cell of the column: a 15/02/2027 among them shows that 05/04/2027 is in April. */
export function createDateCellSchema(columnTexts: string[]): z.ZodType<LocalDate, string> {
  const columnOrder = findDateOrder(columnTexts);
  return z
    .string()
    .transform((text) => orderDateParts(text, columnOrder))
    .pipe(z.string('DATE_AMBIGUOUS'))
    .pipe(localDateSchema);
}
