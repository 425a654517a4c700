import type { LocalDate } from '@fuel-fleet/domain/calendar';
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
import { PDF_COLORS, PDF_PAGE_MARGIN } from '../../../pdf/pdf-styles.ts';
import type { ExportedWeek } from './exported-week.ts';
import {
  describeCargo,
  describeIssueDate,
  describeLoadCount,
  describeLoadPay,
  describeRoute,
  describeTax,
  formatDate,
  formatPeriod,
  LABELS,
} from './payroll.messages.ts';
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

const AMOUNT_COLUMN: TableColumn = { header: LABELS.amount, width: 72, isAmount: true };
const LOAD_COLUMNS: TableColumn[] = [
  { header: LABELS.date, width: 62 },
  { header: LABELS.bolNumber, width: 92 },
  { header: LABELS.routeAndPay, width: 250 },
  AMOUNT_COLUMN,
];
const ADJUSTMENT_COLUMNS: TableColumn[] = [
  { header: LABELS.lineType, width: 62 },
  { header: LABELS.adjustments, width: 354 },
  AMOUNT_COLUMN,
];

function buildLoadTable(loads: LoadPayLine[], weekStart: LocalDate): Content {
  const rows = loads.map((load): Content[] => [
    [
      formatDate(load.localDate),
      isLateLoad(load, weekStart) ? { text: LABELS.lateLoad, style: 'secondary', color: PDF_COLORS.warning } : [],
    ],
    buildTwoLineCell(load.bolNumber, describeCargo(load)),
    buildTwoLineCell(describeRoute(load), describeLoadPay(load.pay)),
    buildAmountCell(load.pay.payAmount),
  ]);
  return rows.length === 0 ? [] : buildTable(LOAD_COLUMNS, rows);
}

function buildAdjustmentTable(adjustments: PayAdjustmentTerms[]): Content {
  const rows = adjustments.map((adjustment) => [
    LABELS[adjustment.kind],
    adjustment.label,
    buildAmountCell(getSignedAmount(adjustment)),
  ]);
  return rows.length === 0 ? [] : buildTable(ADJUSTMENT_COLUMNS, rows);
}

function buildTotalsTable(pay: DriverPay): Content {
  const body = [
    [describeLoadCount(pay.loadCount), buildAmountCell(pay.loadTotal)],
    [LABELS.bonuses, buildAmountCell(pay.bonusTotal)],
    [LABELS.deductions, buildAmountCell(negateMoney(pay.deductionTotal))],
    [{ text: LABELS.subtotal, style: 'strong' }, buildTotalCell(pay.subtotal)],
    [describeTax(pay), buildAmountCell(pay.hst)],
    [
      { text: LABELS.total, style: 'strong', fontSize: 12, fillColor: PDF_COLORS.background },
      { ...buildTotalCell(pay.total), fontSize: 12, fillColor: PDF_COLORS.background },
    ],
  ];
  return {
    unbreakable: true,
    stack: [{ layout: 'rows', table: { widths: [222, 100], body }, margin: [178, 16, 0, 0] }],
  };
}

/** One driver's statement. It starts on a new page, and each of its pages names the driver. */
export function buildStatementSection(week: ExportedWeek, driver: ItemizedDriverPayroll): Content {
  const { statement, fullName, hstNumber } = driver;
  const subtitle = statement
    ? `${formatStatementNumber(statement.number)} · ${describeIssueDate(statement.issuedOn)}`
    : '';
  return {
    header: {
      text: `${fullName} · ${formatPeriod(week.weekStart)}`,
      style: 'secondary',
      margin: [PDF_PAGE_MARGIN, 20, PDF_PAGE_MARGIN, 0],
    },
    section: [
      buildTitleBlock(LABELS.statementTitle, subtitle, driver.total),
      buildFactRow(week, [buildFact(LABELS.driver, fullName, hstNumber ? `${LABELS.taxNumber} ${hstNumber}` : '')]),
      hasPayLines(driver) ? [] : { text: LABELS.noLines, marginTop: 16 },
      buildLoadTable(driver.loads, week.weekStart),
      buildAdjustmentTable(driver.adjustments),
      buildTotalsTable(driver),
    ],
  };
}
