import Big from 'big.js';
import { roundToCents, sumMoney, type Decimal, type Money } from './money.ts';
import { PROVINCE_PRESETS, type Province } from './provinces.ts';

const GST_RATE: Decimal = '0.05';

interface SalesTax {
  kind: 'hst' | 'gst' | 'qst' | 'pst';
  rate: Decimal;
}

export interface SalesTaxLine extends SalesTax {
  amount: Money;
}

export interface InvoiceAmounts {
  subtotal: Money;
  taxLines: SalesTaxLine[];
  total: Money;
}

/** The provinces whose own sales tax the seller is registered to collect. */
export type PstRates = Partial<Record<Province, Decimal>>;

function listSalesTaxes(province: Province, pstRates: PstRates): SalesTax[] {
  const { taxKind, hstRate } = PROVINCE_PRESETS[province];
  if (taxKind === 'gst_qst') {
    return [
      { kind: 'gst', rate: GST_RATE },
      { kind: 'qst', rate: Big(hstRate).minus(GST_RATE).toFixed() },
    ];
  }
  const federalTax = { kind: taxKind, rate: hstRate };
  const pstRate = pstRates[province];
  return pstRate === undefined ? [federalTax] : [federalTax, { kind: 'pst', rate: pstRate }];
}

/** Each tax is rounded on its own, because each is remitted on its own. */
export function calculateInvoiceAmounts(subtotal: Money, province: Province, pstRates: PstRates): InvoiceAmounts {
  const taxLines = listSalesTaxes(province, pstRates).map((tax) => ({
    ...tax,
    amount: roundToCents(Big(subtotal).times(tax.rate)),
  }));
  return { subtotal, taxLines, total: sumMoney([subtotal, ...taxLines.map((line) => line.amount)]) };
}
