import { subtractMoney } from '@fuel-fleet/domain/money';
import { sumWeeklyPay, type WeeklyPay } from '@fuel-fleet/domain/pay';
import { formatStatementNumber, hasPayLines } from '@fuel-fleet/domain/pay-statements';
import type { DriverPayroll, ItemizedDriverPayroll } from '@fuel-fleet/domain/payroll';
import type { Content, ContentText } from 'pdfmake/interfaces.js';
import { PDF_COLORS } from '../../../pdf/pdf-styles.ts';
import type { PdfDefinition } from '../../../pdf/render-pdf.ts';
import type { ExportedWeek } from './exported-week.ts';
import { describeLoadCount, formatPeriod, LABELS, TAX_NAMES } from './payroll.messages.ts';
import {
  buildAmountCell,
  buildFactRow,
  buildTable,
  buildTitleBlock,
  buildTotalCell,
  buildTwoLineCell,
} from './pdf-blocks.ts';
import { buildStatementSection } from './statement-section.ts';

function buildAmountCells(pay: WeeklyPay): ContentText[] {
  const amounts = [pay.loadTotal, subtractMoney(pay.bonusTotal, pay.deductionTotal), pay.subtotal, pay.hst];
  return [...amounts.map(buildAmountCell), buildTotalCell(pay.total)];
}

function buildDriverRow(driver: DriverPayroll): Content[] {
  const details = [
    driver.statement && formatStatementNumber(driver.statement.number),
    describeLoadCount(driver.loadCount),
  ];
  return [buildTwoLineCell(driver.fullName, details.filter(Boolean).join(' · ')), ...buildAmountCells(driver)];
}

function buildSummarySection(week: ExportedWeek, drivers: DriverPayroll[]): Content {
  const totals = sumWeeklyPay(drivers);
  const loadCount = drivers.reduce((sum, driver) => sum + driver.loadCount, 0);
  const amountHeaders = [LABELS.loads, LABELS.netAdjustments, LABELS.subtotal, TAX_NAMES[week.taxKind], LABELS.total];
  const columns = [
    { header: LABELS.driver, width: 132 },
    ...amountHeaders.map((header) => ({ header, width: 64, isAmount: true })),
  ];
  const totalRow = [{ text: LABELS.total }, ...buildAmountCells(totals)].map((cell) => ({
    ...cell,
    bold: true,
    fillColor: PDF_COLORS.background,
  }));
  return {
    section: [
      buildTitleBlock(LABELS.summaryTitle, describeLoadCount(loadCount), totals.total),
      buildFactRow(week),
      buildTable(columns, [...drivers.map(buildDriverRow), totalRow]),
    ],
  };
}

export function buildDriverPdf(week: ExportedWeek, driver: ItemizedDriverPayroll): PdfDefinition {
  return {
    info: { title: `${LABELS.statementTitle}, ${formatPeriod(week.weekStart)}` },
    footerText: LABELS.estimateNotice,
    content: [buildStatementSection(week, driver)],
  };
}

/** A summary, then the statement of each driver who has lines. */
export function buildFleetPdf(week: ExportedWeek): PdfDefinition {
  const drivers = week.drivers.filter(hasPayLines);
  return {
    info: { title: `${LABELS.summaryTitle}, ${formatPeriod(week.weekStart)}` },
    footerText: LABELS.estimateNotice,
    content: [buildSummarySection(week, drivers), ...drivers.map((driver) => buildStatementSection(week, driver))],
  };
}
