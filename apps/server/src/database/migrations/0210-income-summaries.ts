import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index loads_income;

    -- The company of the load's station at approval. Null unless the load is approved.
    alter table loads add column company_id uuid;

    -- No record of a station's earlier companies exists, so existing loads get its current one.
    -- Phones do not receive the column, so the triggers that would send them these loads again are off.
    alter table loads disable trigger user;
    update loads set company_id = stations.company_id
      from stations
      where stations.org_id = loads.org_id and stations.id = loads.station_id and loads.status = 'approved';
    alter table loads enable trigger user;
    alter table loads add foreign key (org_id, company_id) references companies;

    -- Covers every column that Insights aggregates, so those queries skip the table's wide rows.
    create index loads_income on loads (org_id, pay_week_start)
      include (driver_id, truck_id, terminal_id, station_id, company_id, updated_at, litres, pay_amount, billed_amount)
      where status = 'approved';

    -- Derived from loads: the sums of each Insights group over the pay weeks that start in one month.
    create table income_summaries (
      org_id uuid not null references organisations,
      month_start date not null,
      breakdown text collate "C" not null,
      key text collate "C" not null,
      load_count integer not null,
      priced_load_count integer not null,
      litres numeric not null,
      driver_pay numeric not null,
      -- Null when no load of the group has a customer price.
      billed_amount numeric,
      -- Null when every load of the group has one.
      unpriced_pay numeric,
      primary key (org_id, month_start, breakdown, key)
    );
    call isolate_tenant_table('income_summaries');
  `.execute(database);
}
