import type { LoadRecord } from '@fuel-fleet/domain/loads';
import { useAccount } from '../../data/session/session-context.ts';

export type Decision = 'approve' | 'reject' | 'reopen';

/**
 * Returns a function that sends a decision on the version of `load` that is on screen. Unlike `useCommand`, it does not
 * wait for the pull, so the next load appears at once. A refusal pulls too, to bring the change that caused it.
 */
export function useSendDecision(load: LoadRecord): (decision: Decision, fields: object) => Promise<LoadRecord> {
  const { api, syncEngine } = useAccount();
  return (decision, fields) =>
    api
      .sendRequest<LoadRecord>('POST', `/loads/${load.id}/${decision}`, { body: { ...fields, version: load.version } })
      .finally(() => void syncEngine.synchronize());
}
