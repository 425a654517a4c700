import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table loads
      add column accessorials jsonb not null default '[]',
      add column accessorial_amounts jsonb not null default '[]',
      -- Turns a search for the end of a BOL number into an index range.
      add column reversed_bol_number text collate "C" not null
        generated always as (reverse(upper(bol_number collate "C"))) stored;

    create index loads_search_bol_suffix on loads (org_id, reversed_bol_number);
    create index loads_search_time on loads (org_id, loaded_at, id);
    create index loads_search_driver on loads (org_id, driver_id, loaded_at, id);
    create index loads_search_terminal on loads (org_id, terminal_id, loaded_at, id);
    create index loads_search_station on loads (org_id, station_id, loaded_at, id);
    create index loads_search_status on loads (org_id, status, loaded_at, id) where status <> 'approved';

    create table accessorial_prices (
      org_id uuid primary key references organisations on delete cascade,
      wait_time_hourly_amount numeric(9, 2) check (wait_time_hourly_amount >= 0),
      free_wait_minutes integer not null check (free_wait_minutes >= 0),
      split_drop_amount numeric(9, 2) check (split_drop_amount >= 0)
    );
    call isolate_tenant_table('accessorial_prices');

    create index audit_entries_time on audit_entries (org_id, created_at, id);
    create index audit_entries_type on audit_entries (org_id, record_type, created_at, id);
  `.execute(database);
}
