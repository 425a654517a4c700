import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions add column device_name text;

    -- These two tables belong to no organisation, so the tenant role gets no access to them.
    create table magic_links (
      id bigint primary key generated always as identity,
      email text not null,
      code_hash text not null,
      token_hash text not null unique,
      expires_at timestamptz not null
    );
    create index magic_links_email on magic_links (email, id);

    create table rate_limit_counters (
      key text primary key,
      attempt_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
