import { normalizeIP } from '@fastify/rate-limit';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { decrementCounter, incrementCounter, type RateLimitCounter } from './rate-limits.repository.ts';
import { hashGuessableValue } from './tokens.ts';

/**
 * The limits by IP address leave room for 60 drivers behind one carrier address. Those by e-mail and IP address
 * together are below those by e-mail, so one outside address cannot exhaust a user's attempts.
 * Every transaction locks counters in this order, which prevents deadlocks.
 */
const RATE_LIMITS = [
  { name: 'signInFailuresByIp', maxCount: 1000, windowMs: 15 * MINUTE_MS },
  { name: 'signUpFailuresByIp', maxCount: 200, windowMs: 15 * MINUTE_MS },
  { name: 'fleetSignUpsByIp', maxCount: 1000, windowMs: 15 * MINUTE_MS },
  { name: 'passwordFailuresByEmailAndIp', maxCount: 10, windowMs: 15 * MINUTE_MS },
  { name: 'passwordFailuresByEmail', maxCount: 60, windowMs: HOUR_MS },
  { name: 'codeFailuresByEmail', maxCount: 5, windowMs: 15 * MINUTE_MS },
  { name: 'dailyCodeFailuresByEmail', maxCount: 20, windowMs: DAY_MS },
  { name: 'magicLinksByEmailAndIp', maxCount: 4, windowMs: 15 * MINUTE_MS },
  { name: 'magicLinksByEmail', maxCount: 24, windowMs: HOUR_MS },
  { name: 'magicLinksByIp', maxCount: 300, windowMs: HOUR_MS },
] as const;

interface RateLimitSubject {
  email?: string;
  ipAddress?: string;
}

/** Maps each limit that applies to the values that it counts by. */
type RateLimitSubjects = Partial<Record<(typeof RATE_LIMITS)[number]['name'], RateLimitSubject>>;

/** An IPv6 client controls every address of its /64 subnet, so `normalizeIP` reduces the address to that prefix. */
function serializeSubject({ email = '', ipAddress = '' }: RateLimitSubject = {}): string {
  return `${email} ${normalizeIP(ipAddress)}`;
}

/** Counts one attempt against each limit. Beyond any of them it throws a 429 and counts nothing. */
export function countAttempt(
  { database, clock, settings }: Dependencies,
  subjects: RateLimitSubjects,
): Promise<RateLimitCounter[]> {
  const now = clock.getNow();
  return database.runSystemTransaction(async (scope) => {
    const counters: RateLimitCounter[] = [];
    for (const { name, maxCount, windowMs } of RATE_LIMITS.filter((limit) => limit.name in subjects)) {
      const key = hashGuessableValue(`${name}:${serializeSubject(subjects[name])}`, settings.jwtSecret);
      const counter = await incrementCounter(scope, key, now, addMilliseconds(now, windowMs));
      if (counter.attemptCount > maxCount) {
        throw new HttpError(429, 'TOO_MANY_ATTEMPTS', `Rate limit ${name} reached maxCount=${maxCount}`);
      }
      counters.push(counter);
    }
    return counters;
  });
}

/** Counts one request for an e-mail that an unauthenticated client can trigger. */
export async function countEmailRequest(dependencies: Dependencies, email: string, ipAddress: string): Promise<void> {
  await countAttempt(dependencies, {
    magicLinksByEmailAndIp: { email, ipAddress },
    magicLinksByEmail: { email },
    magicLinksByIp: { ipAddress },
  });
}

/** Counts `operation` as a failure before it runs, so concurrent guesses cannot pass a limit. Success undoes that. */
export async function limitFailures<Result>(
  dependencies: Dependencies,
  subjects: RateLimitSubjects,
  operation: () => Promise<Result>,
): Promise<Result> {
  const counters = await countAttempt(dependencies, subjects);
  const result = await operation();
  await dependencies.database.runSystemTransaction(async (scope) => {
    for (const counter of counters) {
      await decrementCounter(scope, counter);
    }
  });
  return result;
}
