import type { Instant } from '@fuel-fleet/domain/calendar';
import type { Product } from '@fuel-fleet/domain/loads';
import type { LocalValues } from '../database/local-values.ts';
import { findReplicaRecord } from '../database/replica.ts';
import type { SyncContext } from '../sync/sync-context.ts';

const DRAFT_KEY = 'load';

export type AccessorialFormValues =
  { kind: 'wait_time'; minutes: string } | { kind: 'split_drop' } | { kind: 'other'; description: string };

/** The load form as typed, before validation. */
export interface LoadFormValues {
  driverId: string;
  terminalId: string;
  stationId: string;
  truckId: string;
  bolNumber: string;
  productLines: { product: Product; litres: string }[];
  loadedAt: Instant;
  notes: string;
  photoPaths: string[];
  accessorials: AccessorialFormValues[];
}

export interface LoadDraft {
  /** The id that the load will have, so that saving a draft twice makes one load. */
  loadId: string;
  values: LoadFormValues;
}

export function findLoadDraft(drafts: LocalValues): Promise<LoadDraft | undefined> {
  return drafts.findValue(DRAFT_KEY);
}

/**
 * Returns null for a draft whose load exists, as after a kill between the save and the draft's deletion. Typing the
 * next load into that draft would overwrite the saved one.
 */
export async function findUnsavedLoadDraft({
  database,
  outbox,
  drafts,
}: SyncContext & { drafts: LocalValues }): Promise<LoadDraft | null> {
  const draft = await findLoadDraft(drafts);
  if (draft === undefined) {
    return null;
  }
  const isQueued = (await outbox.listEntries()).some((entry) => entry.kind === 'record' && entry.id === draft.loadId);
  const isSaved = isQueued || (await findReplicaRecord(database, { type: 'load', id: draft.loadId })) !== undefined;
  return isSaved ? null : draft;
}

export function saveLoadDraft(drafts: LocalValues, draft: LoadDraft): Promise<void> {
  return drafts.setValue(DRAFT_KEY, draft);
}

export function deleteLoadDraft(drafts: LocalValues): Promise<void> {
  return drafts.deleteValue(DRAFT_KEY);
}
