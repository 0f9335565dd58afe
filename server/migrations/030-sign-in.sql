create table sign_in_codes (
  phone text primary key,
  code_hash text not null,
  tries integer not null default 0,
  sent_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  push_token text,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table refresh_tokens (
  token_hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  used_at timestamptz
);
create index on refresh_tokens (session_id);

create table enquiries (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  phone text not null,
  email text,
  message text not null,
  created_at timestamptz not null,
  handled_at timestamptz
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  booking_id uuid references bookings,
  owners_only boolean not null default false,
  category text not null,
  title text not null,
  body text not null,
  link jsonb not null,
  once_key text,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, created_at desc, id desc);
create unique index notifications_once on notifications (user_id, once_key) where once_key is not null;
