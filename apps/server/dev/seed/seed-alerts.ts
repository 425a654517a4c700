import { randomUUID } from 'node:crypto';
import type { AlertInput } from '@fuel-fleet/domain/alerts';
import { addMilliseconds, HOUR_MS } from '@fuel-fleet/domain/calendar';
import { upsertAlert } from '../../src/modules/alerts/alerts.repository.ts';
import { updateUser } from '../../src/modules/users/users.repository.ts';
import { pickItem, type SeedContext } from './seed-context.ts';

/** Assigned to the drivers in rotation. */
const DRIVER_ZONE_NAMES = [
  ['GTA West', 'Hamilton'],
  ['GTA East', 'Simcoe'],
  ['Hamilton', 'Niagara'],
  ['GTA West', 'Waterloo'],
  ['GTA East'],
  ['GTA West', 'GTA East'],
  [],
];

interface DemoAlert extends Pick<AlertInput, 'alertType' | 'title' | 'body'> {
  zoneNames: string[];
  ageHours: number;
  /** From the start of the current hour. Negative for a past alert. */
  remainingHours: number;
  isEndedEarly?: boolean;
}

const DEMO_ALERTS: DemoAlert[] = [
  {
    alertType: 'rack_down',
    title: 'Rack 2 down at Oakville',
    body: 'Use racks 1 and 3. The line is about 40 minutes.',
    zoneNames: ['GTA West'],
    ageHours: 0.2,
    remainingHours: 5,
  },
  {
    alertType: 'road_closure',
    title: 'QEW closed at Burlington Skyway',
    body: 'High winds, both directions. Take Eastport Drive.',
    zoneNames: ['Hamilton', 'Niagara'],
    ageHours: 1.3,
    remainingHours: 9,
  },
  {
    alertType: 'arm_issue',
    title: 'Diesel arm slow in lane 4',
    body: 'Allow 15 extra minutes at Hamilton.',
    zoneNames: ['Hamilton'],
    ageHours: 19,
    remainingHours: 69,
  },
  {
    alertType: 'other',
    title: 'Snow squalls north of Barrie',
    body: 'Call before you leave for Orillia. Stations know that drops may be late.',
    zoneNames: ['Simcoe'],
    ageHours: 22,
    remainingHours: 21,
  },
  {
    alertType: 'rack_down',
    title: 'No premium at North York',
    body: 'Load premium at Oakville until the pipeline batch arrives.',
    zoneNames: ['GTA East'],
    ageHours: 52,
    remainingHours: -44,
    isEndedEarly: true,
  },
  {
    alertType: 'road_closure',
    title: '401 westbound closed at Hespeler Road',
    body: 'Collision cleanup. Follow the detour on Pinebush Road.',
    zoneNames: ['Waterloo'],
    ageHours: 99,
    remainingHours: -94,
  },
  {
    alertType: 'other',
    title: 'New gate cards at Nanticoke',
    body: 'Pick yours up at the office before your next load there.',
    zoneNames: [],
    ageHours: 336,
    remainingHours: -168,
  },
];

export async function seedAlerts({ dependencies, now, broker, drivers, zones }: SeedContext): Promise<void> {
  function listZoneIds(zoneNames: string[]): string[] {
    return zones.filter((zone) => zoneNames.includes(zone.name)).map((zone) => zone.id);
  }

  const hourStart = addMilliseconds(now, -(Date.parse(now) % HOUR_MS));
  await dependencies.database.runTenantTransaction(broker.orgId, async (scope) => {
    for (const [index, driver] of drivers.entries()) {
      await updateUser(scope, driver.userId, { zoneIds: listZoneIds(pickItem(DRIVER_ZONE_NAMES, index)) });
    }
    for (const { zoneNames, ageHours, remainingHours, isEndedEarly = false, ...content } of DEMO_ALERTS) {
      await upsertAlert(scope, {
        type: 'alert',
        id: randomUUID(),
        orgId: broker.orgId,
        ...content,
        zoneIds: listZoneIds(zoneNames),
        expiresAt: addMilliseconds(hourStart, remainingHours * HOUR_MS),
        isEndedEarly,
        createdBy: broker.userId,
        createdAt: addMilliseconds(now, -ageHours * HOUR_MS),
        editedAt: null,
      });
    }
  });
}
