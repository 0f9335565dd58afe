create table failed_calls (
  id uuid primary key default gen_random_uuid(),
  channel text not null check (channel in ('sms', 'push', 'gateway')),
  reason text not null,
  count integer not null,
  first_at timestamptz not null,
  last_at timestamptz not null,
  dismissed_at timestamptz
);
create unique index failed_calls_open on failed_calls (channel, reason) where dismissed_at is null;

-- socket.io passes events that are too large for NOTIFY between processes through this table.
create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea
);

alter table staff
  add password_expires_at timestamptz, -- set while the password is a one-time one
  add authenticator_salt text,
  add authenticator_step bigint, -- of the last code accepted; null until one has been
  add last_signed_in_at timestamptz;
create index on staff_sessions (staff_id);
create index on audit_entries (at);
create index on audit_entries (staff_id, at);

-- A code that an admin issues by hand stands beside the one sent by SMS.
alter table sign_in_codes
  add by_hand boolean not null default false,
  drop constraint sign_in_codes_pkey,
  add primary key (phone, by_hand);
