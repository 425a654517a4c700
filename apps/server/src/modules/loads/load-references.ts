import type { Instant } from '@fuel-fleet/domain/calendar';
import { indexById, listUniqueValues } from '@fuel-fleet/domain/collections';
import type { LoadInput, ReviewFlag } from '@fuel-fleet/domain/loads';
import type { TenantScope } from '../../database/database.ts';
import { UnprocessableError } from '../../http/errors.ts';
import { listFleetRows, type FleetRow } from '../fleet/fleet.repository.ts';

type ReferenceField = 'truckId' | 'terminalId' | 'stationId';

export interface LoadReferences {
  trucks: Map<string, FleetRow<'truck'>>;
  terminals: Map<string, FleetRow<'terminal'>>;
  stations: Map<string, FleetRow<'station'>>;
}

export async function fetchLoadReferences(scope: TenantScope, inputs: LoadInput[]): Promise<LoadReferences> {
  const listIds = (field: ReferenceField): string[] => listUniqueValues(inputs.map((input) => input[field]));
  return {
    trucks: indexById(await listFleetRows(scope, 'truck', listIds('truckId'))),
    terminals: indexById(await listFleetRows(scope, 'terminal', listIds('terminalId'))),
    stations: indexById(await listFleetRows(scope, 'station', listIds('stationId'))),
  };
}

export function hasAllReferences(input: LoadInput, { trucks, terminals, stations }: LoadReferences): boolean {
  return trucks.has(input.truckId) && terminals.has(input.terminalId) && stations.has(input.stationId);
}

function getReference<Row>(rows: Map<string, Row>, input: LoadInput, field: ReferenceField): Row {
  const row = rows.get(input[field]);
  if (row === undefined) {
    throw new UnprocessableError('REFERENCE_NOT_FOUND', `${field}=${input[field]} does not exist`, {
      [field]: 'REFERENCE_NOT_FOUND',
    });
  }
  return row;
}

/**
 * Refuses a load that no phone could have validated. A load that was valid before a reference was archived or
 * changed is accepted, with flags for the broker.
 */
export function checkLoadReferences(input: LoadInput, references: LoadReferences, editedAt: Instant): ReviewFlag[] {
  const truck = getReference(references.trucks, input, 'truckId');
  const rows = [
    truck,
    getReference(references.terminals, input, 'terminalId'),
    getReference(references.stations, input, 'stationId'),
  ];

  const exceedsCapacity = input.litres > Number(truck.capacityLitres);
  if (exceedsCapacity && input.litres > Number(truck.previousCapacityLitres)) {
    throw new UnprocessableError(
      'CAPACITY_EXCEEDED',
      `litres=${input.litres} exceeds capacityLitres=${truck.capacityLitres} of truckId=${truck.id}`,
      { litres: 'CAPACITY_EXCEEDED' },
    );
  }

  if (rows.some((row) => !row.active)) {
    return ['archived_reference'];
  }
  const hasChangedReference = rows.some((row) => row.updatedAt !== null && row.updatedAt > editedAt);
  return exceedsCapacity || hasChangedReference ? ['changed_reference'] : [];
}
