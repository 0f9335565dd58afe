create table payment_plans (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  parts jsonb not null
);
create unique index payment_plans_name_unique on payment_plans (lower(name));

create table inspection_slots (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  starts_at timestamptz not null,
  capacity integer not null check (capacity > 0),
  constraint inspection_slots_once unique (project_id, starts_at)
);

alter table bookings
  add plan_id uuid references payment_plans on delete set null,
  add promised_possession_on date, -- the date in the agreement
  add agreement_number text,
  add inspection_slot_id uuid references inspection_slots,
  add inspected_on date,
  add handover_reason text, -- why the keys were given with dues or snags still open
  add transferred_from_id uuid unique references bookings;
create index on bookings (plan_id) where plan_id is not null;
create index on bookings (inspection_slot_id) where inspection_slot_id is not null;

-- In these two, a null tower stands for the whole project.
create table occupancy_certificates (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  tower text,
  issued_on date not null,
  number text
);
create unique index occupancy_certificates_once
  on occupancy_certificates (project_id, lower(coalesce(tower, '')));

create table possession_forecasts (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  tower text,
  expected_on date not null,
  reason text not null,
  seq bigint generated always as identity,
  announced_at timestamptz not null
);
create index on possession_forecasts (project_id, seq);
create trigger permanent before update or delete on possession_forecasts
  for each row execute function refuse_change();
