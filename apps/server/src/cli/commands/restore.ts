import { z } from 'zod';
import { finishRestore, importDump } from '../../modules/restore/restore.service.ts';
import { OperatorError, parseArguments, type OperatorCommand } from '../operator-command.ts';
import { formatRestoreSummary } from './finish-restore.ts';

const argumentsSchema = z.object({ dumpPath: z.string() });

export const RESTORE_COMMAND: OperatorCommand = {
  name: 'restore',
  usage: '<dumpPath>',
  description: 'Loads a "pg_dump --format custom" file into an empty database, then runs finish-restore',
  async runCommand({ database, clock, openFileStorage }, commandArguments) {
    const { dumpPath } = parseArguments(argumentsSchema, commandArguments);
    const dependencies = { database, clock, fileStorage: openFileStorage() };
    await importDump(dependencies, dumpPath).catch((error: Error) => {
      throw new OperatorError(`Nothing was restored. ${error.message}`);
    });
    const summary = await finishRestore(dependencies).catch((error: unknown) => {
      throw new Error('The dump is loaded, but no server may start until finish-restore succeeds', { cause: error });
    });
    return formatRestoreSummary(summary);
  },
};
