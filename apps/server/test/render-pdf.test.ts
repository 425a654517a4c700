import { expect, test } from 'vitest';
import { renderPdf } from '../src/pdf/render-pdf.ts';
import { extractPdfPages } from './support/pdf-text.ts';

test('every page has the footer text and its number', async () => {
  const pdf = await renderPdf({ footerText: 'Note', content: ['First', { text: 'Second', pageBreak: 'before' }] });

  expect(extractPdfPages(pdf)).toEqual(['First Note Page 1 of 2', 'Second Note Page 2 of 2']);
});

test('a definition cannot read a local file', async () => {
  await expect(renderPdf({ content: [{ image: import.meta.filename }] })).rejects.toThrow(/denied/i);
});

test('a failed document does not affect the next one', async () => {
  const results = await Promise.allSettled([
    renderPdf({ content: [{ text: 'First', font: 'Unknown' }] }),
    renderPdf({ content: ['Second'] }),
  ]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
