import type { Language } from '@fuel-fleet/domain/language';
import { subtractMoney } from '@fuel-fleet/domain/money';
import { sumWeeklyPay, type WeeklyPay } from '@fuel-fleet/domain/pay';
import { formatStatementNumber, hasPayLines } from '@fuel-fleet/domain/pay-statements';
import type { DriverPayroll, ItemizedDriverPayroll } from '@fuel-fleet/domain/payroll';
import type { Content, ContentText } from 'pdfmake/interfaces.js';
import { COMMON_MESSAGES } from '../../../i18n/common.messages.ts';
import { PDF_COLORS } from '../../../pdf/pdf-styles.ts';
import type { PdfDefinition } from '../../../pdf/render-pdf.ts';
import type { ExportedWeek } from './exported-week.ts';
import { formatPeriod } from './pay-descriptions.ts';
import { PAYROLL_MESSAGES } from './payroll.messages.ts';
import {
  buildAmountCell,
  buildFactRow,
  buildTable,
  buildTitleBlock,
  buildTotalCell,
  buildTwoLineCell,
} from './pdf-blocks.ts';
import { buildStatementSection } from './statement-section.ts';

function buildAmountCells(language: Language, pay: WeeklyPay): ContentText[] {
  const amounts = [pay.loadTotal, subtractMoney(pay.bonusTotal, pay.deductionTotal), pay.subtotal, pay.hst];
  return [...amounts.map((amount) => buildAmountCell(language, amount)), buildTotalCell(language, pay.total)];
}

function buildDriverRow(language: Language, driver: DriverPayroll): Content[] {
  const messages = PAYROLL_MESSAGES[language];
  const details = [
    driver.statement && formatStatementNumber(driver.statement.number),
    messages.formatLoadCount(driver.loadCount),
  ];
  return [
    buildTwoLineCell(driver.fullName, details.filter(Boolean).join(' · ')),
    ...buildAmountCells(language, driver),
  ];
}

function buildSummarySection(language: Language, week: ExportedWeek, drivers: DriverPayroll[]): Content {
  const messages = PAYROLL_MESSAGES[language];
  const totals = sumWeeklyPay(drivers);
  const loadCount = drivers.reduce((sum, driver) => sum + driver.loadCount, 0);
  const taxName = COMMON_MESSAGES[language].taxNames[week.taxKind];
  const amountHeaders = [messages.loads, messages.netAdjustments, messages.subtotal, taxName, messages.total];
  const columns = [
    { header: messages.driver, width: 132 },
    ...amountHeaders.map((header) => ({ header, width: 64, isAmount: true })),
  ];
  const totalRow = [{ text: messages.total }, ...buildAmountCells(language, totals)].map((cell) => ({
    ...cell,
    bold: true,
    fillColor: PDF_COLORS.background,
  }));
  return {
    section: [
      buildTitleBlock(language, messages.summaryTitle, messages.formatLoadCount(loadCount), totals.total),
      buildFactRow(language, week),
      buildTable(columns, [...drivers.map((driver) => buildDriverRow(language, driver)), totalRow]),
    ],
  };
}

export function buildDriverPdf(language: Language, week: ExportedWeek, driver: ItemizedDriverPayroll): PdfDefinition {
  const messages = PAYROLL_MESSAGES[language];
  return {
    language,
    info: { title: `${messages.statementTitle}, ${formatPeriod(language, week.weekStart)}` },
    footerText: messages.estimateNotice,
    content: [buildStatementSection(language, week, driver)],
  };
}

/** A summary, then the statement of each driver who has lines. */
export function buildFleetPdf(language: Language, week: ExportedWeek): PdfDefinition {
  const messages = PAYROLL_MESSAGES[language];
  const drivers = week.drivers.filter(hasPayLines);
  return {
    language,
    info: { title: `${messages.summaryTitle}, ${formatPeriod(language, week.weekStart)}` },
    footerText: messages.estimateNotice,
    content: [
      buildSummarySection(language, week, drivers),
      ...drivers.map((driver) => buildStatementSection(language, week, driver)),
    ],
  };
}
