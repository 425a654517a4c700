import { on } from 'node:events';
import path from 'node:path';
import { createRequire } from 'node:module';
import { parentPort, type MessagePort } from 'node:worker_threads';
import type { Language } from '@fuel-fleet/domain/language';
import pdfmake from 'pdfmake';
import type { Content, DynamicContent } from 'pdfmake/interfaces.js';
import { PDF_COLORS, PDF_PAGE_MARGIN, PDF_STYLES, PDF_TABLE_LAYOUTS } from './pdf-styles.ts';
import { PDF_MESSAGES } from './pdf.messages.ts';
import type { PdfDefinition } from './render-pdf.ts';

// The entry point of the thread that `renderPdf` starts. It answers each definition with the document's bytes.

const FONT_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('pdfmake/package.json')),
  'fonts/Roboto',
);
const FONT_PATHS = {
  normal: path.join(FONT_DIRECTORY, 'Roboto-Regular.ttf'),
  bold: path.join(FONT_DIRECTORY, 'Roboto-Medium.ttf'),
  italics: path.join(FONT_DIRECTORY, 'Roboto-Italic.ttf'),
  bolditalics: path.join(FONT_DIRECTORY, 'Roboto-MediumItalic.ttf'),
};

function createFooter(language: Language, footerText = ''): DynamicContent {
  const messages = PDF_MESSAGES[language];
  return (pageNumber, pageCount): Content => ({
    columns: [{ text: footerText }, { text: messages.formatPageNumber(pageNumber, pageCount), width: 'auto' }],
    columnGap: 16,
    style: 'secondary',
    margin: [PDF_PAGE_MARGIN, 16, PDF_PAGE_MARGIN, 0],
  });
}

pdfmake.setFonts({ Roboto: FONT_PATHS });
pdfmake.setTableLayouts(PDF_TABLE_LAYOUTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((filePath) => Object.values(FONT_PATHS).includes(filePath));

/** Roboto lacks U+202F, which French keyboards and some ICU versions write. U+00A0 does not break either. */
function replaceNarrowSpaces(definition: PdfDefinition): PdfDefinition {
  return JSON.parse(JSON.stringify(definition).replaceAll('\u202f', '\u00a0')) as PdfDefinition;
}

function renderDocument({ language = 'en', footerText, ...definition }: PdfDefinition): Promise<Buffer> {
  const pdf = pdfmake.createPdf({
    ...definition,
    language,
    info: { creator: 'Fuel Fleet', ...definition.info },
    pageSize: 'LETTER',
    pageMargins: [PDF_PAGE_MARGIN, PDF_PAGE_MARGIN, PDF_PAGE_MARGIN, PDF_PAGE_MARGIN + 16],
    defaultStyle: { fontSize: 9.5, color: PDF_COLORS.text },
    styles: { ...PDF_STYLES, ...definition.styles },
    footer: createFooter(language, footerText),
  });
  return pdf.getBuffer();
}

const port = parentPort as MessagePort;
for await (const [definition] of on(port, 'message')) {
  port.postMessage(await renderDocument(replaceNarrowSpaces(definition as PdfDefinition)));
}
