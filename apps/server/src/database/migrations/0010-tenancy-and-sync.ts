import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Roles belong to the cluster, so another database or the operator may have created this one.
    do $$ begin
      if to_regrole('fuel_fleet_tenant') is null then
        create role fuel_fleet_tenant nologin;
        grant fuel_fleet_tenant to current_user;
      elsif not pg_has_role('fuel_fleet_tenant', 'member') then
        grant fuel_fleet_tenant to current_user;
      end if;
    exception when duplicate_object or unique_violation then null;
    end $$;

    create function get_current_org_id() returns uuid language sql stable
      return nullif(current_setting('app.org_id', true), '')::uuid;

    -- Grants the tenant role access to the rows of the current organisation only.
    create procedure isolate_tenant_table(table_name text, org_column text default 'org_id') language plpgsql as $$
    begin
      execute format('alter table %I enable row level security', table_name);
      execute format(
        'create policy tenant_isolation on %I using (%I = (select get_current_org_id()))', table_name, org_column
      );
      execute format('grant select, insert, update, delete on %I to fuel_fleet_tenant', table_name);
    end $$;

    create table organisations (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      province text not null,
      time_zone text not null,
      first_open_week_start date,
      subscription_status text not null check (subscription_status in ('trial', 'active', 'past_due', 'canceled')),
      trial_ends_at timestamptz not null,
      sync_epoch uuid not null default gen_random_uuid(),
      created_at timestamptz not null
    );
    call isolate_tenant_table('organisations', 'id');

    create sequence sync_sequence cache 1;
    grant usage on sync_sequence to fuel_fleet_tenant;

    create table sync_changes (
      org_id uuid not null,
      record_id uuid not null,
      record_type text collate "C" not null,
      channel text collate "C" not null,
      collection text collate "C" not null,
      sequence bigint not null default nextval('sync_sequence'),
      -- Set on settled records. A broker's first pull skips those whose date is old.
      history_date date,
      primary key (record_id, record_type, channel)
    );
    create index sync_changes_pull on sync_changes (channel, collection, sequence);
    call isolate_tenant_table('sync_changes');

    create function collect_changed_channels() returns trigger language plpgsql as $$
    begin
      perform set_config('app.changed_channels', string_agg(channel, ','), true) from (
        select channel from changed_rows
        union select unnest(string_to_array(current_setting('app.changed_channels', true), ','))
      ) as channels;
      return null;
    end $$;
    create trigger collect_inserted after insert on sync_changes
      referencing new table as changed_rows execute function collect_changed_channels();
    create trigger collect_updated after update on sync_changes
      referencing new table as changed_rows execute function collect_changed_channels();

    -- Records each change to a table in sync_changes, for the row's old and new channels.
    -- "channels" and "history_date" are SQL expressions over the row's columns; a null channel is skipped.
    create procedure track_sync_changes(
      table_name text,
      record_type text,
      channels text,
      collection text default 'records',
      history_date text default 'null',
      org_column text default 'org_id'
    ) language plpgsql as $procedure$
    declare
      function_name text := format('track_%s_changes', record_type);
      trigger_event record;
    begin
      execute format($definition$
        create or replace function %1$I() returns trigger language plpgsql as $body$
        begin
          -- Tenant transactions already hold this lock. System transactions take it here.
          perform from organisations where id in (select %2$I from changed_rows) for no key update;
          insert into sync_changes (org_id, record_id, record_type, channel, collection, history_date)
            select %2$I, id, %3$L, sync_channel, %4$L, (%5$s)::date
            from changed_rows, unnest(array[%6$s]) as sync_channel
            where sync_channel is not null
            on conflict (record_id, record_type, channel)
            do update set sequence = excluded.sequence, history_date = excluded.history_date;
          return null;
        end $body$
      $definition$, function_name, org_column, record_type, collection, history_date, channels);

      -- Triggers fire in name order, so an update records its new row last.
      for trigger_event in
        select * from (values (1, 'insert', 'new'), (2, 'update', 'old'), (3, 'update', 'new'), (4, 'delete', 'old'))
          as events (position, operation, row_version)
      loop
        execute format(
          'create or replace trigger %I after %s on %I referencing %s table as changed_rows execute function %I()',
          format('%s_%s', function_name, trigger_event.position),
          trigger_event.operation, table_name, trigger_event.row_version, function_name
        );
      end loop;
    end $procedure$;

    call track_sync_changes('organisations', 'organisation', $$'broadcast::' || id$$, org_column => 'id');

    -- The tenant role has no access to the job queue's schema.
    create function enqueue_job(task_name text, payload json) returns void
      language plpgsql security definer set search_path = pg_catalog as $$
    begin
      perform graphile_worker.add_job(task_name, payload, max_attempts => 10);
    end $$;
    revoke all on function enqueue_job from public;
    grant execute on function enqueue_job to fuel_fleet_tenant;
  `.execute(database);
}
