import { copyFile, downloadFile, exists, mkdir, moveFile, readdir } from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid } from 'uuid';
import type { DownloadRequest, FileStorage } from '../services/file-storage.ts';
import { deleteIfExists, fromFileUri, getParentPath, toFileUri } from './native-paths.ts';
import { PRIVATE_DIRECTORY } from './private-directory.ts';
import { detectFullStorage } from './storage-errors.ts';
import { deleteTemporaryFiles } from './temporary-files.ts';

const DOWNLOAD_CONNECTION_TIMEOUT_MS = 30_000;
const DOWNLOAD_READ_TIMEOUT_MS = 60_000;

function toAbsolutePath(path: string): string {
  return `${PRIVATE_DIRECTORY}/${path}`;
}

/** Resolves to the HTTP status. */
function saveResponse({ url, headers }: DownloadRequest, toFile: string): Promise<number> {
  return new Promise((resolve, reject) => {
    const download = downloadFile({
      fromUrl: url,
      headers,
      toFile,
      cacheable: false,
      connectionTimeout: DOWNLOAD_CONNECTION_TIMEOUT_MS,
      readTimeout: DOWNLOAD_READ_TIMEOUT_MS,
      // When iOS could resume an interrupted download, the library calls this and never settles its promise.
      resumable: () => reject(new Error(`The download to toFile=${toFile} was interrupted`)),
    });
    download.promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

export const nativeFileStorage: FileStorage = {
  importFile: (sourceUri, path) =>
    detectFullStorage(async () => {
      const destination = toAbsolutePath(path);
      await mkdir(getParentPath(destination));
      await deleteIfExists(destination);
      await copyFile(fromFileUri(sourceUri), destination);
    }),

  async downloadFile(request) {
    const destination = toAbsolutePath(request.path);
    const partialPath = `${destination}.${generateUuid()}.partial`;
    // The partial file is deleted last, since that frees the space whose lack is to be detected.
    try {
      return await detectFullStorage(async () => {
        await mkdir(getParentPath(destination));
        const statusCode = await saveResponse(request, partialPath);
        if (statusCode === 200) {
          await deleteIfExists(destination);
          await moveFile(partialPath, destination);
        }
        return statusCode;
      });
    } finally {
      await deleteIfExists(partialPath);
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

  deleteTemporaryFiles,
};
