import { getInvoiceStatus } from '@fuel-fleet/domain/billing';
import { buildHtml, type Html } from '../../../html/html.ts';
import { BILLING_MESSAGES } from '../billing.messages.ts';
import { buildInvoiceContent, type InvoiceRow } from '../invoice-content.ts';
import type { Invoice } from '../invoices.repository.ts';
import {
  buildInvoiceBadge,
  buildOverviewLink,
  buildTextSection,
  renderBillingPage,
  type PageContext,
} from './billing-page-layout.ts';

function buildRow({ label, value }: InvoiceRow): Html {
  return buildHtml`<tr><th scope="row">${label}</th><td>${value}</td></tr>`;
}

export function renderInvoicePage({ language, account, settings, token }: PageContext, invoice: Invoice): string {
  const { title, rows, totalRow, sections } = buildInvoiceContent(language, invoice, settings);
  const content = buildHtml`
    ${buildInvoiceBadge(language, getInvoiceStatus(invoice, account.today))}
    <table><tbody>${rows.map(buildRow)}</tbody><tfoot>${buildRow(totalRow)}</tfoot></table>
    ${sections.map(buildTextSection)}
    ${buildOverviewLink(language, token)}`;
  return renderBillingPage(language, title, content);
}

export function renderMissingInvoicePage({ language, token }: PageContext): string {
  return renderBillingPage(
    language,
    BILLING_MESSAGES[language].invoice.notFoundTitle,
    buildOverviewLink(language, token),
  );
}
