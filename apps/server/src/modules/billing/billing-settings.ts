import { billingPlanSchema, type BillingPlan } from '@fuel-fleet/domain/billing';
import type { PstRates } from '@fuel-fleet/domain/sales-tax';
import { hstRateSchema } from '@fuel-fleet/domain/tax';
import { z } from 'zod';

const DEFAULT_PLANS: BillingPlan[] = [
  {
    id: 'fleet',
    name: 'Fleet',
    description: 'Unlimited drivers, trucks and loads',
    frenchDescription: 'Chauffeurs, camions et voyages illimités',
    monthlyPrice: '149.00',
  },
];

/** The operator, as an invoice names them. */
export interface Seller {
  name: string;
  address?: string;
  taxNumbers?: string;
}

export interface BillingSettings {
  plans: BillingPlan[];
  pstRates: PstRates;
  seller: Seller;
  paymentInstructions?: string;
  frenchPaymentInstructions?: string;
  purchaseLinkHiddenOn: string[];
}

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Expected JSON');
    return z.NEVER;
  }
});

const plansSchema = z
  .array(billingPlanSchema)
  .min(1)
  .refine((plans) => new Set(plans.map((plan) => plan.id)).size === plans.length, 'Expected unique plan ids');

const platformListSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.enum(['ios', 'android'])));

export const billingEnvironmentSchema = z.object({
  BILLING_PLANS: jsonTextSchema.pipe(plansSchema).default(DEFAULT_PLANS),
  BILLING_PST_RATES: jsonTextSchema.pipe(z.partialRecord(z.enum(['BC', 'MB', 'SK']), hstRateSchema)).default({}),
  BILLING_SELLER_NAME: z.string().min(1).default('Fuel Fleet'),
  BILLING_SELLER_ADDRESS: z.string().optional(),
  BILLING_TAX_NUMBERS: z.string().optional(),
  BILLING_PAYMENT_INSTRUCTIONS: z.string().optional(),
  BILLING_PAYMENT_INSTRUCTIONS_FR: z.string().optional(),
  PURCHASE_LINK_HIDDEN_ON: platformListSchema.default([]),
});

export function buildBillingSettings(config: z.infer<typeof billingEnvironmentSchema>): BillingSettings {
  return {
    plans: config.BILLING_PLANS,
    pstRates: config.BILLING_PST_RATES,
    seller: {
      name: config.BILLING_SELLER_NAME,
      address: config.BILLING_SELLER_ADDRESS,
      taxNumbers: config.BILLING_TAX_NUMBERS,
    },
    paymentInstructions: config.BILLING_PAYMENT_INSTRUCTIONS,
    frenchPaymentInstructions: config.BILLING_PAYMENT_INSTRUCTIONS_FR,
    purchaseLinkHiddenOn: config.PURCHASE_LINK_HIDDEN_ON,
  };
}
