import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from '../services/file-storage.ts';

const TEMPORARY_SUFFIX = '.tmp';

async function listFileNames(directory: string): Promise<string[]> {
  try {
    const entries = await fs.readdir(directory, { withFileTypes: true });
    return entries.filter((entry) => entry.isFile() && !entry.name.endsWith(TEMPORARY_SUFFIX)).map(({ name }) => name);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return [];
    }
    throw error;
  }
}

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  return {
    async writeFile(key, content) {
      const filePath = path.join(rootDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}${TEMPORARY_SUFFIX}`;
      await fs.mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await fs.writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
      await fs.rename(temporaryPath, filePath);
    },
    readFile: (key) => fs.readFile(path.join(rootDirectory, key)),
    async listKeys(directoryKey) {
      const fileNames = await listFileNames(path.join(rootDirectory, directoryKey));
      return fileNames.map((fileName) => `${directoryKey}/${fileName}`);
    },
    deleteDirectory: (directoryKey) => fs.rm(path.join(rootDirectory, directoryKey), { recursive: true, force: true }),
  };
}
