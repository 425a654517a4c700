import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { EMAIL_CONCURRENCY, type ScheduleEmailResponse } from '@fuel-fleet/domain/schedule';
import { useState } from 'react';
import { useAccount } from '../../../data/session/session-context.ts';

/** Longer than the server waits for a slow mail server, so that each driver's result arrives. */
const REQUEST_TIMEOUT_MS = 60_000;

export type EmailStatus = 'sending' | 'sent' | 'failed';

interface ScheduleEmail {
  /** By driver id. */
  statuses: Record<string, EmailStatus>;
  /** Why a request failed as a whole. */
  error: unknown;
  /** Resolves to the ids of the drivers whose e-mail was not sent. */
  sendEmails: (driverIds: string[]) => Promise<string[]>;
}

/** Sends a few e-mails per request, so that results appear as they come and no request times out in a large fleet. */
export function useScheduleEmail(weekStart: LocalDate): ScheduleEmail {
  const { api } = useAccount();
  const [statuses, setStatuses] = useState<ScheduleEmail['statuses']>({});
  const [error, setError] = useState<unknown>();

  function setStatus(driverIds: string[], status: EmailStatus): void {
    setStatuses((previous) => ({ ...previous, ...Object.fromEntries(driverIds.map((id) => [id, status])) }));
  }

  /** Resolves to the ids of the drivers whose e-mail was sent. */
  async function sendBatch(driverIds: string[]): Promise<string[]> {
    const options = { body: { weekStart, driverIds }, timeoutMs: REQUEST_TIMEOUT_MS };
    const { results } = await api.sendRequest<ScheduleEmailResponse>('POST', '/schedule/email', options);
    results.forEach(({ driverId, isSent }) => setStatus([driverId], isSent ? 'sent' : 'failed'));
    return results.filter((result) => result.isSent).map((result) => result.driverId);
  }

  async function sendEmails(driverIds: string[]): Promise<string[]> {
    setError(undefined);
    setStatus(driverIds, 'sending');
    const sentIds: string[] = [];
    try {
      for (let index = 0; index < driverIds.length; index += EMAIL_CONCURRENCY) {
        sentIds.push(...(await sendBatch(driverIds.slice(index, index + EMAIL_CONCURRENCY))));
      }
    } catch (requestError) {
      setError(requestError);
    }
    const failedIds = driverIds.filter((id) => !sentIds.includes(id));
    setStatus(failedIds, 'failed');
    return failedIds;
  }

  return { statuses, error, sendEmails };
}
