create table documents (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid references bookings, -- null for every owner in the project, or in its tower
  project_id uuid not null references projects,
  tower text,
  paper text not null check (paper in ('bookingForm', 'allotmentLetter', 'agreement',
    'demandLetter', 'architectCertificate', 'occupancyCertificate', 'possessionLetter',
    'handoverRecord', 'other')),
  title text not null,
  file_id uuid not null references files,
  due_id uuid references dues on delete set null,
  milestone_id uuid references milestones on delete set null,
  uploaded_at timestamptz not null,
  uploaded_by uuid references staff, -- null when the portal made it
  withdrawn_at timestamptz,
  withdrawal_reason text,
  check (booking_id is null or tower is null)
);
create index on documents (booking_id, paper);
create index on documents (project_id, paper) where booking_id is null;
create index on documents (file_id);
create index on documents (due_id) where due_id is not null;
create index on documents (milestone_id) where milestone_id is not null;
create index on documents (uploaded_at);

-- The files that a document had before it was replaced.
create table document_versions (
  file_id uuid primary key references files,
  document_id uuid not null references documents on delete cascade,
  uploaded_at timestamptz not null,
  replaced_at timestamptz not null
);
create index on document_versions (document_id);

-- What each booking's owners see now: its own documents and the shared ones, less the withdrawn.
create view booking_documents as
select d.booking_id, d.id, d.paper, d.title, d.file_id, d.due_id, d.milestone_id, d.uploaded_at
from documents d
where d.booking_id is not null and d.withdrawn_at is null
union all
select b.id, d.id, d.paper, d.title, d.file_id, d.due_id, d.milestone_id, d.uploaded_at
from bookings b
join units u on u.id = b.unit_id
join documents d on d.project_id = b.project_id and (d.tower is null or d.tower = u.tower)
where d.booking_id is null and d.withdrawn_at is null;

-- The first time that an owner opened each paper.
create table file_openings (
  file_id uuid not null references files on delete cascade,
  user_id uuid not null references users,
  opened_at timestamptz not null,
  primary key (file_id, user_id)
);

create view document_openings as
select d.id as document_id, o.user_id, o.opened_at
from documents d
join file_openings o on o.file_id = d.file_id;
