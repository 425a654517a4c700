import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table alerts (
      org_id uuid not null references organisations,
      id uuid not null,
      alert_type text not null check (alert_type in ('rack_down', 'arm_issue', 'road_closure', 'other')),
      title text not null,
      body text not null,
      expires_at timestamptz not null,
      is_ended_early boolean not null,
      created_by uuid not null,
      created_at timestamptz not null,
      edited_at timestamptz,
      primary key (org_id, id),
      foreign key (org_id, created_by) references users (org_id, id)
    );
    create index alerts_author on alerts (org_id, created_by);
    call isolate_tenant_table('alerts');
    call track_sync_changes('alerts', 'alert', $$'broadcast::' || org_id$$, history_date => 'expires_at');

    -- An alert without zones goes to the whole fleet, so the deletion of a zone must not cascade to this table.
    create table alert_zones (
      org_id uuid not null,
      alert_id uuid not null,
      zone_id uuid not null,
      primary key (org_id, alert_id, zone_id),
      foreign key (org_id, alert_id) references alerts on delete cascade,
      foreign key (org_id, zone_id) references zones
    );
    create index alert_zones_zone on alert_zones (org_id, zone_id);
    call isolate_tenant_table('alert_zones');

    -- A token belongs to one session at a time, across all organisations.
    create table push_tokens (
      token text primary key,
      org_id uuid not null,
      user_id uuid not null,
      session_id uuid not null unique references sessions on delete cascade,
      foreign key (org_id, user_id) references users (org_id, id) on delete cascade
    );
    create index push_tokens_user on push_tokens (org_id, user_id);
    call isolate_tenant_table('push_tokens');

    create table push_settings (
      org_id uuid not null,
      id uuid not null,
      disabled_types text[] not null,
      primary key (org_id, id),
      foreign key (org_id, id) references users (org_id, id) on delete cascade
    );
    call isolate_tenant_table('push_settings');
    call track_sync_changes('push_settings', 'push_settings', $$'user::' || id$$);
  `.execute(database);
}
