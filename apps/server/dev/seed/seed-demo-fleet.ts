import { addWeeks, getLocalDate, getWeekStart } from '@fuel-fleet/domain/calendar';
import type { Dependencies } from '../../src/dependencies.ts';
import { findActiveCredentials } from '../../src/modules/auth/auth.repository.ts';
import { buildDemoEmail, DEMO_BROKER_NAME, DEMO_TIME_ZONE } from './demo-data.ts';
import type { SeedContext } from './seed-context.ts';
import { seedFleet } from './seed-fleet.ts';
import { seedLoads } from './seed-loads.ts';
import { seedBroker, seedDrivers } from './seed-members.ts';
import { seedPayroll } from './seed-payroll.ts';
import { seedDocuments } from './seed-documents.ts';
import { seedAlerts } from './seed-alerts.ts';
import { seedSchedule } from './seed-schedule.ts';
import { seedChat } from './seed-chat.ts';
import { seedFleetDetails } from './seed-fleet-details.ts';
import { seedInsights } from './seed-insights.ts';

const HISTORY_WEEK_COUNT = 12;

export async function isDemoFleetSeeded({ database }: Dependencies): Promise<boolean> {
  const broker = await database.runSystemQuery((scope) =>
    findActiveCredentials(scope, buildDemoEmail(DEMO_BROKER_NAME)),
  );
  return broker !== undefined;
}

/** Creates an Ontario fleet with history up to the clock's current time. */
export async function seedDemoFleet(dependencies: Dependencies): Promise<SeedContext> {
  const now = dependencies.clock.getNow();
  const today = getLocalDate(now, DEMO_TIME_ZONE);
  const firstWeekStart = addWeeks(getWeekStart(today), -HISTORY_WEEK_COUNT);

  const broker = await seedBroker(dependencies);
  const drivers = await seedDrivers(dependencies, broker, firstWeekStart);
  const fleet = await dependencies.database.runTenantTransaction(broker.orgId, seedFleet);
  const context: SeedContext = { dependencies, now, today, broker, drivers, ...fleet };

  await seedLoads(context, firstWeekStart);
  await seedFleetDetails(context);
  await seedPayroll(context);
  await seedDocuments(context);
  await seedAlerts(context);
  await seedSchedule(context);
  await seedChat(context);
  await seedInsights(context);
  return context;
}
