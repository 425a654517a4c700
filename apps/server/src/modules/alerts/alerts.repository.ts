import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';

export async function listAlerts({ transaction, orgId }: TenantScope, ids: string[]): Promise<AlertRecord[]> {
  const zoneIds = sql<string[]>`
    array(select zone_id from alert_zones where org_id = alerts.org_id and alert_id = alerts.id order by zone_id)
  `;
  const rows = await transaction
    .selectFrom('alerts')
    .selectAll()
    .select(zoneIds.as('zoneIds'))
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
  return rows.map((row) => ({ type: 'alert', ...row }));
}

/** Writes the alert and replaces its zones. */
export async function upsertAlert({ transaction, orgId }: TenantScope, alert: AlertRecord): Promise<void> {
  const { type, zoneIds, ...values } = alert;
  await transaction
    .insertInto('alerts')
    .values(values)
    .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(values))
    .execute();

  await transaction.deleteFrom('alertZones').where('orgId', '=', orgId).where('alertId', '=', alert.id).execute();
  if (zoneIds.length > 0) {
    await transaction
      .insertInto('alertZones')
      .values(zoneIds.map((zoneId) => ({ orgId, alertId: alert.id, zoneId })))
      .execute();
  }
}
