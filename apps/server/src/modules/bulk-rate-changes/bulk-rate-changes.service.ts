import { hash } from 'node:crypto';
import {
  calculateChangedAmount,
  type BulkRateChange,
  type BulkRateChangePreview,
  type ConfirmedBulkRateChange,
} from '@fuel-fleet/domain/bulk-rate-change';
import { groupItems, indexById } from '@fuel-fleet/domain/collections';
import type { RateType, RateVersion } from '@fuel-fleet/domain/customer-prices';
import { findEffectiveVersion } from '@fuel-fleet/domain/effective-dates';
import { areAmountsEqual, isNegativeAmount, type Decimal } from '@fuel-fleet/domain/money';
import { buildRouteKey, rateAmountSchema } from '@fuel-fleet/domain/rates';
import { findNextVersion } from '@fuel-fleet/domain/version-history';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, ValidationError } from '../../http/errors.ts';
import { listFleetRecords } from '../fleet/fleet.service.ts';
import { listAllRates, type NewRateVersion } from '../rates/rates.repository.ts';
import { saveRateVersions } from '../rates/rates.service.ts';

const MAX_PREVIEW_LENGTH = 5000;

interface PlannedChange {
  version: NewRateVersion;
  previousAmount: Decimal;
  hasLaterVersion: boolean;
}

/** Lists every version of the selected routes. A route with an archived terminal or station is never selected. */
async function listSelectedRates(
  scope: TenantScope,
  type: RateType,
  { terminalId, zoneId }: BulkRateChange,
): Promise<RateVersion[]> {
  const terminals = indexById(await listFleetRecords(scope, 'terminal'));
  const stations = indexById(await listFleetRecords(scope, 'station'));
  return (await listAllRates(scope, type)).filter((rate) => {
    const station = stations.get(rate.stationId);
    return (
      terminals.get(rate.terminalId)?.active &&
      station?.active &&
      (terminalId === undefined || rate.terminalId === terminalId) &&
      (zoneId === undefined || station.zoneId === zoneId)
    );
  });
}

function planRouteChange(versions: RateVersion[], change: BulkRateChange): PlannedChange | undefined {
  const { effectiveFrom } = change;
  const previous = findEffectiveVersion(versions, effectiveFrom);
  if (previous === undefined || (change.basis !== undefined && previous.basis !== change.basis)) {
    return undefined;
  }
  const amount = calculateChangedAmount(previous, change);
  if (!rateAmountSchema.safeParse(amount).success) {
    throw new ValidationError({ value: isNegativeAmount(amount) ? 'RATE_BELOW_ZERO' : 'AMOUNT_INVALID' });
  }
  if (areAmountsEqual(amount, previous.amount)) {
    return undefined;
  }
  const { terminalId, stationId, basis, adjustments } = previous;
  return {
    version: { terminalId, stationId, basis, amount, adjustments, effectiveFrom },
    previousAmount: previous.amount,
    hasLaterVersion: findNextVersion(versions, effectiveFrom) !== undefined,
  };
}

async function planChanges(scope: TenantScope, type: RateType, change: BulkRateChange): Promise<PlannedChange[]> {
  const versionsByRoute = groupItems(await listSelectedRates(scope, type, change), buildRouteKey);
  return [...versionsByRoute.values()].flatMap((versions) => planRouteChange(versions, change) ?? []);
}

function buildPreview(plannedChanges: PlannedChange[]): BulkRateChangePreview {
  const changes = plannedChanges.map(({ version: { terminalId, stationId, basis, amount }, previousAmount }) => ({
    terminalId,
    stationId,
    basis,
    previousAmount,
    amount,
  }));
  return {
    changedCount: changes.length,
    laterVersionCount: plannedChanges.filter((change) => change.hasLaterVersion).length,
    changes: changes.slice(0, MAX_PREVIEW_LENGTH),
    previewHash: hash('sha256', JSON.stringify(changes)),
  };
}

export function previewBulkRateChange(
  { database }: Dependencies,
  caller: Caller,
  type: RateType,
  change: BulkRateChange,
): Promise<BulkRateChangePreview> {
  return database.runTenantQuery(caller.orgId, async (scope) => buildPreview(await planChanges(scope, type, change)));
}

/** Applies only the amounts that the broker previewed, so a repeated request cannot compound the change. */
export function applyBulkRateChange(
  { database, clock }: Dependencies,
  caller: Caller,
  type: RateType,
  change: ConfirmedBulkRateChange,
): Promise<{ changedCount: number }> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const plannedChanges = await planChanges(scope, type, change);
    if (buildPreview(plannedChanges).previewHash !== change.previewHash) {
      throw new ConflictError('RATES_CHANGED', 'previewHash does not match the current rates');
    }
    const versions = plannedChanges.map(({ version }) => version);
    await saveRateVersions({ scope, caller, now: clock.getNow() }, type, versions);
    return { changedCount: versions.length };
  });
}
