/** Stores bytes under slash-separated keys that the server builds from ids. */
export interface FileStorage {
  /** Resolves once the content is durable. A reader never sees a partial file. */
  writeFile(key: string, content: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  /** Lists the keys of the files directly under `directoryKey`. A missing directory has none. */
  listKeys(directoryKey: string): Promise<string[]>;
  /** Deletes every file whose key starts with `${directoryKey}/`. */
  deleteDirectory(directoryKey: string): Promise<void>;
}
