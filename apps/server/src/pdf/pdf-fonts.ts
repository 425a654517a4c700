import fs from 'node:fs';
import path from 'node:path';
import { create as parseFont, type Font } from 'fontkit';
import type { Content, TFontDictionary } from 'pdfmake/interfaces.js';

const FONT_DIRECTORY = path.join(import.meta.dirname, '../../assets/fonts');

function defineFontFamily(normalFileName: string, boldFileName = normalFileName): { normal: string; bold: string } {
  return { normal: path.join(FONT_DIRECTORY, normalFileName), bold: path.join(FONT_DIRECTORY, boldFileName) };
}

/** In order of preference. pdfmake uses Roboto by default, and reads only the files that a document needs. */
export const PDF_FONTS = {
  Roboto: defineFontFamily('Roboto-Regular.ttf', 'Roboto-Medium.ttf'),
  Gurmukhi: defineFontFamily('NotoSansGurmukhi-Regular.ttf'),
  Devanagari: defineFontFamily('NotoSansDevanagari-Regular.ttf'),
  Gujarati: defineFontFamily('NotoSansGujarati-Regular.ttf'),
  Bengali: defineFontFamily('NotoSansBengali-Regular.ttf'),
  Tamil: defineFontFamily('NotoSansTamil-Regular.ttf'),
  Ethiopic: defineFontFamily('NotoSansEthiopic-Regular.ttf'),
  Syllabics: defineFontFamily('NotoSansCanadianAboriginal-Regular.ttf'),
  ExtendedLatin: defineFontFamily('NotoSans-Regular.ttf'),
  Cjk: defineFontFamily('NotoSansCJKsc-Regular.otf'),
} satisfies TFontDictionary;

type FontName = keyof typeof PDF_FONTS;

interface TextRun {
  text: string;
  font: FontName;
}

/** Printed for a character that no font has. */
export const REPLACEMENT_CHARACTER = '\ufffd';

/** Line breaks, tabs, joiners and direction marks, which need no glyph. */
const INVISIBLE_CHARACTERS = /[\n\r\t\p{Default_Ignorable_Code_Point}]/gu;

const FONT_NAMES = Object.keys(PDF_FONTS) as FontName[];
const parsedFonts = new Map<FontName, Font>();

function hasGlyphs(fontName: FontName, text: string): boolean {
  const font = parsedFonts.get(fontName) ?? (parseFont(fs.readFileSync(PDF_FONTS[fontName].normal)) as Font);
  parsedFonts.set(fontName, font);
  const characters = Array.from(text.replace(INVISIBLE_CHARACTERS, ''));
  return characters.every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

function findTextRun(text: string): TextRun | undefined {
  const font = FONT_NAMES.find((fontName) => hasGlyphs(fontName, text));
  return font && { text, font };
}

function splitText(text: string, granularity: 'word' | 'grapheme'): string[] {
  return Array.from(new Intl.Segmenter('en', { granularity }).segment(text), ({ segment }) => segment);
}

function buildGraphemeRun(grapheme: string): TextRun {
  return findTextRun(grapheme) ?? { text: REPLACEMENT_CHARACTER, font: 'Roboto' };
}

/** A word stays in one font if any has all of it, because its letters shape each other. */
function buildTextRuns(text: string): TextRun[] {
  return splitText(text, 'word').flatMap(
    (word) => findTextRun(word) ?? splitText(word, 'grapheme').map(buildGraphemeRun),
  );
}

function reviveText(key: string, value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  // Roboto lacks U+202F, which French keyboards and some ICU versions write. U+00A0 does not break either.
  const text = value.normalize('NFC').replaceAll('\u202f', '\u00a0');
  if (hasGlyphs('Roboto', text)) {
    return text;
  }
  return key === 'text' ? buildTextRuns(text) : { text: buildTextRuns(text) };
}

/**
 * pdfmake has no font fallback. This copies `content`, and splits each string that Roboto cannot print into runs that
 * name their font. Strings that are not text, such as style names and colours, are ASCII and so stay as they are.
 */
export function applyFallbackFonts(content: Content): Content {
  return JSON.parse(JSON.stringify(content), reviveText) as Content;
}
