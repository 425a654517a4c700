import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table pay_adjustments (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      driver_id uuid not null,
      series_id uuid not null,
      week_start date not null check (extract(isodow from week_start) = 1),
      repeat_until date,
      kind text not null check (kind in ('bonus', 'deduction')),
      label text not null,
      amount numeric(9, 2) not null check (amount > 0),
      primary key (org_id, id),
      unique (org_id, series_id, week_start),
      foreign key (org_id, driver_id) references users (org_id, id)
    );
    create index pay_adjustments_week on pay_adjustments (org_id, week_start, driver_id);
    call isolate_tenant_table('pay_adjustments');
    call track_sync_changes(
      'pay_adjustments', 'pay_adjustment', $$'org::' || org_id, 'driver::' || driver_id$$, history_date => 'week_start'
    );

    create table pay_statements (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      number integer not null,
      week_start date not null,
      driver_id uuid not null,
      full_name text not null,
      organisation_name text not null,
      hst_registered boolean not null,
      hst_rate numeric not null,
      hst_number text,
      is_zero_rated boolean not null,
      tax_kind text not null,
      load_count integer not null,
      load_total numeric(18, 2) not null,
      bonus_total numeric(18, 2) not null,
      deduction_total numeric(18, 2) not null,
      subtotal numeric(18, 2) not null check (subtotal = load_total + bonus_total - deduction_total),
      hst numeric(18, 2) not null,
      total numeric(18, 2) not null check (total = subtotal + hst),
      lines jsonb not null,
      issued_on date not null,
      paid_on date,
      voided_at timestamptz,
      primary key (org_id, id),
      unique (org_id, number),
      check (paid_on is null or voided_at is null),
      foreign key (org_id, driver_id) references users (org_id, id)
    );
    create unique index pay_statements_week on pay_statements (org_id, week_start, driver_id) where voided_at is null;
    create index pay_statements_paid_on on pay_statements (org_id, paid_on);
    create index pay_statements_unpaid on pay_statements (org_id, week_start)
      where paid_on is null and voided_at is null;
    call isolate_tenant_table('pay_statements');
    -- An issued statement can only be marked paid or voided.
    revoke update, delete on pay_statements from fuel_fleet_tenant;
    grant update (paid_on, voided_at) on pay_statements to fuel_fleet_tenant;
    call track_sync_changes(
      'pay_statements', 'pay_statement', $$'org::' || org_id, 'driver::' || driver_id$$, history_date => 'week_start'
    );

    create index loads_pending_pay_week on loads (org_id, pay_week_start) where status = 'submitted' and not is_deleted;
  `.execute(database);
}
