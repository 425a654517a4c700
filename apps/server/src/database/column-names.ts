import {
  CamelCasePlugin,
  sql,
  type AliasedRawBuilder,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';

/**
 * Renames the keys of the first row in every row, and leaves the keys inside JSON values alone. Each result starts as
 * a copy of one object, because V8 turns an object into a slow hash table when many keys are added one by one.
 */
function renameKeys(rows: UnknownRow[], renameKey: (key: string) => string): UnknownRow[] {
  const keys = Object.keys(rows[0] ?? {}).map((oldKey) => ({ oldKey, newKey: renameKey(oldKey) }));
  if (keys.every(({ oldKey, newKey }) => oldKey === newKey)) {
    return rows;
  }
  const emptyRow = Object.fromEntries(keys.map(({ newKey }) => [newKey, null]));
  return rows.map((row) => {
    const renamedRow: UnknownRow = { ...emptyRow };
    for (const { oldKey, newKey } of keys) {
      renamedRow[newKey] = row[oldKey];
    }
    return renamedRow;
  });
}

class ColumnNamePlugin extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return { ...result, rows: renameKeys(result.rows, (column) => this.camelCase(column)) };
  }

  toSnakeCaseRows(rows: UnknownRow[]): UnknownRow[] {
    return renameKeys(rows, (field) => this.snakeCase(field));
  }
}

/** Maps between camelCase fields in TypeScript and snake_case names in SQL. */
export const columnNamePlugin = new ColumnNamePlugin();

/** Selects a column under its field name. A result with only such columns is not copied to rename its keys. */
export function selectAsField(field: string): AliasedRawBuilder<unknown, string> {
  return sql.ref(field).as(sql.raw(`"${field}"`));
}
