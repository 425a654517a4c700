import type { Language } from '@fuel-fleet/domain/language';
import { isNegativeAmount, type Money } from '@fuel-fleet/domain/money';
import type { Column, Content, ContentText, TableCell } from 'pdfmake/interfaces.js';
import { FORMATTERS } from '../../../i18n/formatter.ts';
import { PDF_COLORS } from '../../../pdf/pdf-styles.ts';
import type { ExportedWeek } from './exported-week.ts';
import { describeWeekStatus, formatPeriod } from './pay-descriptions.ts';
import { PAYROLL_MESSAGES } from './payroll.messages.ts';

// Every column that holds user text has a fixed width: pdfmake widens a '*' column past the page to fit a long word.

/** A letter page between its margins, in points. */
const CONTENT_WIDTH = 524;
const FACT_GAP = 16;
const FACT_WIDTH = (CONTENT_WIDTH - 2 * FACT_GAP) / 3;

export interface TableColumn {
  header: string;
  width: number;
  isAmount?: boolean;
}

export function buildAmountCell(language: Language, amount: Money): ContentText {
  return { text: FORMATTERS[language].formatMoney(amount), style: 'amount' };
}

/** A negative total is highlighted. */
export function buildTotalCell(language: Language, amount: Money): ContentText {
  return {
    ...buildAmountCell(language, amount),
    bold: true,
    color: isNegativeAmount(amount) ? PDF_COLORS.danger : PDF_COLORS.text,
  };
}

export function buildTwoLineCell(text: string, detail: string): Content {
  return [{ text }, { text: detail, style: 'secondary' }];
}

export function buildTable(columns: TableColumn[], rows: TableCell[][]): Content {
  const headerCells = columns.map(({ header, isAmount }): TableCell => ({
    text: header,
    style: 'tableHeader',
    alignment: isAmount ? 'right' : 'left',
  }));
  return {
    layout: 'rows',
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: columns.map((column) => column.width),
      body: [headerCells, ...rows],
    },
    marginTop: 16,
  };
}

export function buildTitleBlock(language: Language, title: string, subtitle: string, total: Money): Content {
  const messages = PAYROLL_MESSAGES[language];
  return [
    {
      columns: [
        [
          { text: title, style: 'title' },
          { text: subtitle, color: PDF_COLORS.textSecondary },
        ],
        [
          { ...buildTotalCell(language, total), fontSize: 20 },
          { text: messages.estimate, color: PDF_COLORS.textSecondary, alignment: 'right' },
        ],
      ],
    },
    {
      canvas: [{ type: 'line', x1: 0, y1: 0, x2: CONTENT_WIDTH, y2: 0, lineWidth: 1.5, lineColor: PDF_COLORS.primary }],
      margin: [0, 10, 0, 12],
    },
  ];
}

export function buildFact(label: string, value: string, detail = ''): Column {
  return {
    width: FACT_WIDTH,
    stack: [
      { text: label, style: 'secondary' },
      { text: value, style: 'strong', fontSize: 11, margin: [0, 2, 0, 2] },
      { text: detail, style: 'secondary' },
    ],
  };
}

/** The row of facts under the title: `leadingFacts`, then the fleet and the period. */
export function buildFactRow(language: Language, week: ExportedWeek, leadingFacts: Column[] = []): Content {
  const messages = PAYROLL_MESSAGES[language];
  return {
    columnGap: FACT_GAP,
    columns: [
      ...leadingFacts,
      buildFact(messages.fleet, week.organisationName),
      buildFact(messages.payPeriod, formatPeriod(language, week.weekStart), describeWeekStatus(language, week)),
    ],
  };
}
