import { indexById } from '@fuel-fleet/domain/collections';
import { buildMatchKey } from './cells/cell-text.ts';
import { visitItems } from './visit-items.ts';

export interface NamedRecord {
  id: string;
  name: string;
  active: boolean;
  city?: string;
  address?: string | null;
}

/** An archived record matches only when no active one does. */
export function preferActiveRecords<Item extends { active: boolean }>(records: Item[]): Item[] {
  const activeRecords = records.filter((record) => record.active);
  return activeRecords.length > 0 ? activeRecords : records;
}

/** Finds the records that a cell refers to, by id or by name. */
export interface RecordIndex<Item extends NamedRecord> {
  recordsById: ReadonlyMap<string, Item>;
  /** A given `city` or `address` must match, except that a record without an address matches any. */
  listMatches(idOrName: string, city?: string, address?: string | null): Item[];
}

export async function buildRecordIndex<Item extends NamedRecord>(records: Item[]): Promise<RecordIndex<Item>> {
  const recordsById = indexById(records);
  // Holds each record under its name alone, with its city, with its address, and with both.
  const recordsByKey = new Map<string, Item[]>();
  await visitItems(records, (record) => {
    const { name, city, address } = record;
    const keys = [city, ''].flatMap((text) => [buildMatchKey(name, text, address), buildMatchKey(name, text, '')]);
    for (const key of new Set(keys)) {
      const group = recordsByKey.get(key) ?? [];
      group.push(record);
      recordsByKey.set(key, group);
    }
  });

  function listMatches(idOrName: string, city?: string, address?: string | null): Item[] {
    const record = recordsById.get(idOrName.toLowerCase());
    if (record !== undefined) {
      return [record];
    }
    const matches =
      recordsByKey.get(buildMatchKey(idOrName, city, address)) ??
      recordsByKey.get(buildMatchKey(idOrName, city, ''))?.filter((match) => !match.address);
    return preferActiveRecords(matches ?? []);
  }

  return { recordsById, listMatches };
}
