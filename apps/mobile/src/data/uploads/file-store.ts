import { countMillisecondsBetween, DAY_MS, type Instant } from '@fuel-fleet/domain/calendar';
import { fileFormatSchema, type FileFormat } from '@fuel-fleet/domain/file-format';
import { buildFilePath, getFileId, type FileVariant } from '@fuel-fleet/domain/files';
import { v4 as generateUuid } from 'uuid';
import type { Clock } from '../../services/clock.ts';
import type { FileStorage } from '../../services/file-storage.ts';
import type { ApiClient } from '../api/api-client.ts';
import { ApiError } from '../api/api-error.ts';
import type { QueryParameters } from '../api/http-client.ts';
import type { LocalValues } from '../database/local-values.ts';
import { assertFileSize, readFileFormat } from './file-checks.ts';

export type FileExtension = FileFormat;

const UNUSED_SINCE_KEY = 'filesUnusedSince';
/** An uploaded file stays this long, so that it can be sent again after a server restore. */
const RETENTION_MS = 30 * DAY_MS;

interface FileStoreDependencies {
  userId: string;
  storage: FileStorage;
  api: ApiClient;
  cache: LocalValues;
  clock: Clock;
}

function getDownloadsDirectory(userId: string): string {
  return `users/${userId}/downloads`;
}

/** Deletes the files that are never unsent work, which needs no database: downloads and temporary copies. */
export async function deleteFileCopies(storage: FileStorage, userId: string): Promise<void> {
  await storage.deletePath(getDownloadsDirectory(userId));
  await storage.deleteTemporaryFiles();
}

/** One user's files on this phone: `originals` that they picked, and `downloads` from the server. */
export class FileStore {
  private readonly dependencies: FileStoreDependencies;
  private readonly storage: FileStorage;
  private readonly originalsDirectory: string;
  private readonly downloadsDirectory: string;
  /** A screen and the prefetcher can ask for one file at once; they share a download. */
  private readonly pendingDownloads = new Map<string, Promise<string>>();

  constructor(dependencies: FileStoreDependencies) {
    this.dependencies = dependencies;
    this.storage = dependencies.storage;
    this.originalsDirectory = `users/${dependencies.userId}/originals`;
    this.downloadsDirectory = getDownloadsDirectory(dependencies.userId);
  }

  /** Copies a picked file out of the temporary directory, and returns the path by which a record names it. */
  async importFile(sourceUri: string, extension: FileExtension): Promise<string> {
    const fileId = generateUuid();
    await this.storage.importFile(sourceUri, `${this.originalsDirectory}/${fileId}.${extension}`);
    return buildFilePath(fileId);
  }

  /** Returns the format of an imported file. One that the server would refuse is deleted, with the server's error. */
  async validateOriginal(filePath: string): Promise<FileFormat> {
    const path = await this.getOriginalPath(getFileId(filePath));
    try {
      const content = await this.storage.readFile(path);
      assertFileSize(content.size);
      const format = await readFileFormat(content);
      if (format === undefined) {
        throw new ApiError(415, 'FILE_TYPE_UNSUPPORTED', `filePath=${filePath} is not a JPEG, PNG, WebP or PDF`);
      }
      return format;
    } catch (error) {
      await this.storage.deletePath(path);
      throw error;
    }
  }

  /** Returns a local URI for a record's file, and downloads the file if this phone does not have it. */
  async getFileUri(filePath: string, variant: FileVariant, extension: FileExtension = 'jpg'): Promise<string> {
    const fileId = getFileId(filePath);
    const fileName = `${fileId}.${variant}.${extension}`;
    return (
      (await this.storage.findFileUri(`${this.originalsDirectory}/${fileId}.${extension}`)) ??
      (await this.getDownloadUri(filePath, variant, fileName))
    );
  }

  /** Saves the response of `GET path` as `fileName`, and returns its local URI. */
  async downloadFile(path: string, query: QueryParameters, fileName: string): Promise<string> {
    const localPath = `${this.downloadsDirectory}/${fileName}`;
    await this.dependencies.api.downloadFile(path, query, localPath);
    const uri = await this.storage.findFileUri(localPath);
    if (uri === undefined) {
      throw new Error(`Download of path=${path} left no file at localPath=${localPath}`);
    }
    return uri;
  }

