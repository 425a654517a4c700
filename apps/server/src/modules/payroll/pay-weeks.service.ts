import { addWeeks, getLocalDate, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import { sumMoney, type Money } from '@fuel-fleet/domain/money';
import { isWeekClosed } from '@fuel-fleet/domain/pay';
import { hasPayLines, type PayStatementRecord } from '@fuel-fleet/domain/pay-statements';
import {
  findPaidOnError,
  hasWeekEnded,
  isLastClosedWeek,
  type CloseWeekInput,
  type MarkWeekPaidInput,
  type ReopenWeekInput,
} from '@fuel-fleet/domain/pay-weeks';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, ValidationError } from '../../http/errors.ts';
import { insertAuditEntries } from '../audit/audit.repository.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { listItemizedPayrolls } from './driver-payrolls.ts';
import { findFirstWeekWithLines, updateFirstOpenWeekStart } from './payroll.repository.ts';
import {
  getLastStatementNumber,
  insertStatements,
  listWeekStatements,
  updateWeekStatements,
} from './statements.repository.ts';

interface StatementList {
  statements: PayStatementRecord[];
}

/** A week has no row of its own. Its state is on the organisation, whose id the entry therefore carries. */
function auditWeek(
  scope: TenantScope,
  caller: Caller,
  action: 'closed' | 'reopened' | 'paid',
  details: { weekStart: LocalDate; [name: string]: unknown },
  now: Instant,
): Promise<void> {
  return insertAuditEntries(scope, [
    { actorId: caller.userId, recordType: 'pay_week', recordId: scope.orgId, action, details, createdAt: now },
  ]);
}

function sumWeekTotals(statements: PayStatementRecord[], weekStart: LocalDate): Money {
  return sumMoney(statements.filter((statement) => statement.weekStart === weekStart).map(({ total }) => total));
}

async function issueStatements(
  scope: TenantScope,
  header: Pick<PayStatementRecord, 'weekStart' | 'organisationName' | 'issuedOn'>,
): Promise<PayStatementRecord[]> {
  const query = { weekStart: header.weekStart };
  const payrolls = await listItemizedPayrolls(scope, query);
  const firstNumber = (await getLastStatementNumber(scope)) + 1;
  const statements = payrolls.filter(hasPayLines).map(({ statement, loads, adjustments, ...pay }, index) => ({
    ...pay,
    ...header,
    number: firstNumber + index,
    lines: { loads, adjustments },
  }));
  await insertStatements(scope, statements);
  return listWeekStatements(scope, query);
}

/** Closes the open week `weekStart` and every earlier open week. Returns the new statements, oldest first. */
export async function closeOpenWeeks(
  scope: TenantScope,
  caller: Caller,
  weekStart: LocalDate,
  now: Instant,
): Promise<PayStatementRecord[]> {
  const { name: organisationName, timeZone, firstOpenWeekStart } = await getOrganisation(scope);
  const today = getLocalDate(now, timeZone);
  if (!hasWeekEnded(weekStart, today)) {
    throw new ConflictError('WEEK_NOT_ENDED', `weekStart=${weekStart} has not ended on today=${today}`);
  }

  const statements: PayStatementRecord[] = [];
  let nextWeekStart = await findFirstWeekWithLines(scope, firstOpenWeekStart, weekStart);
  while (nextWeekStart !== undefined) {
    statements.push(...(await issueStatements(scope, { weekStart: nextWeekStart, organisationName, issuedOn: today })));
    nextWeekStart = await findFirstWeekWithLines(scope, addWeeks(nextWeekStart, 1), weekStart);
  }
  await updateFirstOpenWeekStart(scope, addWeeks(weekStart, 1));

  for (const closedWeekStart of new Set([...statements.map((statement) => statement.weekStart), weekStart])) {
    const total = sumWeekTotals(statements, closedWeekStart);
    await auditWeek(scope, caller, 'closed', { weekStart: closedWeekStart, total }, now);
  }
  return statements;
}

