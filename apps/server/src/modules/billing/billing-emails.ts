import type { Language } from '@fuel-fleet/domain/language';
import type { Settings } from '../../dependencies.ts';
import { buildEmailButton, renderEmailHtml } from '../../html/email-layout.ts';
import { buildHtml, type Html } from '../../html/html.ts';
import { COMMON_MESSAGES } from '../../i18n/common.messages.ts';
import type { Email } from '../../services/mailer.ts';
import { buildPublicUrl, LINK_REQUEST_PATH } from './billing-urls.ts';
import { BILLING_MESSAGES } from './billing.messages.ts';
import { buildInvoiceContent, type InvoiceRow, type TextSection } from './invoice-content.ts';
import type { Invoice } from './invoices.repository.ts';

const CELL_STYLE = 'padding:10px 0;border-top:1px solid #DFE5EA;vertical-align:top;text-wrap:balance';

function buildRow({ label, value }: InvoiceRow): Html {
  return buildHtml`<tr>
    <td style="${CELL_STYLE}" width="45%">${label}</td>
    <td style="${CELL_STYLE}" align="right">${value}</td>
  </tr>`;
}

function buildSection({ heading, lines }: TextSection): Html {
  return buildHtml`<p style="margin:16px 0"><b>${heading}</b>${lines.map((line) => buildHtml`<br>${line}`)}</p>`;
}

/** Holds no token, because the recipient need not be a broker and invoices get forwarded. */
export function buildInvoiceEmail(
  language: Language,
  settings: Settings,
  to: string,
  invoice: Invoice,
  reason: 'issued' | 'overdue',
): Email {
  const messages = BILLING_MESSAGES[language].email;
  const { formatLabelledValue } = COMMON_MESSAGES[language];
  const { title, rows, totalRow, sections } = buildInvoiceContent(language, invoice, settings.billing);
  const introduction = messages[reason].formatIntroduction(invoice.total, invoice.dueOn);
  const url = buildPublicUrl(settings.publicUrl, LINK_REQUEST_PATH);
  const paragraphs = [
    title,
    introduction,
    [...rows, totalRow].map(({ label, value }) => formatLabelledValue(label, value)).join('\n'),
    ...sections.map(({ heading, lines }) => [heading, ...lines].join('\n')),
    formatLabelledValue(messages.openSubscription, url),
  ];
  const content = buildHtml`
    <p style="margin:0 0 16px">${introduction}</p>
    <table style="width:100%;border-collapse:collapse">
      <tbody>${rows.map(buildRow)}</tbody>
      <tfoot style="font-weight:700">${buildRow(totalRow)}</tfoot>
    </table>
    ${sections.map(buildSection)}
    ${buildEmailButton(messages.openSubscription, url)}`;
  const subject = messages[reason].formatSubject(invoice.number);
  const heading = reason === 'overdue' ? subject : title;
  return { to, subject, text: paragraphs.join('\n\n'), html: renderEmailHtml(language, heading, content) };
}

export function buildLinkEmail(language: Language, to: string, url: string): Email {
  const messages = BILLING_MESSAGES[language].email;
  const { formatLabelledValue } = COMMON_MESSAGES[language];
  const content = buildHtml`<p style="margin:0 0 16px">${messages.linkIntroduction}</p>${buildEmailButton(messages.openSubscription, url)}`;
  return {
    to,
    subject: messages.linkSubject,
    text: `${messages.linkIntroduction}\n\n${formatLabelledValue(messages.openSubscription, url)}`,
    html: renderEmailHtml(language, messages.linkSubject, content),
  };
}
