import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table files (
      id uuid primary key,
      org_id uuid not null,
      owner_id uuid not null,
      claimed_at timestamptz not null,
      -- The remaining columns are null until the bytes arrive.
      uploaded_at timestamptz,
      content_hash text,
      content_type text,
      unique (org_id, id),
      foreign key (org_id, owner_id) references users (org_id, id)
    );
    call isolate_tenant_table('files');

    create table file_references (
      org_id uuid not null,
      record_id uuid not null,
      record_type text not null,
      file_id uuid not null,
      primary key (org_id, record_id, record_type, file_id),
      foreign key (org_id, file_id) references files (org_id, id)
    );
    create index file_references_file on file_references (file_id);
    call isolate_tenant_table('file_references');

    create table loads (
      org_id uuid not null,
      id uuid not null,
      driver_id uuid not null,
      truck_id uuid not null,
      terminal_id uuid not null,
      station_id uuid not null,
      bol_number text not null,
      -- A stored column, because row-level security keeps the planner from using an expression index.
      normalized_bol_number text collate "C" not null generated always as (upper(bol_number collate "C")) stored,
      product text not null,
      litres numeric(8, 2) not null check (litres > 0),
      product_lines jsonb not null,
      loaded_at timestamptz not null,
      local_date date not null,
      pay_week_start date not null,
      notes text,
      photo_paths text[] not null,
      status text not null check (status in ('submitted', 'approved', 'rejected')),
      reject_reason text,
      pay_amount numeric(14, 2),
      pay_breakdown jsonb,
      entry_flags text[] not null,
      is_duplicate_bol boolean not null default false,
      version integer not null,
      edit_series_id uuid,
      edit_number integer not null,
      edited_at timestamptz not null,
      updated_at timestamptz not null,
      -- The row outlives its deletion, so that a delayed push of an earlier edit cannot recreate the load.
      is_deleted boolean not null,
      primary key (org_id, id),
      check ((status = 'approved') = (pay_amount is not null)),
      check (not (status = 'approved' and is_deleted)),
      foreign key (org_id, driver_id) references users (org_id, id),
      foreign key (org_id, truck_id) references trucks,
      foreign key (org_id, terminal_id) references terminals,
      foreign key (org_id, station_id) references stations
    );
    create index loads_pay_week on loads (org_id, pay_week_start, driver_id);
    create index loads_bol_number on loads (org_id, normalized_bol_number);
    call isolate_tenant_table('loads');
    call track_sync_changes(
      'loads', 'load', $$'org::' || org_id, 'driver::' || driver_id$$,
      collection => 'loads',
      history_date => $$case when status <> 'submitted' or is_deleted then greatest(local_date, pay_week_start) end$$
    );

    create table audit_entries (
      id bigint generated always as identity,
      org_id uuid not null,
      actor_id uuid not null,
      record_type text not null,
      record_id uuid not null,
      action text not null,
      details jsonb not null,
      created_at timestamptz not null,
      primary key (org_id, id)
    );
    create index audit_entries_record on audit_entries (record_id);
    call isolate_tenant_table('audit_entries');
    revoke update, delete on audit_entries from fuel_fleet_tenant;
  `.execute(database);
}
