create table tickets (
  id uuid primary key default gen_random_uuid(),
  number integer generated always as identity (start with 1001), -- to quote on the phone
  booking_id uuid not null references bookings,
  created_by uuid not null references users,
  kind text not null check (kind in ('paymentQuery', 'complaint', 'feedback', 'facility')),
  category text not null,
  -- Which staff answer it.
  desk text not null generated always as (
    case when kind = 'paymentQuery' then 'queries' when category = 'snag' then 'snags' else 'requests' end
  ) stored,
  subject text not null,
  description text not null,
  photo_urls text[] not null default '{}',
  related_instalment_id uuid references dues on delete set null,
  status text not null check (status in ('open', 'inProgress', 'resolved', 'closed', 'reopened')),
  resolved_at timestamptz,
  waiting_since timestamptz, -- null once staff have responded to the customer's last word
  send_key text,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (created_by, send_key),
  check (status <> 'resolved' or resolved_at is not null)
);
create index on tickets (booking_id, updated_at desc, id desc);
create index on tickets (updated_at);
create index on tickets (desk, waiting_since) where waiting_since is not null;
create index on tickets (resolved_at) where status = 'resolved';
create index on tickets (related_instalment_id) where related_instalment_id is not null;

-- A ticket's thread: each entry is a message or a change of status. With no author, time made it.
create table ticket_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  ticket_id uuid not null references tickets on delete cascade,
  user_id uuid references users,
  staff_id uuid references staff,
  body text,
  status text,
  send_key text,
  at timestamptz not null,
  check ((body is null) <> (status is null))
);
create index on ticket_entries (ticket_id, seq);
create index on ticket_entries (user_id) where user_id is not null;

-- A changed due date earns its reminders again.
create table reminders (
  due_id uuid not null references dues on delete cascade,
  due_date date not null,
  stage text not null,
  primary key (due_id, due_date, stage)
);

create index on notifications (user_id) where read_at is null;
create index on notifications (created_at);

alter table sessions add column push_platform text;
create index on sessions (push_token) where push_token is not null;

-- What the app calls them. Receipts and letters use `name`, which only staff change.
alter table users add column preferred_name text;
create index on users (deletion_requested_at) where deletion_requested_at is not null;
