import { DAY_MS, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import { SeededRandom } from './seeded-random.ts';

export const PHONE_ROLES = ['broker', 'broker', 'driver', 'driver', 'driver'];

const STEP_COUNT = 8;
/** Restarting a server or its connections is expensive, and every seed that is running at that time is affected. */
const SEEDS_PER_SERVER_OUTAGE = 20;

/** The keys name functions in `user-actions.ts`. */
const ACTION_WEIGHTS = {
  driver: { createLoad: 6, editLoad: 6, editLoadAndUndo: 3, deleteLoad: 3, signOut: 1 },
  broker: { approveLoad: 7, rejectLoad: 4, changeRate: 3, openPhoto: 4, signOut: 1 },
};

function planPhoneStep(random, role) {
  const actionName = random.drawWeightedKey(ACTION_WEIGHTS[role]);
  const [killProbability, maxWriteIndex] = actionName === 'signOut' ? [0.5, 20] : [0.05, 8];
  const maxSkewMs = random.drawItem([5 * MINUTE_MS, 3 * DAY_MS]);
  return {
    actionName,
    waitsForSync: random.drawBoolean(0.7),
    isOffline: random.drawBoolean(0.15),
    expiresSession: random.drawBoolean(0.03),
    clockSkewMs: random.drawBoolean(0.1) ? random.drawInteger(-maxSkewMs, maxSkewMs) : undefined,
    killWriteIndex: random.drawBoolean(killProbability) ? random.drawInteger(0, maxWriteIndex) : undefined,
  };
}

/** In each step all phones act at once, while the step's server faults strike. */
export function planSteps(seed) {
  const random = new SeededRandom(`${seed}:plan`);
  const outageStepIndex = random.drawInteger(1, STEP_COUNT - 1);
  return Array.from({ length: STEP_COUNT }, (_, stepIndex) => ({
    phoneSteps: PHONE_ROLES.map((role) => planPhoneStep(random, role)),
    terminatesTransaction: random.drawBoolean(0.1),
    killsServer: stepIndex === outageStepIndex && seed % SEEDS_PER_SERVER_OUTAGE === 1,
    terminatesAllConnections: stepIndex === outageStepIndex && seed % SEEDS_PER_SERVER_OUTAGE === 3,
  }));
}
