import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop function track_load_changes cascade;

    alter table loads add column sync_sequence bigint, add column missing_file_ids uuid[];

    -- Each load keeps its latest sequence, so the cursors that phones hold stay valid.
    update loads set
      sync_sequence = (
        select max(sequence) from sync_changes
        where org_id = loads.org_id and record_id = loads.id and record_type = 'load'
      ),
      missing_file_ids = array(
        select files.id
        from unnest(photo_paths) with ordinality as photos (path, position)
        join files on files.id = right(path, 36)::uuid
        where files.org_id = loads.org_id and uploaded_at is null
        order by position
      );
    delete from sync_changes where record_type = 'load';

    alter table loads
      alter column sync_sequence set not null,
      alter column sync_sequence set default nextval('sync_sequence'),
      alter column missing_file_ids set not null;
    create index loads_feed on loads (org_id, sync_sequence);
    create index loads_driver_feed on loads (org_id, driver_id, sync_sequence);

    create function advance_load_sequence() returns trigger language plpgsql as $$
    begin
      -- Tenant transactions, which alone insert loads, already hold this lock. System transactions take it here.
      perform from organisations where id = new.org_id for no key update;
      new.sync_sequence := nextval('sync_sequence');
      return new;
    end $$;
    create trigger advance_sequence before update on loads for each row execute function advance_load_sequence();

    create function collect_load_channels() returns trigger language plpgsql as $$
    begin
      perform set_config('app.changed_channels', string_agg(channel, ','), true) from (
        select unnest(array['org::' || org_id, 'driver::' || driver_id]) as channel
        from changed_rows group by org_id, driver_id
        union select unnest(string_to_array(current_setting('app.changed_channels', true), ','))
      ) as channels;
      return null;
    end $$;
    create trigger collect_inserted after insert on loads
      referencing new table as changed_rows execute function collect_load_channels();
    create trigger collect_updated after update on loads
      referencing new table as changed_rows execute function collect_load_channels();

    -- Payroll reads only approved loads by their week.
    drop index loads_pay_week;
    create index loads_pay_week on loads (org_id, pay_week_start, driver_id) where status = 'approved';

    -- One index serves as the key and as the order of the audit log.
    drop index audit_entries_time;
    alter table audit_entries drop constraint audit_entries_pkey, add primary key (org_id, created_at, id);
  `.execute(database);
}
