import { addMilliseconds, DAY_MS, HOUR_MS } from '@fuel-fleet/domain/calendar';
import { insertRepairRequest } from '../../src/modules/repairs/repairs.repository.ts';
import { applyRepairChanges } from '../../src/modules/repairs/repairs.service.ts';
import { pickItem, type SeedContext } from './seed-context.ts';

const DEMO_REPAIRS = [
  {
    truckIndex: 2,
    ageHours: 2,
    status: 'open',
    invoiceAmount: null,
    description: 'ABS light comes on above 80 km/h. The brakes feel normal.',
  },
  {
    truckIndex: 7,
    ageHours: 20,
    status: 'open',
    invoiceAmount: null,
    description: 'Cab heater only blows on the highest setting.',
  },
  {
    truckIndex: 4,
    ageHours: 52,
    status: 'accepted',
    invoiceAmount: null,
    description: 'Dome lid gasket on compartment 3 is worn. Replace it before the tank test.',
  },
  {
    truckIndex: 0,
    ageHours: 216,
    status: 'done',
    invoiceAmount: '1284.60',
    description: 'Replace both steer tires and check the alignment.',
  },
  {
    truckIndex: 5,
    ageHours: 480,
    status: 'done',
    invoiceAmount: '342.15',
    description: 'Air leak at the trailer glad hand.',
  },
] as const;

export function seedRepairs({ dependencies, broker, trucks, now }: SeedContext, mechanicId: string): Promise<void> {
  return dependencies.database.runTenantTransaction(broker.orgId, async (scope) => {
    for (const { truckIndex, ageHours, status, invoiceAmount, description } of DEMO_REPAIRS) {
      const createdAt = addMilliseconds(now, -ageHours * HOUR_MS);
      const completedAt = status === 'done' ? addMilliseconds(createdAt, DAY_MS) : null;
      const input = { truckId: pickItem(trucks, truckIndex).id, description, mechanicId };
      const id = await insertRepairRequest(scope, input, createdAt);
      await applyRepairChanges(scope, id, { status, invoiceAmount, completedAt });
    }
  });
}
