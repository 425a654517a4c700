import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table compliance_docs (
      org_id uuid not null,
      id uuid not null,
      user_id uuid,
      truck_id uuid,
      document_type text not null,
      name text,
      number text,
      expires_on date not null,
      file_path text not null,
      file_format text not null,
      series_id uuid,
      uploaded_at timestamptz not null,
      uploaded_by uuid not null,
      -- Stored so that reminders read no history.
      is_current boolean not null,
      version integer not null,
      edit_series_id uuid,
      edit_number integer not null,
      edited_at timestamptz not null,
      updated_at timestamptz not null,
      -- The row outlives its deletion, so that a delayed push cannot recreate the document.
      is_deleted boolean not null,
      primary key (org_id, id),
      check (num_nonnulls(user_id, truck_id) = 1),
      foreign key (org_id, user_id) references users (org_id, id),
      foreign key (org_id, truck_id) references trucks,
      foreign key (org_id, uploaded_by) references users (org_id, id)
    );
    create index compliance_docs_user on compliance_docs (org_id, user_id);
    create index compliance_docs_truck on compliance_docs (org_id, truck_id);
    create index compliance_docs_current on compliance_docs (org_id) where is_current;
    call isolate_tenant_table('compliance_docs');
    call track_sync_changes('compliance_docs', 'compliance_doc', $$'org::' || org_id, 'driver::' || user_id$$);

    -- The key includes the expiry date, so that a corrected date gets its own reminders.
    create table document_reminders (
      org_id uuid not null,
      document_id uuid not null,
      expires_on date not null,
      threshold_days integer not null,
      primary key (org_id, document_id, expires_on, threshold_days),
      foreign key (org_id, document_id) references compliance_docs on delete cascade
    );
    call isolate_tenant_table('document_reminders');

    create table document_requests (
      org_id uuid not null,
      id uuid not null,
      requested_at timestamptz not null,
      primary key (org_id, id),
      foreign key (org_id, id) references users (org_id, id) on delete cascade
    );
    call isolate_tenant_table('document_requests');
    call track_sync_changes('document_requests', 'document_request', $$'org::' || org_id, 'driver::' || id$$);
  `.execute(database);
}
