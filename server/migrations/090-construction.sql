create table milestone_date_changes (
  id bigint generated always as identity primary key,
  milestone_id uuid not null references milestones on delete cascade,
  from_date date not null,
  to_date date not null,
  reason text not null,
  changed_at timestamptz not null,
  check (from_date <> to_date)
);
create index on milestone_date_changes (milestone_id, id);

-- How far each person has read a milestone's feed.
create table milestone_visits (
  user_id uuid not null references users,
  milestone_id uuid not null references milestones on delete cascade,
  seen_until timestamptz not null,
  primary key (user_id, milestone_id)
);

-- One raising of demands, for a milestone or a step.
create table demand_runs (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  tower text, -- null for every tower
  milestone_id uuid references milestones,
  step text check (step in ('agreement', 'possession')),
  title text not null,
  due_date date not null,
  raised_at timestamptz not null,
  check ((milestone_id is null) <> (step is null))
);
create index on demand_runs (milestone_id);

-- One booking's letter. `contents` is everything that it prints.
create table demands (
  id uuid primary key,
  serial bigint generated always as identity,
  run_id uuid not null references demand_runs,
  booking_id uuid not null references bookings,
  due_ids uuid[] not null,
  amount bigint not null,
  contents jsonb not null,
  file_id uuid not null references files,
  document_id uuid not null
);
create index on demands (run_id);
create index on demands (booking_id);
create trigger permanent before update or delete on demands
  for each row execute function refuse_change();

create index dues_not_demanded on dues (milestone_id, booking_id) where due_date is null;
