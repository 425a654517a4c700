import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDirectory } from './temporary-directory.ts';

/** Runs the backup command of docs/backup.md, and returns the path of the dump. */
export async function dumpDatabase(databaseUrl) {
  const dumpPath = path.join(await createTemporaryDirectory(), 'fuel-fleet.dump');
  await promisify(execFile)('pg_dump', ['--format', 'custom', '--file', dumpPath, databaseUrl]);
  return dumpPath;
}
