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
