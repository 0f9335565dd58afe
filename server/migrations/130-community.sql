create table notices (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  category text not null check (category in ('notice', 'guideline', 'alert')),
  title text not null,
  body text not null,
  posted_at timestamptz not null
);
create index on notices (project_id, posted_at desc, id desc);

create table notice_reads (
  user_id uuid not null references users,
  notice_id uuid not null references notices on delete cascade,
  primary key (user_id, notice_id)
);
create index on notice_reads (notice_id);

create table visitors (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  project_id uuid not null references projects,
  name text not null,
  phone text not null,
  purpose text not null,
  photo_url text,
  pass_code text,
  window_start timestamptz,
  window_end timestamptz,
  status text not null
    check (status in ('waiting', 'approved', 'denied', 'expired', 'checkedIn', 'checkedOut')),
  -- When an unanswered entry or an unused pass expires.
  expires_at timestamptz,
  created_by uuid not null references users,
  created_at timestamptz not null,
  decided_by uuid references users,
  decided_at timestamptz,
  checked_in_at timestamptz,
  checked_out_at timestamptz
);
create index on visitors (booking_id, created_at desc, id desc);
create index on visitors (project_id, coalesce(checked_in_at, created_at));
create index on visitors (created_at);
create index on visitors (booking_id) where expires_at is not null;
create index on visitors (project_id) where status = 'checkedIn';
create unique index visitors_open_pass on visitors (project_id, pass_code)
  where status = 'approved' and pass_code is not null;

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  project_id uuid not null references projects,
  plate text not null,
  type text not null check (type in ('car', 'twoWheeler')),
  make text not null,
  colour text not null,
  created_by uuid not null references users,
  -- Set when its booking has ended and someone else registers the plate.
  retired_at timestamptz
);
create index on vehicles (booking_id);
create unique index vehicles_plate_unique on vehicles (project_id, plate) where retired_at is null;

create table offers (
  id uuid primary key default gen_random_uuid(),
  project_id uuid references projects, -- the project on offer
  title text not null,
  body text not null,
  valid_until date not null
);

-- Interest in an offer, or in a project that is being launched.
create table interests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  offer_id uuid references offers on delete cascade,
  project_id uuid references projects on delete cascade,
  created_at timestamptz not null,
  check ((offer_id is null) <> (project_id is null)),
  unique (user_id, offer_id),
  unique (user_id, project_id)
);
create index on interests (offer_id);

create table referrals (
  id uuid primary key default gen_random_uuid(),
  referrer_id uuid not null references users,
  name text not null,
  phone text, -- null once that person's data is erased
  project_id uuid not null references projects,
  status text not null check (status in ('submitted', 'contacted', 'siteVisit', 'booked', 'rejected')),
  created_at timestamptz not null
);
create index on referrals (referrer_id);
create index on referrals (status, created_at desc);
create unique index referrals_active_phone on referrals (phone) where status <> 'rejected';

create table events (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  title text not null,
  details text,
  kind text not null check (kind in ('event', 'contest')),
  start_at timestamptz not null,
  end_at timestamptz not null,
  capacity integer,
  check (end_at > start_at)
);
create index on events (project_id, start_at desc, id desc);

create table registrations (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events,
  user_id uuid not null references users,
  is_winner boolean not null default false,
  created_at timestamptz not null,
  unique (event_id, user_id)
);
create index on registrations (event_id) where is_winner;

create table contest_entries (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events,
  user_id uuid not null references users,
  photo_url text not null,
  at timestamptz not null,
  constraint contest_entries_one_each unique (event_id, user_id)
);

create table reward_entries (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  points integer not null check (points <> 0),
  reason text not null,
  referral_id uuid unique references referrals on delete cascade,
  event_id uuid references events,
  at timestamptz not null,
  unique (user_id, event_id)
);
create index on users (guard_project_id) where guard_project_id is not null;
