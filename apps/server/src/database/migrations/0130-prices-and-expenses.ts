import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table customer_prices (
      like rates including all,
      foreign key (org_id, terminal_id) references terminals on delete cascade,
      foreign key (org_id, station_id) references stations on delete cascade
    );
    call isolate_tenant_table('customer_prices');
    call track_sync_changes('customer_prices', 'customer_price', $$'org::' || org_id$$);

    alter table loads add column billed_amount numeric(14, 2) check (billed_amount is null or status = 'approved');

    -- Covers every column that Insights aggregates, so those queries skip the table's wide rows.
    create index loads_income on loads (org_id, pay_week_start)
      include (driver_id, truck_id, terminal_id, station_id, updated_at, litres, pay_amount, billed_amount)
      where status = 'approved';

    create table expenses (
      org_id uuid not null references organisations,
      id uuid not null default gen_random_uuid(),
      truck_id uuid,
      category text not null,
      amount numeric(9, 2) not null check (amount > 0),
      date date not null,
      notes text,
      receipt_path text,
      repair_request_id uuid,
      primary key (org_id, id),
      unique (org_id, repair_request_id),
      foreign key (org_id, truck_id) references trucks,
      foreign key (org_id, repair_request_id) references repair_requests on delete set null (repair_request_id)
    );
    create index expenses_date on expenses (org_id, date);
    create index expenses_truck on expenses (org_id, truck_id);
    call isolate_tenant_table('expenses');
    call track_sync_changes('expenses', 'expense', $$'org::' || org_id$$);
  `.execute(database);
}
