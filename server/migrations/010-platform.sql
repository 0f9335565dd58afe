create table settings (
  key text primary key,
  value jsonb not null
);

create table throttles (
  key text primary key,
  used integer not null,
  resets_at timestamptz not null
);

create table staff (
  id uuid primary key default gen_random_uuid(),
  email text not null constraint staff_email_unique unique,
  name text not null,
  role text not null check (role in ('admin', 'accounts', 'projects', 'facility')),
  password_hash text not null,
  disabled_at timestamptz
);

create table staff_sessions (
  token_hash text primary key,
  staff_id uuid not null references staff,
  csrf_token text not null,
  expires_at timestamptz not null
);

create table audit_entries (
  id bigint generated always as identity primary key,
  staff_id uuid not null references staff,
  action text not null,
  record_id text,
  details jsonb not null,
  at timestamptz not null
);
create index on audit_entries (record_id);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is not allowed: its rows are permanent', tg_op, tg_table_name;
end $$;

create trigger permanent before update or delete on audit_entries
  for each row execute function refuse_change();
