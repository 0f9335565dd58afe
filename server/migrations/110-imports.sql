create table imports (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('bookings', 'payments', 'bills', 'statement')),
  project_id uuid not null references projects,
  file_name text not null,
  staff_id uuid not null references staff,
  added integer not null,
  already_there integer not null,
  imported_at timestamptz not null
);
create index on imports (imported_at);

-- Money that a bank statement shows arriving.
create table bank_credits (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  received_on date not null,
  amount bigint not null check (amount > 0),
  reference text,
  narration text not null,
  balance bigint,
  -- Every word that could be the bank's reference or ours, in capitals.
  clues text[] not null,
  status text not null check (status in ('sure', 'unmatched', 'receipted', 'linked', 'dismissed')),
  -- What matching last concluded: why, and about which payment.
  finding text,
  likely_payment_id uuid references payments,
  payment_id uuid constraint bank_credits_payment_once unique references payments,
  -- Staff took back what was done with it, so matching only suggests from then on.
  was_reopened boolean not null default false,
  unlinked_payment_id uuid references payments,
  dismissal_reason text,
  check ((status in ('receipted', 'linked')) = (payment_id is not null)),
  check ((status = 'dismissed') = (dismissal_reason is not null))
);
create index on bank_credits (received_on);
create index on bank_credits (status, received_on);
create index on bank_credits (likely_payment_id) where likely_payment_id is not null;
create index payments_reversed on payments (id) where reversed_at is not null;
