alter table document drop constraint document_type_check;
alter table document add constraint document_type_check
  check (type in ('learning_story', 'observation', 'daily_update', 'reflection', 'parent_input'));

create table form (
  id uuid primary key,
  org_id uuid not null references organisation on delete cascade,
  author_id uuid not null,
  title text not null,
  fields jsonb not null check (jsonb_array_length(fields) between 1 and 50),
  -- Increases when fields changes, so that answers written for other questions are refused.
  fields_version integer not null default 1,
  due_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  unique (org_id, id),
  foreign key (org_id, author_id) references app_user (org_id, id)
);
create index on form (org_id, created_at, id);
create index on form (org_id, due_at, id);
create index on form (org_id, left(lower(title), 100), id);

create table form_assignment (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  form_id uuid not null,
  parent_id uuid not null,
  child_id uuid not null,
  status text not null default 'pending' check (status in ('pending', 'overdue', 'submitted')),
  answers jsonb,
  doc_id uuid unique,
  created_at timestamptz(3) not null,
  submitted_at timestamptz(3),
  -- The latest reminder of any kind.
  reminded_at timestamptz(3),
  has_advance_reminder boolean not null default false,
  has_due_reminder boolean not null default false,
  check (num_nonnulls(answers, doc_id, submitted_at) = case when status = 'submitted' then 3 else 0 end),
  unique (form_id, child_id, parent_id),
  foreign key (org_id, form_id) references form (org_id, id) on delete cascade,
  foreign key (org_id, parent_id) references app_user (org_id, id) on delete cascade,
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade,
  foreign key (org_id, doc_id) references document (org_id, id) on delete cascade
);
create index on form_assignment (parent_id);
create index on form_assignment (child_id, form_id);
