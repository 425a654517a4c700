import { NO_ACCESSORIAL_PRICES, type AccessorialPrices } from '@fuel-fleet/domain/accessorials';
import { sql } from 'kysely';
import { columnNamePlugin } from '../../database/column-names.ts';
import type { TenantScope } from '../../database/database.ts';
import type { StoredLoad } from '../loads/loads.repository.ts';

/** `companyId` is the company of an approved load's station at its approval. */
export type DecidedLoad = StoredLoad & { companyId: string | null };

const DECISION_FIELDS = [
  'status',
  'rejectReason',
  'payAmount',
  'payBreakdown',
  'payWeekStart',
  'accessorialAmounts',
  'billedAmount',
  'companyId',
  'entryFlags',
  'version',
  'updatedAt',
] as const;

export type DecisionChanges = Partial<Pick<DecidedLoad, (typeof DECISION_FIELDS)[number]>>;

export async function updateDecidedLoads({ transaction, orgId }: TenantScope, loads: DecidedLoad[]): Promise<void> {
  const assignments = DECISION_FIELDS.map((field) => sql`${sql.ref(field)} = decided.${sql.ref(field)}`);
  const loadsJson = JSON.stringify(columnNamePlugin.toSnakeCaseRows(loads));
  await sql`
    update loads set ${sql.join(assignments)}
    from jsonb_populate_recordset(null::loads, ${loadsJson}) as decided
    where loads.org_id = ${orgId} and loads.id = decided.id
  `.execute(transaction);
}

export async function getStoredAccessorialPrices({ transaction, orgId }: TenantScope): Promise<AccessorialPrices> {
  const prices = await transaction
    .selectFrom('accessorialPrices')
    .select(['waitTimeHourlyAmount', 'freeWaitMinutes', 'splitDropAmount'])
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return prices ?? NO_ACCESSORIAL_PRICES;
}

export async function upsertAccessorialPrices(
  { transaction, orgId }: TenantScope,
  prices: AccessorialPrices,
): Promise<void> {
  await transaction
    .insertInto('accessorialPrices')
    .values({ ...prices, orgId })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(prices))
    .execute();
}
