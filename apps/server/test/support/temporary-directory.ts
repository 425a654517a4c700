import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** The directory lasts for the test. */
export async function createTemporaryDirectory() {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'fuel-fleet-test-'));
  onTestFinished(() => fs.rm(directory, { recursive: true, force: true }));
  return directory;
}
