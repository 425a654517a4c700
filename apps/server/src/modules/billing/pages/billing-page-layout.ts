import type { InvoiceStatus } from '@fuel-fleet/domain/billing';
import type { Language } from '@fuel-fleet/domain/language';
import { buildLink } from '../../../html/form-elements.ts';
import { buildHtml, type Html } from '../../../html/html.ts';
import { renderPageHtml } from '../../../html/page-layout.ts';
import type { BillingAccount } from '../billing-account.ts';
import type { BillingSettings } from '../billing-settings.ts';
import { buildPagePath } from '../billing-urls.ts';
import { BILLING_MESSAGES } from '../billing.messages.ts';
import type { TextSection } from '../invoice-content.ts';

/** What every page behind a billing link is rendered from. */
export interface PageContext {
  language: Language;
  token: string;
  brokerEmail: string;
  account: BillingAccount;
  settings: BillingSettings;
}

const INVOICE_TONES: Record<InvoiceStatus, string> = { paid: 'success', open: 'secondary', overdue: 'danger' };

const STYLE_SHEET = buildHtml`<style>
  h2, legend { padding: 0; font-size: 17px; font-weight: 600; }
  section { display: grid; gap: 4px; }
  small { display: block; color: var(--text-secondary); font-size: 14px; font-weight: 400; }
  main > .badge, .hero .badge { justify-self: start; }
  .badge { padding: 4px 8px; border-radius: 8px; font-size: 12.5px; font-weight: 600; }
  .hero { display: grid; gap: 4px; padding: 16px 20px; border-radius: 20px; background: var(--hero); color: #FFFFFF; }
  .hero strong { font-size: 30px; line-height: 1.2; letter-spacing: -0.7px; }
  .hero p { color: #A9C6CD; }
  .hero .secondary { background: #19434E; color: #FFFFFF; }
  .item { display: flex; align-items: center; gap: 12px; color: inherit; font-weight: 600; text-decoration: none; }
  .item:active { opacity: 0.65; }
  .item-title { flex: 1; }
  .item-value { display: grid; justify-items: end; gap: 2px; white-space: nowrap; font-variant-numeric: tabular-nums; }
  a.item { padding: 10px 0; }
  a.item + a.item { border-top: 1px solid var(--border); }
  a.item::after { content: '›' / ''; color: var(--text-secondary); font-size: 24px; font-weight: 400; }
  fieldset { display: grid; gap: 8px; min-width: 0; padding: 0; border: 0; }
  legend { margin-bottom: 8px; }
  label.item { padding: 14px; border: 1.5px solid var(--border); border-radius: 16px; cursor: pointer; }
  .plan-heading { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 12px; }
  .plan-heading small { display: inline; }
  label.item:has(:checked) { border-color: var(--primary); background: var(--primary-soft); }
  label.item input { flex: none; width: 20px; height: 20px; accent-color: var(--primary); }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td { padding: 10px 0; border-top: 1px solid var(--border); overflow-wrap: normal; vertical-align: top; }
  th { color: var(--text-secondary); font-weight: 400; text-align: left; }
  td { font-weight: 600; text-align: right; text-wrap: balance; }
  tfoot th, tfoot td { color: var(--text); font-size: 20px; font-weight: 700; }
  tr { display: flex; }
  tr > * { flex: auto; }
  @media (max-width: 420px) {
    .plan-heading { display: grid; }
  }
  @media print {
    body { background: none; }
    header, .link { display: none; }
  }
</style>`;

export function renderBillingPage(language: Language, title: string, content: Html): string {
  return renderPageHtml(language, title, content, STYLE_SHEET);
}

export function buildTextSection({ heading, lines }: TextSection): Html {
  return buildHtml`<section><h2>${heading}</h2><p>${lines.map((line) => buildHtml`${line}<br>`)}</p></section>`;
}

export function buildInvoiceBadge(language: Language, status: InvoiceStatus): Html {
  const messages = BILLING_MESSAGES[language];
  return buildHtml`<span class="badge ${INVOICE_TONES[status]}">${messages.invoice.statuses[status]}</span>`;
}

export function buildOverviewLink(language: Language, token: string): Html {
  return buildLink(buildPagePath('overview', token), BILLING_MESSAGES[language].backToOverview);
}
