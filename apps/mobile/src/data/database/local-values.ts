import { Mutex } from 'async-mutex';
import { clone, type RxCollection } from 'rxdb/plugins/core';
import { map, type Observable } from 'rxjs';

type LocalDocumentOwner = Pick<RxCollection, 'getLocal' | 'getLocal$' | 'upsertLocal'>;

/** A key-value store in a collection's local documents, which never sync. */
export class LocalValues {
  private readonly collection: LocalDocumentOwner;
  /** Concurrent first writes of one key conflict in RxDB. */
  private readonly mutex = new Mutex();
  private readonly groupMutex = new Mutex();

  constructor(collection: LocalDocumentOwner) {
    this.collection = collection;
  }

  async findValue<Value>(key: string): Promise<Value | undefined> {
    const document = await this.mutex.runExclusive(() => this.collection.getLocal<{ value?: Value }>(key));
    return document?.toMutableJSON().data.value;
  }

  observeValue<Value>(key: string): Observable<Value | undefined> {
    return this.collection
      .getLocal$<{ value?: Value }>(key)
      .pipe(map((document) => document?.toMutableJSON().data.value));
  }

  async setValue(key: string, value: unknown): Promise<void> {
    // RxDB caches the object that it is given, and the caller may go on to mutate `value`.
    const data = clone({ value });
    await this.mutex.runExclusive(() => this.collection.upsertLocal(key, data));
  }

  /** Sets a value in a group that keeps only its `maxCount` most recently set values. */
  setBoundedValue(group: { name: string; maxCount: number }, key: string, value: unknown): Promise<void> {
    return this.groupMutex.runExclusive(async () => {
      const previousKeys = (await this.findValue<string[]>(group.name)) ?? [];
      const keys = [key, ...previousKeys.filter((previousKey) => previousKey !== key)];
      for (const evictedKey of keys.splice(group.maxCount)) {
        await this.deleteValue(evictedKey);
      }
      await this.setValue(group.name, keys);
      await this.setValue(key, value);
    });
  }

  deleteValue(key: string): Promise<void> {
    return this.setValue(key, undefined);
  }
}
