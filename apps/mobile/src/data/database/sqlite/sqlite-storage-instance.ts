import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject, type Observable } from 'rxjs';
import { buildFieldExpression, compileSelector } from './query-compiler.ts';
import type { SqlDriver, SqlValue } from './sql-driver.ts';
import type { SqliteConnection } from './sqlite-connection.ts';

/** A timestamp would skip writes when the clock moves back, and a bare sequence would skip rows after a migration. */
interface Checkpoint {
  sequence: number;
  schemaVersion: number;
}

type ChangeBulk<Document> = EventBulk<RxStorageChangeEvent<Document>, Checkpoint>;

const SCALAR_TYPES = new Set<unknown>(['string', 'number', 'integer', 'boolean']);
const ID_CONDITION = 'id in (select value from json_each(?))';

export class SqliteStorageInstance<Document> implements RxStorageInstance<Document, unknown, unknown, Checkpoint> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxJsonSchema<RxDocumentData<Document>>;
  readonly internals = {};
  readonly options = {};
  private readonly connection: SqliteConnection;
  private readonly tableName: string;
  private readonly primaryKey: StringKeys<Document>;
  private readonly fieldExpressions: Map<string, string>;
  private readonly changes = new Subject<ChangeBulk<Document>>();
  private isClosed = false;

  constructor(connection: SqliteConnection, parameters: RxStorageInstanceCreationParams<Document, unknown>) {
    const { databaseName, collectionName, schema } = parameters;
    this.databaseName = databaseName;
    this.collectionName = collectionName;
    this.schema = schema;
    this.connection = connection;
    this.tableName = `${collectionName}-${schema.version}`;
    this.primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey) as StringKeys<Document>;

    const scalarFields = (schema.required ?? []).filter((field) => SCALAR_TYPES.has(schema.properties[field].type));
    this.fieldExpressions = new Map(scalarFields.map((field) => [field, buildFieldExpression(field, this.primaryKey)]));
    connection.addReference();
  }

  async createTable(): Promise<void> {
    await this.executeSql(`
      create table if not exists "${this.tableName}" (
        sequence integer primary key autoincrement, id text not null unique, deleted integer not null, data text not null
      )`);
    // RxDB adds an index on `_meta.lwt` for its default checkpoint, which `sequence` replaces.
    const indexes = (this.schema.indexes ?? [])
      .map((index) => [index].flat())
      .filter((fields) => !fields.includes('_meta.lwt'));
    for (const fields of indexes) {
      const expressions = fields.map((field) => buildFieldExpression(field, this.primaryKey));
      const indexName = [this.tableName, ...fields].join('-');
      await this.executeSql(`create index if not exists "${indexName}" on "${this.tableName}" (${expressions.join()})`);
    }
  }

  /** The write is one statement, and therefore atomic. */
  bulkWrite(writeRows: BulkWriteRow<Document>[], context: string): Promise<RxStorageBulkWriteResponse<Document>> {
    return this.runExclusive(async (driver) => {
      const ids = writeRows.map((row) => row.document[this.primaryKey]);
      const storedRows = await driver.executeSql(`select id, data from "${this.tableName}" where ${ID_CONDITION}`, [
        JSON.stringify(ids),
      ]);
      const storedDocuments = new Map(storedRows.map((row) => [String(row.id), this.parseDocument(row)]));
      const categorized = categorizeBulkWriteRows(this, this.primaryKey, storedDocuments, writeRows, context);

      const documents = [...categorized.bulkInsertDocs, ...categorized.bulkUpdateDocs].map((row) => row.document);
      const writtenRows = await driver.executeSql(
        `insert or replace into "${this.tableName}" (id, deleted, data)
         select value ->> '$.${this.primaryKey}', value ->> '$._deleted', value from json_each(?) returning sequence`,
        [JSON.stringify(documents)],
      );
      if (categorized.eventBulk.events.length > 0) {
        const sequence = writtenRows.reduce((maximum, row) => Math.max(maximum, Number(row.sequence)), 0);
        this.changes.next({ ...categorized.eventBulk, checkpoint: { sequence, schemaVersion: this.schema.version } });
      }
      return { error: categorized.errors };
    });
  }

  async findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Document>[]> {
    const documents = await this.selectDocuments(ID_CONDITION, [JSON.stringify(ids)]);
    return documents.filter((document) => withDeleted || !document._deleted);
  }

  async query({ query }: PreparedQuery<Document>): Promise<RxStorageQueryResult<Document>> {
    const { text, parameters, isExact } = compileSelector(query.selector, this.fieldExpressions);
    const sortEntries = query.sort.flatMap((part) => Object.entries<string>(part));

    if (isExact && sortEntries.every(([field]) => this.fieldExpressions.has(field))) {
      const order = sortEntries.map(([field, direction]) => `${this.fieldExpressions.get(field)} ${direction}`).join();
      const pageParameters = [...parameters, query.limit ?? -1, query.skip];
      return { documents: await this.selectDocuments(`${text} order by ${order} limit ? offset ?`, pageParameters) };
    }

    const candidates = await this.selectDocuments(text, parameters);
    const documents = candidates
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query));
    return { documents: documents.slice(query.skip, query.skip + (query.limit ?? Infinity)) };
  }

  async count(preparedQuery: PreparedQuery<Document>): Promise<RxStorageCountResult> {
    const { text, parameters, isExact } = compileSelector(preparedQuery.query.selector, this.fieldExpressions);
    if (!isExact) {
      return { count: (await this.query(preparedQuery)).documents.length, mode: 'slow' };
    }
    const [row] = await this.executeSql(`select count(*) as count from "${this.tableName}" where ${text}`, parameters);
    return { count: Number(row?.count), mode: 'fast' };
  }

  async getChangedDocumentsSince(
    limit: number,
    checkpoint?: Checkpoint,
  ): Promise<{ documents: RxDocumentData<Document>[]; checkpoint: Checkpoint }> {
    const schemaVersion = this.schema.version;
    const startSequence = checkpoint?.schemaVersion === schemaVersion ? checkpoint.sequence : 0;
    const rows = await this.executeSql(
      `select sequence, data from "${this.tableName}" where sequence > ? order by sequence limit ?`,
      [startSequence, limit],
    );
    return {
      documents: rows.map((row) => this.parseDocument(row)),
      checkpoint: { sequence: Number(rows.at(-1)?.sequence ?? startSequence), schemaVersion },
    };
  }

  changeStream(): Observable<ChangeBulk<Document>> {
    return this.changes.asObservable();
  }

  async cleanup(minimumDeletedTime: number): Promise<boolean> {
    // 0 purges every deleted document, also those deleted before the phone's clock was set back.
    const maxWriteTime = minimumDeletedTime === 0 ? Number.MAX_SAFE_INTEGER : Date.now() - minimumDeletedTime;
    await this.executeSql(`delete from "${this.tableName}" where deleted = 1 and data ->> '$._meta.lwt' < ?`, [
      maxWriteTime,
    ]);
    return true;
  }

  getAttachmentData(): Promise<Blob> {
    return Promise.reject(new Error('The SQLite storage does not store attachments'));
  }

  async remove(): Promise<void> {
    await this.executeSql(`drop table if exists "${this.tableName}"`);
    await this.close();
  }

  async close(): Promise<void> {
    if (!this.isClosed) {
      this.isClosed = true;
      this.changes.complete();
      await this.connection.removeReference();
    }
  }

  private runExclusive<Result>(operation: (driver: SqlDriver) => Promise<Result>): Promise<Result> {
    if (this.isClosed) {
      return Promise.reject(new Error(`Storage instance tableName=${this.tableName} is closed`));
    }
    return this.connection.runExclusive(operation);
  }

  private executeSql(statement: string, parameters?: SqlValue[]): Promise<Record<string, unknown>[]> {
    return this.runExclusive((driver) => driver.executeSql(statement, parameters));
  }

  private async selectDocuments(clauses: string, parameters: SqlValue[]): Promise<RxDocumentData<Document>[]> {
    const rows = await this.executeSql(`select data from "${this.tableName}" where ${clauses}`, parameters);
    return rows.map((row) => this.parseDocument(row));
  }

  private parseDocument(row: Record<string, unknown>): RxDocumentData<Document> {
    return JSON.parse(String(row.data)) as RxDocumentData<Document>;
  }
}
