import { shiftDecimalPoint } from '@fuel-fleet/domain/money';

/** "4.5E-02", a spreadsheet's scientific format, gives "0.045". Other text is returned as it is. */
export function expandExponent(text: string): string {
  const [, mantissa, exponent] = /^(\d(?:[.,]\d+)?)e([+-]\d{1,2})$/i.exec(text) ?? [];
  return mantissa === undefined ? text : shiftDecimalPoint(mantissa.replace(',', '.'), Number(exponent));
}
