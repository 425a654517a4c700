import { addMilliseconds, countMillisecondsBetween, HOUR_MS, type Instant } from '@fuel-fleet/domain/calendar';
import { listCurrentDocuments } from '@fuel-fleet/domain/compliance';
import {
  canDeleteDocument,
  canEditDocument,
  documentInputSchema,
  getDocumentOwner,
  type DocumentInput,
  type DocumentOwner,
} from '@fuel-fleet/domain/documents';
import type { TenantScope } from '../../database/database.ts';
import { ConflictError, ForbiddenError, parseInput, UnprocessableError } from '../../http/errors.ts';
import { assertFilesOwned, claimFiles, replaceFileReferences } from '../files/file-references.service.ts';
import { listFleetRows } from '../fleet/fleet.repository.ts';
import { getTimeZone } from '../organisations/organisations.repository.ts';
import { isEditNewer, type EditStamp } from '../sync/edit-order.ts';
import type { PushContext, PushedEdit } from '../sync/record-writer.ts';
import { listUsers } from '../users/users.repository.ts';
import {
  insertDocuments,
  listOwnerDocuments,
  listStoredDocuments,
  setCurrentDocumentIds,
  updateDocument,
  type StoredDocument,
} from './documents.repository.ts';

const IMMUTABLE_FIELDS = ['userId', 'truckId', 'documentType', 'filePath'] as const;

function parseDocumentInput({ caller }: PushContext, { fields, editedAt }: PushedEdit): DocumentInput {
  const isDriver = caller.role === 'driver';
  const userId = fields.userId ?? (isDriver ? caller.userId : null);
  if (isDriver && (userId !== caller.userId || fields.truckId)) {
    throw new ForbiddenError('A driver may not set truckId or the userId of another user');
  }
  return parseInput(documentInputSchema, { ...fields, userId, uploadedAt: fields.uploadedAt ?? editedAt });
}

function buildEditColumns(edit: PushedEdit, version: number, now: Instant): EditStamp & { updatedAt: Instant } {
  const { editSeriesId, editNumber, editedAt } = edit;
  return { editSeriesId, editNumber, editedAt, version, updatedAt: now };
}

async function isExistingOwner(scope: TenantScope, { kind, id }: DocumentOwner): Promise<boolean> {
  if (kind === 'truck') {
    return (await listFleetRows(scope, 'truck', [id])).length > 0;
  }
  const [user] = await listUsers(scope, [id]);
  return user?.role === 'driver';
}

/** A time far in the future would outrank every later document. Of two equal times, the later arrival is newer. */
function resolveUploadedAt(claimedAt: Instant, ownerDocuments: StoredDocument[], now: Instant): Instant {
  const usedTimes = new Set(ownerDocuments.map((document) => document.uploadedAt));
  let uploadedAt = countMillisecondsBetween(now, claimedAt) > HOUR_MS ? now : claimedAt;
  while (usedTimes.has(uploadedAt)) {
    uploadedAt = addMilliseconds(uploadedAt, 1);
  }
  return uploadedAt;
}

async function refreshCurrentDocuments(scope: TenantScope, owner: DocumentOwner): Promise<void> {
  const currentIds = listCurrentDocuments(await listOwnerDocuments(scope, owner)).map((document) => document.id);
  await setCurrentDocumentIds(scope, owner, currentIds);
}

async function createDocument(context: PushContext, edit: PushedEdit): Promise<void> {
  const { scope, caller, now } = context;
  const input = parseDocumentInput(context, edit);
  const owner = getDocumentOwner(input);
  if (!(await isExistingOwner(scope, owner))) {
    throw new UnprocessableError('REFERENCE_NOT_FOUND', `No ${owner.kind} with id=${owner.id}`);
  }
  assertFilesOwned([input.filePath], await claimFiles(scope, caller.userId, [input.filePath], now));

  await insertDocuments(scope, [
    {
      ...input,
      ...buildEditColumns(edit, 1, now),
      id: edit.id,
      orgId: caller.orgId,
      uploadedAt: resolveUploadedAt(input.uploadedAt, await listOwnerDocuments(scope, owner), now),
      uploadedBy: caller.userId,
      isCurrent: false,
      isDeleted: false,
    },
  ]);
  await replaceFileReferences(scope, 'compliance_doc', [{ id: edit.id, filePaths: [input.filePath] }]);
  await refreshCurrentDocuments(scope, owner);
}

/** The push that creates the document may still be in transit, so the deletion of an unknown one is stored too. */
async function createDeletedDocument(context: PushContext, edit: PushedEdit): Promise<void> {
  const { scope, caller, now } = context;
  if (!documentInputSchema.safeParse(edit.fields).success) {
    return;
  }
  const input = parseDocumentInput(context, edit);
  if (await isExistingOwner(scope, getDocumentOwner(input))) {
    const identity = { id: edit.id, orgId: caller.orgId, uploadedBy: caller.userId };
    const deletedState = { name: null, number: null, isCurrent: false, isDeleted: true };
    await insertDocuments(scope, [{ ...input, ...identity, ...buildEditColumns(edit, 1, now), ...deletedState }]);
  }
}

async function correctDocument(context: PushContext, edit: PushedEdit, stored: StoredDocument): Promise<void> {
  const input = parseDocumentInput(context, edit);
  const changedField = IMMUTABLE_FIELDS.find((field) => input[field] !== stored[field]);
  if (changedField !== undefined) {
    throw new ConflictError('DOCUMENT_IMMUTABLE', `${changedField} of document id=${stored.id} cannot change`);
  }
  const { name, number, expiresOn } = input;
  if (name !== stored.name || number !== stored.number || expiresOn !== stored.expiresOn) {
    const editColumns = buildEditColumns(edit, stored.version + 1, context.now);
    await updateDocument(context.scope, stored.id, { ...editColumns, name, number, expiresOn });
  } else if (edit.editSeriesId !== null) {
    // The edit may undo an earlier one that is still in transit, which its stamp then outranks.
    await updateDocument(context.scope, stored.id, buildEditColumns(edit, stored.version, stored.updatedAt));
  }
}

async function deleteDocument(context: PushContext, edit: PushedEdit, stored: StoredDocument): Promise<void> {
  const { scope, caller, now } = context;
  const timeZone = await getTimeZone(scope);
  if (!canDeleteDocument(caller, stored, now, timeZone)) {
    throw new ConflictError('DOCUMENT_RETAINED', `role=${caller.role} can no longer delete document id=${stored.id}`);
  }
  const editColumns = buildEditColumns(edit, stored.version + 1, now);
  await updateDocument(scope, stored.id, { ...editColumns, name: null, number: null, isDeleted: true });
  await replaceFileReferences(scope, 'compliance_doc', [{ id: stored.id, filePaths: [] }]);
  await refreshCurrentDocuments(scope, getDocumentOwner(stored));
}

export async function applyDocumentEdit(context: PushContext, edit: PushedEdit): Promise<void> {
  const [stored] = await listStoredDocuments(context.scope, [edit.id]);
  if (stored === undefined) {
    return edit.deleted ? createDeletedDocument(context, edit) : createDocument(context, edit);
  }
  if (!canEditDocument(context.caller, stored)) {
    throw new ForbiddenError(`Document id=${edit.id} was added by another user`);
  }
  if (stored.isDeleted || !isEditNewer(edit, stored)) {
    return undefined;
  }
  return edit.deleted ? deleteDocument(context, edit, stored) : correctDocument(context, edit, stored);
}
