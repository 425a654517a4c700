import { z } from 'zod';
import { finishRestore, type RestoreSummary } from '../../modules/restore/restore.service.ts';
import { parseArguments, type OperatorCommand } from '../operator-command.ts';

export function formatRestoreSummary(summary: RestoreSummary): string {
  return [
    'Restore complete. Every session is revoked, and the servers can start.',
    `Organisations: ${summary.organisationCount}`,
    `Access journal entries: ${summary.journalEntryCount}`,
    `Pending loads flagged for review: ${summary.flaggedLoadCount}`,
    ...summary.brokerInvites.map(
      ({ orgId, code }) => `Organisation ${orgId} has no broker. Give its owner the invite code ${code}.`,
    ),
  ].join('\n');
}

export const FINISH_RESTORE_COMMAND: OperatorCommand = {
  name: 'finish-restore',
  usage: '',
  description: 'Run after any other kind of restore. Signs everyone out and makes phones send their records again',
  async runCommand({ database, clock, openFileStorage }, commandArguments) {
    parseArguments(z.object({}), commandArguments);
    return formatRestoreSummary(await finishRestore({ database, clock, fileStorage: openFileStorage() }));
  },
};
