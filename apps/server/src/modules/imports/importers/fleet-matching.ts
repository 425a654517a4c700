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
  /** Equal for two descriptions of one record. */
  identityKey: string;
  /** Stays equal when one of them lacks a station's address, or the leading zeros of a unit number. */
  partialKey: string;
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
  const { name, city, address, unitNumber, plate } = values;
  if (unitNumber !== undefined) {
    const partialKey = buildMatchKey(unitNumber.replace(/^0+/, ''), plate);
    return { values, identityKey: buildMatchKey(unitNumber), partialKey };
  }
  return { values, identityKey: buildMatchKey(name, city, address), partialKey: buildMatchKey(name, city) };
}

/** Excel drops the zeros of "007" when it opens an exported CSV file. */
function restoreLeadingZeros(values: ImportValues, match: StoredRecord | undefined): ImportValues {
  const unitNumber = match?.values.unitNumber;
  return unitNumber?.endsWith(values.unitNumber ?? '') ? { ...values, unitNumber } : values;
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
  const storedByPartialKey = groupItems(storedRecords, (stored) => stored.partialKey);
  const fileRecordsByPartialKey = groupItems(
    [...new Map(fileRecords.map((fileRecord) => [fileRecord.identityKey, fileRecord])).values()],
    (fileRecord) => fileRecord.partialKey,
  );

  /** A partial match counts only when no other record of the file could claim it. */
  function listCandidates({ identityKey, partialKey, values }: FileRecord): StoredRecord[] {
    const partialMatches =
      fileRecordsByPartialKey.get(partialKey)?.length === 1 ? (storedByPartialKey.get(partialKey) ?? []) : [];
    return (
      storedByIdentity.get(identityKey) ?? partialMatches.filter((stored) => !stored.values.address || !values.address)
    );
  }

  return report.mapRows(fileRecords, (fileRecord) => {
    const { row, values, identityKey } = fileRecord;
    const match = selectMatch(fileRecord, listCandidates(fileRecord));
    const valuesKey = buildMatchKey(JSON.stringify(values));
    return {
      row,
      values: restoreLeadingZeros(values, match),
      match,
      recordKey: match?.record.id ?? identityKey,
      valuesKey,
    };
  });
}
