import cluster from 'node:cluster';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const PROCESS_COUNT = 2;
const POLL_INTERVAL_MS = 2;
const OWN_BACKENDS = 'pg_stat_activity where datname = current_database() and application_name = any($1)';
const OWN_WRITING_BACKENDS = `${OWN_BACKENDS} and backend_xid is not null`;

/** Server processes, each with its job worker, that share one port as if behind a load balancer. */
export class ServerCluster {
  /** Describes each exit that the simulation did not cause. */
  crashes = [];
  /** Oldest first. */
  processes = [];

  /** `pool` connects to the temporary database at `databaseUrl`. */
  constructor({ databaseUrl, fileDirectory }, pool) {
    this.environment = { DATABASE_URL: databaseUrl, FILE_STORAGE_DIRECTORY: fileDirectory };
    this.pool = pool;
  }

  async start() {
    // Under round-robin scheduling, a connection that is being handed to a killed process hangs.
    cluster.schedulingPolicy = cluster.SCHED_NONE;
    cluster.setupPrimary({ exec: path.join(import.meta.dirname, 'server-process-main.ts'), execArgv: [], args: [] });
    [this.url] = await Promise.all(Array.from({ length: PROCESS_COUNT }, () => this.startProcess()));
  }

  async stop() {
    await Promise.all(this.processes.map((serverProcess) => this.killProcess(serverProcess)));
  }

  /** Kills the oldest process, if possible during a write, and replaces it. Returns the number of killed processes. */
  async killOldestProcess(signal) {
    await this.pollBackends(`select from ${OWN_WRITING_BACKENDS}`, signal);
    if (this.listReadyProcesses().length < PROCESS_COUNT) {
      return 0;
    }
    await this.killProcess(this.processes[0]);
    void this.startProcess();
    return 1;
  }

  /** Waits for a write transaction until `signal` aborts. Returns the number of terminated connections. */
  terminateWriteTransactions(signal) {
    return this.pollBackends(`select pg_terminate_backend(pid) from ${OWN_WRITING_BACKENDS}`, signal);
  }

  /** Includes the idle connections, the event listeners and the job workers. Returns their number. */
  terminateAllConnections(signal) {
    return this.pollBackends(`select pg_terminate_backend(pid) from ${OWN_BACKENDS}`, signal);
  }

  /** Resolves with the process's URL, or with undefined if it exits first. */
  startProcess() {
    const applicationName = `simulation-${randomUUID()}`;
    const worker = cluster.fork({ ...this.environment, PGAPPNAME: applicationName });
    const serverProcess = { worker, applicationName, isReady: false };
    this.processes.push(serverProcess);
    return new Promise((resolve) => {
      worker.once('message', (url) => {
        serverProcess.isReady = true;
        resolve(url);
      });
      worker.once('exit', (exitCode, signal) => {
        if (this.processes.includes(serverProcess)) {
          this.removeProcess(serverProcess);
          this.crashes.push(`A server process exited with exitCode=${exitCode}, signal=${signal}`);
        }
        resolve(undefined);
      });
    });
  }

  async killProcess(serverProcess) {
    this.removeProcess(serverProcess);
    serverProcess.worker.process.kill('SIGKILL');
    await once(serverProcess.worker, 'exit');
  }

  removeProcess(serverProcess) {
    this.processes = this.processes.filter((candidate) => candidate !== serverProcess);
  }

  listReadyProcesses() {
    return this.processes.filter((serverProcess) => serverProcess.isReady);
  }

  /** Repeats `statement` until it returns rows or `signal` aborts, and returns the row count. */
  async pollBackends(statement, signal) {
    while (!signal.aborted) {
      const applicationNames = this.listReadyProcesses().map((serverProcess) => serverProcess.applicationName);
      const { rowCount } = await this.pool.query(statement, [applicationNames]);
      if (rowCount > 0) {
        return rowCount;
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
    return 0;
  }
}
