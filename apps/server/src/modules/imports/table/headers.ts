import type { ImportField, ImportKind } from '@fuel-fleet/domain/imports';
import { normalizeSearchText } from '@fuel-fleet/domain/text-search';
import { removeUnitText } from '../cells/rate-units.ts';

/** Each field's headers as `normalizeHeader` gives them. When a file has several, the earliest here wins. */
type HeaderAliases = Partial<Record<ImportField, string[]>>;

function splitAliases(...lines: string[]): string[] {
  return lines.flatMap((line) => line.split(' '));
}

const NAME = splitAliases('name nom');
const CITY = splitAliases('city town citytown municipality ville municipalite localite');
const ADDRESS = splitAliases('address stationaddress streetaddress address1 street adresse adressecivique rue');
const ACTIVE = splitAliases('active isactive actif');
const ZONE = splitAliases('zonename nomzone zone region area territory secteur territoire zoneid');
const COMPANY = splitAliases(
  'companyname company customername customer client nomclient compagnie nomcompagnie entreprise nomentreprise',
  'societe raisonsociale brand banner banniere marque companyid',
);
const TERMINAL = splitAliases('terminalname nomterminal terminal rack loadingrack depot origin origine from');
const STATION = splitAliases('stationname nomstation station stationservice sitename nomsite site destination to');

const RATE_ALIASES: HeaderAliases = {
  terminal: [...TERMINAL, 'terminalid'],
  station: [...STATION, 'stationid'],
  basis: splitAliases('basis ratebasis ratetype paytype unit per uom base unite typetaux typetarif'),
  address: ADDRESS,
  city: ['stationcity', 'villestation', ...CITY],
  terminalCity: splitAliases('terminalcity villeterminal'),
  addon: splitAliases('addon addons extra surcharge toll tolls supplement peage'),
  deduction: splitAliases('deduction deductions retenue retenues'),
  adjustments: splitAliases('adjustments addonsanddeductions ajustements'),
  effectiveFrom: splitAliases(
    'effectivefrom effectivedate effective appliesfrom startdate validfrom',
    'dateeffet envigueur dateentreeenvigueur datedebut',
  ),
};
/** The empty alias matches a header that is only a unit, such as "¢/L". */
const AMOUNT = [...splitAliases('amount rate rateamount taux tarif montant'), ''];

const HEADER_ALIASES: Record<ImportKind, HeaderAliases> = {
  zones: { name: [...NAME, ...ZONE], active: ACTIVE },
  companies: {
    name: [...COMPANY.filter((alias) => alias !== 'companyid'), ...NAME],
    contactEmail: splitAliases('contactemail email emailaddress courriel adressecourriel'),
    active: ACTIVE,
  },
  terminals: { name: [...NAME, ...TERMINAL], city: CITY, zone: ZONE, active: ACTIVE },
  stations: { name: [...NAME, ...STATION], address: ADDRESS, city: CITY, company: COMPANY, zone: ZONE, active: ACTIVE },
  trucks: {
    unitNumber: splitAliases(
      'unitnumber unitno unit trucknumber truckno truck numerounite nounite nunite unite camion',
    ),
    plate: splitAliases(
      'plate licenceplate licenseplate platenumber plateno plaque immatriculation plaqueimmatriculation',
    ),
    capacityLitres: splitAliases(
      'capacitylitres capacityliters capacityinlitres capacity tankcapacity',
      'capacite capacitelitres capaciteenlitres litres liters',
    ),
    active: ACTIVE,
  },
  drivers: {
    name: splitAliases(
      'fullname drivername nomcomplet nomchauffeur name nom driver chauffeur conducteur',
      'lastname surname nomfamille label',
    ),
    firstName: splitAliases('firstname givenname prenom'),
  },
  // Drivers receive their rates, so a price column is never mapped to one automatically.
  rates: {
    ...RATE_ALIASES,
    amount: [...splitAliases('driverrate driverpay payrate pay tauxchauffeur paie'), ...AMOUNT],
  },
  'customer-prices': {
    ...RATE_ALIASES,
    amount: [...splitAliases('customerprice customerrate price prixclient prix'), ...AMOUNT],
  },
};

export const SHEET_NAME_PATTERNS: Record<ImportKind, RegExp> = {
  zones: /zone|r[eé]gion/i,
  companies: /compan|compagn|customers|^clients|entreprise/i,
  terminals: /termina|rack/i,
  stations: /station|site/i,
  trucks: /truck|camion/i,
  drivers: /drivers|^chauffeurs/i,
  // A sheet such as "Customer rates" holds prices, which drivers must not receive.
  rates: /^(?!.*(customer|client)).*(rate|taux|tarif)/i,
  'customer-prices': /price|prix|^(?=.*(customer|client)).*(rate|taux|tarif)/i,
};

/** Keeps letters and digits, without French articles: "Nom de la station" gives "nomstation". */
export function normalizeHeader(header: string): string {
  return normalizeSearchText(header)
    .split(/[^\p{L}\d]+/u)
    .filter((word) => !/^(de|du|la|le|d|l)$/.test(word))
    .join('');
}

/** "Rate in ¢/L" gives "rate". */
export function normalizeAmountHeader(header: string): string {
  return normalizeHeader(removeUnitText(header).replace(/\b(in|en)\b/, ''));
}

function getHeaderKey(field: string, header: string): string | undefined {
  if (field !== 'amount') {
    return normalizeHeader(header);
  }
  const key = normalizeAmountHeader(header);
  // "Per load" heads amounts, but "Loads" and "Litres" head quantities.
  return key !== '' || /[$¢/]|p[ae]r|cpl|flat|forfait/i.test(header) ? key : undefined;
}

/** Maps each recognized field to the indexes of the columns with its best header. More than one is ambiguous. */
export function matchHeaders(kind: ImportKind, headers: string[]): Map<ImportField, number[]> {
  const columnIndexes = new Map<ImportField, number[]>();
  for (const [field, aliases] of Object.entries(HEADER_ALIASES[kind])) {
    const keys = headers.map((header) => getHeaderKey(field, header));
    const bestAlias = aliases.find((alias) => keys.includes(alias));
    if (bestAlias !== undefined) {
      columnIndexes.set(
        field as ImportField,
        keys.flatMap((key, index) => (key === bestAlias ? index : [])),
      );
    }
  }
  return columnIndexes;
}
