import { randomUUID } from 'node:crypto';
import { nameSchema } from '@fuel-fleet/domain/fields';
import { z } from 'zod';
import { buildMatchKey } from '../cells/cell-text.ts';
import { readCell, RowError, type ImportRow } from '../import-row.ts';
import type { NamedRecord, RecordIndex } from '../record-index.ts';

/** Resolves the zones or the companies that rows name, and collects those that must be created. */
export class ReferenceResolver {
  private readonly field: 'zone' | 'company';
  private readonly index: RecordIndex<NamedRecord>;
  private readonly newRecordsByKey = new Map<string, NamedRecord>();

  constructor(field: 'zone' | 'company', index: RecordIndex<NamedRecord>) {
    this.field = field;
    this.index = index;
  }

  findName(id: string): string | undefined {
    return this.index.recordsById.get(id)?.name;
  }

  /** The cell holds a name or the id of an existing record. */
  readName(row: ImportRow): string {
    const text = readCell(row, this.field, nameSchema);
    const name = z.regexes.guid.test(text) ? this.findName(text.toLowerCase()) : text;
    if (name === undefined) {
      throw new RowError(row, this.field, 'RECORD_NOT_FOUND');
    }
    return name;
  }

  /** Returns the id of the existing record, or the id that the new one will have. */
  resolveId(row: ImportRow): string {
    const name = readCell(row, this.field, nameSchema);
    const [match, ...otherMatches] = this.index.listMatches(name);
    if (otherMatches.length > 0) {
      throw new RowError(row, this.field, 'RECORD_AMBIGUOUS');
    }
    if (match !== undefined) {
      return match.id;
    }
    const key = buildMatchKey(name);
    const newRecord = this.newRecordsByKey.get(key) ?? { id: randomUUID(), name, active: true };
    this.newRecordsByKey.set(key, newRecord);
    return newRecord.id;
  }

  /** Lists the new records among `usedIds`. A row that was refused after `resolveId` therefore creates none. */
  listNewRecords(usedIds: (string | undefined)[]): NamedRecord[] {
    const usedIdSet = new Set(usedIds);
    return [...this.newRecordsByKey.values()].filter((record) => usedIdSet.has(record.id));
  }
}
