import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain time_of_day as text collate "C" check (value ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$');

    create table shifts (
      org_id uuid not null,
      id uuid not null,
      driver_id uuid not null,
      date date not null,
      start time_of_day not null,
      "end" time_of_day not null,
      truck_id uuid,
      primary key (org_id, id),
      check (start <> "end"),
      foreign key (org_id, driver_id) references users (org_id, id),
      foreign key (org_id, truck_id) references trucks
    );
    create index shifts_driver_date on shifts (org_id, driver_id, date);
    create index shifts_truck on shifts (org_id, truck_id);
    call isolate_tenant_table('shifts');
    call track_sync_changes('shifts', 'shift', $$'org::' || org_id, 'driver::' || driver_id$$, history_date => 'date');

    create table shift_templates (
      org_id uuid not null references organisations,
      id uuid not null default gen_random_uuid(),
      start time_of_day not null,
      "end" time_of_day not null,
      primary key (org_id, id),
      unique (org_id, start, "end")
    );
    call isolate_tenant_table('shift_templates');
    call track_sync_changes('shift_templates', 'shift_template', $$'org::' || org_id$$);

    create table schedule_requests (
      org_id uuid not null,
      id uuid not null,
      driver_id uuid not null,
      kind text not null check (kind in ('change', 'day_off', 'swap')),
      date date not null,
      swap_with_id uuid check (swap_with_id <> driver_id),
      reason text not null,
      status text not null check (status in ('pending', 'approved', 'denied')),
      swap_answer text check (swap_answer in ('accepted', 'declined')),
      version integer not null,
      edit_series_id uuid,
      edit_number integer not null,
      edited_at timestamptz not null,
      -- The row outlives its withdrawal, so that a delayed push cannot recreate the request.
      is_withdrawn boolean not null,
      primary key (org_id, id),
      check (is_withdrawn or (kind = 'swap') = (swap_with_id is not null)),
      foreign key (org_id, driver_id) references users (org_id, id),
      foreign key (org_id, swap_with_id) references users (org_id, id)
    );
    create index schedule_requests_driver on schedule_requests (org_id, driver_id);
    create index schedule_requests_colleague on schedule_requests (org_id, swap_with_id);
    call isolate_tenant_table('schedule_requests');
    call track_sync_changes(
      'schedule_requests', 'schedule_request',
      $$'org::' || org_id, 'driver::' || driver_id, 'driver::' || swap_with_id$$,
      history_date => $$case when status <> 'pending' or is_withdrawn then date end$$
    );

    -- Adds debouncing, so that a series of shift edits sends one push.
    drop function enqueue_job;
    create function enqueue_job(task_name text, payload json, debounce_key text default null, delay_ms integer default 0)
      returns void language plpgsql security definer set search_path = pg_catalog as $$
    begin
      perform graphile_worker.add_job(
        task_name, payload, max_attempts => 10,
        job_key => debounce_key, run_at => now() + delay_ms * interval '1 millisecond'
      );
    end $$;
    revoke all on function enqueue_job from public;
    grant execute on function enqueue_job to fuel_fleet_tenant;
  `.execute(database);
}
