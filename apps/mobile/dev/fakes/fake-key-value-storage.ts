import type { KeyValueStorage } from '../../src/services/key-value-storage.ts';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async findValue(key: string): Promise<string | undefined> {
    return this.values.get(key);
  }

  async setValue(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async deleteValue(key: string): Promise<void> {
    this.values.delete(key);
  }
}
