import Big from 'big.js';

/** An exact decimal such as "0.012345". */
export type Decimal = string;

/** A dollar amount with exactly two decimals, such as "1510.00". */
export type Money = string;

export const ZERO_MONEY: Money = '0.00';

/** Rounds half away from zero. Rounding before `toFixed` keeps "-0.00" from appearing. */
export function roundToCents(amount: Big | Decimal): Money {
  return Big(amount).round(2, Big.roundHalfUp).toFixed(2);
}

export function sumMoney(amounts: readonly Money[]): Money {
  return roundToCents(amounts.reduce((sum, amount) => sum.plus(amount), Big(0)));
}

export function subtractMoney(minuend: Money, subtrahend: Money): Money {
  return roundToCents(Big(minuend).minus(subtrahend));
}

export function negateMoney(amount: Money): Money {
  return subtractMoney(ZERO_MONEY, amount);
}

export function isNegativeAmount(amount: Decimal): boolean {
  return Big(amount).lt(0);
}

export function isZeroAmount(amount: Decimal): boolean {
  return Big(amount).eq(0);
}

export function areAmountsEqual(first: Decimal, second: Decimal): boolean {
  return Big(first).eq(second);
}

/** Multiplies by 10^`exponent`: 2 converts dollars to cents, or a fraction to a percentage. */
export function shiftDecimalPoint(amount: Decimal, exponent: number): Decimal {
  return Big(amount).times(`1e${exponent}`).toFixed();
}

/** Litres have two decimals, which binary floats do not add exactly. */
export function sumLitres(items: readonly { litres: number }[]): number {
  return items.reduce((sum, item) => sum.plus(item.litres), Big(0)).toNumber();
}
