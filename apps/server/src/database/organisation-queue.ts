import { Semaphore, withTimeout, type SemaphoreInterface } from 'async-mutex';
import { CONNECTION_TIMEOUT_MS } from './pool.ts';

interface QueueState {
  semaphore: SemaphoreInterface;
  /** Running and waiting operations. */
  operationCount: number;
}

/** Runs at most `concurrency` operations of each organisation at once. The others wait without a connection. */
export class OrganisationQueue {
  private readonly concurrency: number;
  private readonly statesByOrgId = new Map<string, QueueState>();

  constructor(concurrency: number) {
    this.concurrency = concurrency;
  }

  async runOperation<Result>(orgId: string, operation: () => Promise<Result>): Promise<Result> {
    const state = this.statesByOrgId.get(orgId) ?? {
      semaphore: withTimeout(new Semaphore(this.concurrency), CONNECTION_TIMEOUT_MS),
      operationCount: 0,
    };
    this.statesByOrgId.set(orgId, state);
    state.operationCount += 1;
    try {
      return await state.semaphore.runExclusive(operation);
    } finally {
      state.operationCount -= 1;
      if (state.operationCount === 0) {
        this.statesByOrgId.delete(orgId);
      }
    }
  }
}
