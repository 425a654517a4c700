import { addMilliseconds, getLocalDate, getWeekStart, MINUTE_MS, type Instant } from '@fuel-fleet/domain/calendar';
import { listUniqueValues } from '@fuel-fleet/domain/collections';
import { getFileId } from '@fuel-fleet/domain/files';
import {
  areLoadInputsEqual,
  isTooFarInFuture,
  PENDING_DECISION_FLAGS,
  type LoadInput,
  type ReviewFlag,
} from '@fuel-fleet/domain/loads';
import { ConflictError, ForbiddenError, UnprocessableError } from '../../http/errors.ts';
import { assertFilesOwned, type FileClaims } from '../files/file-references.service.ts';
import { isEditNewer, isEditReplayed, type EditStamp } from '../sync/edit-order.ts';
import type { PushContext, PushedEdit } from '../sync/record-writer.ts';
import { checkLoadReferences, hasAllReferences, type LoadReferences } from './load-references.ts';
import type { StoredLoad } from './loads.repository.ts';

const CLOCK_SKEW_TOLERANCE_MS = 10 * MINUTE_MS;

/** These flags describe how the load arrived, so a later edit does not clear them. */
const PERSISTENT_FLAGS: ReviewFlag[] = ['clock_skew', 'restored', ...PENDING_DECISION_FLAGS];

type EditMetadata = Omit<PushedEdit, 'fields' | 'deleted'>;

/** Whose load an edit concerns, and when and on which version it was made. */
export type EditOrigin = EditMetadata & { driverId: string };

export interface LoadEditContext extends Omit<PushContext, 'scope'> {
  timeZone: string;
  references: LoadReferences;
  fileClaims: FileClaims;
}

export interface LoadEdit {
  edit: PushedEdit;
  /** Null for a deletion that does not carry the load's last values. */
  input: LoadInput | null;
}

function hasClockSkew(edit: EditMetadata): boolean {
  return Math.abs(edit.clockSkewMs) > CLOCK_SKEW_TOLERANCE_MS;
}

/** A future time that a fast phone clock explains is corrected; any other future time is refused. */
function resolveLoadedAt(input: LoadInput, edit: EditMetadata, now: Instant): Instant {
  const needsCorrection = hasClockSkew(edit) && isTooFarInFuture(input.loadedAt, now);
  const loadedAt = needsCorrection ? addMilliseconds(input.loadedAt, edit.clockSkewMs) : input.loadedAt;
  if (isTooFarInFuture(loadedAt, now)) {
    throw new UnprocessableError('LOADED_AT_IN_FUTURE', `loadedAt=${input.loadedAt} is over 1 hour after now=${now}`, {
      loadedAt: 'LOADED_AT_IN_FUTURE',
    });
  }
  return loadedAt;
}

/** True when the driver's phone had not received the load's rejection at the time of the edit. */
export function isRejectionUnseen(edit: EditMetadata, stored: StoredLoad | undefined): boolean {
  return stored?.status === 'rejected' && edit.version !== stored.version;
}

function listPersistentFlags(edit: EditMetadata, stored: StoredLoad | undefined): ReviewFlag[] {
  const flags = stored?.entryFlags.filter((flag) => PERSISTENT_FLAGS.includes(flag)) ?? [];
  if (hasClockSkew(edit)) {
    flags.push('clock_skew');
  }
  if (edit.isRestored) {
    flags.push('restored');
  }
  if (isRejectionUnseen(edit, stored)) {
    flags.push('stale_edit');
  }
  return listUniqueValues(flags);
}

function buildEditStamp(edit: EditMetadata, stored: StoredLoad | undefined): EditStamp {
  const { editSeriesId, editNumber, editedAt } = edit;
  return { editSeriesId, editNumber, editedAt, version: (stored?.version ?? 0) + 1 };
}

function isLoadUnchanged({ edit, input }: LoadEdit, stored: StoredLoad): boolean {
  if (edit.deleted || input === null) {
    return stored.isDeleted;
  }
  // Sending a rejected load again without a change resubmits it.
  const isResubmission = stored.status === 'rejected' && !edit.isRestored;
  return !stored.isDeleted && !isResubmission && areLoadInputsEqual(input, stored);
}

