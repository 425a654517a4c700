import { addDays, getLocalDate, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { Period } from '@fuel-fleet/domain/insights';
import { isNegativeAmount, isZeroAmount, shiftDecimalPoint, type Decimal, type Money } from '@fuel-fleet/domain/money';
import { formatNumberInput } from '@fuel-fleet/domain/number-input';
import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

const CURRENCY_OPTIONS = { style: 'currency', currency: 'CAD' } as const;
const NAME_TOKEN_OPTIONS: Record<string, Intl.DateTimeFormatOptions> = {
  LLL: { month: 'short' },
  LLLL: { month: 'long' },
  LLLLL: { month: 'narrow' },
  ccc: { weekday: 'short' },
  cccc: { weekday: 'long' },
  ccccc: { weekday: 'narrow' },
};
/** Matches a Luxon pattern's name tokens, and its quoted literals, whose letters are not tokens. */
const NAME_TOKEN_OR_LITERAL = /a|do|L{3,5}|c{3,5}|'[^']*'/g;

/** Formats values in the user's language and the organisation's time zone. Date patterns are in the catalogue. */
export class Formatter {
  private readonly t: TFunction;
  private readonly locale: string;
  private readonly timeZone: string;
  private readonly today: LocalDate;
  private readonly numberFormat: Intl.NumberFormat;
  private readonly moneyFormat: Intl.NumberFormat;
  private readonly wholeDollarFormat: Intl.NumberFormat;
  private readonly collator: Intl.Collator;

