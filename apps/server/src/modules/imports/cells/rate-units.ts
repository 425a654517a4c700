import type { RateUnit } from '@fuel-fleet/domain/imports';
import { normalizeSearchText } from '@fuel-fleet/domain/text-search';

const PER = String.raw`(?:/|\b(?:per|par|au|le|du)[ -]?) ?`;
const LITRE = '(?:l|lt|ltr|litres?|liters?)';
const LOAD = '(?:loads?|trips?|delivery|voyages?|chargements?|charge|livraisons?)';
const FLAT = '(?:flat|fixed|fixe|forfait|forfaitaire)';
const YEAR_PATTERN = /\b20\d\d\b/g;

const UNIT_PATTERNS = {
  cents: /¢|(?<![a-z])(?:cents?|cpl|c(?= ?\/))\b|(?<=\d ?)c$/g,
  dollars: /(?:\bca?)?\$(?: ?ca\b)?|(?<![a-z])(?:dollars?|cad)(?![a-z])/g,
  perLitre: new RegExp(String.raw`${PER}${LITRE}\b|^${LITRE}$`, 'g'),
  perLoad: new RegExp(String.raw`${PER}${LOAD}\b|^${LOAD}$|\b${FLAT}\b`, 'g'),
};
const ANY_UNIT_PATTERN = new RegExp(
  Object.values(UNIT_PATTERNS)
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

function normalizeUnitText(text: string): string {
  return normalizeSearchText(text.replace(/([a-z])([A-Z])/g, '$1 $2')).replaceAll('_', ' ');
}

/** "4,5 ¢/L" gives "4,5", and "Rate per load" gives "rate". */
export function removeUnitText(text: string): string {
  return normalizeUnitText(text).replace(ANY_UNIT_PATTERN, '').trim();
}

/** Lists the units that `text` leaves possible: one for "¢/L", two for "$", and all three when it names none. */
export function listPossibleUnits(text: string): RateUnit[] {
  const normalizedText = normalizeUnitText(text);
  const hasPattern = (name: keyof typeof UNIT_PATTERNS): boolean => normalizedText.search(UNIT_PATTERNS[name]) >= 0;
  const allowsDollars = hasPattern('dollars') || !hasPattern('cents');
  const allowsCents = hasPattern('cents') || !hasPattern('dollars');
  const allowsPerLoad = hasPattern('perLoad') || !hasPattern('perLitre');
  const allowsPerLitre = hasPattern('perLitre') || !hasPattern('perLoad');
  const units: (RateUnit | false)[] = [
    allowsDollars && allowsPerLoad && 'dollars_per_load',
    allowsDollars && allowsPerLitre && 'dollars_per_litre',
    allowsCents && allowsPerLitre && 'cents_per_litre',
  ];
  return units.filter((unit) => unit !== false);
}

/**
 * Lists the units that the text above a header states, if any. A company's name ("CPL Transport", "Flat Rock Fuels"),
 * a note with an amount ("Wait time $40 per load") and a currency alone ("All in CAD") state none.
 */
export function listTitleUnits(title: string): RateUnit[] {
  const lines = title.split('\n').filter((line) => !/\$ ?\d|\d ?(\$|¢|cents?\b)/i.test(line.replace(YEAR_PATTERN, '')));
  const units = listPossibleUnits(lines.join(' ').replace(new RegExp(String.raw`\b(?:cpl|${FLAT})\b`, 'gi'), ''));
  return units.includes('dollars_per_load') && units.length > 1 ? [] : units;
}
