import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from '../services/file-storage.ts';

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  return {
    async writeFile(key, content) {
      const filePath = path.join(rootDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await fs.mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await fs.writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
      await fs.rename(temporaryPath, filePath);
    },
    readFile: (key) => fs.readFile(path.join(rootDirectory, key)),
    deleteDirectory: (directoryKey) => fs.rm(path.join(rootDirectory, directoryKey), { recursive: true, force: true }),
  };
}
