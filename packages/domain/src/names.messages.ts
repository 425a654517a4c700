import type { DocumentType } from './documents.ts';
import type { StandardExpenseCategory } from './expenses.ts';
import { defineMessages } from './messages.ts';
import type { Province } from './provinces.ts';

// Names that both the app and the server show.

export const DOCUMENT_TYPE_NAMES = defineMessages<Record<DocumentType, string>>({
  en: {
    licence: 'Driver’s licence',
    tdg: 'Dangerous goods (TDG)',
    whmis: 'WHMIS',
    cfa: 'CFA card',
    medical: 'Medical',
    safety_inspection: 'Annual safety inspection',
    tank_test: 'Tank test (CSA B620)',
    insurance: 'Insurance',
    registration: 'Registration',
    other: 'Other document',
  },
  fr: {
    licence: 'Permis de conduire',
    tdg: 'Marchandises dangereuses (TMD)',
    whmis: 'SIMDUT',
    cfa: 'Carte CFA',
    medical: 'Examen médical',
    safety_inspection: 'Inspection annuelle',
    tank_test: 'Essai de citerne (CSA B620)',
    insurance: 'Assurance',
    registration: 'Immatriculation',
    other: 'Autre document',
  },
});

export const EXPENSE_CATEGORY_NAMES = defineMessages<Record<StandardExpenseCategory, string>>({
  en: {
    fuel: 'Fuel',
    repairs: 'Repairs',
    insurance: 'Insurance',
    tolls: 'Tolls',
    permits: 'Permits',
    lease: 'Lease',
    other: 'Other',
  },
  fr: {
    fuel: 'Carburant',
    repairs: 'Réparations',
    insurance: 'Assurance',
    tolls: 'Péages',
    permits: 'Permis',
    lease: 'Location',
    other: 'Autre',
  },
});

export const PROVINCE_NAMES = defineMessages<Record<Province, string>>({
  en: {
    AB: 'Alberta',
    BC: 'British Columbia',
    MB: 'Manitoba',
    NB: 'New Brunswick',
    NL: 'Newfoundland and Labrador',
    NT: 'Northwest Territories',
    NS: 'Nova Scotia',
    NU: 'Nunavut',
    ON: 'Ontario',
    PE: 'Prince Edward Island',
    QC: 'Quebec',
    SK: 'Saskatchewan',
    YT: 'Yukon',
  },
  fr: {
    AB: 'Alberta',
    BC: 'Colombie-Britannique',
    PE: 'Île-du-Prince-Édouard',
    MB: 'Manitoba',
    NB: 'Nouveau-Brunswick',
    NS: 'Nouvelle-Écosse',
    NU: 'Nunavut',
    ON: 'Ontario',
    QC: 'Québec',
    SK: 'Saskatchewan',
    NL: 'Terre-Neuve-et-Labrador',
    NT: 'Territoires du Nord-Ouest',
    YT: 'Yukon',
  },
});
