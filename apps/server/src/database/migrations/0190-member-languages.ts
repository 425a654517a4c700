import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table member_syncs add column language text not null default 'en' check (language in ('en', 'fr'));
  `.execute(database);
}
