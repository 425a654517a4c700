import { createFileStorage } from '../adapters/create-file-storage.ts';
import { systemClock } from '../adapters/system-clock.ts';
import { parseFileStorageConfig } from '../config.ts';
import { Database } from '../database/database.ts';
import { createLogger } from '../logging/create-logger.ts';
import type { FileStorage } from '../services/file-storage.ts';
import { OperatorError } from './operator-command.ts';
import { getOperatorCommand } from './operator-commands.ts';

function openFileStorage(): FileStorage {
  try {
    return createFileStorage(parseFileStorageConfig(process.env));
  } catch (error) {
    throw new OperatorError(`This command needs the servers' file storage:\n${(error as Error).message}`);
  }
}

async function runOperatorCommand([name, ...commandArguments]: string[]): Promise<void> {
  const command = getOperatorCommand(name);
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new OperatorError('DATABASE_URL is not set');
  }
  const database = new Database(databaseUrl, createLogger('info', process.stderr));
  try {
    console.log(await command.runCommand({ database, clock: systemClock, openFileStorage }, commandArguments));
  } finally {
    await database.close();
  }
}

try {
  await runOperatorCommand(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
