-- The progress of a streamed export. The ZIP itself is never stored.
create table organisation_export (
  id uuid primary key,
  org_id uuid not null references organisation on delete cascade,
  status text not null default 'waiting' check (status in ('waiting', 'running', 'done', 'interrupted')),
  completed_count integer not null default 0,
  total_count integer not null default 0
);
