import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect, sql, type TransactionBuilder } from 'kysely';
import { columnNamePlugin } from './column-names.ts';
import { EventBus } from './event-bus.ts';
import { OrganisationQueue } from './organisation-queue.ts';
import { createPool } from './pool.ts';
import type { Tables } from './tables.ts';

// Together these limit one organisation to half of a process's pool.
/** One write holds the organisation's lock, and the next is ready to take it. */
const LOCKED_CONNECTIONS_PER_ORGANISATION = 2;
const UNLOCKED_CONNECTIONS_PER_ORGANISATION = 3;

export interface SystemScope {
  transaction: Kysely<Tables>;
}

/** Repositories filter by `orgId`; row-level security applies the same filter as a second line of isolation. */
export interface TenantScope extends SystemScope {
  orgId: string;
}

/**
 * With PostgreSQL's default page cost, which models a spinning disk, a lookup of 1,000 ids can scan the whole table.
 * JIT compilation takes longer than our queries run. These are set for each transaction, which any pooler permits.
 */
const PLANNER_SETTINGS = sql`set_config('random_page_cost', '1.1', true), set_config('jit', 'off', true)`;

async function assumeTenantRole({ transaction, orgId }: TenantScope): Promise<void> {
  await sql`
    select set_config('role', 'fuel_fleet_tenant', true), set_config('app.org_id', ${orgId}, true), ${PLANNER_SETTINGS}
  `.execute(transaction);
}

export async function lockOrganisation({ transaction, orgId }: TenantScope): Promise<void> {
  await transaction.selectFrom('organisations').select('id').where('id', '=', orgId).forNoKeyUpdate().execute();
}

/** A trigger on `sync_changes` collects the channels in this transaction-local setting. */
async function listChangedChannels({ transaction }: SystemScope): Promise<string[]> {
  const { rows } = await sql<{ channel: string }>`
    select distinct unnest(string_to_array(current_setting('app.changed_channels', true), ',')) as channel
  `.execute(transaction);
  return rows.map((row) => row.channel);
}

export class Database {
  readonly connectionString: string;
  readonly events: EventBus;
  private readonly kysely: Kysely<Tables>;
  private readonly lockedQueue = new OrganisationQueue(LOCKED_CONNECTIONS_PER_ORGANISATION);
  private readonly unlockedQueue = new OrganisationQueue(UNLOCKED_CONNECTIONS_PER_ORGANISATION);

  constructor(connectionString: string, logger: FastifyBaseLogger) {
    const pool = createPool(connectionString, logger);
    this.connectionString = connectionString;
    this.events = new EventBus(pool, connectionString, logger);
    this.kysely = new Kysely<Tables>({
      dialect: new PostgresDialect({ pool }),
      plugins: [columnNamePlugin],
    });
  }

  /**
   * Runs a write under the organisation's row lock. An organisation's writes therefore run one at a time, and its
   * sync sequence numbers commit in order. Do no SMTP, file or hashing work in `operation`.
   */
  runTenantTransaction<Result>(orgId: string, operation: (scope: TenantScope) => Promise<Result>): Promise<Result> {
    return this.lockedQueue.runOperation(orgId, () =>
      this.runSystemTransaction(async ({ transaction }) => {
        const scope = { transaction, orgId };
        await assumeTenantRole(scope);
        await lockOrganisation(scope);
        return operation(scope);
      }),
    );
  }

  /** Writes without the organisation's lock. Only for tables whose changes do not sync. */
  runUnlockedTenantTransaction<Result>(
    orgId: string,
    operation: (scope: TenantScope) => Promise<Result>,
  ): Promise<Result> {
    return this.runWithoutLock(this.kysely.transaction(), orgId, operation);
  }

  /** Reads one consistent snapshot of an organisation, without its lock. */
  runTenantQuery<Result>(orgId: string, operation: (scope: TenantScope) => Promise<Result>): Promise<Result> {
    const builder = this.kysely.transaction().setAccessMode('read only').setIsolationLevel('repeatable read');
    return this.runWithoutLock(builder, orgId, operation);
  }

  /**
   * Bypasses row-level security. Only for authentication, invite redemption, push-token reassignment, operator
   * commands and listing organisations.
   */
  async runSystemTransaction<Result>(operation: (scope: SystemScope) => Promise<Result>): Promise<Result> {
    const { result, channels } = await this.kysely.transaction().execute(async (transaction) => ({
      result: await operation({ transaction }),
      channels: await listChangedChannels({ transaction }),
    }));
    await this.events.publishChanges(channels);
    return result;
  }

  /** Like `runSystemTransaction`, for reads. Each statement is its own transaction, which saves two round trips. */
  runSystemQuery<Result>(operation: (scope: SystemScope) => Promise<Result>): Promise<Result> {
    return operation({ transaction: this.kysely });
  }

  close(): Promise<void> {
    return this.kysely.destroy();
  }

  private runWithoutLock<Result>(
    builder: TransactionBuilder<Tables>,
    orgId: string,
    operation: (scope: TenantScope) => Promise<Result>,
  ): Promise<Result> {
    return this.unlockedQueue.runOperation(orgId, () =>
      builder.execute(async (transaction) => {
        const scope = { transaction, orgId };
        await assumeTenantRole(scope);
        return operation(scope);
      }),
    );
  }
}
