import { createFleet, inviteMember, setRate } from '../support/test-fleet.ts';
import { listViolations } from './invariants.ts';
import { PHONE_ROLES, planSteps } from './plan-steps.ts';
import { listLoadRows, pullAllRecords, readStoredPhotoHashes, waitForOpenWrites } from './server-state.ts';

/** Returns the fleet's records, and a session for each of `PHONE_ROLES`. */
async function createOrganisation(referenceServer) {
  const { server, broker, driver, ...fleet } = await createFleet(referenceServer);
  const rate = await setRate({ ...fleet, broker }, { basis: 'per_litre', amount: '0.045' });
  // Drivers must never receive this record, or the billed amounts that follow from it.
  await broker.fetchBody('POST', '/customer-prices', { ...rate, amount: '0.11' });

  const existingMembers = { broker: [broker], driver: [driver] };
  const members = await Promise.all(
    PHONE_ROLES.map((role) => existingMembers[role].pop() ?? inviteMember(broker, role)),
  );
  return { fleet, sessions: members.map((member) => member.session) };
}

/** Returns the number of sessions that expired. */
async function expireSessions({ pool }, userIds) {
  const { rowCount } = await pool.query(
    `update sessions set expires_at = now() - interval '1 day'
     where user_id = any($1) and revoked_at is null and expires_at > now()`,
    [userIds],
  );
  return rowCount;
}

/** Injects the step's faults while the phones act, until `signal` aborts. Returns one name per injected fault. */
async function injectServerFaults(environment, step, sessions, signal) {
  const { servers } = environment;
  const expiringUserIds = sessions
    .filter((_, index) => step.phoneSteps[index].expiresSession)
    .map(({ user }) => user.id);
  const faultCounts = {
    terminatedConnection: step.terminatesAllConnections ? await servers.terminateAllConnections(signal) : 0,
    expiredSession: expiringUserIds.length > 0 ? await expireSessions(environment, expiringUserIds) : 0,
    killedServer: step.killsServer ? await servers.killOldestProcess(signal) : 0,
    terminatedTransaction: step.terminatesTransaction ? await servers.terminateWriteTransactions(signal) : 0,
  };
  return Object.entries(faultCounts).flatMap(([fault, count]) => Array(count).fill(fault));
}

async function readOutcome(environment, fleet, phoneStates) {
  const phones = await Promise.all(
    phoneStates.map(async (state) => ({
      ...state,
      serverRecords: await pullAllRecords(environment, state.accessToken),
    })),
  );
  return {
    fleet,
    phones,
    loadRows: await listLoadRows(environment, fleet.orgId),
    storedPhotoHashes: await readStoredPhotoHashes(environment, fleet.orgId),
  };
}

/** Returns one name per unit of work that the invariants checked. */
function listCheckedWork({ phones, loadRows }) {
  return [
    ...phones.flatMap(({ journal }) => journal.saves.map(() => 'save')),
    ...phones.flatMap(({ displayedLoads }) => displayedLoads.filter((load) => load.refusal).map(() => 'refusedEdit')),
    ...loadRows.flatMap((row) => [`${row.status}Load`, ...row.photoPaths.map(() => 'photo')]),
  ];
}

/** Runs one new organisation through the seed's steps, lets it recover, and checks the invariants. */
export async function runSeed(environment, phoneThreads, seed) {
  const callPhones = (methodName, getArgument = () => undefined) =>
    Promise.all(phoneThreads.map((thread, index) => thread.callMethod(methodName, getArgument(index))));

  const { fleet, sessions } = await createOrganisation(environment.referenceServer);
  const urls = { serverUrl: environment.servers.url, referenceServerUrl: environment.referenceServer.url };
  await callPhones('startSeed', (index) => ({ ...urls, fleet, seed: `${seed}:${index}`, session: sessions[index] }));

  const serverFaults = [];
  for (const step of planSteps(seed)) {
    const stepEnd = new AbortController();
    const [faults] = await Promise.all([
      injectServerFaults(environment, step, sessions, stepEnd.signal),
      callPhones('runStep', (index) => step.phoneSteps[index]).finally(() => stepEnd.abort()),
    ]);
    serverFaults.push(...faults);
  }

  await callPhones('recoverFromFaults');
  await waitForOpenWrites(environment, fleet.orgId);
  const outcome = await readOutcome(environment, fleet, await callPhones('finishSeed'));
  return {
    seed,
    violations: listViolations(outcome),
    faults: [...serverFaults, ...outcome.phones.flatMap(({ journal }) => journal.faults)],
    checkedWork: listCheckedWork(outcome),
  };
}
