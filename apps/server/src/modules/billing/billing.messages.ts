import { PAYMENT_TERM_DAYS, type InvoiceStatus } from '@fuel-fleet/domain/billing';
import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { defineMessages } from '@fuel-fleet/domain/messages';
import type { Decimal, Money } from '@fuel-fleet/domain/money';
import { PROVINCE_NAMES } from '@fuel-fleet/domain/names.messages';
import type { SubscriptionStatus } from '@fuel-fleet/domain/organisation';
import { FORMATTERS } from '../../i18n/formatter.ts';
import { LINK_VALIDITY_MINUTES } from './billing-urls.ts';

const { en, fr } = FORMATTERS;

export const BILLING_MESSAGES = defineMessages({
  en: {
    fieldErrors: {
      REQUIRED: 'This is required.',
      TOO_LONG: 'That’s too long.',
      EMAIL_INVALID: 'Enter an e-mail address like name@example.com.',
      POSTAL_CODE_INVALID: 'Enter a postal code like L5T 1A1.',
    },
    defaultFieldError: 'Check this value.',
    backToOverview: 'Back to subscription',
    overview: {
      title: 'Subscription',
      statuses: { trial: 'Free trial', active: 'Active', past_due: 'Past due', canceled: 'Cancelled' } satisfies Record<
        SubscriptionStatus,
        string
      >,
      formatTrialDays: (dayCount: number) => (dayCount === 1 ? '1 day left' : `${dayCount} days left`),
      ending: 'Ending',
      readOnly: 'Read-only',
      noPlan: 'No plan',
      formatPrice: (price: Money) => `${en.formatMoney(price)} a month, plus tax`,
      formatNextInvoice: (date: LocalDate) => `Next invoice on ${en.formatDate(date)}`,
      formatCancellation: (date: LocalDate) =>
        `Your subscription ends on ${en.formatDate(date)}. You’ll get no more invoices.`,
      cancelledWithBalance: 'You’ve cancelled, so you’ll get no more invoices.',
      confirmed: 'You’re all set. You can close this page and go back to the app.',
      pastDue: 'An invoice is overdue, so your fleet is read-only. Changes resume once your payment is recorded.',
      subscribe: 'Choose a plan',
      resume: 'Keep my subscription',
      billingAddress: 'Billing address',
      change: 'Change plan or address',
      invoices: 'Invoices',
      noInvoices: 'No invoices yet.',
      cancel: 'Cancel subscription',
    },
    plan: {
      subscribeTitle: 'Subscribe',
      changeTitle: 'Plan and address',
      subscribeIntroduction: 'No payment card and no contract. Cancel any time.',
      changeIntroduction: 'Changes apply from your next invoice.',
      plan: 'Plan',
      perMonth: 'a month',
      fields: {
        businessName: 'Business name',
        email: 'Send invoices to',
        street: 'Street address',
        city: 'City',
        province: 'Province or territory',
        postalCode: 'Postal code',
      },
      provinces: PROVINCE_NAMES.en,
      firstInvoiceToday: 'We’ll e-mail your first invoice today, then one each month.',
      formatFirstInvoice: (date: LocalDate) =>
        `The rest of your trial stays free. We’ll e-mail your first invoice on ${en.formatDate(date)}, then one each month.`,
      terms: `Prices are in Canadian dollars, plus your province’s sales tax. You have ${PAYMENT_TERM_DAYS} days to pay each invoice.`,
      subscribe: 'Confirm subscription',
      save: 'Save changes',
    },
    cancellation: {
      title: 'Cancel your subscription?',
      formatExplanation: (fleetName: string, date: LocalDate) =>
        `The subscription of ${fleetName} will end on ${en.formatDate(date)}, and you’ll get no more invoices. Invoices already sent are still due.`,
      afterwards:
        'After that you can still read and export everything. Loads that drivers save stay on their phones until you subscribe again.',
    },
    invoice: {
      formatTitle: (invoiceNumber: number) => `Invoice ${invoiceNumber}`,
      statuses: { paid: 'Paid', open: 'Open', overdue: 'Overdue' } satisfies Record<InvoiceStatus, string>,
      seller: 'From',
      customer: 'Billed to',
      issuedOn: 'Issued',
      dueOn: 'Due',
      period: 'Period',
      formatPlanLine: (planName: string) => `${planName} plan`,
      formatTaxLine: (taxName: string, rate: Decimal) => `${taxName} ${en.formatPercentage(rate)}`,
      total: 'Total (CAD)',
      howToPay: 'How to pay',
      defaultPaymentInstructions: 'Reply to the invoice e-mail to arrange payment.',
      notFoundTitle: 'Invoice not found',
    },
    linkRequest: {
      title: 'Manage your subscription',
      introduction: 'Enter the e-mail address that you sign in with as a broker, and we’ll send you a link.',
      expiredTitle: 'This link has expired',
      expiredIntroduction: 'Open Billing in the app again, or get a new link by e-mail.',
      email: 'E-mail',
      submit: 'E-mail me a link',
      restart: 'Try another address',
      sentTitle: 'Check your e-mail',
      formatSent: (email: string) =>
        `If ${email} belongs to a broker, a link is on its way. It works for ${LINK_VALIDITY_MINUTES} minutes.`,
    },
    email: {
      issued: {
        formatSubject: (invoiceNumber: number) => `Fuel Fleet invoice ${invoiceNumber}`,
        formatIntroduction: (total: Money, dueOn: LocalDate) =>
          `Thank you for using Fuel Fleet. Please pay ${en.formatMoney(total)} by ${en.formatDate(dueOn)}.`,
      },
      overdue: {
        formatSubject: (invoiceNumber: number) => `Fuel Fleet invoice ${invoiceNumber} is overdue`,
        formatIntroduction: (total: Money, dueOn: LocalDate) =>
          `${en.formatMoney(total)} was due on ${en.formatDate(dueOn)}, so your fleet is read-only until your payment is recorded. Nothing is lost: loads that drivers save will send then.`,
      },
      linkSubject: 'Your Fuel Fleet billing link',
      linkIntroduction: `This link works for ${LINK_VALIDITY_MINUTES} minutes. If you didn’t ask for it, you can ignore this e-mail.`,
      openSubscription: 'Open your subscription',
    },
  },
  fr: {
    fieldErrors: {
      REQUIRED: 'Ce champ est obligatoire.',
      TOO_LONG: 'C’est trop long.',
      EMAIL_INVALID: 'Entrez une adresse courriel comme nom@example.com.',
      POSTAL_CODE_INVALID: 'Entrez un code postal comme H2X\u00a01Y4.',
    },
    defaultFieldError: 'Vérifiez cette valeur.',
    backToOverview: 'Retour à l’abonnement',
    overview: {
      title: 'Abonnement',
      statuses: { trial: 'Essai gratuit', active: 'Actif', past_due: 'En retard', canceled: 'Annulé' },
      formatTrialDays: (dayCount) => `Encore ${dayCount}\u00a0${dayCount < 2 ? 'jour' : 'jours'}`,
      ending: 'Prend fin',
      readOnly: 'Lecture seule',
      noPlan: 'Aucun forfait',
      formatPrice: (price) => `${fr.formatMoney(price)} par mois, plus taxes`,
      formatNextInvoice: (date) => `Prochaine facture le ${fr.formatDate(date)}`,
      formatCancellation: (date) =>
        `Votre abonnement prend fin le ${fr.formatDate(date)}. Vous ne recevrez plus de factures.`,
      cancelledWithBalance: 'Vous avez annulé votre abonnement et ne recevrez plus de factures.',
      confirmed: 'Tout est prêt. Vous pouvez fermer cette page et retourner à l’application.',
      pastDue:
        'Une facture est en retard, et votre flotte est donc en lecture seule. Les modifications reprendront dès que votre paiement sera enregistré.',
      subscribe: 'Choisir un forfait',
      resume: 'Garder mon abonnement',
      billingAddress: 'Adresse de facturation',
      change: 'Changer de forfait ou d’adresse',
      invoices: 'Factures',
      noInvoices: 'Aucune facture pour l’instant.',
      cancel: 'Annuler l’abonnement',
    },
    plan: {
      subscribeTitle: 'Abonnez-vous',
      changeTitle: 'Forfait et adresse',
      subscribeIntroduction: 'Sans carte de paiement ni contrat. Annulez en tout temps.',
      changeIntroduction: 'Les changements s’appliquent à partir de votre prochaine facture.',
      plan: 'Forfait',
      perMonth: 'par mois',
      fields: {
        businessName: 'Nom de l’entreprise',
        email: 'Envoyer les factures à',
        street: 'Adresse',
        city: 'Ville',
        province: 'Province ou territoire',
        postalCode: 'Code postal',
      },
      provinces: PROVINCE_NAMES.fr,
      firstInvoiceToday: 'Nous vous enverrons votre première facture par courriel aujourd’hui, puis une chaque mois.',
      formatFirstInvoice: (date) =>
        `Le reste de votre essai demeure gratuit. Nous vous enverrons votre première facture par courriel le ${fr.formatDate(date)}, puis une chaque mois.`,
      terms: `Les prix sont en dollars canadiens, taxes de vente de votre province en sus. Vous avez ${PAYMENT_TERM_DAYS} jours pour payer chaque facture.`,
      subscribe: 'Confirmer l’abonnement',
      save: 'Enregistrer',
    },
    cancellation: {
      title: 'Annuler votre abonnement?',
      formatExplanation: (fleetName, date) =>
        `L’abonnement de la flotte ${fleetName} prendra fin le ${fr.formatDate(date)}, et vous ne recevrez plus de factures. Les factures déjà envoyées restent à payer.`,
      afterwards:
        'Vous pourrez encore tout consulter et tout exporter. Les voyages que les chauffeurs enregistrent resteront sur leur téléphone jusqu’à votre réabonnement.',
    },
    invoice: {
      formatTitle: (invoiceNumber) => `Facture ${invoiceNumber}`,
      statuses: { paid: 'Payée', open: 'À payer', overdue: 'En retard' },
      seller: 'Fournisseur',
      customer: 'Facturé à',
      issuedOn: 'Émission',
      dueOn: 'Échéance',
      period: 'Période',
      formatPlanLine: (planName) => `Forfait ${planName}`,
      formatTaxLine: (taxName, rate) => `${taxName} de ${fr.formatPercentage(rate)}`,
      total: 'Total (CAD)',
      howToPay: 'Comment payer',
      defaultPaymentInstructions: 'Répondez au courriel de la facture pour convenir du paiement.',
      notFoundTitle: 'Facture introuvable',
    },
    linkRequest: {
      title: 'Gérez votre abonnement',
      introduction: 'Entrez l’adresse courriel de votre compte de courtier, et nous vous enverrons un lien.',
      expiredTitle: 'Ce lien a expiré',
      expiredIntroduction: 'Rouvrez Facturation dans l’application, ou recevez un nouveau lien par courriel.',
      email: 'Courriel',
      submit: 'Recevoir un lien',
      restart: 'Essayer une autre adresse',
      sentTitle: 'Vérifiez vos courriels',
      formatSent: (email) =>
        `Si ${email} est l’adresse d’un courtier, un lien est en route. Il expire après ${LINK_VALIDITY_MINUTES} minutes.`,
    },
    email: {
      issued: {
        formatSubject: (invoiceNumber) => `Facture Fuel Fleet ${invoiceNumber}`,
        formatIntroduction: (total, dueOn) =>
          `Merci d’utiliser Fuel Fleet. Veuillez payer ${fr.formatMoney(total)} au plus tard le ${fr.formatDate(dueOn)}.`,
      },
      overdue: {
        formatSubject: (invoiceNumber) => `La facture Fuel Fleet ${invoiceNumber} est en retard`,
        formatIntroduction: (total, dueOn) =>
          `La somme de ${fr.formatMoney(total)} était due le ${fr.formatDate(dueOn)}. Votre flotte est donc en lecture seule jusqu’à l’enregistrement de votre paiement. Rien n’est perdu\u00a0: les voyages que les chauffeurs enregistrent seront envoyés à ce moment-là.`,
      },
      linkSubject: 'Votre lien de facturation Fuel Fleet',
      linkIntroduction: `Ce lien expire après ${LINK_VALIDITY_MINUTES} minutes. Si vous ne l’avez pas demandé, vous pouvez ignorer ce courriel.`,
      openSubscription: 'Ouvrir votre abonnement',
    },
  },
});
