import { z } from 'zod';
import { finishRestore } from '../../modules/restore/restore.service.ts';
import { parseArguments, type OperatorCommand } from '../operator-command.ts';

export const FINISH_RESTORE_COMMAND: OperatorCommand = {
  name: 'finish-restore',
  usage: '',
  description: 'Run after any other kind of restore. Signs everyone out and makes phones send their records again',
  async runCommand(dependencies, commandArguments) {
    parseArguments(z.object({}), commandArguments);
    const { organisationCount, flaggedLoadCount } = await finishRestore(dependencies);
    return [
      'Restore complete. Every session is revoked, and the servers can start.',
      `Organisations: ${organisationCount}`,
      `Pending loads flagged for review: ${flaggedLoadCount}`,
    ].join('\n');
  },
};
