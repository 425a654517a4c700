import { groupItems, indexById } from '@fuel-fleet/domain/collections';
import { buildMatchKey } from './cells/cell-text.ts';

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
export class RecordIndex<Item extends NamedRecord> {
  readonly recordsById: Map<string, Item>;
  /** Holds each record under its name alone, with its city, with its address, and with both. */
  private readonly recordsByKey = new Map<string, Item[]>();

  constructor(records: Item[]) {
    this.recordsById = indexById(records);
    const entries = records.flatMap((record) => {
      const [name, city, address] = [record.name, record.city, record.address].map((text) => buildMatchKey(text));
      const keys = [city, ''].flatMap((cityKey) => [`${name}\n${cityKey}\n${address}`, `${name}\n${cityKey}\n`]);
      return [...new Set(keys)].map((key) => ({ key, record }));
    });
    for (const [key, group] of groupItems(entries, (entry) => entry.key)) {
      this.recordsByKey.set(key, preferActiveRecords(group.map((entry) => entry.record)));
    }
  }

  /** A given `city` or `address` must match, except that a record without an address matches any. */
  listMatches(idOrName: string, city?: string, address?: string | null): Item[] {
    const record = this.recordsById.get(idOrName.toLowerCase());
    if (record !== undefined) {
      return [record];
    }
    return (
      this.recordsByKey.get(buildMatchKey(idOrName, city, address)) ??
      this.recordsByKey.get(buildMatchKey(idOrName, city, ''))?.filter((match) => !match.address) ??
      []
    );
  }
}
