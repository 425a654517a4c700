import { calculateRetryDelayMs } from './retry-delay.ts';

const INTERVAL_MS = 60_000;

/** Runs an operation on request, on a timer, and with backoff after a failure, but never twice at once. */
export class RepeatingTask {
  private readonly operation: () => Promise<void>;
  private lastRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;
  private isStopped = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(operation: () => Promise<void>) {
    this.operation = operation;
  }

  /** Resolves after a run that started after this call, whether or not that run succeeded. */
  requestRun(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.runOperation());
    }
    return this.lastRun;
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.lastRun;
    clearTimeout(this.timer);
  }

  private async runOperation(): Promise<void> {
    this.isRunQueued = false;
    clearTimeout(this.timer);
    if (this.isStopped) {
      return;
    }
    try {
      await this.operation();
      this.failureCount = 0;
    } catch {
      this.failureCount += 1;
    }
    const delayMs = this.failureCount === 0 ? INTERVAL_MS : calculateRetryDelayMs(this.failureCount);
    this.timer = setTimeout(() => void this.requestRun(), delayMs);
  }
}
