import { parentPort } from 'node:worker_threads';
import { SimulatedPhone } from './simulated-phone.ts';

const phone = new SimulatedPhone();
parentPort.on('message', async ({ methodName, argument }) => {
  parentPort.postMessage(await phone[methodName](argument));
});
