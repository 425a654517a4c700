import type { Services } from '../../src/services/services.ts';
import { StorageFullError } from '../../src/services/storage-full-error.ts';

type StorageServices = Pick<Services, 'databaseStorage' | 'fileStorage'>;

/** Changes `services` so that database writes, file imports and downloads fail whenever `isFull` returns true. */
export function simulateFullDisk({ databaseStorage, fileStorage }: StorageServices, isFull: () => boolean): void {
  function requireFreeSpace<Arguments extends unknown[], Result>(
    write: (...writeArguments: Arguments) => Promise<Result>,
  ): typeof write {
    return (...writeArguments) =>
      isFull() ? Promise.reject(new StorageFullError('The simulated disk is full')) : write(...writeArguments);
  }

  fileStorage.importFile = requireFreeSpace(fileStorage.importFile.bind(fileStorage));
  fileStorage.downloadFile = requireFreeSpace(fileStorage.downloadFile.bind(fileStorage));

  const createInstance = databaseStorage.createStorageInstance.bind(databaseStorage);
  databaseStorage.createStorageInstance = async (parameters) => {
    const instance = await createInstance(parameters);
    instance.bulkWrite = requireFreeSpace(instance.bulkWrite.bind(instance));
    return instance;
  };
}
