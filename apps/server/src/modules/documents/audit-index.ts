import { getLocalDate, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import type { OrganisationRecord } from '@fuel-fleet/domain/organisation';
import type { Content, TableCell } from 'pdfmake/interfaces.js';
import { PDF_COLORS } from '../../pdf/pdf-styles.ts';
import { renderPdf } from '../../pdf/render-pdf.ts';
import { formatOwnerName, type AuditRow, type AuditSection } from './audit-sections.ts';
import { DOCUMENT_MESSAGES } from './documents.messages.ts';

const COLUMN_WIDTHS: Record<Language, number[]> = { en: [138, 100, 52, 48, 52, 60], fr: [150, 92, 52, 58, 52, 46] };

const STATUS_COLORS: Record<AuditRow['status'], string> = {
  valid: PDF_COLORS.success,
  expiring: PDF_COLORS.warning,
  expired: PDF_COLORS.danger,
  missing: PDF_COLORS.danger,
  replaced: PDF_COLORS.textSecondary,
};

function buildTableRow(language: Language, { title, status, document, file }: AuditRow, timeZone: string): TableCell[] {
  const messages = DOCUMENT_MESSAGES[language];
  const titleCell = { text: title, color: status === 'replaced' ? PDF_COLORS.textSecondary : PDF_COLORS.text };
  const statusCell = { text: messages.statuses[status], color: STATUS_COLORS[status], style: 'strong' };
  if (document === undefined) {
    return [titleCell, '', '', statusCell, '', ''];
  }
  return [
    titleCell,
    document.number ?? '',
    document.expiresOn,
    statusCell,
    getLocalDate(document.uploadedAt, timeZone),
    file?.serialNumber ?? messages.fileNotUploaded,
  ];
}

/** The owner's name is a header row, so that it repeats when the table continues on another page. */
function buildOwnerTable(language: Language, { owner, rows }: AuditSection, timeZone: string): Content {
  const messages = DOCUMENT_MESSAGES[language];
  const ownerName = formatOwnerName(language, owner);
  const heading = owner.active ? ownerName : messages.formatInactiveOwner(ownerName);
  const widths = COLUMN_WIDTHS[language];
  const spannedCells = widths.slice(1).map(() => '');
  return {
    layout: 'rows',
    marginTop: 16,
    table: {
      widths,
      headerRows: 2,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [
        [{ text: heading, colSpan: widths.length, style: 'strong', fontSize: 12 }, ...spannedCells],
        messages.columns.map((text) => ({ text, style: 'tableHeader' })),
        ...rows.map((row) => buildTableRow(language, row, timeZone)),
      ],
    },
  };
}

export function renderAuditIndex(
  language: Language,
  sections: AuditSection[],
  organisation: OrganisationRecord,
  today: LocalDate,
): Promise<Buffer> {
  const messages = DOCUMENT_MESSAGES[language];
  const subtitle = messages.formatSubtitle(organisation.name, today);
  const note = sections.length === 0 ? messages.noOwners : messages.fileNote;
  return renderPdf({
    language,
    info: { title: messages.title },
    footerText: subtitle,
    content: [
      { text: messages.title, style: 'title' },
      { text: subtitle, marginTop: 4 },
      { text: note, style: 'secondary', marginTop: 4 },
      ...sections.map((section) => buildOwnerTable(language, section, organisation.timeZone)),
    ],
  });
}
