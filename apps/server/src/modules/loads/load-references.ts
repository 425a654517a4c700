import type { Instant } from '@fuel-fleet/domain/calendar';
import type { LoadInput, ReviewFlag } from '@fuel-fleet/domain/loads';
import type { TenantScope } from '../../database/database.ts';
import { UnprocessableError } from '../../http/errors.ts';
import { listLoadReferences, type LoadReference, type ReferenceField } from './load-references.repository.ts';

/** The rows that each field names, by id. */
export type LoadReferences = Record<ReferenceField, Map<string, LoadReference>>;

export async function fetchLoadReferences(scope: TenantScope, inputs: LoadInput[]): Promise<LoadReferences> {
  const references: LoadReferences = { truckId: new Map(), terminalId: new Map(), stationId: new Map() };
  for (const reference of await listLoadReferences(scope, inputs)) {
    references[reference.field].set(reference.id, reference);
  }
  return references;
}

export function hasAllReferences(input: LoadInput, { truckId, terminalId, stationId }: LoadReferences): boolean {
  return truckId.has(input.truckId) && terminalId.has(input.terminalId) && stationId.has(input.stationId);
}

function getReference(references: LoadReferences, input: LoadInput, field: ReferenceField): LoadReference {
  const row = references[field].get(input[field]);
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
  const truck = getReference(references, input, 'truckId');
  const rows = [truck, getReference(references, input, 'terminalId'), getReference(references, input, 'stationId')];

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
