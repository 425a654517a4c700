import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The row outlives the account, because retained pay and training records refer to it.
    alter table users add column erased_at timestamptz check (erased_at is null or not active);
    create index users_email on users (email);

    create table privacy_consents (
      org_id uuid not null,
      user_id uuid not null,
      notice_version integer not null,
      accepted_at timestamptz not null,
      primary key (org_id, user_id, notice_version),
      foreign key (org_id, user_id) references users (org_id, id) on delete cascade
    );
    call isolate_tenant_table('privacy_consents');

    -- Tells a phone that its account is gone, so that it stops queueing loads and offers to share the unsent ones.
    create table session_tombstones (
      refresh_token_hash text primary key,
      expires_at timestamptz not null
    );
  `.execute(database);
}
