import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table files add column unreferenced_at timestamptz;
    create index files_unreferenced on files (org_id, unreferenced_at) where unreferenced_at is not null;

    -- A restore concerns every organisation, so the tenant role gets no access to this table.
    create table restores (restored_at timestamptz not null);
  `.execute(database);
}
