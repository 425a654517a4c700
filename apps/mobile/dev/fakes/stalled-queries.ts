import type { Services } from '../../src/services/services.ts';

const POLL_INTERVAL_MS = 50;

/** Changes `services` so that database reads wait while `isStalled` returns true, which keeps skeletons on screen. */
export function simulateStalledQueries(
  { databaseStorage }: Pick<Services, 'databaseStorage'>,
  isStalled: () => boolean,
): void {
  function delayRead<Arguments extends unknown[], Result>(
    read: (...readArguments: Arguments) => Promise<Result>,
  ): typeof read {
    return async (...readArguments) => {
      while (isStalled()) {
        await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      return read(...readArguments);
    };
  }

  const createInstance = databaseStorage.createStorageInstance.bind(databaseStorage);
  databaseStorage.createStorageInstance = async (parameters) => {
    const instance = await createInstance(parameters);
    instance.query = delayRead(instance.query.bind(instance));
    instance.findDocumentsById = delayRead(instance.findDocumentsById.bind(instance));
    return instance;
  };
}
