import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { DocumentState } from '@fuel-fleet/domain/compliance';
import type { DocumentOwnerKind } from '@fuel-fleet/domain/documents';
import { defineMessages } from '@fuel-fleet/domain/messages';
import { DOCUMENT_TYPE_NAMES } from '@fuel-fleet/domain/names.messages';

export const DOCUMENT_MESSAGES = defineMessages({
  en: {
    title: 'Compliance documents',
    indexFileName: 'Index.pdf',
    ownerDirectories: { driver: 'Drivers', truck: 'Trucks' } satisfies Record<DocumentOwnerKind, string>,
    columns: ['Document', 'Number', 'Expires', 'Status', 'Added', 'File'],
    types: DOCUMENT_TYPE_NAMES.en,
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
    formatInactiveOwner: (ownerName: string): string => `${ownerName} (no longer active)`,
  },
  fr: {
    title: 'Documents de conformité',
    indexFileName: 'Index.pdf',
    ownerDirectories: { driver: 'Chauffeurs', truck: 'Camions' },
    columns: ['Document', 'Numéro', 'Expiration', 'État', 'Ajouté le', 'Fichier'],
    types: DOCUMENT_TYPE_NAMES.fr,
    statuses: {
      valid: 'Valide',
      expiring: 'À renouveler',
      expired: 'Expiré',
      missing: 'Manquant',
      replaced: 'Remplacé',
    },
    fileNotUploaded: 'Non reçu',
    fileNote:
      'Dans cette archive, le nom du fichier de chaque document commence par le numéro sous «\u00a0Fichier\u00a0».',
    noOwners: 'Cette flotte n’a ni chauffeurs ni camions.',
    formatArchiveName: (subject, date) => `Conformité ${subject} ${date}`,
    formatSubtitle: (organisationName, date) => `${organisationName} · État au ${date}`,
    formatInactiveOwner: (ownerName) => `${ownerName} (ne fait plus partie de la flotte)`,
  },
});
