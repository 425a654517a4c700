export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
}

/**
 * The app's private files. Paths are relative, because iOS moves the app's container on an update.
 * A write creates missing directories and replaces an existing file.
 */
export interface FileStorage {
  /** Copies a file that a picker returned. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to the HTTP status. A file appears at `path` only after a complete 200 response. */
  downloadFile(request: DownloadRequest): Promise<number>;
  findFileUri(path: string): Promise<string | undefined>;
  readFile(path: string): Promise<Blob>;
  /** Resolves to an empty list when the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath(path: string): Promise<void>;
  /** Deletes the copies that the pickers and the share sheet made. */
  deleteTemporaryFiles(): Promise<void>;
}
