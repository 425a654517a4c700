import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { elementAt, of, switchMap } from 'rxjs';
import { listReplicaRecords } from '../../apps/mobile/src/data/database/replica.ts';
import { observeLoads } from '../../apps/mobile/src/data/queries/loads.ts';
import {
  createTestDevice,
  disposeTestDevice,
  killTestDevice,
  readDatabaseFiles,
} from '../../apps/mobile/test/support/test-device.ts';
import { listDeviceLoads, signInAgain } from '../support/device-loads.ts';
import { FaultyNetwork } from './faulty-network.ts';
import { SeededRandom } from './seeded-random.ts';
import * as userActions from './user-actions.ts';

/** Concurrent seeds still kill servers and connections while this one recovers. */
const MAX_RECOVERY_ATTEMPTS = 50;
const RECOVERY_INTERVAL_MS = 20;
/** Matches a load's BOL number and the fleet's customer. */
const RECORD_TEXT_PATTERN = /BL-[0-9a-f]{8}|Lakeshore Fuels/g;

/** Gives up silently: the invariants then report what is left undone. */
async function retryUntilTrue(operation) {
  for (let attemptCount = 1; !(await operation()) && attemptCount < MAX_RECOVERY_ATTEMPTS; attemptCount += 1) {
    await setTimeout(RECOVERY_INTERVAL_MS);
  }
}

/** One user with the app's real data layer. Its journal records what the user did and saw, for the invariants. */
export class SimulatedPhone {
  async startSeed({ seed, fleet, session, serverUrl, referenceServerUrl }) {
    this.fleet = fleet;
    this.client = { user: session.user, server: { url: referenceServerUrl } };
    this.journal = {
      faults: [],
      saves: [],
      photoHashes: {},
      requestedApprovals: [],
      seenApprovals: [],
      signOutResidue: [],
    };
    this.random = new SeededRandom(`${seed}:user`);
    this.network = new FaultyNetwork(new SeededRandom(`${seed}:network`), (fault) => this.journal.faults.push(fault));
    this.clockSkewMs = 0;
    this.unsentWorkAtSignOut = '';

    const clock = { getNow: () => new Date(Date.now() + this.clockSkewMs).toISOString() };
    await this.launchApp(createTestDevice({ url: serverUrl }, { clock }));
    await this.device.signIn({ session });
  }

  async runStep(step) {
    this.network.deliverDelayedRequests();
    if (step.clockSkewMs !== undefined) {
      this.clockSkewMs = step.clockSkewMs;
      this.journal.faults.push('skewedClock');
    }
    this.setOffline(step.isOffline);
    await (step.killWriteIndex === undefined ? this.performAction(step) : this.performKilledAction(step));
  }

  /** Ends the phone's faults and sends its work. The delayed requests arrive last, when they can do the most harm. */
  async recoverFromFaults() {
    this.network.isFaulty = false;
    this.setOffline(false);
    await retryUntilTrue(async () => {
      await this.synchronizeOnce();
      if ((await this.countPendingEntries()) > 0) {
        await this.device.account.syncEngine.flushOutbox();
      }
      return (await this.countPendingEntries()) === 0;
    });
    await this.network.drainRequests();
  }

  /** Pulls a last time, and returns the phone's final state. */
  async finishSeed() {
    await retryUntilTrue(() => this.synchronizeOnce());
    await retryUntilTrue(async () => isDeepStrictEqual(await listDeviceLoads(this.device), this.displayedLoads));
    const state = {
      user: this.client.user,
      accessToken: this.device.account.api.getAccessToken(),
      journal: this.journal,
      displayedLoads: this.displayedLoads,
      records: await listReplicaRecords(this.device.account.database),
      pendingEntryCount: await this.countPendingEntries(),
    };
    await disposeTestDevice(this.device);
    return state;
  }

  async launchApp(device) {
    this.device = device;
    this.isKilled = false;
    device.network.interceptRequest = (request) => this.network.handleRequest(request);
    // This subscription stands for an open load list, so a query that goes stale shows in `displayedLoads`.
    device.sessionManager.state
      .pipe(switchMap(({ account }) => (account ? observeLoads(account, 'America/Toronto', {}) : of([]))))
      .subscribe((loads) => this.displayLoads(loads));
    await device.sessionManager.restoreSession();
    const { status, error } = device.sessionManager.state.value;
    if (status === 'failed') {
      throw error;
    }
  }

  displayLoads(loads) {
    this.displayedLoads = loads;
    const approvedLoads = loads.filter((load) => load.status === 'approved');
    this.journal.seenApprovals.push(...approvedLoads.map(({ id, pay }) => ({ id, payAmount: pay.payAmount })));
  }

  setOffline(isOffline) {
    if (this.device.network.reportedIsOnline.value === isOffline) {
      this.device.network.setAirplaneMode(isOffline);
    }
    if (isOffline) {
      this.journal.faults.push('offlineStep');
    }
  }

  async performAction({ actionName, waitsForSync }) {
    // Work continues on an expired session, so the user does not always sign in again at once.
    if (this.device.account === undefined || this.random.drawBoolean(0.5)) {
      await this.signInIfRequired();
    }
    await userActions[actionName](this);
    if (waitsForSync) {
      await this.device.account?.syncEngine.synchronize();
    }
  }

  /** Kills the app before the storage write at `killWriteIndex`, or after the action if that makes fewer writes. */
  async performKilledAction(step) {
    let restartedDevice;
    const subscription = this.device.storageWrites.pipe(elementAt(step.killWriteIndex)).subscribe(() => {
      this.isKilled = true;
      restartedDevice = killTestDevice(this.device);
    });
    await this.performAction(step);
    subscription.unsubscribe();
    this.journal.faults.push(this.isKilled ? 'phoneKilledDuringWrite' : 'phoneKilledAfterAction');
    restartedDevice ??= killTestDevice(this.device);
    await disposeTestDevice(this.device);
    await this.launchApp(restartedDevice);
  }

  async signInIfRequired() {
    const { account, sessionManager } = this.device;
    if (account === undefined) {
      this.journal.signOutResidue.push(...this.listSignOutResidue());
    }
    if (account?.api.sessionStatus.value !== 'active') {
      await sessionManager.startSession((await signInAgain(this.client)).session);
    }
  }

  /** Lists the record texts and file ids in a signed-out phone's storage that belong to no unsent work. */
  listSignOutResidue() {
    const recordTexts = readDatabaseFiles(this.device).match(RECORD_TEXT_PATTERN) ?? [];
    const fileIds = [...this.device.files.keys()].map((path) => path.split('/').at(-1).split('.')[0]);
    return [...new Set([...recordTexts, ...fileIds])].filter((text) => !this.unsentWorkAtSignOut.includes(text));
  }

  /** Returns whether the cycle succeeded. */
  async synchronizeOnce() {
    await this.signInIfRequired();
    const { syncEngine } = this.device.account;
    await syncEngine.synchronize();
    return syncEngine.status.value.errorCode === null;
  }

  async countPendingEntries() {
    return (await this.device.account.outbox.listEntries()).filter((entry) => entry.refusal === null).length;
  }
}
