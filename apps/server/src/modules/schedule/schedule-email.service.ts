import { addDays } from '@fuel-fleet/domain/calendar';
import { listUniqueValues } from '@fuel-fleet/domain/collections';
import { DEFAULT_LANGUAGE, type Language } from '@fuel-fleet/domain/language';
import {
  EMAIL_CONCURRENCY,
  type ScheduleEmailInput,
  type ScheduleEmailResponse,
  type ScheduleEmailResult,
} from '@fuel-fleet/domain/schedule';
import type { UserRecord } from '@fuel-fleet/domain/users';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { listFleetRows } from '../fleet/fleet.repository.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { fetchMemberLanguages } from '../users/member-syncs.repository.ts';
import { fetchActiveDrivers } from './active-drivers.ts';
import { buildScheduleEmail, type WeekSchedule } from './schedule-email.ts';
import { listDriverShifts } from './shifts.repository.ts';

async function fetchWeekSchedule(
  scope: TenantScope,
  { weekStart, driverIds }: ScheduleEmailInput,
): Promise<WeekSchedule & { drivers: Map<string, UserRecord>; languages: Map<string, Language> }> {
  const shifts = await listDriverShifts(scope, driverIds, weekStart, addDays(weekStart, 6));
  const trucks = await listFleetRows(scope, 'truck', listUniqueValues(shifts.flatMap((shift) => shift.truckId ?? [])));
  return {
    weekStart,
    shifts,
    organisation: await getOrganisation(scope),
    unitNumbers: new Map(trucks.map((truck) => [truck.id, truck.unitNumber])),
    drivers: await fetchActiveDrivers(scope, driverIds),
    languages: await fetchMemberLanguages(scope, driverIds),
  };
}

/** Sends one e-mail per driver, outside any transaction. One failure does not stop the others. */
export async function emailSchedule(
  { database, clock, mailer, logger }: Dependencies,
  caller: Caller,
  input: ScheduleEmailInput,
): Promise<ScheduleEmailResponse> {
  const schedule = await database.runTenantQuery(caller.orgId, (scope) => fetchWeekSchedule(scope, input));

  async function emailDriver(driverId: string): Promise<ScheduleEmailResult> {
    const driver = schedule.drivers.get(driverId);
    if (driver === undefined) {
      return { driverId, isSent: false };
    }
    const language = schedule.languages.get(driverId) ?? DEFAULT_LANGUAGE;
    const email = buildScheduleEmail(language, schedule, driver, clock.getNow());
    try {
      await mailer.sendEmail(email);
      return { driverId, isSent: true };
    } catch (error) {
      logger.warn({ err: error, driverId }, 'Schedule e-mail failed');
      return { driverId, isSent: false };
    }
  }

  const driverIds = listUniqueValues(input.driverIds);
  const results: ScheduleEmailResult[] = [];
  for (let index = 0; index < driverIds.length; index += EMAIL_CONCURRENCY) {
    results.push(...(await Promise.all(driverIds.slice(index, index + EMAIL_CONCURRENCY).map(emailDriver))));
  }
  return { results };
}
