alter table payments
  -- A claim is a pending payment that its payer says has left their bank.
  add column claimed_at timestamptz,
  add column proof_file_id uuid references files,
  -- What the payer set out to pay, when the bank credited something else.
  add column asked_amount bigint,
  -- When to ask the gateway next about the open checkout.
  add column chase_at timestamptz,
  add constraint payments_claim_is_whole check (
    claimed_at is null or status <> 'pending' or (bank_reference is not null and received_on is not null));
create index on payments (created_at) where status = 'pending';
create index on payments (upper(bank_reference)) where bank_reference is not null;
create index on payments (chase_at) where chase_at is not null;
create index on payments (proof_file_id) where proof_file_id is not null;
create unique index payments_checkout_once on payments (provider_ref)
  where status = 'succeeded' and method = 'gateway';

create table tds_proofs (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  instalment_id uuid not null references dues,
  amount bigint not null check (amount > 0),
  acknowledgement text not null,
  paid_on date not null,
  file_id uuid not null references files,
  status text not null check (status in ('submitted', 'accepted', 'rejected')),
  reason text,
  payment_id uuid unique references payments,
  payer_name text not null,
  created_at timestamptz not null,
  check ((status = 'accepted') = (payment_id is not null)),
  check ((status = 'rejected') = (reason is not null))
);
create index on tds_proofs (booking_id);
create index on tds_proofs (instalment_id);
create index on tds_proofs (created_at) where status = 'submitted';