function buildStoredLoad(
  { caller, now, timeZone, fileClaims }: LoadEditContext,
  edit: EditOrigin,
  input: LoadInput,
  stored: StoredLoad | undefined,
): StoredLoad {
  const localDate = getLocalDate(input.loadedAt, timeZone);
  return {
    ...input,
    ...buildEditStamp(edit, stored),
    id: edit.id,
    orgId: caller.orgId,
    driverId: edit.driverId,
    localDate,
    payWeekStart: getWeekStart(localDate),
    missingFileIds: input.photoPaths.filter((path) => !fileClaims.get(path)?.isUploaded).map(getFileId),
    status: 'submitted',
    rejectReason: null,
    payAmount: null,
    payBreakdown: null,
    billedAmount: null,
    accessorialAmounts: [],
    entryFlags: listPersistentFlags(edit, stored),
    isDuplicateBol: stored?.isDuplicateBol ?? false,
    updatedAt: now,
    isDeleted: false,
  };
}

/** Validates `input` against the fleet's records and returns the load as submitted. Throws to refuse it. */
export function buildSubmittedLoad(
  context: LoadEditContext,
  edit: EditOrigin,
  input: LoadInput,
  stored: StoredLoad | undefined,
): StoredLoad {
  const addedPhotoPaths = input.photoPaths.filter((path) => !stored?.photoPaths.includes(path));
  assertFilesOwned(addedPhotoPaths, context.fileClaims);
  const referenceFlags = checkLoadReferences(input, context.references, edit.editedAt);
  const loadedAt = resolveLoadedAt(input, edit, context.now);
  const load = buildStoredLoad(context, edit, { ...input, loadedAt }, stored);
  return { ...load, entryFlags: [...referenceFlags, ...load.entryFlags] };
}

/** The push that creates the load may still be in transit, so the deletion of an unknown load is stored too. */
function buildDeletedLoad(
  context: LoadEditContext,
  { edit, input }: LoadEdit,
  stored: StoredLoad | undefined,
): StoredLoad | undefined {
  if (stored !== undefined) {
    return { ...stored, ...buildEditStamp(edit, stored), updatedAt: context.now, isDeleted: true };
  }
  if (input === null || !hasAllReferences(input, context.references)) {
    return undefined;
  }
  const load = buildStoredLoad(context, { ...edit, driverId: context.caller.userId }, input, undefined);
  return { ...load, notes: null, photoPaths: [], missingFileIds: [], isDeleted: true };
}

/** Returns the load as the edit leaves it, or undefined when the edit changes nothing. Throws to refuse the edit. */
export function resolveLoadEdit(
  context: LoadEditContext,
  loadEdit: LoadEdit,
  stored: StoredLoad | undefined,
): StoredLoad | undefined {
  const { caller } = context;
  const { edit, input } = loadEdit;
  if (stored !== undefined && stored.driverId !== caller.userId) {
    throw new ForbiddenError(`Load id=${edit.id} belongs to another driver`);
  }
  if (stored?.status === 'approved') {
    if (isLoadUnchanged(loadEdit, stored) || isEditReplayed(edit, stored)) {
      return undefined;
    }
    throw new ConflictError('LOAD_APPROVED', `Load id=${stored.id} is approved and keeps the server copy`);
  }
  if (stored !== undefined && !isEditNewer(edit, stored)) {
    return undefined;
  }
  if (stored !== undefined && isLoadUnchanged(loadEdit, stored)) {
    // The edit may undo an earlier one that is still in transit, which its stamp then outranks.
    const stampedLoad = { ...stored, ...buildEditStamp(edit, stored), version: stored.version };
    return edit.editSeriesId === null ? undefined : stampedLoad;
  }
  if (edit.deleted || input === null) {
    return buildDeletedLoad(context, loadEdit, stored);
  }
  return buildSubmittedLoad(context, { ...edit, driverId: caller.userId }, input, stored);
}
