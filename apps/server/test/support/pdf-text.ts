import { execFileSync } from 'node:child_process';

/** Returns the text of each page, with every run of white space as one space. Needs Poppler's `pdftotext`. */
export function extractPdfPages(pdf) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' ').trim());
}
