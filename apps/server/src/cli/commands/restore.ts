import { z } from 'zod';
import { importDump } from '../../modules/restore/restore.service.ts';
import { OperatorError, parseArguments, type OperatorCommand } from '../operator-command.ts';
import { FINISH_RESTORE_COMMAND } from './finish-restore.ts';

const argumentsSchema = z.object({ dumpPath: z.string() });

export const RESTORE_COMMAND: OperatorCommand = {
  name: 'restore',
  usage: '<dumpPath>',
  description: 'Loads a "pg_dump --format custom" file into an empty database, then runs finish-restore',
  async runCommand(dependencies, commandArguments) {
    const { dumpPath } = parseArguments(argumentsSchema, commandArguments);
    await importDump(dependencies, dumpPath).catch((error: Error) => {
      throw new OperatorError(`Nothing was restored. ${error.message}`);
    });
    return FINISH_RESTORE_COMMAND.runCommand(dependencies, []).catch((error: unknown) => {
      throw new Error('The dump is loaded, but no server may start until finish-restore succeeds', { cause: error });
    });
  },
};
