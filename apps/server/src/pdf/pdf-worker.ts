import { on } from 'node:events';
import { parentPort, type MessagePort } from 'node:worker_threads';
import type { Language } from '@fuel-fleet/domain/language';
import pdfmake from 'pdfmake';
import type { Content, DynamicContent } from 'pdfmake/interfaces.js';
import { applyFallbackFonts, PDF_FONTS, REPLACEMENT_CHARACTER } from './pdf-fonts.ts';
import { PDF_COLORS, PDF_PAGE_MARGIN, PDF_STYLES, PDF_TABLE_LAYOUTS } from './pdf-styles.ts';
import { PDF_MESSAGES } from './pdf.messages.ts';
import type { PdfDefinition } from './render-pdf.ts';

// The entry point of the thread that `renderPdf` starts. It answers each definition with the document's bytes.

const FONT_PATHS = Object.values(PDF_FONTS).flatMap(({ normal, bold }) => [normal, bold]);

pdfmake.setFonts(PDF_FONTS);
pdfmake.setTableLayouts(PDF_TABLE_LAYOUTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((filePath) => FONT_PATHS.includes(filePath));

function createFooter(language: Language, lines: string[]): DynamicContent {
  const messages = PDF_MESSAGES[language];
  return (pageNumber, pageCount): Content => ({
    columns: [applyFallbackFonts(lines), { text: messages.formatPageNumber(pageNumber, pageCount), width: 'auto' }],
    columnGap: 16,
    style: 'secondary',
    margin: [PDF_PAGE_MARGIN, 16, PDF_PAGE_MARGIN, 0],
  });
}

function renderDocument({ language = 'en', footerText = '', ...definition }: PdfDefinition): Promise<Buffer> {
  const content = applyFallbackFonts(definition.content);
  const footerLines = [footerText];
  if (JSON.stringify(content).includes(REPLACEMENT_CHARACTER)) {
    footerLines.push(PDF_MESSAGES[language].formatReplacementNotice(REPLACEMENT_CHARACTER));
  }
  const pdf = pdfmake.createPdf({
    ...definition,
    content,
    language,
    info: { creator: 'Fuel Fleet', ...definition.info },
    pageSize: 'LETTER',
    pageMargins: [PDF_PAGE_MARGIN, PDF_PAGE_MARGIN, PDF_PAGE_MARGIN, PDF_PAGE_MARGIN + 16],
    defaultStyle: { fontSize: 9.5, color: PDF_COLORS.text },
    styles: { ...PDF_STYLES, ...definition.styles },
    footer: createFooter(language, footerLines),
  });
  return pdf.getBuffer();
}

const port = parentPort as MessagePort;
for await (const [definition] of on(port, 'message')) {
  port.postMessage(await renderDocument(definition as PdfDefinition));
}
