import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table messages (
      org_id uuid not null,
      id uuid not null,
      -- Assigned under the organisation's lock, so within an organisation it is in commit order.
      sequence bigint generated always as identity,
      conversation_id uuid not null,
      sender_id uuid not null,
      recipient_id uuid not null check (recipient_id <> sender_id),
      text text,
      photo_path text,
      load_link jsonb,
      sent_at timestamptz not null,
      primary key (org_id, id),
      check (num_nonnulls(text, photo_path, load_link) > 0),
      foreign key (org_id, sender_id) references users (org_id, id),
      foreign key (org_id, recipient_id) references users (org_id, id)
    );
    create index messages_received on messages (org_id, recipient_id, sequence);
    create index messages_sent on messages (org_id, sender_id, recipient_id, sequence);
    call isolate_tenant_table('messages');
    call track_sync_changes(
      'messages', 'message', $$'user::' || sender_id, 'user::' || recipient_id$$, collection => 'messages'
    );

    -- One row for each of a conversation's two participants.
    create table conversations (
      org_id uuid not null,
      id uuid not null,
      user_id uuid not null,
      contact_id uuid not null,
      last_message_id uuid not null,
      read_sequence bigint not null default 0,
      contact_read_sequence bigint not null default 0,
      primary key (org_id, user_id, id),
      foreign key (org_id, user_id) references users (org_id, id),
      foreign key (org_id, contact_id) references users (org_id, id),
      foreign key (org_id, last_message_id) references messages
    );
    call isolate_tenant_table('conversations');
    call track_sync_changes('conversations', 'conversation', $$'user::' || user_id$$);

    -- The open sockets of every server process. The rows of a process that crashed expire.
    create table socket_leases (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null,
      user_id uuid not null,
      expires_at timestamptz not null,
      foreign key (org_id, user_id) references users (org_id, id) on delete cascade
    );
    create index socket_leases_user on socket_leases (org_id, user_id);
    call isolate_tenant_table('socket_leases');

    create table repair_requests (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      truck_id uuid not null,
      mechanic_id uuid,
      description text not null,
      status text not null default 'open' check (status in ('open', 'accepted', 'done')),
      invoice_amount numeric(9, 2) check (invoice_amount >= 0),
      created_at timestamptz not null,
      completed_at timestamptz,
      primary key (org_id, id),
      check ((status = 'done') = (completed_at is not null)),
      check (status = 'done' or invoice_amount is null),
      foreign key (org_id, truck_id) references trucks,
      foreign key (org_id, mechanic_id) references users (org_id, id)
    );
    create index repair_requests_truck on repair_requests (org_id, truck_id);
    call isolate_tenant_table('repair_requests');
    call track_sync_changes('repair_requests', 'repair_request', $$'org::' || org_id, 'user::' || mechanic_id$$);

    -- A repair request's record includes its truck's unit number and plate, so phones must pull it again.
    create function touch_truck_repair_requests() returns trigger language plpgsql as $$
    begin
      update repair_requests set truck_id = truck_id where org_id = new.org_id and truck_id = new.id;
      return null;
    end $$;
    create trigger touch_repair_requests after update on trucks for each row
      when (old.unit_number <> new.unit_number or old.plate <> new.plate)
      execute function touch_truck_repair_requests();
  `.execute(database);
}
