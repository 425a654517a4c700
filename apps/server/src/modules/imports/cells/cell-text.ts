import { normalizeSearchText } from '@fuel-fleet/domain/text-search';

/** Collapses white space, and removes the escapes that keep a value as text in a spreadsheet: '=1, '007 and ="007". */
export function cleanCellText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'+(?=[=+\-@＝＋－＠]|\d+$)/, '')
    .replace(/^="([^"]+)"$/, '$1');
}

/** Two texts name the same thing when their keys are equal. Case, accents and spacing do not count. */
export function buildMatchKey(...texts: (string | null | undefined)[]): string {
  return texts.map((text) => normalizeSearchText(cleanCellText(text ?? ''))).join('\n');
}

/** What people type in a cell that has no value. */
export function isBlankMarker(text: string): boolean {
  return /^(\$? ?[-–—]* ?\$?|#?n\/a|s\/o|s\.o\.|null)$/i.test(text);
}
