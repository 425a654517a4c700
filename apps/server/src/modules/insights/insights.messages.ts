import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { Breakdown } from '@fuel-fleet/domain/insights';
import { defineMessages } from '@fuel-fleet/domain/messages';
import { EXPENSE_CATEGORY_NAMES } from '@fuel-fleet/domain/names.messages';

export const INSIGHT_MESSAGES = defineMessages({
  en: {
    insights: 'Insights',
    section: 'Section',
    name: 'Name',
    loads: 'Loads',
    litres: 'Litres',
    income: 'Income',
    driverPay: 'Driver pay',
    margin: 'Margin',
    expenses: 'Expenses',
    unpricedLoads: 'Loads without a customer price',
    total: 'Total',
    expenseCategory: 'Expense category',
    date: 'Date',
    bolNumber: 'BOL number',
    terminal: 'Terminal',
    station: 'Station',
    billedAmount: 'Billed',
    breakdowns: {
      weeks: 'Pay week',
      drivers: 'Driver',
      trucks: 'Truck',
      companies: 'Company',
      routes: 'Route',
    } satisfies Record<Breakdown, string>,
    categories: EXPENSE_CATEGORY_NAMES.en,
    formatExportName: (title: string, firstDate: LocalDate, lastDate: LocalDate) =>
      `${title} ${firstDate} to ${lastDate}`,
  },
  fr: {
    insights: 'Analyses',
    section: 'Section',
    name: 'Nom',
    loads: 'Voyages',
    litres: 'Litres',
    income: 'Revenus',
    driverPay: 'Paie des chauffeurs',
    margin: 'Marge',
    expenses: 'Dépenses',
    unpricedLoads: 'Voyages sans prix client',
    total: 'Total',
    expenseCategory: 'Catégorie de dépense',
    date: 'Date',
    bolNumber: 'Nº de connaissement',
    terminal: 'Terminal',
    station: 'Station',
    billedAmount: 'Facturé',
    breakdowns: {
      weeks: 'Semaine de paie',
      drivers: 'Chauffeur',
      trucks: 'Camion',
      companies: 'Entreprise',
      routes: 'Trajet',
    },
    categories: EXPENSE_CATEGORY_NAMES.fr,
    formatExportName: (title, firstDate, lastDate) => `${title} du ${firstDate} au ${lastDate}`,
  },
});
