import { DateTime } from 'luxon';
import { z } from 'zod';
import { countMillisecondsBetween, DAY_MS, getLocalDate, type Instant } from './calendar.ts';
import { allowBlank, createTextSchema, idSchema, instantSchema, localDateSchema } from './fields.ts';
import { fileFormatSchema } from './file-format.ts';
import { filePathSchema } from './files.ts';
import type { Role } from './users.ts';

/** The types that each kind of owner must have. Both kinds can also have any number of 'other' documents. */
export const REQUIRED_DOCUMENT_TYPES = {
  driver: ['licence', 'tdg', 'whmis', 'cfa', 'medical'],
  truck: ['safety_inspection', 'tank_test', 'insurance', 'registration'],
} as const;
export type DocumentOwnerKind = keyof typeof REQUIRED_DOCUMENT_TYPES;

const MAX_DOCUMENT_TEXT_LENGTH = 60;
const DELETION_GRACE_PERIOD_MS = DAY_MS;
const TDG_RETENTION_YEARS = 2;

export const documentTypeSchema = z.enum(
  [...REQUIRED_DOCUMENT_TYPES.driver, ...REQUIRED_DOCUMENT_TYPES.truck, 'other'],
  'REQUIRED',
);
export type DocumentType = z.infer<typeof documentTypeSchema>;

export interface DocumentOwner {
  kind: DocumentOwnerKind;
  id: string;
}

export function listDocumentTypes(ownerKind: DocumentOwnerKind): DocumentType[] {
  return [...REQUIRED_DOCUMENT_TYPES[ownerKind], 'other'];
}

/** The fields that can be corrected after a document is saved. */
export const documentDetailsSchema = z.object({
  name: allowBlank(createTextSchema(MAX_DOCUMENT_TEXT_LENGTH)),
  number: allowBlank(createTextSchema(MAX_DOCUMENT_TEXT_LENGTH)),
  expiresOn: localDateSchema,
});
export type DocumentDetails = z.infer<typeof documentDetailsSchema>;

export const documentInputSchema = documentDetailsSchema
  .extend({
    userId: idSchema.nullable().default(null),
    truckId: idSchema.nullable().default(null),
    documentType: documentTypeSchema,
    filePath: filePathSchema,
    /** Applies until the file arrives. The server then reports the format of its bytes. */
    fileFormat: fileFormatSchema.default('jpg'),
    /** On an 'other' document that replaces one: the id of the first document in that series. */
    seriesId: idSchema.nullable().default(null),
    /** When the document was added, which can be long before it reaches the server. */
    uploadedAt: instantSchema,
  })
  .refine((input) => (input.userId === null) !== (input.truckId === null), { path: ['userId'], error: 'REQUIRED' })
  .refine((input) => listDocumentTypes(getDocumentOwner(input).kind).includes(input.documentType), {
    path: ['documentType'],
    error: 'INVALID',
  });
export type DocumentInput = z.infer<typeof documentInputSchema>;

export interface DocumentRecord extends DocumentInput {
  type: 'compliance_doc';
  id: string;
  orgId: string;
  uploadedBy: string;
  /** The server has a newer document of the same series. */
  isReplaced: boolean;
  missingFileIds: string[];
  version: number;
  updatedAt: Instant;
}

/** A broker's latest reminder to a driver. `id` is the driver's id. */
export interface DocumentRequestRecord {
  type: 'document_request';
  id: string;
  orgId: string;
  requestedAt: Instant;
}

export type DocumentSyncRecord = DocumentRecord | DocumentRequestRecord;

export const documentRequestInputSchema = z.object({
  userIds: z.array(idSchema, 'REQUIRED').min(1, 'REQUIRED').max(2000, 'TOO_MANY'),
});

export interface DocumentRequestResult {
  remindedCount: number;
}

/** Neither id selects the whole fleet. */
export const documentExportQuerySchema = z
  .object({ userId: idSchema.optional(), truckId: idSchema.optional() })
  .refine((query) => query.userId === undefined || query.truckId === undefined, {
    path: ['truckId'],
    error: 'INVALID',
  });
export type DocumentExportQuery = z.infer<typeof documentExportQuerySchema>;

export function getDocumentOwner(ids: { userId?: string | null; truckId?: string | null }): DocumentOwner {
  return ids.truckId ? { kind: 'truck', id: ids.truckId } : { kind: 'driver', id: ids.userId ?? '' };
}

export function pickDocumentInput(source: DocumentInput): DocumentInput {
  const { userId, truckId, documentType, name, number, expiresOn, filePath, fileFormat, seriesId, uploadedAt } = source;
  return { userId, truckId, documentType, name, number, expiresOn, filePath, fileFormat, seriesId, uploadedAt };
}

interface DocumentEditor {
  userId: string;
  role: Role;
}

export function canEditDocument(editor: DocumentEditor, document: Pick<DocumentRecord, 'uploadedBy'>): boolean {
  return editor.role === 'broker' || document.uploadedBy === editor.userId;
}

/** A mistaken upload can be deleted within the grace period. After it, required documents are the fleet's records. */
export function canDeleteDocument(
  editor: DocumentEditor,
  document: Pick<DocumentRecord, 'uploadedBy' | 'uploadedAt' | 'documentType' | 'expiresOn'>,
  now: Instant,
  timeZone: string,
): boolean {
  if (!canEditDocument(editor, document)) {
    return false;
  }
  const isInGracePeriod = countMillisecondsBetween(document.uploadedAt, now) < DELETION_GRACE_PERIOD_MS;
  if (isInGracePeriod || document.documentType === 'other') {
    return true;
  }
  const retentionEnd = DateTime.fromISO(document.expiresOn).plus({ years: TDG_RETENTION_YEARS });
  const isRetained = document.documentType === 'tdg' && DateTime.fromISO(getLocalDate(now, timeZone)) <= retentionEnd;
  return editor.role === 'broker' && !isRetained;
}
