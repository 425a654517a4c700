import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { createOwnedDatabase } from './owned-database.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

const MAIN_PATH = path.join(import.meta.dirname, '../../src/main.ts');

export const PRODUCTION_VARIABLES = {
  PORT: '0',
  PUBLIC_URL: 'https://fleet.example',
  JWT_SECRET: 'a-test-secret-of-at-least-32-characters',
  // Nothing connects to this address: a test that sends mail passes that of its own server.
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Fuel Fleet <no-reply@fleet.example>',
};

/** Runs the entry of `npm start` with plain Node and no variables but `env`, for the duration of the test. */
export function spawnProductionProcess(env, nodeOptions = []) {
  const child = spawn(process.execPath, [...nodeOptions, MAIN_PATH], { env });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, output, exitCode: once(child, 'close').then(([code]) => code) };
}

/** Resolves with the match once the process has logged `pattern`. */
export function waitForLog({ child, output }, pattern) {
  return vi.waitUntil(
    () => {
      const match = pattern.exec(output.stdout);
      if (match === null && child.exitCode !== null) {
        throw new Error(`The server exited with code=${child.exitCode}: ${output.stderr}`);
      }
      return match;
    },
    { timeout: 50_000 },
  );
}

/** The database is empty at the start, and its owner is not a superuser. */
export async function startProductionServer(variables = {}, nodeOptions = []) {
  const env = {
    ...PRODUCTION_VARIABLES,
    DATABASE_URL: await createOwnedDatabase(),
    FILE_STORAGE_DIRECTORY: await createTemporaryDirectory(),
    ...variables,
  };
  const serverProcess = spawnProductionProcess(env, nodeOptions);
  const [, url] = await waitForLog(serverProcess, /Server listening at ([^"]+)"/);
  return { ...serverProcess, url };
}
