import pg from 'pg';
import { startTemporaryServer } from '../../apps/server/dev/temporary-server.ts';
import { systemClock } from '../../apps/server/src/adapters/system-clock.ts';
import { startPhoneThread } from './phone-thread.ts';
import { PHONE_ROLES } from './plan-steps.ts';
import { runSeed } from './run-seed.ts';
import { ServerCluster } from './server-cluster.ts';

function countNames(names) {
  const groups = Map.groupBy(names.toSorted(), (name) => name);
  return Object.fromEntries([...groups].map(([name, group]) => [name, group.length]));
}

/** Runs seeds from the shared `pendingSeeds` on one set of phones, until none is left or a server has crashed. */
async function runPendingSeeds(environment, pendingSeeds, handleResult) {
  const phoneThreads = PHONE_ROLES.map(() => startPhoneThread());
  while (pendingSeeds.length > 0 && environment.servers.crashes.length === 0) {
    const seed = pendingSeeds.shift();
    try {
      handleResult(await runSeed(environment, phoneThreads, seed));
    } catch (error) {
      // The phones are in an unknown state, so the run ends.
      pendingSeeds.length = 0;
      handleResult({ seed, violations: [`Uncaught error: ${error.stack}`], faults: [], checkedWork: [] });
    }
  }
  await Promise.all(phoneThreads.map((thread) => thread.stopThread()));
}

/** Runs `parallelism` seeds at a time on one temporary database and one server cluster. */
export async function runSimulation({ seeds, parallelism, stopsAtFailure = false, templateName, onSeedFinished }) {
  const pendingSeeds = [...seeds];
  const results = [];
  function handleResult(result) {
    results.push(result);
    onSeedFinished?.(result, results.length);
    if (stopsAtFailure && result.violations.length > 0) {
      pendingSeeds.length = 0;
    }
  }

  // No fault reaches this server. It serves set-up, sign-in and the final comparison.
  const referenceServer = await startTemporaryServer({ templateName, overrides: { clock: systemClock } });
  const pool = new pg.Pool({ connectionString: referenceServer.databaseUrl });
  // Dropping the database can terminate a connection that is still closing.
  pool.on('error', () => undefined);
  const servers = new ServerCluster(referenceServer, pool);
  try {
    await servers.start();
    const environment = { referenceServer, servers, pool };
    const runnerCount = Math.min(parallelism, seeds.length);
    await Promise.all(
      Array.from({ length: runnerCount }, () => runPendingSeeds(environment, pendingSeeds, handleResult)),
    );
  } finally {
    await servers.stop();
    await pool.end();
    await referenceServer.stopServer();
  }

  return {
    seedCount: results.length,
    failures: results
      .filter(({ violations }) => violations.length > 0)
      .map(({ seed, violations }) => ({ seed, violations })),
    serverCrashes: servers.crashes,
    faultCounts: countNames(results.flatMap((result) => result.faults)),
    checkedWorkCounts: countNames(results.flatMap((result) => result.checkedWork)),
  };
}
