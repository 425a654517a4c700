import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { DocumentState } from '@fuel-fleet/domain/compliance';
import type { DocumentOwnerKind, DocumentType } from '@fuel-fleet/domain/documents';

export const DOCUMENT_MESSAGES = {
  title: 'Compliance documents',
  indexFileName: 'Index.pdf',
  ownerDirectories: { driver: 'Drivers', truck: 'Trucks' } satisfies Record<DocumentOwnerKind, string>,
  columns: ['Document', 'Number', 'Expires', 'Status', 'Added', 'File'],
  types: {
    licence: 'Driver’s licence',
    tdg: 'Dangerous goods (TDG)',
    whmis: 'WHMIS',
    cfa: 'CFA card',
    medical: 'Medical',
    safety_inspection: 'Annual safety inspection',
    tank_test: 'Tank test (CSA B620)',
    insurance: 'Insurance',
    registration: 'Registration',
    other: 'Other document',
  } satisfies Record<DocumentType, string>,
  statuses: {
    valid: 'Valid',
    expiring: 'Expiring',
    expired: 'Expired',
    missing: 'Missing',
    replaced: 'Replaced',
  } satisfies Record<DocumentState | 'replaced', string>,
  fileNotUploaded: 'Not uploaded',
  fileNote: 'The number under “File” starts the name of that document’s file in this archive.',
  noOwners: 'This fleet has no drivers or trucks.',
  formatArchiveName: (subject: string, date: LocalDate): string => `Compliance ${subject} ${date}`,
  formatSubtitle: (organisationName: string, date: LocalDate): string => `${organisationName} · Status on ${date}`,
  formatTruckName: (unitNumber: string): string => `Unit ${unitNumber}`,
  formatInactiveOwner: (ownerName: string): string => `${ownerName} (no longer active)`,
};
