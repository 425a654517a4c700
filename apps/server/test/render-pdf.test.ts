import { expect, test } from 'vitest';
import { renderPdf } from '../src/pdf/render-pdf.ts';
import { extractPdfPages } from './support/pdf-text.ts';

test('every page has the footer text and its number', async () => {
  const pdf = await renderPdf({ footerText: 'Note', content: ['First', { text: 'Second', pageBreak: 'before' }] });

  expect(extractPdfPages(pdf)).toEqual(['First Note Page 1 of 2', 'Second Note Page 2 of 2']);
});

test.each([
  ['Vietnamese', 'Nguyễn'],
  ['Cyrillic', 'Олексій'],
  ['extended Latin', 'Sḵʔɛ'],
  ['Gurmukhi', 'ਹਰਜੀਤ'],
  ['Devanagari', 'राजन'],
  ['Gujarati', 'શાહ'],
  ['Bengali', 'রহমান'],
  ['Tamil', 'கமலா'],
  ['Ethiopic', 'አበበ'],
  ['syllabics', 'ᐃᓄᒃ'],
  ['Simplified Chinese', '张伟'],
  ['Traditional Chinese', '陳偉'],
  ['Japanese', 'さくら'],
  ['Korean', '김민준'],
  ['two scripts within one word', 'ਰᐃ'],
])('a name in %s is printed as text', async (_script, name) => {
  const pdf = await renderPdf({ content: [`Driver ${name}`] });

  expect(extractPdfPages(pdf)).toEqual([`Driver ${name} Page 1 of 1`]);
});

test('fallback fonts apply in bold text, table cells and the footer', async () => {
  const pdf = await renderPdf({
    footerText: '丙',
    content: [{ text: '甲', bold: true }, { table: { body: [['乙']] } }],
  });

  expect(extractPdfPages(pdf)).toEqual(['甲 乙 丙 Page 1 of 1']);
});

test('a character that no font has is marked, and the footer explains the mark', async () => {
  const pdf = await renderPdf({ content: ['Bonus 👍🏽'] });

  expect(extractPdfPages(pdf)[0]).toMatch(/^Bonus � .*� replaces a character that this PDF cannot print\./);
});

test('a direction mark or a line break is not marked as unprintable', async () => {
  const pdf = await renderPdf({ content: ['\u200eMarc\nTremblay'] });

  expect(extractPdfPages(pdf)[0]).not.toContain('�');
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
