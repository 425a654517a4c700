import type { Instant } from '@fuel-fleet/domain/calendar';
import { listUniqueValues } from '@fuel-fleet/domain/collections';
import type { LoadInput } from '@fuel-fleet/domain/loads';
import type { Decimal } from '@fuel-fleet/domain/money';
import { sql, type RawBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';

export type ReferenceField = 'truckId' | 'terminalId' | 'stationId';

/** A truck, terminal or station. Only a truck has capacities. */
export interface LoadReference {
  field: ReferenceField;
  id: string;
  active: boolean;
  updatedAt: Instant | null;
  capacityLitres: Decimal | null;
  previousCapacityLitres: Decimal | null;
}

export async function listLoadReferences(
  { transaction, orgId }: TenantScope,
  inputs: LoadInput[],
): Promise<LoadReference[]> {
  const matchReferenced = (field: ReferenceField): RawBuilder<boolean> =>
    sql`org_id = ${orgId} and ${matchAny('id', listUniqueValues(inputs.map((input) => input[field])))}`;
  const { rows } = await sql<LoadReference>`
    select 'truckId' as field, id, active, updated_at, capacity_litres, previous_capacity_litres
      from trucks where ${matchReferenced('truckId')}
    union all select 'terminalId', id, active, updated_at, null, null
      from terminals where ${matchReferenced('terminalId')}
    union all select 'stationId', id, active, updated_at, null, null
      from stations where ${matchReferenced('stationId')}
  `.execute(transaction);
  return rows;
}
