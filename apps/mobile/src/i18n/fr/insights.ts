import type * as en from '../en/insights.ts';
import { expenses } from './expenses.ts';

export const insights: typeof en.insights = {
  title: 'Analyses',
  period: { week: 'Semaine', eightWeeks: '8 sem.', quarter: 'Trimestre', year: 'Année' },
  export: 'Exporter en CSV',
  exportName: '{{title}} {{firstDate}} au {{lastDate}}',
  emptyTitle: 'Aucun voyage approuvé pour cette période',
  emptyMessage: 'Une fois approuvé, un voyage compte ici dans sa semaine de paie.',
  approveLoads: 'Voir les approbations',
  loads: 'Voyages',
  income: 'Revenus',
  totalIncome: 'Revenus totaux\u00a0: {{amount}}',
  driverPay: 'Paie',
  margin: 'Marge',
  netIncome: 'Reste après paie et dépenses',
  loadCount_one: '{{count, number}}\u00a0voyage',
  loadCount_other: '{{count, number}}\u00a0voyages',
  unpriced_one: '{{count, number}} voyage sans prix client',
  unpriced_other: '{{count, number}} voyages sans prix client',
  unpricedMessage_one: 'Son revenu est compté selon la paie du chauffeur.',
  unpricedMessage_other: 'Leurs revenus sont comptés selon la paie du chauffeur.',
  unpricedCount: '{{count, number}}\u00a0sans prix',
  noPrice: 'Aucun prix client',
  growth: {
    up: '{{percentage}} de plus que la période précédente',
    down: '{{percentage}} de moins que la période précédente',
    unchanged: 'Autant que la période précédente',
  },
  breakdown: {
    weeks: 'Revenus par semaine',
    drivers: 'Meilleurs chauffeurs',
    trucks: 'Camions',
    companies: 'Marge par client',
    routes: 'Marge par trajet',
  },
  showAll: {
    weeks: 'Toutes les semaines',
    drivers: 'Tous les chauffeurs',
    trucks: 'Tous les camions',
    companies: 'Tous les clients',
    routes: 'Tous les trajets',
  },
  ranking: { litres: 'Par litres', loadCount: 'Par voyages', margin: 'Meilleures', lowestMargin: 'Plus faibles' },
  changeRanking: '{{ranking}}. Changer l’ordre',
  incomeChart:
    'Diagramme à barres des revenus par semaine. Maximum, du {{highestWeek}}\u00a0: {{highestAmount}}. Minimum, du {{lowestWeek}}\u00a0: {{lowestAmount}}.',
  expenseChart: 'Diagramme en anneau des dépenses par catégorie, {{total}} en tout. Les montants suivent.',
  remainingCategories: 'Toutes les autres',
  paidToDrivers: 'Paie\u00a0{{amount}}',
  marginOfBilled: '{{percentage}} de {{amount}}',
  noMarginTitle: 'Ajoutez les prix clients manquants',
  noMarginMessage: 'Les voyages approuvés ensuite montreront ce que rapportent chaque client et chaque trajet.',
  footnote:
    'Les voyages comptent dans leur semaine de paie. La paie ne couvre que les voyages, avant primes, retenues et taxes.',
  expenses,
};

export const insightsErrors: typeof en.insightsErrors = {
  EXPENSE_FROM_REPAIR: 'Cette dépense vient d’une réparation. Modifiez plutôt la réparation.',
};

export const insightsValidation: typeof en.insightsValidation = { EXPENSE_AMOUNT_ZERO: 'Le montant doit dépasser 0.' };
