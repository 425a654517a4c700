import { sql } from 'kysely';

export async function listQueryValues(server, query) {
  const { rows } = await server.dependencies.database.runSystemQuery(({ transaction }) => query.execute(transaction));
  return rows.flatMap(Object.values).sort();
}

export function listTableNames(server) {
  return listQueryValues(
    server,
    sql`select tablename from pg_tables where schemaname = current_schema() and tablename not like 'kysely%'`,
  );
}

/** Searches every column of every table. */
export async function listTablesContaining(server, text) {
  const queries = (await listTableNames(server)).map(
    (name) => sql`select ${name}::text from ${sql.table(name)} as table_row where strpos(table_row::text, ${text}) > 0`,
  );
  return listQueryValues(server, sql.join(queries, sql` union `));
}
