import { indexById } from '@fuel-fleet/domain/collections';
import type { CompanyRecord, StationRecord, TerminalRecord, TruckRecord, ZoneRecord } from '@fuel-fleet/domain/fleet';
import type { OrganisationRecord } from '@fuel-fleet/domain/organisation';
import type { UserRecord } from '@fuel-fleet/domain/users';
import { combineLatest, filter, map, type Observable } from 'rxjs';
import { createRequiredContext } from '../../required-context.ts';
import type { Account } from '../session/account.ts';
import { observeRecord, observeRecords } from './records.ts';

/** The records that most screens need to name things. The maps are by id and include archived records. */
export interface ReferenceData {
  organisation: OrganisationRecord;
  currentUser: UserRecord;
  /** Every member for a broker; only the current user for other roles. */
  users: Map<string, UserRecord>;
  zones: Map<string, ZoneRecord>;
  companies: Map<string, CompanyRecord>;
  trucks: Map<string, TruckRecord>;
  terminals: Map<string, TerminalRecord>;
  stations: Map<string, StationRecord>;
}

/** Emits nothing until the organisation and the current user have been pulled. */
export function observeReferenceData({ database, orgId, userId }: Account): Observable<ReferenceData> {
  return combineLatest({
    organisation: observeRecord(database, 'organisation', orgId).pipe(filter((record) => record !== null)),
    currentUser: observeRecord(database, 'user', userId).pipe(filter((record) => record !== null)),
    users: observeRecords(database, 'user').pipe(map(indexById)),
    zones: observeRecords(database, 'zone').pipe(map(indexById)),
    companies: observeRecords(database, 'company').pipe(map(indexById)),
    trucks: observeRecords(database, 'truck').pipe(map(indexById)),
    terminals: observeRecords(database, 'terminal').pipe(map(indexById)),
    stations: observeRecords(database, 'station').pipe(map(indexById)),
  });
}

export const [ReferenceDataContext, useReferenceData] = createRequiredContext<ReferenceData>('ReferenceDataContext');
