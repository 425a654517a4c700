import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import { negateMoney } from '@fuel-fleet/domain/money';
import { getSignedAmount } from '@fuel-fleet/domain/pay';
import type { PayAdjustmentTerms } from '@fuel-fleet/domain/pay-adjustments';
import {
  formatStatementNumber,
  hasPayLines,
  isLateLoad,
  type DriverPay,
  type LoadPayLine,
} from '@fuel-fleet/domain/pay-statements';
import type { ItemizedDriverPayroll } from '@fuel-fleet/domain/payroll';
import type { Content } from 'pdfmake/interfaces.js';
import { FORMATTERS } from '../../../i18n/formatter.ts';
import { PDF_COLORS, PDF_PAGE_MARGIN } from '../../../pdf/pdf-styles.ts';
import type { ExportedWeek } from './exported-week.ts';
import {
  describeCargo,
  describeIssueDate,
  describeLoadPay,
  describeRoute,
  describeTax,
  formatPeriod,
} from './pay-descriptions.ts';
import { PAYROLL_MESSAGES } from './payroll.messages.ts';
import {
  buildAmountCell,
  buildFact,
  buildFactRow,
  buildTable,
  buildTitleBlock,
  buildTotalCell,
  buildTwoLineCell,
  type TableColumn,
} from './pdf-blocks.ts';

const AMOUNT_COLUMN = { width: 72, isAmount: true };
const FIRST_COLUMN_WIDTHS: Record<Language, number> = { en: 62, fr: 72 };

function buildLoadTable(language: Language, loads: LoadPayLine[], weekStart: LocalDate): Content {
  const messages = PAYROLL_MESSAGES[language];
  const dateWidth = FIRST_COLUMN_WIDTHS[language];
  const columns: TableColumn[] = [
    { header: messages.date, width: dateWidth },
    { header: messages.bolNumber, width: 92 },
    { header: messages.routeAndPay, width: 312 - dateWidth },
    { header: messages.amount, ...AMOUNT_COLUMN },
  ];
  const rows = loads.map((load): Content[] => [
    [
      FORMATTERS[language].formatDate(load.localDate),
      isLateLoad(load, weekStart) ? { text: messages.lateLoad, style: 'secondary', color: PDF_COLORS.warning } : [],
    ],
    buildTwoLineCell(load.bolNumber, describeCargo(language, load)),
    buildTwoLineCell(describeRoute(language, load), describeLoadPay(language, load.pay)),
    buildAmountCell(language, load.pay.payAmount),
  ]);
  return rows.length === 0 ? [] : buildTable(columns, rows);
}

function buildAdjustmentTable(language: Language, adjustments: PayAdjustmentTerms[]): Content {
  const messages = PAYROLL_MESSAGES[language];
  const typeWidth = FIRST_COLUMN_WIDTHS[language];
  const columns: TableColumn[] = [
    { header: messages.lineType, width: typeWidth },
    { header: messages.adjustments, width: 416 - typeWidth },
    { header: messages.amount, ...AMOUNT_COLUMN },
  ];
  const rows = adjustments.map((adjustment) => [
    messages[adjustment.kind],
    adjustment.label,
    buildAmountCell(language, getSignedAmount(adjustment)),
  ]);
  return rows.length === 0 ? [] : buildTable(columns, rows);
}

function buildTotalsTable(language: Language, pay: DriverPay): Content {
  const messages = PAYROLL_MESSAGES[language];
  const body = [
    [messages.formatLoadCount(pay.loadCount), buildAmountCell(language, pay.loadTotal)],
    [messages.bonuses, buildAmountCell(language, pay.bonusTotal)],
    [messages.deductions, buildAmountCell(language, negateMoney(pay.deductionTotal))],
    [{ text: messages.subtotal, style: 'strong' }, buildTotalCell(language, pay.subtotal)],
    [describeTax(language, pay), buildAmountCell(language, pay.hst)],
    [
      { text: messages.total, style: 'strong', fontSize: 12, fillColor: PDF_COLORS.background },
      { ...buildTotalCell(language, pay.total), fontSize: 12, fillColor: PDF_COLORS.background },
    ],
  ];
  return {
    unbreakable: true,
    stack: [{ layout: 'rows', table: { widths: [222, 100], body }, margin: [178, 16, 0, 0] }],
  };
}

/** One driver's statement. It starts on a new page, and each of its pages names the driver. */
export function buildStatementSection(language: Language, week: ExportedWeek, driver: ItemizedDriverPayroll): Content {
  const messages = PAYROLL_MESSAGES[language];
  const { statement, fullName, hstNumber } = driver;
  const subtitle = statement
    ? `${formatStatementNumber(statement.number)} · ${describeIssueDate(language, statement.issuedOn)}`
    : '';
  return {
    header: {
      text: `${fullName} · ${formatPeriod(language, week.weekStart)}`,
      style: 'secondary',
      margin: [PDF_PAGE_MARGIN, 20, PDF_PAGE_MARGIN, 0],
    },
    section: [
      buildTitleBlock(language, messages.statementTitle, subtitle, driver.total),
      buildFactRow(language, week, [
        buildFact(messages.driver, fullName, hstNumber ? `${messages.taxNumber} ${hstNumber}` : ''),
      ]),
      hasPayLines(driver) ? [] : { text: messages.noLines, marginTop: 16 },
      buildLoadTable(language, driver.loads, week.weekStart),
      buildAdjustmentTable(language, driver.adjustments),
      buildTotalsTable(language, driver),
    ],
  };
}
