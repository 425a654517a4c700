import { dropRequest } from '../support/device-loads.ts';

const FORWARD_TIMEOUT_MS = 60_000;
const DELIVERY_PROBABILITY_PER_STEP = 0.3;
const FAULT_WEIGHTS = { none: 74, droppedRequest: 6, delayedRequest: 9, duplicatedRequest: 4, lostResponse: 7 };

/** Lies between one phone and the servers, and outlives the app's process as a real network does. */
export class FaultyNetwork {
  isFaulty = true;
  delayedRequests = [];
  forwardedRequests = [];

  constructor(random, recordFault) {
    this.random = random;
    this.recordFault = recordFault;
  }

  async handleRequest(request) {
    request.init.signal?.throwIfAborted();
    const fault = this.isFaulty ? this.random.drawWeightedKey(FAULT_WEIGHTS) : 'none';
    if (fault === 'none') {
      return this.forwardRequest(request);
    }
    this.recordFault(fault);
    switch (fault) {
      case 'droppedRequest':
        return dropRequest();
      case 'delayedRequest':
        // The phone gives up at once, as after its timeout. The server receives the request in a later step.
        this.delayedRequests.push(request);
        return dropRequest();
      case 'duplicatedRequest':
        void this.forwardRequest(request);
        return this.forwardRequest(request);
      case 'lostResponse':
        await this.forwardRequest(request);
        return dropRequest();
    }
  }

  deliverDelayedRequests(probability = DELIVERY_PROBABILITY_PER_STEP) {
    for (const request of this.delayedRequests.splice(0)) {
      if (this.random.drawBoolean(probability)) {
        void this.forwardRequest(request);
      } else {
        this.delayedRequests.push(request);
      }
    }
  }

  /** Resolves once no request is delayed or in flight. */
  async drainRequests() {
    this.deliverDelayedRequests(1);
    await Promise.all(this.forwardedRequests);
  }

  /** Ignores the phone's abort signal: a request that has left the phone cannot be recalled. */
  forwardRequest({ url, init }) {
    const result = fetch(url, { ...init, signal: AbortSignal.timeout(FORWARD_TIMEOUT_MS) }).then(
      async (response) => new Response(response.body && (await response.blob()), response),
    );
    this.forwardedRequests.push(result.catch(() => undefined));
    return result;
  }
}
