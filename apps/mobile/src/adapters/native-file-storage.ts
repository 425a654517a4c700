import { copyFile, downloadFile, exists, mkdir, moveFile, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid } from 'uuid';
import type { FileStorage } from '../services/file-storage.ts';
import { PRIVATE_DIRECTORY } from './private-directory.ts';

const DOWNLOAD_READ_TIMEOUT_MS = 60_000;

function toAbsolutePath(path: string): string {
  return `${PRIVATE_DIRECTORY}/${path}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${encodeURI(absolutePath)}`;
}

export function fromFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

function createParentDirectory(absolutePath: string): Promise<void> {
  return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

export const nativeFileStorage: FileStorage = {
  async importFile(sourceUri, path) {
    const destination = toAbsolutePath(path);
    await createParentDirectory(destination);
    await deleteIfExists(destination);
    await copyFile(fromFileUri(sourceUri), destination);
  },

  async downloadFile({ url, headers, path }) {
    const destination = toAbsolutePath(path);
    const toFile = `${destination}.${generateUuid()}.partial`;
    await createParentDirectory(destination);
    try {
      const { statusCode } = await downloadFile({
        fromUrl: url,
        headers,
        toFile,
        cacheable: false,
        readTimeout: DOWNLOAD_READ_TIMEOUT_MS,
      }).promise;
      if (statusCode === 200) {
        await deleteIfExists(destination);
        await moveFile(toFile, destination);
      }
      return statusCode;
    } finally {
      await deleteIfExists(toFile);
    }
  },

  async findFileUri(path) {
    return (await exists(toAbsolutePath(path))) ? toFileUri(toAbsolutePath(path)) : undefined;
  },

  // A React Native blob keeps its bytes in native memory.
  async readFile(path) {
    const response = await fetch(toFileUri(toAbsolutePath(path)));
    return response.blob();
  },

  async listFileNames(directoryPath) {
    return (await exists(toAbsolutePath(directoryPath))) ? readdir(toAbsolutePath(directoryPath)) : [];
  },

  deletePath: (path) => deleteIfExists(toAbsolutePath(path)),
};
