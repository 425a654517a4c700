import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

// The app's package.json has no "type", because React Native's configuration files are CommonJS.
const NODE_FLAGS = ['--disable-warning=MODULE_TYPELESS_PACKAGE_JSON'];

/** Runs a `SimulatedPhone` in a JavaScript runtime of its own, as on a real phone. Successive seeds reuse it. */
export function startPhoneThread() {
  const worker = new Worker(path.join(import.meta.dirname, 'phone-thread-main.ts'), { execArgv: NODE_FLAGS });
  let uncaughtError;
  worker.on('error', (error) => {
    uncaughtError = error;
  });
  return {
    /** Calls must not overlap. Rejects after any uncaught error or unhandled rejection in the thread. */
    async callMethod(methodName, argument) {
      if (uncaughtError !== undefined) {
        throw uncaughtError;
      }
      worker.postMessage({ methodName, argument });
      const [result] = await once(worker, 'message');
      return result;
    },
    stopThread: () => worker.terminate(),
  };
}
