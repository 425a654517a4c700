import type { DownloadRequest, FileStorage } from '../../src/services/file-storage.ts';
import type { Transport } from '../../src/services/network.ts';

/** A `Map` satisfies this interface, and so can an asynchronous persistent store. */
export interface BlobStore {
  get(path: string): Promise<Blob | undefined> | Blob | undefined;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
  keys(): Promise<Iterable<string>> | Iterable<string>;
}

export class FakeFileStorage implements FileStorage {
  private readonly blobs: BlobStore;
  private readonly transport: Transport;

  constructor(blobs: BlobStore, transport: Transport) {
    this.blobs = blobs;
    this.transport = transport;
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    const response = await fetch(sourceUri);
    await this.blobs.set(path, await response.blob());
  }

  async downloadFile({ url, headers, path }: DownloadRequest): Promise<number> {
    const response = await this.transport.fetch(url, { headers });
    const blob = await response.blob();
    if (response.status === 200) {
      await this.blobs.set(path, blob);
    }
    return response.status;
  }

  async findFileUri(path: string): Promise<string | undefined> {
    const blob = await this.blobs.get(path);
    return blob && URL.createObjectURL(blob);
  }

  async readFile(path: string): Promise<Blob> {
    const blob = await this.blobs.get(path);
    if (blob === undefined) {
      throw new Error(`No file at path=${path}`);
    }
    return blob;
  }

  async listFileNames(directoryPath: string): Promise<string[]> {
    const prefix = `${directoryPath}/`;
    return [...(await this.blobs.keys())]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
  }

  async deletePath(path: string): Promise<void> {
    await this.blobs.delete(path);
    for (const fileName of await this.listFileNames(path)) {
      await this.blobs.delete(`${path}/${fileName}`);
    }
  }

  deleteTemporaryFiles(): Promise<void> {
    return this.deletePath('temporary');
  }
}
