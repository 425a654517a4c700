import { getLocalDate, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { OrganisationRecord } from '@fuel-fleet/domain/organisation';
import type { Content, TableCell } from 'pdfmake/interfaces.js';
import { PDF_COLORS } from '../../pdf/pdf-styles.ts';
import { renderPdf } from '../../pdf/render-pdf.ts';
import { formatOwnerName, type AuditRow, type AuditSection } from './audit-sections.ts';
import { DOCUMENT_MESSAGES } from './documents.messages.ts';

const COLUMN_WIDTHS = [138, 100, 52, 48, 52, 60];

const STATUS_COLORS: Record<AuditRow['status'], string> = {
  valid: PDF_COLORS.success,
  expiring: PDF_COLORS.warning,
  expired: PDF_COLORS.danger,
  missing: PDF_COLORS.danger,
  replaced: PDF_COLORS.textSecondary,
};

function buildTableRow({ title, status, document, file }: AuditRow, timeZone: string): TableCell[] {
  const titleCell = { text: title, color: status === 'replaced' ? PDF_COLORS.textSecondary : PDF_COLORS.text };
  const statusCell = { text: DOCUMENT_MESSAGES.statuses[status], color: STATUS_COLORS[status], style: 'strong' };
  if (document === undefined) {
    return [titleCell, '', '', statusCell, '', ''];
  }
  return [
    titleCell,
    document.number ?? '',
    document.expiresOn,
    statusCell,
    getLocalDate(document.uploadedAt, timeZone),
    file?.serialNumber ?? DOCUMENT_MESSAGES.fileNotUploaded,
  ];
}

/** The owner's name is a header row, so that it repeats when the table continues on another page. */
function buildOwnerTable({ owner, rows }: AuditSection, timeZone: string): Content {
  const ownerName = formatOwnerName(owner);
  const heading = owner.active ? ownerName : DOCUMENT_MESSAGES.formatInactiveOwner(ownerName);
  const spannedCells = COLUMN_WIDTHS.slice(1).map(() => '');
  return {
    layout: 'rows',
    marginTop: 16,
    table: {
      widths: COLUMN_WIDTHS,
      headerRows: 2,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [
        [{ text: heading, colSpan: COLUMN_WIDTHS.length, style: 'strong', fontSize: 12 }, ...spannedCells],
        DOCUMENT_MESSAGES.columns.map((text) => ({ text, style: 'tableHeader' })),
        ...rows.map((row) => buildTableRow(row, timeZone)),
      ],
    },
  };
}

export function renderAuditIndex(
  sections: AuditSection[],
  organisation: OrganisationRecord,
  today: LocalDate,
): Promise<Buffer> {
  const subtitle = DOCUMENT_MESSAGES.formatSubtitle(organisation.name, today);
  const note = sections.length === 0 ? DOCUMENT_MESSAGES.noOwners : DOCUMENT_MESSAGES.fileNote;
  return renderPdf({
    info: { title: DOCUMENT_MESSAGES.title },
    footerText: subtitle,
    content: [
      { text: DOCUMENT_MESSAGES.title, style: 'title' },
      { text: subtitle, marginTop: 4 },
      { text: note, style: 'secondary', marginTop: 4 },
      ...sections.map((section) => buildOwnerTable(section, organisation.timeZone)),
    ],
  });
}
