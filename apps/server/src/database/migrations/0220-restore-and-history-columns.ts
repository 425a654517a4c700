import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table organisations add column statement_number_bound integer not null default 0;

    alter table rates add column replaced_on date;
    alter table customer_prices add column replaced_on date;
    call track_sync_changes('rates', 'rate', $$'reference::' || org_id$$, history_date => 'replaced_on');
  `.execute(database);
}
