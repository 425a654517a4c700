import { getLocalDate, getWeekStart, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import { isWeekClosed } from '@fuel-fleet/domain/pay';
import {
  getTaxRate,
  type DriverTaxSettingInput,
  type DriverTaxSettingRecord,
  type TaxRateInput,
  type TaxRateRecord,
} from '@fuel-fleet/domain/tax';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { insertAuditEntries } from '../audit/audit.repository.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { markRecordChanged } from '../sync/sync.repository.ts';
import { getUser } from '../users/users.repository.ts';
import { listTaxRates, upsertDriverTaxSetting, upsertTaxRate } from './tax.repository.ts';

/** Defaults to the current week, and refuses a closed one. */
async function resolveEffectiveWeek(
  scope: TenantScope,
  requestedWeekStart: LocalDate | null | undefined,
  now: Instant,
): Promise<LocalDate> {
  const { timeZone, firstOpenWeekStart } = await getOrganisation(scope);
  const weekStart = requestedWeekStart ?? getWeekStart(getLocalDate(now, timeZone));
  if (isWeekClosed(weekStart, firstOpenWeekStart)) {
    throw new ConflictError(
      'WEEK_CLOSED',
      `effectiveFrom=${weekStart} is before firstOpenWeekStart=${firstOpenWeekStart}`,
    );
  }
  return weekStart;
}

function auditTaxChange(
  scope: TenantScope,
  caller: Caller,
  { type, id, orgId, ...details }: TaxRateRecord | DriverTaxSettingRecord,
  now: Instant,
): Promise<void> {
  return insertAuditEntries(scope, [
    { actorId: caller.userId, recordType: type, recordId: id, action: 'set', details, createdAt: now },
  ]);
}

export function setTaxRate(
  { database, clock }: Dependencies,
  caller: Caller,
  input: TaxRateInput,
): Promise<TaxRateRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const now = clock.getNow();
    const effectiveFrom = await resolveEffectiveWeek(scope, input.effectiveFrom, now);
    const taxKind = input.taxKind ?? getTaxRate(await listTaxRates(scope), effectiveFrom).taxKind;

    const taxRate = await upsertTaxRate(scope, { hstRate: input.hstRate, taxKind, effectiveFrom });
    await auditTaxChange(scope, caller, taxRate, now);
    await markRecordChanged(scope, { type: 'organisation', id: caller.orgId });
    return taxRate;
  });
}

export function setDriverTaxSetting(
  { database, clock }: Dependencies,
  caller: Caller,
  driverId: string,
  input: DriverTaxSettingInput,
): Promise<DriverTaxSettingRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const { role } = await getUser(scope, driverId);
    if (role !== 'driver') {
      throw new NotFoundError(`userId=${driverId} has role=${role}; only a driver has tax settings`);
    }
    const now = clock.getNow();
    const effectiveFrom = await resolveEffectiveWeek(scope, input.effectiveFrom, now);

    const setting = await upsertDriverTaxSetting(scope, { ...input, driverId, effectiveFrom });
    await auditTaxChange(scope, caller, setting, now);
    await markRecordChanged(scope, { type: 'user', id: driverId });
    return setting;
  });
}
