import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { countMillisecondsBetween, type Instant } from '@fuel-fleet/domain/calendar';
import type { InviteRecord } from '@fuel-fleet/domain/invites';
import type { LastRestore } from '@fuel-fleet/domain/restore';
import { migrateDatabase } from '../../database/migrate.ts';
import type { Dependencies } from '../../dependencies.ts';
import { advanceInvoiceSequence } from '../billing/invoices.repository.ts';
import { readJournalEntries } from './access-journal.ts';
import { inviteMissingBrokers, replayJournalEntry } from './access-replay.service.ts';
import {
  advanceStatementNumbers,
  createTenantRoleIfAbsent,
  findLastRestoredAt,
  flagPendingLoads,
  hasTables,
  insertRestore,
  revokeAllCredentials,
  rotateSyncEpochs,
} from './restore.repository.ts';

/** Seconds since this instant fit an invoice or statement number, a 32-bit integer, until 2094. */
const NUMBERING_EPOCH = '2026-01-01T00:00:00.000Z';

type RestoreDependencies = Pick<Dependencies, 'database' | 'clock' | 'fileStorage'>;

export interface RestoreSummary {
  organisationCount: number;
  journalEntryCount: number;
  flaggedLoadCount: number;
  brokerInvites: InviteRecord[];
}

/** The password goes in the environment, because other users of the machine can read a process's arguments. */
async function runPgRestore(connectionString: string, dumpPath: string): Promise<void> {
  const url = new URL(connectionString);
  const env = url.password === '' ? process.env : { ...process.env, PGPASSWORD: decodeURIComponent(url.password) };
  url.password = '';
  const options = ['--single-transaction', '--no-owner', '--no-password', '--dbname', url.href];
  await promisify(execFile)('pg_restore', [...options, '--', dumpPath], { env });
}

/** Loads a `pg_dump --format custom` file into an empty database, entirely or not at all. */
export async function importDump({ database }: RestoreDependencies, dumpPath: string): Promise<void> {
  await database.runSystemTransaction(async (scope) => {
    if (await hasTables(scope)) {
      throw new Error('The database at DATABASE_URL is not empty. Restore into a new database.');
    }
    await createTenantRoleIfAbsent(scope);
  });
  await runPgRestore(database.connectionString, dumpPath);
}

/**
 * The backup lacks the numbers issued after it, and a fixed offset would repeat on a second restore of that backup.
 * The elapsed seconds exceed every issued number, provided that each series averages fewer than one a second.
 */
function calculateIssuedNumberBound(now: Instant): number {
  return Math.floor(countMillisecondsBetween(NUMBERING_EPOCH, now) / 1000);
}

/** Makes a restored database safe to serve. No server may use the database before this has succeeded. */
export async function finishRestore({ database, clock, fileStorage }: RestoreDependencies): Promise<RestoreSummary> {
  await migrateDatabase(database.connectionString);
  const journalEntries = await readJournalEntries(fileStorage);
  const now = clock.getNow();
  return database.runSystemTransaction(async (scope) => {
    for (const entry of journalEntries) {
      await replayJournalEntry(scope, entry);
    }
    const organisationCount = await rotateSyncEpochs(scope);
    await revokeAllCredentials(scope, now);
    await advanceInvoiceSequence(scope, calculateIssuedNumberBound(now));
    await advanceStatementNumbers(scope, calculateIssuedNumberBound(now));
    await insertRestore(scope, now);
    return {
      organisationCount,
      journalEntryCount: journalEntries.length,
      flaggedLoadCount: await flagPendingLoads(scope),
      brokerInvites: await inviteMissingBrokers(scope, now),
    };
  });
}

export async function fetchLastRestore({ database }: RestoreDependencies): Promise<LastRestore> {
  return { restoredAt: (await database.runSystemQuery(findLastRestoredAt)) ?? null };
}
