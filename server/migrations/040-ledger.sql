-- Instalments and maintenance bills.
create table dues (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  kind text not null check (kind in ('instalment', 'bill')),
  label text not null,
  amount bigint not null check (amount > 0),
  due_date date, -- null until a tied instalment is demanded
  milestone_id uuid references milestones,
  step text check (step in ('agreement', 'possession')),
  period text,
  late_fee bigint not null default 0 check (late_fee >= 0),
  -- Totals of the allocations. Only the ledger writes them.
  paid_amount bigint not null default 0,
  paid_on_time bigint not null default 0,
  seq bigint generated always as identity,
  created_at timestamptz not null,
  constraint dues_never_overpaid check (paid_amount between 0 and amount + late_fee),
  check (due_date is not null or milestone_id is not null or step is not null),
  check ((kind = 'bill') = (period is not null)),
  check (kind = 'bill' or late_fee = 0)
);
create index on dues (booking_id, kind, seq);
create index on dues (milestone_id) where milestone_id is not null;
create unique index dues_one_bill_per_period on dues (booking_id, period) where kind = 'bill';

create table payments (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  target_type text not null check (target_type in ('instalment', 'bill')),
  target_id uuid references dues,
  amount bigint not null check (amount > 0),
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  reference text not null unique, -- ours, for the transfer's remarks
  method text,
  provider_ref text,
  bank_reference text,
  payer_name text,
  received_on date,
  failure text check (failure in ('declined', 'withdrawn', 'rejected')),
  failure_reason text,
  checkout_url text,
  created_by uuid references users,
  idempotency_key text,
  request_fingerprint text,
  created_at timestamptz not null,
  settled_at timestamptz,
  reversed_at timestamptz,
  check ((status = 'succeeded') = (settled_at is not null)),
  check (status <> 'succeeded' or (received_on is not null and method is not null))
);
create index on payments (booking_id, target_type);
create index on payments (target_id);
create index on payments (created_at);
create unique index payments_one_pending on payments (target_id) where status = 'pending';
create unique index payments_key_once on payments (created_by, idempotency_key)
  where idempotency_key is not null;
-- One bank credit is used once. Cheque numbers repeat between banks, so they are left out.
create unique index payments_bank_credit_once on payments (upper(bank_reference))
  where status = 'succeeded' and reversed_at is null and method in ('upi', 'transfer', 'lender');

create table allocations (
  id bigint generated always as identity primary key,
  booking_id uuid not null references bookings,
  payment_id uuid not null references payments,
  due_id uuid not null references dues,
  amount bigint not null check (amount <> 0), -- negative when money is released
  at timestamptz not null
);
create index on allocations (booking_id);
create index on allocations (due_id);

create table counters (
  project_id uuid not null references projects,
  series text not null,
  financial_year text not null,
  last integer not null,
  primary key (project_id, series, financial_year)
);

create table receipts (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null unique references payments,
  booking_id uuid not null references bookings,
  project_id uuid not null references projects,
  number text not null,
  financial_year text not null,
  serial integer, -- null for a receipt issued before the portal
  contents jsonb not null,
  file_id uuid not null references files,
  check_token text not null unique,
  issued_at timestamptz not null,
  -- With the payment, so that a search by number reads only the index.
  constraint receipts_number_unique unique (project_id, number) include (payment_id),
  unique (project_id, financial_year, serial)
);
create index on receipts (booking_id, issued_at);
create index on receipts (issued_at);

create table reversals (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null unique references payments,
  number text not null,
  reason text not null,
  created_at timestamptz not null
);

create table refunds (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  kind text not null check (kind in ('instalment', 'bill')),
  number text not null,
  amount bigint not null check (amount > 0),
  reason text not null,
  bank_reference text,
  paid_on date not null,
  created_at timestamptz not null
);
create index on refunds (booking_id);

create table gateway_events (
  id text primary key,
  received_at timestamptz not null
);

create trigger permanent before update or delete on allocations
  for each row execute function refuse_change();
create trigger permanent before update or delete on receipts
  for each row execute function refuse_change();
create trigger permanent before update or delete on reversals
  for each row execute function refuse_change();
create trigger permanent before update or delete on refunds
  for each row execute function refuse_change();
create trigger permanent before delete on payments
  for each row execute function refuse_change();
create trigger settled_is_final before update of status, amount, booking_id, received_on on payments
  for each row when (old.status = 'succeeded') execute function refuse_change();
