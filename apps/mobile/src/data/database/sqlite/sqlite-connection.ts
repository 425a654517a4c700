import { Mutex } from 'async-mutex';
import type { SqlDriver } from './sql-driver.ts';

/** Shares one database file between its collections, and closes it when the last of them closes. */
export class SqliteConnection {
  private readonly openDriver: () => SqlDriver;
  private readonly mutex = new Mutex();
  private driver: SqlDriver | undefined;
  private referenceCount = 0;

  constructor(openDriver: () => SqlDriver) {
    this.openDriver = openDriver;
  }

  addReference(): void {
    this.referenceCount += 1;
  }

  removeReference(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.referenceCount -= 1;
      if (this.referenceCount === 0) {
        await this.driver?.closeDatabase();
        this.driver = undefined;
      }
    });
  }

  /**
   * Reads are exclusive too. RxDB treats a query result as including every change event emitted before the result
   * arrived, so a write must not finish while a read is in progress.
   */
  runExclusive<Result>(operation: (driver: SqlDriver) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.driver ??= await this.openConfiguredDriver();
      return operation(this.driver);
    });
  }

  private async openConfiguredDriver(): Promise<SqlDriver> {
    const driver = this.openDriver();
    try {
      await driver.executeSql('pragma journal_mode = WAL');
      // With NORMAL, a power loss can undo a committed write.
      await driver.executeSql('pragma synchronous = FULL');
      await driver.executeSql('pragma secure_delete = ON');
    } catch (error) {
      await driver.closeDatabase();
      throw error;
    }
    return driver;
  }
}
