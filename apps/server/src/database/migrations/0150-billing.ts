import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table subscriptions (
      org_id uuid primary key references organisations on delete cascade,
      plan jsonb not null,
      billing_address jsonb not null,
      anchor_date date not null,
      invoiced_period_count integer not null,
      is_renewing boolean not null
    );
    call isolate_tenant_table('subscriptions');

    -- Invoices are the operator's tax records. Each copies what it prints, and outlives its organisation.
    create table invoices (
      number integer primary key generated always as identity (start with 1001),
      customer_id uuid references organisations on delete set null,
      seller jsonb not null,
      billing_address jsonb not null,
      plan_name text not null,
      period_start date not null,
      period_end date not null,
      issued_on date not null,
      due_on date not null,
      subtotal numeric(12, 2) not null,
      tax_lines jsonb not null,
      total numeric(12, 2) not null,
      email_attempted_at timestamptz,
      emailed_at timestamptz,
      paid_at timestamptz,
      payment_reference text,
      unique (customer_id, period_start)
    );
    call isolate_tenant_table('invoices', 'customer_id');
    revoke update, delete on invoices from fuel_fleet_tenant;
    grant update (email_attempted_at, emailed_at) on invoices to fuel_fleet_tenant;
  `.execute(database);
}
