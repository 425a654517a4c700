import type { Settings } from '../../dependencies.ts';
import { renderEmailHtml } from '../../html/email-layout.ts';
import { buildHtml, type Html } from '../../html/html.ts';
import type { Email } from '../../services/mailer.ts';
import { buildPublicUrl, LINK_REQUEST_PATH } from './billing-urls.ts';
import { BILLING_MESSAGES } from './billing.messages.ts';
import { buildInvoiceContent, type InvoiceRow, type TextSection } from './invoice-content.ts';
import type { Invoice } from './invoices.repository.ts';

const MESSAGES = BILLING_MESSAGES.email;
const CELL_STYLE = 'padding:10px 0;border-top:1px solid #DFE5EA';

function buildRow({ label, value }: InvoiceRow): Html {
  return buildHtml`<tr><td style="${CELL_STYLE}">${label}</td><td style="${CELL_STYLE}" align="right">${value}</td></tr>`;
}

function buildSection({ heading, lines }: TextSection): Html {
  return buildHtml`<p style="margin:16px 0"><b>${heading}</b>${lines.map((line) => buildHtml`<br>${line}`)}</p>`;
}

function buildSubscriptionLink(url: string): Html {
  return buildHtml`<a href="${url}" style="color:#0B5563;font-weight:600">${MESSAGES.openSubscription}</a>`;
}

/** Holds no token, because the recipient need not be a broker and invoices get forwarded. */
export function buildInvoiceEmail(
  settings: Settings,
  to: string,
  invoice: Invoice,
  reason: 'issued' | 'overdue',
): Email {
  const { title, rows, totalRow, sections } = buildInvoiceContent(invoice, settings.billing);
  const introduction = MESSAGES[reason].formatIntroduction(invoice.total, invoice.dueOn);
  const url = buildPublicUrl(settings.publicUrl, LINK_REQUEST_PATH);
  const paragraphs = [
    title,
    introduction,
    [...rows, totalRow].map(({ label, value }) => `${label}: ${value}`).join('\n'),
    ...sections.map(({ heading, lines }) => [heading, ...lines].join('\n')),
    `${MESSAGES.openSubscription}: ${url}`,
  ];
  const content = buildHtml`
    <p style="margin:0 0 16px">${introduction}</p>
    <table style="width:100%;border-collapse:collapse">
      <tbody>${rows.map(buildRow)}</tbody>
      <tfoot style="font-weight:700">${buildRow(totalRow)}</tfoot>
    </table>
    ${sections.map(buildSection)}
    ${buildSubscriptionLink(url)}`;
  const subject = MESSAGES[reason].formatSubject(invoice.number);
  return { to, subject, text: paragraphs.join('\n\n'), html: renderEmailHtml(title, content) };
}

export function buildLinkEmail(to: string, url: string): Email {
  const content = buildHtml`<p style="margin:0 0 16px">${MESSAGES.linkIntroduction}</p>${buildSubscriptionLink(url)}`;
  return {
    to,
    subject: MESSAGES.linkSubject,
    text: `${MESSAGES.linkIntroduction}\n\n${MESSAGES.openSubscription}: ${url}`,
    html: renderEmailHtml(MESSAGES.linkSubject, content),
  };
}