/** A driver gets one push, for their newest statement, however many weeks were closed. */
async function notifyDrivers(scope: TenantScope, statements: PayStatementRecord[]): Promise<void> {
  const newestIds = new Map(statements.map((statement) => [statement.driverId, statement.id]));
  for (const [driverId, id] of newestIds) {
    await enqueuePush(scope, { event: 'statement_issued', id, userIds: [driverId] });
  }
}

/** Idempotent: for a week that is already closed, it returns that week's statements. */
export function closeWeek(
  { database, clock }: Dependencies,
  caller: Caller,
  weekStart: LocalDate,
  { expectedTotal }: CloseWeekInput,
): Promise<StatementList> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const { firstOpenWeekStart } = await getOrganisation(scope);
    if (isWeekClosed(weekStart, firstOpenWeekStart)) {
      return { statements: await listWeekStatements(scope, { weekStart }) };
    }
    const statements = await closeOpenWeeks(scope, caller, weekStart, clock.getNow());
    const total = sumWeekTotals(statements, weekStart);
    if (expectedTotal !== undefined && total !== expectedTotal) {
      // The error rolls the closing back.
      throw new ConflictError('PAYROLL_CHANGED', `total=${total} differs from expectedTotal=${expectedTotal}`);
    }
    await notifyDrivers(scope, statements);
    return { statements };
  });
}

/** Moves no load: one that was carried to a later week while this one was closed stays there. */
export function reopenWeek(
  { database, clock }: Dependencies,
  caller: Caller,
  weekStart: LocalDate,
  { reason }: ReopenWeekInput,
): Promise<{ voidedNumbers: number[] }> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const { firstOpenWeekStart } = await getOrganisation(scope);
    if (!isLastClosedWeek(weekStart, firstOpenWeekStart)) {
      throw new ConflictError(
        isWeekClosed(weekStart, firstOpenWeekStart) ? 'WEEK_NOT_LAST_CLOSED' : 'WEEK_NOT_CLOSED',
        `weekStart=${weekStart} is not the week before firstOpenWeekStart=${firstOpenWeekStart}`,
      );
    }
    const statements = await listWeekStatements(scope, { weekStart });
    if (statements.some((statement) => statement.paidOn !== null)) {
      throw new ConflictError('WEEK_PAID', `weekStart=${weekStart} is marked paid`);
    }

    const now = clock.getNow();
    const voidedNumbers = statements.map((statement) => statement.number);
    await updateWeekStatements(scope, weekStart, { voidedAt: now });
    await updateFirstOpenWeekStart(scope, weekStart);
    await auditWeek(scope, caller, 'reopened', { weekStart, reason, voidedNumbers }, now);
    return { voidedNumbers };
  });
}

/** Calling it again corrects the date. */
export function markWeekPaid(
  { database, clock }: Dependencies,
  caller: Caller,
  weekStart: LocalDate,
  { paidOn }: MarkWeekPaidInput,
): Promise<StatementList> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const now = clock.getNow();
    const { firstOpenWeekStart, timeZone } = await getOrganisation(scope);
    if (!isWeekClosed(weekStart, firstOpenWeekStart)) {
      throw new ConflictError('WEEK_NOT_CLOSED', `weekStart=${weekStart} is open`);
    }
    const errorCode = findPaidOnError(weekStart, paidOn, getLocalDate(now, timeZone));
    if (errorCode !== undefined) {
      throw new ValidationError({ paidOn: errorCode });
    }

    await updateWeekStatements(scope, weekStart, { paidOn });
    const statements = await listWeekStatements(scope, { weekStart });
    if (statements.length === 0) {
      throw new ConflictError('WEEK_EMPTY', `weekStart=${weekStart} has no statements`);
    }
    await auditWeek(scope, caller, 'paid', { weekStart, paidOn, total: sumWeekTotals(statements, weekStart) }, now);
    return { statements };
  });
}
