import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      role text not null check (role in ('broker', 'driver', 'mechanic')),
      full_name text not null,
      email text not null,
      phone text,
      zone_ids uuid[] not null default '{}',
      password_hash text,
      active boolean not null default true,
      unique (org_id, id)
    );
    -- A deactivated user's address can join another fleet.
    create unique index users_active_email on users (email) where active;
    call isolate_tenant_table('users');
    call track_sync_changes('users', 'user', $$'org::' || org_id, case when role <> 'broker' then 'user::' || id end$$);
    call track_sync_changes(
      'users', 'colleague', $$case when role = 'driver' and active then 'drivers::' || org_id end$$
    );
    call track_sync_changes('users', 'broker_contact', $$
      case when role = 'broker' and active then 'drivers::' || org_id end,
      case when role = 'broker' and active then 'mechanics::' || org_id end
    $$);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null,
      user_id uuid not null,
      refresh_token_hash text not null unique,
      created_at timestamptz not null,
      last_used_at timestamptz not null,
      expires_at timestamptz not null,
      revoked_at timestamptz,
      foreign key (org_id, user_id) references users (org_id, id) on delete cascade
    );
    create index sessions_user on sessions (org_id, user_id);
    call isolate_tenant_table('sessions');

    create table invites (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      code text not null unique,
      role text not null check (role in ('broker', 'driver', 'mechanic')),
      label text,
      expires_at timestamptz not null,
      used_by uuid,
      foreign key (org_id, used_by) references users (org_id, id) on delete cascade
    );
    create index invites_user on invites (org_id, used_by);
    call isolate_tenant_table('invites');
    call track_sync_changes('invites', 'invite', $$'org::' || org_id$$);
  `.execute(database);
}
