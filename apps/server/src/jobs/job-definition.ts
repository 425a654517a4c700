import type { Dependencies } from '../dependencies.ts';

export interface JobDefinition {
  name: string;
  /** Makes the job recur, in UTC. Each occurrence runs in one process only. */
  cronPattern?: string;
  /** Retried with backoff when it rejects, so it must be idempotent. */
  runJob(dependencies: Dependencies, payload: unknown): Promise<void>;
}
