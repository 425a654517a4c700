import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  const fleetColumns = sql`
    org_id uuid not null references organisations,
    id uuid not null default gen_random_uuid(),
    active boolean not null default true,
    -- Null until the first edit.
    updated_at timestamptz,
    primary key (org_id, id)
  `;
  await sql`
    create table zones (${fleetColumns}, name text not null);
    call isolate_tenant_table('zones');
    call track_sync_changes('zones', 'zone', $$'reference::' || org_id$$);

    create table companies (${fleetColumns}, name text not null, contact_email text);
    call isolate_tenant_table('companies');
    call track_sync_changes('companies', 'company', $$'reference::' || org_id$$);

    create table trucks (
      ${fleetColumns},
      unit_number text not null,
      plate text not null,
      capacity_litres numeric(8, 2) not null check (capacity_litres > 0),
      -- The largest earlier capacity, against which an offline phone may have validated a load.
      previous_capacity_litres numeric(8, 2) not null default 0
    );
    call isolate_tenant_table('trucks');
    call track_sync_changes('trucks', 'truck', $$'reference::' || org_id$$);

    create function record_previous_capacity() returns trigger language plpgsql as $$
    begin
      new.previous_capacity_litres := greatest(old.previous_capacity_litres, old.capacity_litres);
      return new;
    end $$;
    create trigger record_previous_capacity before update on trucks
      for each row execute function record_previous_capacity();

    create table terminals (
      ${fleetColumns},
      name text not null,
      city text not null,
      zone_id uuid not null,
      foreign key (org_id, zone_id) references zones
    );
    call isolate_tenant_table('terminals');
    call track_sync_changes('terminals', 'terminal', $$'reference::' || org_id$$);

    create table stations (
      ${fleetColumns},
      company_id uuid not null,
      name text not null,
      city text not null,
      address text,
      zone_id uuid not null,
      foreign key (org_id, company_id) references companies,
      foreign key (org_id, zone_id) references zones
    );
    call isolate_tenant_table('stations');
    call track_sync_changes('stations', 'station', $$'reference::' || org_id$$);

    create table rates (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      terminal_id uuid not null,
      station_id uuid not null,
      basis text not null check (basis in ('per_load', 'per_litre')),
      amount numeric not null check (amount >= 0 and scale(amount) <= 6),
      adjustments jsonb not null,
      effective_from date,
      primary key (org_id, id),
      unique nulls not distinct (org_id, station_id, terminal_id, effective_from),
      foreign key (org_id, terminal_id) references terminals on delete cascade,
      foreign key (org_id, station_id) references stations on delete cascade
    );
    call isolate_tenant_table('rates');
    call track_sync_changes('rates', 'rate', $$'reference::' || org_id$$);

    create table tax_rates (
      org_id uuid not null references organisations,
      id uuid not null default gen_random_uuid(),
      hst_rate numeric not null check (hst_rate >= 0 and hst_rate < 1 and scale(hst_rate) <= 5),
      tax_kind text not null check (tax_kind in ('hst', 'gst', 'gst_qst')),
      effective_from date check (extract(isodow from effective_from) = 1),
      primary key (org_id, id),
      unique nulls not distinct (org_id, effective_from)
    );
    call isolate_tenant_table('tax_rates');
    call track_sync_changes('tax_rates', 'tax_rate', $$'reference::' || org_id$$);

    create table driver_tax_settings (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      driver_id uuid not null,
      hst_registered boolean not null,
      hst_number text,
      is_zero_rated boolean not null,
      effective_from date not null check (extract(isodow from effective_from) = 1),
      primary key (org_id, id),
      unique (org_id, driver_id, effective_from),
      foreign key (org_id, driver_id) references users (org_id, id) on delete cascade
    );
    call isolate_tenant_table('driver_tax_settings');
    call track_sync_changes('driver_tax_settings', 'driver_tax_setting', $$'org::' || org_id, 'driver::' || driver_id$$);
  `.execute(database);
}
