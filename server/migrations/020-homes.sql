create table projects (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  city text not null,
  address text,
  status text not null check (status in ('launch', 'underConstruction', 'complete')),
  overall_percent integer not null default 0 check (overall_percent between 0 and 100),
  rera_number text,
  receipt_prefix text not null constraint projects_prefix_unique unique,
  -- {accountName, bankName, accountNumber, ifsc, upiId}
  bank_account jsonb
);
create unique index projects_name_unique on projects (lower(name));

-- A-201 comes before A-1204.
create collation by_number (provider = icu, locale = '@colNumeric=yes');

create table units (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  tower text not null,
  number text not null,
  floor integer,
  layout text,
  carpet_area_sqft integer,
  parking text,
  unique (id, project_id)
);
create unique index units_number_unique on units (project_id, lower(tower), lower(number));

-- Everyone who signs in by phone: customers, and guards (who have a guard_project_id).
create table users (
  id uuid primary key default gen_random_uuid(),
  phone text constraint users_phone_unique unique,
  name text not null,
  email text,
  notify_prefs jsonb not null default '{}',
  guard_project_id uuid references projects,
  deletion_requested_at timestamptz,
  erased_at timestamptz,
  disabled_at timestamptz,
  check (phone is not null or erased_at is not null)
);

create table bookings (
  id uuid primary key default gen_random_uuid(),
  unit_id uuid not null,
  project_id uuid not null,
  price bigint not null check (price >= 0), -- before GST
  gst_rate integer not null check (gst_rate between 0 and 2800), -- basis points
  booked_on date not null,
  agreement_registered_on date,
  possession_offered_on date,
  handover_date date,
  ended_at timestamptz,
  end_reason text,
  foreign key (unit_id, project_id) references units (id, project_id)
);
create unique index bookings_one_per_unit on bookings (unit_id) where ended_at is null;
create index on bookings (project_id);

create table members (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  user_id uuid not null references users,
  relation text not null check (relation in ('owner', 'occupant')),
  seq bigint generated always as identity,
  constraint members_once unique (booking_id, user_id)
);
create index on members (user_id);

-- Who has access right now. Every access check and audience reads this view.
create view memberships as
select m.user_id, m.relation, m.booking_id, b.unit_id, b.project_id, u.tower, u.number,
  b.price, b.gst_rate, b.handover_date,
  case when b.handover_date is null then 'buyer' else 'resident' end as role
from members m
join bookings b on b.id = m.booking_id and b.ended_at is null
join units u on u.id = b.unit_id;

create table files (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  mime text not null,
  -- The key in the file store. Null while the file is only promised, by its recipe.
  key text,
  recipe jsonb,
  thumbnail_key text,
  size integer,
  width integer,
  height integer,
  audience text not null check (audience in
    ('uploader', 'staff', 'owners', 'members', 'gate', 'projectOwners', 'project', 'customers')),
  booking_id uuid references bookings,
  project_id uuid references projects,
  tower text,
  uploaded_by uuid,
  created_at timestamptz not null,
  check (key is not null or recipe is not null)
);
create index on files (created_at) where audience = 'uploader';

create table milestones (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  tower text, -- null for the whole project
  title text not null,
  "order" integer not null,
  planned_date date not null,
  actual_date date,
  status text not null check (status in ('pending', 'inProgress', 'done')),
  check ((status = 'done') = (actual_date is not null))
);
create index on milestones (project_id, "order");

create table progress_updates (
  id uuid primary key default gen_random_uuid(),
  milestone_id uuid not null references milestones,
  caption text not null,
  photo_urls text[] not null,
  posted_at timestamptz not null
);
create index on progress_updates (milestone_id, posted_at desc, id desc);
