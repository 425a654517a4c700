import type { CustomTableLayout, StyleDictionary } from 'pdfmake/interfaces.js';

/** The app's light theme. */
export const PDF_COLORS = {
  text: '#0E1B24',
  textSecondary: '#51616E',
  primary: '#0B5563',
  background: '#F3F5F7',
  border: '#DFE5EA',
  success: '#0F7144',
  warning: '#8A5200',
  danger: '#B3261E',
};

export const PDF_PAGE_MARGIN = 44;

/** Select one by name: `{ text, style: 'title' }`. */
export const PDF_STYLES = {
  title: { fontSize: 20, bold: true, color: PDF_COLORS.primary },
  heading: { fontSize: 12, bold: true, margin: [0, 16, 0, 6] },
  strong: { bold: true },
  secondary: { fontSize: 8.5, color: PDF_COLORS.textSecondary },
  tableHeader: { fontSize: 8.5, bold: true, color: PDF_COLORS.textSecondary },
  amount: { alignment: 'right', noWrap: true },
} satisfies StyleDictionary;

/** Select one by name: `{ table, layout: 'rows' }`. */
export const PDF_TABLE_LAYOUTS = {
  /** Shaded header rows, and a rule under every other row. */
  rows: {
    hLineWidth: (lineIndex, node) => (lineIndex > (node.table.headerRows ?? 0) ? 0.5 : 0),
    hLineColor: () => PDF_COLORS.border,
    vLineWidth: () => 0,
    fillColor: (rowIndex, node) => (rowIndex < (node.table.headerRows ?? 0) ? PDF_COLORS.background : null),
    paddingLeft: () => 6,
    paddingRight: () => 6,
    paddingTop: () => 4,
    paddingBottom: () => 4,
  },
} satisfies Record<string, CustomTableLayout>;
