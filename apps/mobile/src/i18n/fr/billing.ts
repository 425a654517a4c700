import type * as en from '../en/billing.ts';

export const billing: typeof en.billing = {
  title: 'Facturation',
  statuses: { trial: 'Essai terminé', active: 'Actif', past_due: 'En retard', canceled: 'Annulé' },
  ending: 'Prend fin',
  trial: 'Essai gratuit',
  trialDaysLeft_one: 'Encore {{count}}\u00a0jour',
  trialDaysLeft_other: 'Encore {{count}}\u00a0jours',
  trialSummary_one: 'Essai gratuit, encore {{count}}\u00a0jour',
  trialSummary_other: 'Essai gratuit, encore {{count}}\u00a0jours',
  trialEndsOn: 'Jusqu’au {{date}}, tout est inclus.',
  trialEndedOn: 'Depuis le {{date}}, votre flotte est en lecture seule. Toutes vos données sont encore là.',
  ended: 'Terminé',
  subscription: 'Abonnement',
  subscriptionEnded: 'Votre flotte est en lecture seule. Toutes vos données sont encore là.',
  yourPlan: 'Votre forfait',
  nextInvoiceOn: 'Prochaine facture le {{date}}',
  cancelsOn: 'Le {{date}}, votre flotte passera en lecture seule.',
  amountDue: 'Montant dû',
  pastDue: 'Votre flotte est en lecture seule jusqu’à la réception du paiement.',
  howToPay: 'Comment payer',
  howToPayMessage: 'Les instructions figurent sur la facture envoyée par courriel.',
  account: 'Compte',
  plan: 'Forfait',
  noPlan: 'Aucun',
  price: 'Par mois',
  priceWithTax: '{{price}} +\u00a0taxes',
  terms: {
    title: 'La facturation en bref',
    invoice: {
      title: 'Sans carte de paiement',
      message: 'Vous recevez chaque mois une facture par courriel, payable en {{dayCount}}\u00a0jours.',
    },
    contract: {
      title: 'Sans contrat',
      message: 'Annulez en tout temps. L’annulation prend effet à la fin du mois facturé.',
    },
    records: { title: 'Vos données restent à vous', message: 'Vous pouvez toujours les consulter et les exporter.' },
  },
  invoices: {
    title: 'Factures récentes',
    number: 'Facture {{number}}',
    issuedOn: 'Émise le {{date}}',
    dueOn: 'Échéance le {{date}}',
    statuses: { paid: 'Payée', open: 'À payer', overdue: 'En retard' },
  },
  subscribe: 'S’abonner',
  manage: 'Gérer l’abonnement',
  purchaseLinkHidden: 'L’abonnement ne peut pas être modifié dans cette appli.',
  unavailable: 'Facturation indisponible, réessayez plus tard',
  unavailableMessage: 'L’accès de votre flotte n’a pas changé.',
  offline: 'Il faut une connexion pour voir la facturation.',
  banner: {
    trialEnding_one: 'Votre essai gratuit se termine d’ici {{count}}\u00a0jour',
    trialEnding_other: 'Votre essai gratuit se termine dans {{count}}\u00a0jours',
    trialEndingMessage: 'Votre flotte sera ensuite en lecture seule.',
    trialEnded: 'Votre essai gratuit est terminé',
    trialEndedMessage: 'Vous pouvez tout consulter et exporter. Pour modifier, il faut un abonnement.',
    pastDue: 'Une facture est en retard',
    pastDueMessage: 'Vous pouvez tout consulter et exporter, mais les modifications sont suspendues.',
    memberPausedMessage: 'En attendant, rien ne peut être modifié ici.',
  },
};

export const billingErrors: typeof en.billingErrors = {};

export const billingValidation: typeof en.billingValidation = {};