  /** Reads a picked file without keeping a copy. */
  async readPickedFile(sourceUri: string): Promise<Blob> {
    const path = `${this.downloadsDirectory}/${generateUuid()}`;
    try {
      await this.storage.importFile(sourceUri, path);
      return await this.storage.readFile(path);
    } finally {
      await this.storage.deletePath(path);
    }
  }

  async readOriginal(fileId: string): Promise<Blob> {
    return this.storage.readFile(await this.getOriginalPath(fileId));
  }

  markUploaded(fileId: string): Promise<void> {
    return this.dependencies.cache.setValue(`uploaded:${fileId}`, true);
  }

  /** Keeps the ids of the files that were picked on this phone. */
  async filterUploadableIds(fileIds: string[], { includesUploaded }: { includesUploaded: boolean }): Promise<string[]> {
    const uploadableIds: string[] = [];
    for (const fileId of fileIds) {
      const isSkipped = !includesUploaded && (await this.dependencies.cache.findValue<boolean>(`uploaded:${fileId}`));
      if (!isSkipped && (await this.findOriginalPath(fileId)) !== undefined) {
        uploadableIds.push(fileId);
      }
    }
    return uploadableIds;
  }

  /** Deletes the files that have been outside `usedFileIds` for the retention period. */
  async deleteExpiredFiles(usedFileIds: Set<string>): Promise<void> {
    const { cache, clock } = this.dependencies;
    const now = clock.getNow();
    const previousTimes = (await cache.findValue<Record<string, Instant>>(UNUSED_SINCE_KEY)) ?? {};
    const unusedSinceTimes: Record<string, Instant> = {};
    for (const path of await this.listUnusedPaths(usedFileIds)) {
      const unusedSince = previousTimes[path] ?? now;
      if (countMillisecondsBetween(unusedSince, now) > RETENTION_MS) {
        await this.storage.deletePath(path);
      } else {
        unusedSinceTimes[path] = unusedSince;
      }
    }
    await cache.setValue(UNUSED_SINCE_KEY, unusedSinceTimes);
  }

  async deleteUnusedFiles(usedFileIds: Set<string>): Promise<void> {
    for (const path of await this.listUnusedPaths(usedFileIds)) {
      await this.storage.deletePath(path);
    }
    await this.storage.deleteTemporaryFiles();
  }

  private getDownloadUri(filePath: string, variant: FileVariant, fileName: string): Promise<string> {
    const download =
      this.pendingDownloads.get(fileName) ??
      this.downloadIfAbsent(filePath, variant, fileName).finally(() => this.pendingDownloads.delete(fileName));
    this.pendingDownloads.set(fileName, download);
    return download;
  }

  private async downloadIfAbsent(filePath: string, variant: FileVariant, fileName: string): Promise<string> {
    const localPath = `${this.downloadsDirectory}/${fileName}`;
    const cachedUri = await this.storage.findFileUri(localPath);
    if (cachedUri !== undefined) {
      return cachedUri;
    }
    const uri = await this.downloadFile(`/${filePath}`, { variant }, fileName);
    // A captive portal answers 200 with a web page, which must not stay cached in place of the file.
    if ((await readFileFormat(await this.storage.readFile(localPath))) === undefined) {
      await this.storage.deletePath(localPath);
      throw new ApiError(0, 'NETWORK_UNAVAILABLE', `Download of filePath=${filePath} is neither an image nor a PDF`);
    }
    return uri;
  }

  private async getOriginalPath(fileId: string): Promise<string> {
    const path = await this.findOriginalPath(fileId);
    if (path === undefined) {
      throw new ApiError(404, 'LOCAL_FILE_MISSING', `No original for fileId=${fileId}`);
    }
    return path;
  }

  private async listUnusedPaths(usedFileIds: Set<string>): Promise<string[]> {
    const paths: string[] = [];
    for (const directory of [this.originalsDirectory, this.downloadsDirectory]) {
      const fileNames = await this.storage.listFileNames(directory);
      const unusedNames = fileNames.filter((fileName) => !usedFileIds.has(fileName.replace(/\..*/, '')));
      paths.push(...unusedNames.map((fileName) => `${directory}/${fileName}`));
    }
    return paths;
  }

  private async findOriginalPath(fileId: string): Promise<string | undefined> {
    for (const extension of fileFormatSchema.options) {
      const path = `${this.originalsDirectory}/${fileId}.${extension}`;
      if ((await this.storage.findFileUri(path)) !== undefined) {
        return path;
      }
    }
    return undefined;
  }
}
