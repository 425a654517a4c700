import type { SignUpInput } from '@fuel-fleet/domain/auth';
import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { PRIVACY_NOTICE_VERSION } from '@fuel-fleet/domain/privacy';
import type { Dependencies } from '../../src/dependencies.ts';
import type { Caller } from '../../src/http/caller.ts';
import { signUp } from '../../src/modules/auth/auth.service.ts';
import { authenticateAccessToken } from '../../src/modules/auth/sessions.service.ts';
import { createInvite } from '../../src/modules/invites/invites.service.ts';
import {
  buildDemoEmail,
  DEMO_BROKER_NAME,
  DEMO_DRIVER_NAMES,
  DEMO_ORGANISATION_NAME,
  DEMO_PASSWORD,
} from './demo-data.ts';

async function signUpMember(
  dependencies: Dependencies,
  fullName: string,
  membership: Pick<SignUpInput, 'organisationName' | 'inviteCode'>,
): Promise<Caller> {
  const account = {
    email: buildDemoEmail(fullName),
    fullName,
    password: DEMO_PASSWORD,
    deviceName: 'Pixel 9',
    privacyNoticeVersion: PRIVACY_NOTICE_VERSION,
  };
  const { accessToken } = await signUp(dependencies, { ...account, ...membership, province: 'ON' });
  return (await authenticateAccessToken(dependencies, accessToken)).caller;
}

export function seedBroker(dependencies: Dependencies): Promise<Caller> {
  return signUpMember(dependencies, DEMO_BROKER_NAME, { organisationName: DEMO_ORGANISATION_NAME });
}

export async function seedInvitedMember(
  dependencies: Dependencies,
  broker: Caller,
  role: Caller['role'],
  fullName: string,
): Promise<Caller> {
  const invite = await createInvite(dependencies, broker, { role, label: fullName });
  return signUpMember(dependencies, fullName, { inviteCode: invite.code });
}

/** Two of every three drivers are registered for HST from `firstWeekStart`. */
export async function seedDrivers(
  dependencies: Dependencies,
  broker: Caller,
  firstWeekStart: LocalDate,
): Promise<Caller[]> {
  const drivers: Caller[] = [];
  for (const fullName of DEMO_DRIVER_NAMES) {
    drivers.push(await seedInvitedMember(dependencies, broker, 'driver', fullName));
  }
  const taxSettings = drivers
    .filter((_, index) => index % 3 !== 2)
    .map(({ orgId, userId }) => ({
      orgId,
      driverId: userId,
      hstRegistered: true,
      hstNumber: '123456782RT0001',
      isZeroRated: false,
      effectiveFrom: firstWeekStart,
    }));
  await dependencies.database.runTenantTransaction(broker.orgId, ({ transaction }) =>
    transaction.insertInto('driverTaxSettings').values(taxSettings).execute(),
  );
  return drivers;
}
