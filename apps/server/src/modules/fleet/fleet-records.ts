import type { FleetRecordType } from '@fuel-fleet/domain/fleet';
import type { RecordOfType } from '@fuel-fleet/domain/records';
import type { Role } from '@fuel-fleet/domain/users';
import type { FleetRow } from './fleet.repository.ts';

type RecordMappers = { [Type in FleetRecordType]: (row: FleetRow<Type>, role: Role) => RecordOfType<Type> };

const RECORD_MAPPERS: RecordMappers = {
  zone: ({ updatedAt, ...fields }) => ({ type: 'zone', ...fields }),
  terminal: ({ updatedAt, ...fields }) => ({ type: 'terminal', ...fields }),
  station: ({ updatedAt, ...fields }) => ({ type: 'station', ...fields }),
  company: ({ updatedAt, contactEmail, ...fields }, role) => ({
    type: 'company',
    ...fields,
    contactEmail: role === 'broker' ? contactEmail : undefined,
  }),
  truck: ({ updatedAt, previousCapacityLitres, ...fields }) => ({
    type: 'truck',
    ...fields,
    capacityLitres: Number(fields.capacityLitres),
  }),
};

export function toFleetRecord<Type extends FleetRecordType>(
  type: Type,
  row: FleetRow<Type>,
  role: Role,
): RecordOfType<Type> {
  return RECORD_MAPPERS[type](row, role);
}
