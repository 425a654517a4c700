import type { JobDefinition } from '../../jobs/job-definition.ts';
import { WRITE_ACCESS_JOURNAL_JOB } from '../restore/access-journal.ts';
import { deleteExpiredMagicLinks } from './magic-links.repository.ts';
import { deleteExpiredCounters } from './rate-limits.repository.ts';
import { deleteExpiredSessionTombstones } from './session-tombstones.repository.ts';

export const AUTH_CLEANUP_JOB: JobDefinition = {
  name: 'delete_expired_auth_rows',
  cronPattern: '17 * * * *',
  async runJob({ database, clock }) {
    await database.runSystemTransaction((scope) => deleteExpiredMagicLinks(scope, clock.getNow()));
    await database.runSystemTransaction((scope) => deleteExpiredCounters(scope, clock.getNow()));
    await database.runSystemTransaction((scope) => deleteExpiredSessionTombstones(scope, clock.getNow()));
  },
};

export const AUTH_JOBS: JobDefinition[] = [AUTH_CLEANUP_JOB, WRITE_ACCESS_JOURNAL_JOB];
