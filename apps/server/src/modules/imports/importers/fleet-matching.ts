import { groupItems } from '@fuel-fleet/domain/collections';
import type { FleetRecord } from '@fuel-fleet/domain/fleet';
import type { ImportValues } from '@fuel-fleet/domain/imports';
import { buildMatchKey } from '../cells/cell-text.ts';
import type { ImportReport, KeyedRow } from '../import-report.ts';
import { RowError, type ImportRow } from '../import-row.ts';
import { preferActiveRecords } from '../record-index.ts';
import { pickChangedValues } from './fleet-values.ts';

interface KeyedValues {
  values: ImportValues;
  /** The name or unit number, and the city. */
  nameKey: string;
  /** `nameKey` and the address. */
  identityKey: string;
}

export interface StoredRecord extends KeyedValues {
  record: FleetRecord;
  active: boolean;
}

interface FileRecord extends KeyedValues {
  row: ImportRow;
}

export interface MatchedRow extends KeyedRow {
  values: ImportValues;
  match: StoredRecord | undefined;
}

export function addMatchKeys(values: ImportValues): KeyedValues {
  const nameKey = buildMatchKey(values.name ?? values.unitNumber, values.city);
  return { values, nameKey, identityKey: `${nameKey}\n${buildMatchKey(values.address)}` };
}

/** Stored names need not be unique. A row matches the record that it equals, or else the only candidate. */
function selectMatch({ row, values }: FileRecord, candidates: StoredRecord[]): StoredRecord | undefined {
  const equalRecord = candidates.find((stored) => Object.keys(pickChangedValues(values, stored.values)).length === 0);
  const [match, ...otherMatches] = equalRecord === undefined ? preferActiveRecords(candidates) : [equalRecord];
  if (otherMatches.length > 0) {
    throw new RowError(row, values.name === undefined ? 'unitNumber' : 'name', 'RECORD_AMBIGUOUS');
  }
  return match;
}

/** Pairs each row with the stored record that it describes, if there is one. */
export function matchFleetRows(
  fileRecords: FileRecord[],
  storedRecords: StoredRecord[],
  report: ImportReport,
): Promise<MatchedRow[]> {
  const storedByIdentity = groupItems(storedRecords, (stored) => stored.identityKey);
  const storedByName = groupItems(storedRecords, (stored) => stored.nameKey);
  const fileRecordsByName = groupItems(
    [...new Map(fileRecords.map((fileRecord) => [fileRecord.identityKey, fileRecord])).values()],
    (fileRecord) => fileRecord.nameKey,
  );

  /** An address on one side only still matches, unless the file has that name at several addresses. */
  function listCandidates({ identityKey, nameKey, values }: FileRecord): StoredRecord[] {
    const namesakes = fileRecordsByName.get(nameKey)?.length === 1 ? (storedByName.get(nameKey) ?? []) : [];
    return storedByIdentity.get(identityKey) ?? namesakes.filter((stored) => !stored.values.address || !values.address);
  }

  return report.mapRows(fileRecords, (fileRecord) => {
    const { row, values, identityKey } = fileRecord;
    const match = selectMatch(fileRecord, listCandidates(fileRecord));
    const valuesKey = buildMatchKey(JSON.stringify(values));
    return { row, values, match, recordKey: match?.record.id ?? identityKey, valuesKey };
  });
}
