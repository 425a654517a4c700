import Big from 'big.js';
import { z } from 'zod';
import { moneySchema } from './fields.ts';
import type { Decimal } from './money.ts';

export type NumberInputError = 'REQUIRED' | 'NUMBER_INVALID' | 'NUMBER_AMBIGUOUS' | 'NUMBER_TOO_PRECISE';

export type NumberInputResult = { value: Decimal; error?: undefined } | { value?: undefined; error: NumberInputError };

/** Each pattern captures the integer part and the optional fraction. The first match wins. */
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 30,000.5
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 30 000,5
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/, // 30.000,5
  /^(\d+)(?:[.,](\d*))?$/, // 30000,5
  /^()[.,](\d+)$/, // .5
];

/**
 * One separator before exactly three digits can mark thousands or decimals. A comma normally marks thousands, unless
 * the field takes three decimals. A period normally marks decimals, unless the field cannot take three.
 */
function isAmbiguousNumber(text: string, maxDecimals: number): boolean {
  const separator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1];
  return separator === (maxDecimals >= 3 ? ',' : '.');
}

/** Parses a non-negative number typed in English or French Canadian style. */
export function parseNumberInput(input: string, maxDecimals: number): NumberInputResult {
  const text = input
    .trim()
    .replace(/^\$|\$$/, '')
    .trim();
  if (text === '') {
    return { error: 'REQUIRED' };
  }
  if (isAmbiguousNumber(text, maxDecimals)) {
    return { error: 'NUMBER_AMBIGUOUS' };
  }
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(text)).find((result) => result !== null);
  if (match === undefined) {
    return { error: 'NUMBER_INVALID' };
  }
  const [, integerPart = '', fractionPart = ''] = match;
  const value = Big(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
  if (!value.round(maxDecimals).eq(value)) {
    return { error: 'NUMBER_TOO_PRECISE' };
  }
  return { value: value.toFixed() };
}

/**
 * The text with which a number field is prefilled, which `parseNumberInput` reads back as `value`. It has no grouping,
 * and "1,125", which could be thousands, becomes "1,1250".
 */
export function formatNumberInput(value: Decimal, decimalSeparator: string): string {
  const decimalCount = value.split('.')[1]?.length ?? 0;
  const text = value.replace('.', decimalSeparator);
  return isAmbiguousNumber(text, decimalCount) ? `${text}0` : text;
}

/** A form field that turns typed text into a decimal string. Pipe it into the API schema of the value. */
export function createNumberInputSchema(maxDecimals: number): z.ZodType<Decimal, string> {
  return z.string().transform((input, context) => {
    const result = parseNumberInput(input, maxDecimals);
    if (result.error !== undefined) {
      context.addIssue({ code: 'custom', message: result.error });
      return z.NEVER;
    }
    return result.value;
  });
}

/** A form field for dollars and cents. */
export const moneyInputSchema = createNumberInputSchema(2).pipe(moneySchema);
