import {
  listReviewFlags,
  type ApproveLoadInput,
  type BulkApprovalInput,
  type BulkApprovalResponse,
  type BulkApprovalResult,
  type ReasonedDecision,
} from '@fuel-fleet/domain/approvals';
import type { Instant } from '@fuel-fleet/domain/calendar';
import { groupItems, indexById } from '@fuel-fleet/domain/collections';
import type { LoadRecord } from '@fuel-fleet/domain/loads';
import { estimateLoadPay } from '@fuel-fleet/domain/pay';
import { buildRouteKey } from '@fuel-fleet/domain/rates';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError } from '../../http/errors.ts';
import { insertAuditEntries } from '../audit/audit.repository.ts';
import { listFleetRows } from '../fleet/fleet.repository.ts';
import { deleteIncomeSummaries } from '../insights/income-summaries.repository.ts';
import { toLoadRecord } from '../loads/load-records.ts';
import { listStoredLoads } from '../loads/loads.repository.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { listRouteRates } from '../rates/rates.repository.ts';
import { toRefusal } from '../sync/record-writer.ts';
import { updateDecidedLoads } from './approvals.repository.ts';
import {
  decideApproval,
  decideRejection,
  decideReopening,
  type DecisionContext,
  type LoadDecision,
} from './load-decisions.ts';

async function fetchDecisionContext(scope: TenantScope, loadIds: string[], now: Instant): Promise<DecisionContext> {
  const loads = await listStoredLoads(scope, loadIds);
  const stationIds = loads.map((load) => load.stationId);
  return {
    now,
    firstOpenWeekStart: (await getOrganisation(scope)).firstOpenWeekStart,
    loadsById: indexById(loads),
    ratesByRoute: groupItems(await listRouteRates(scope, 'rate', loads), buildRouteKey),
    pricesByRoute: groupItems(await listRouteRates(scope, 'customer_price', loads), buildRouteKey),
    stationsById: indexById(await listFleetRows(scope, 'station', stationIds)),
  };
}

async function saveDecisions(scope: TenantScope, caller: Caller, decisions: LoadDecision[]): Promise<void> {
  const loads = decisions.map((decision) => decision.load);
  const auditEntries = decisions.map(({ load, action, auditDetails }) => ({
    actorId: caller.userId,
    recordType: 'load',
    recordId: load.id,
    action,
    details: auditDetails,
    createdAt: load.updatedAt,
  }));
  const incomeWeekStarts = decisions.flatMap((decision) => decision.incomeWeekStart ?? []);
  await updateDecidedLoads(scope, loads);
  await deleteIncomeSummaries(scope, incomeWeekStarts);
  await insertAuditEntries(scope, auditEntries);
}

/** The organisation's lock serializes concurrent decisions, so the second one finds a changed version. */
function applyDecision(
  { database, clock }: Dependencies,
  caller: Caller,
  loadId: string,
  decideLoad: (context: DecisionContext) => LoadDecision,
): Promise<LoadRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const decision = decideLoad(await fetchDecisionContext(scope, [loadId], clock.getNow()));
    await saveDecisions(scope, caller, [decision]);
    if (decision.action === 'rejected') {
      await enqueuePush(scope, { event: 'load_rejected', id: loadId, userIds: [decision.load.driverId] });
    }
    return toLoadRecord(decision.load);
  });
}

export function approveLoad(
  dependencies: Dependencies,
  caller: Caller,
  loadId: string,
  input: ApproveLoadInput,
): Promise<LoadRecord> {
  return applyDecision(dependencies, caller, loadId, (context) => decideApproval(context, loadId, input));
}

export function rejectLoad(
  dependencies: Dependencies,
  caller: Caller,
  loadId: string,
  input: ReasonedDecision,
): Promise<LoadRecord> {
  return applyDecision(dependencies, caller, loadId, (context) => decideRejection(context, loadId, input));
}

export function reopenLoad(
  dependencies: Dependencies,
  caller: Caller,
  loadId: string,
  input: ReasonedDecision,
): Promise<LoadRecord> {
  return applyDecision(dependencies, caller, loadId, (context) => decideReopening(context, loadId, input));
}

function assertUnflagged(context: DecisionContext, load: LoadRecord): void {
  const routeRates = context.ratesByRoute.get(buildRouteKey(load)) ?? [];
  const reviewFlags = listReviewFlags(load, estimateLoadPay(routeRates, load.localDate, load.litres));
  if (reviewFlags.length > 0) {
    const code = reviewFlags.includes('no_rate') ? 'RATE_NOT_FOUND' : 'LOAD_FLAGGED';
    throw new ConflictError(code, `Load id=${load.id} has reviewFlags=${reviewFlags.join(',')}`);
  }
}

/** Leaves out flagged loads. Uses a fixed number of queries for any number of loads. */
export function approveLoads(
  { database, clock }: Dependencies,
  caller: Caller,
  input: BulkApprovalInput,
): Promise<BulkApprovalResponse> {
  const loadIds = input.loads.map((load) => load.id);
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const context = await fetchDecisionContext(scope, loadIds, clock.getNow());
    const pendingLoads = [...context.loadsById.values()].filter(
      (load) => load.status === 'submitted' && !load.isDeleted,
    );
    const pendingRecords = indexById(pendingLoads.map(toLoadRecord));

    const decisions: LoadDecision[] = [];
    const results: BulkApprovalResult[] = [];
    for (const { id, ...approval } of input.loads) {
      try {
        const pendingRecord = pendingRecords.get(id);
        if (pendingRecord !== undefined) {
          assertUnflagged(context, pendingRecord);
        }
        const decision = decideApproval(context, id, { ...approval, accessorialAmounts: [] });
        const { payAmount, payWeekStart } = decision.load;
        // An id that the request repeats then finds its load approved.
        context.loadsById.set(id, decision.load);
        decisions.push(decision);
        results.push({ id, statusCode: 200, payAmount, payWeekStart });
      } catch (error) {
        const { statusCode, code, message } = toRefusal(error);
        results.push({ id, statusCode, code, message });
      }
    }

    await saveDecisions(scope, caller, decisions);
    return { results };
  });
}
