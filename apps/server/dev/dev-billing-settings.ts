import type { BillingSettings } from '../src/modules/billing/billing-settings.ts';

export function createDevBillingSettings(): BillingSettings {
  return {
    plans: [
      {
        id: 'fleet',
        name: 'Fleet',
        description: 'Unlimited drivers, trucks and loads',
        frenchDescription: 'Chauffeurs, camions et voyages illimités',
        monthlyPrice: '149.00',
      },
      {
        id: 'plus',
        name: 'Fleet Plus',
        description: 'Adds phone support and set-up help',
        frenchDescription: 'Ajoute le soutien téléphonique et l’aide au démarrage',
        monthlyPrice: '249.00',
      },
    ],
    pstRates: {},
    seller: {
      name: 'Fuel Fleet Demo Inc.',
      address: '100 Example Street, Toronto ON M5V 0A1',
      taxNumbers: 'GST/HST 123456782RT0001',
    },
    paymentInstructions: 'Send an Interac e-Transfer to pay@demo.example, with the invoice number as its message.',
    frenchPaymentInstructions: 'Envoyez un virement Interac à pay@demo.example, avec le numéro de facture en message.',
    purchaseLinkHiddenOn: [],
  };
}
