import type { Instant } from '@fuel-fleet/domain/calendar';
import { TRAINING_DOCUMENT_TYPES } from '@fuel-fleet/domain/privacy';
import { sql, type RawBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';

/** Maps a table to the columns that name a row's user. */
type UserColumns = { [Table in keyof Tables]?: (keyof Tables[Table] & string)[] };

/** The tables without files whose rows go with the account. */
export const PERSONAL_TABLES: UserColumns = {
  conversations: ['userId', 'contactId'],
  documentRequests: ['id'],
  invites: ['usedBy'],
  memberSyncs: ['userId'],
  privacyConsents: ['userId'],
  pushSettings: ['id'],
  pushTokens: ['userId'],
  scheduleRequests: ['driverId'],
  sessions: ['userId'],
  shifts: ['driverId'],
  socketLeases: ['userId'],
};

/** The fleet's records that show the user's name. */
export const RETAINED_TABLES: UserColumns = {
  alerts: ['createdBy'],
  auditEntries: ['actorId'],
  complianceDocs: ['userId', 'uploadedBy'],
  driverTaxSettings: ['driverId'],
  loads: ['driverId'],
  payAdjustments: ['driverId'],
  payStatements: ['driverId'],
  repairRequests: ['mechanicId'],
};

export interface ErasedRecord {
  id: string;
  filePath: string | null;
}

/** Returns a `from … where …` clause for each table. */
function buildUserRowClauses(tables: UserColumns, orgId: string, userId: string): RawBuilder<unknown>[] {
  return Object.entries(tables).map(([table, columns]) => {
    const columnList = sql.join(columns.map((column) => sql.ref(column)));
    return sql`from ${sql.table(table)} where org_id = ${orgId} and ${userId}::uuid in (${columnList})`;
  });
}

export async function deletePersonalRows({ transaction, orgId }: TenantScope, userId: string): Promise<void> {
  for (const clause of buildUserRowClauses(PERSONAL_TABLES, orgId, userId)) {
    await sql`delete ${clause}`.execute(transaction);
  }
}

export async function hasRetainedRecords({ transaction, orgId }: TenantScope, userId: string): Promise<boolean> {
  const queries = buildUserRowClauses(RETAINED_TABLES, orgId, userId).map((clause) => sql`select 1 ${clause}`);
  const { rows } = await sql`${sql.join(queries, sql` union all `)} limit 1`.execute(transaction);
  return rows.length > 0;
}

/** Deletes both sides of each conversation. */
export function deleteUserMessages({ transaction, orgId }: TenantScope, userId: string): Promise<ErasedRecord[]> {
  return transaction
    .deleteFrom('messages')
    .where('orgId', '=', orgId)
    .where((builder) => builder.or({ senderId: userId, recipientId: userId }))
    .returning(['id', 'photoPath as filePath'])
    .execute();
}

export function deletePersonalDocuments({ transaction, orgId }: TenantScope, userId: string): Promise<ErasedRecord[]> {
  return transaction
    .deleteFrom('complianceDocs')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .where((builder) => builder('documentType', 'not in', TRAINING_DOCUMENT_TYPES).or('isDeleted', '=', true))
    .returning(['id', 'filePath'])
    .execute();
}

/** Deletes the files that `ownerId` owns or `fileIds` lists, unless a record names them. Returns the deleted ids. */
export async function deleteReleasedFiles(
  { transaction, orgId }: TenantScope,
  ownerId: string,
  fileIds: string[],
): Promise<string[]> {
  const rows = await transaction
    .deleteFrom('files')
    .where('orgId', '=', orgId)
    .where((builder) => builder('ownerId', '=', ownerId).or(matchAny('id', fileIds)))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('fileReferences').select('fileId').whereRef('fileId', '=', 'files.id'))),
    )
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

export async function eraseProfile(
  { transaction, orgId }: TenantScope,
  userId: string,
  fullName: string,
  erasedAt: Instant,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ fullName, email: '', phone: null, zoneIds: [], passwordHash: null, erasedAt })
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .execute();
}