  constructor(t: TFunction, locale: string, timeZone: string, today: LocalDate) {
    this.t = t;
    this.locale = locale;
    this.timeZone = timeZone;
    this.today = today;
    this.numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
    this.moneyFormat = new Intl.NumberFormat(locale, {
      ...CURRENCY_OPTIONS,
      minimumFractionDigits: 2,
      maximumFractionDigits: 6,
    });
    this.wholeDollarFormat = new Intl.NumberFormat(locale, {
      ...CURRENCY_OPTIONS,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    this.collator = new Intl.Collator(locale, { numeric: true, sensitivity: 'base' });
  }

  /** "$1,510.00", "−$75.00", or a rate such as "$0.0055". A double holds these 15 digits or fewer exactly. */
  formatMoney(amount: Decimal): string {
    return this.moneyFormat.format(Number(amount)).replace('-', '−');
  }

  /** "+$150.00" */
  formatSignedMoney(amount: Money): string {
    return `${isNegativeAmount(amount) || isZeroAmount(amount) ? '' : '+'}${this.formatMoney(amount)}`;
  }

  /** "$84,310", for summaries that nobody pays from. */
  formatWholeDollars(amount: Decimal): string {
    // `|| 0` turns negative zero into zero.
    return this.wholeDollarFormat.format(Math.round(Number(amount)) || 0).replace('-', '−');
  }

  formatNumber(value: number): string {
    return this.numberFormat.format(value);
  }

  /** The text with which a number field is prefilled: "1510.00" or "1510,00". An absent value gives a blank field. */
  formatNumberInput(value: Decimal | number | null | undefined): string {
    const decimalSeparator = this.formatNumber(0.5).charAt(1);
    return formatNumberInput(String(value ?? ''), decimalSeparator);
  }

  /** The text with which a percentage field is prefilled: "0.14975" gives "14.975" or "14,975". */
  formatPercentageInput(fraction: Decimal): string {
    return this.formatNumber(Number(shiftDecimalPoint(fraction, 2)));
  }

  /** "950", "86.4k", "160k" or "5.9M". Hermes has no compact notation on iOS. */
  formatCompactNumber(value: number): string {
    const rounded = Number(value.toPrecision(3));
    const formatScaled = (divisor: number): string => this.formatNumber(rounded / divisor).replace('-', '−');
    if (Math.abs(rounded) >= 1e6) {
      return this.t('format.millions', { value: formatScaled(1e6) });
    }
    return Math.abs(rounded) >= 1e3 ? this.t('format.thousands', { value: formatScaled(1e3) }) : formatScaled(1);
  }

  /** "48,200 L" */
  formatLitres(litres: number): string {
    return this.t('format.litres', { value: this.formatNumber(litres) });
  }

  /** "0.13" gives "13%". */
  formatPercentage(fraction: Decimal): string {
    return this.t('format.percentage', { value: this.formatPercentageInput(fraction) });
  }

  /** "6:42 a.m." */
  formatTime(instant: Instant): string {
    return this.formatPattern(instant, this.t('format.timePattern'));
  }

  /** "Jan 8", with the year when it is not the current one. */
  formatDate(date: LocalDate): string {
    return this.formatPattern(
      date,
      this.t(this.isCurrentYear(date) ? 'format.datePattern' : 'format.dateWithYearPattern'),
    );
  }

  /** "Friday, Jan 8" */
  formatWeekdayAndDate(date: LocalDate): string {
    return this.t('format.weekdayAndDate', { weekday: this.formatPattern(date, 'cccc'), date: this.formatDate(date) });
  }

  /** "Today", "Yesterday", "Tomorrow" or "Friday, Jan 8" */
  formatRelativeDay(date: LocalDate): string {
    return this.findDayName(date) ?? capitalizeFirstLetter(this.formatWeekdayAndDate(date));
  }

  /** "Today, 6:42 a.m." or "Jan 5, 6:42 a.m." */
  formatDateTime(instant: Instant): string {
    const date = getLocalDate(instant, this.timeZone);
    return this.t('format.dateAndTime', {
      date: this.findDayName(date) ?? this.formatDate(date),
      time: this.formatTime(instant),
    });
  }

  /** "Jan 4 – 10" or "Dec 28 – Jan 3" */
  formatWeek(weekStart: LocalDate): string {
    const weekEnd = addDays(weekStart, 6);
    const isOneMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
    const start = this.formatPattern(weekStart, this.t(isOneMonth ? 'format.weekStartPattern' : 'format.datePattern'));
    const end = this.formatPattern(weekEnd, this.t(isOneMonth ? 'format.weekEndPattern' : 'format.datePattern'));
    return this.t(this.isCurrentYear(weekEnd) ? 'format.week' : 'format.weekWithYear', {
      start,
      end,
      year: weekEnd.slice(0, 4),
    });
  }

  /** "Nov 16, 2026 – Jan 10, 2027" */
  formatPeriod({ firstWeekStart, lastWeekStart }: Period): string {
    if (firstWeekStart === lastWeekStart) {
      return this.formatWeek(firstWeekStart);
    }
    const lastDate = addDays(lastWeekStart, 6);
    const isOneYear = firstWeekStart.slice(0, 4) === lastDate.slice(0, 4);
    return this.t('format.week', {
      start: this.formatPattern(
        firstWeekStart,
        this.t(isOneYear ? 'format.datePattern' : 'format.dateWithYearPattern'),
      ),
      end: this.formatPattern(lastDate, this.t('format.dateWithYearPattern')),
    });
  }

  /**
   * Formats a date, an instant or a time of day with a Luxon pattern. Names are substituted first, because Luxon reads
   * them from `formatToParts`, where Hermes on iOS finds no standalone month or weekday and cuts "a.m." to "a".
   */
  formatPattern(isoText: string, pattern: string): string {
    const dateTime = DateTime.fromISO(isoText, { zone: this.timeZone, locale: this.locale });
    return dateTime.toFormat(
      pattern.replace(NAME_TOKEN_OR_LITERAL, (match) =>
        match.startsWith("'") ? match : `'${this.formatNameToken(dateTime, match)}'`,
      ),
    );
  }

  /** "A, B and C". Hermes has no `Intl.ListFormat`. */
  formatList(items: string[]): string {
    const last = items.at(-1) ?? '';
    return items.length < 2 ? last : this.t('format.list', { first: items.slice(0, -1).join(', '), last });
  }

  /** Sorts a copy as people expect: without regard to case or accents, and with "9" before "10". */
  sortByName<Item>(items: Iterable<Item>, getName: (item: Item) => string): Item[] {
    return [...items].sort((first, second) => this.collator.compare(getName(first), getName(second)));
  }

  private formatNameToken(dateTime: DateTime, token: string): string {
    if (token === 'a') {
      return this.t(dateTime.hour < 12 ? 'format.beforeNoon' : 'format.afterNoon');
    }
    if (token === 'do') {
      return dateTime.day === 1 ? this.t('format.firstDayOfMonth') : String(dateTime.day);
    }
    return dateTime.toLocaleString(NAME_TOKEN_OPTIONS[token]);
  }

  private isCurrentYear(date: LocalDate): boolean {
    return date.slice(0, 4) === this.today.slice(0, 4);
  }

  private findDayName(date: LocalDate): string | undefined {
    switch (date) {
      case addDays(this.today, -1):
        return this.t('format.yesterday');
      case this.today:
        return this.t('format.today');
      case addDays(this.today, 1):
        return this.t('format.tomorrow');
      default:
        return undefined;
    }
  }
}

/** For a heading that starts with a weekday or a month, whose French names are lower case. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts of a detail line: "Oakville · BL-20931 · 6:42 a.m." */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}
