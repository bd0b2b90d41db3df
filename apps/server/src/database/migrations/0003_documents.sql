create table framework (
  id uuid primary key,
  org_id uuid not null references organisation on delete cascade,
  code text not null,
  name text not null,
  attribution text not null default '',
  sort_index integer not null,
  archived boolean not null default false,
  unique (org_id, id),
  unique (org_id, code)
);

create table outcome (
  id uuid primary key,
  org_id uuid not null,
  framework_id uuid not null,
  parent_outcome_id uuid,
  code text not null,
  title text not null,
  sort_index integer not null,
  archived boolean not null default false,
  unique (org_id, id),
  unique (framework_id, code),
  foreign key (org_id, framework_id) references framework (org_id, id) on delete cascade,
  foreign key (org_id, parent_outcome_id) references outcome (org_id, id)
);

create table template (
  id uuid primary key,
  org_id uuid not null references organisation on delete cascade,
  name text not null,
  doc_type text not null check (doc_type in ('learning_story', 'observation', 'daily_update', 'reflection')),
  body_skeleton jsonb not null,
  archived boolean not null default false,
  unique (org_id, id)
);

create table document (
  id uuid primary key,
  org_id uuid not null references organisation on delete cascade,
  room_id uuid,
  author_id uuid not null,
  template_id uuid,
  type text not null check (type in ('learning_story', 'observation', 'daily_update', 'reflection')),
  status text not null check (status in ('draft', 'submitted', 'published', 'archived')),
  title text not null,
  body jsonb not null,
  staff_only boolean not null default false,
  staff_notes text not null default '',
  -- Phrases that the author exempted from name redaction.
  exempt_phrases text[] not null default '{}',
  -- The admin's note when a submitted document was returned.
  return_note text,
  occurred_on date not null,
  version integer not null check (version > 0),
  like_count integer not null default 0 check (like_count >= 0),
  comment_count integer not null default 0 check (comment_count >= 0),
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  published_at timestamptz(3),
  check (status <> 'published' or published_at is not null),
  unique (org_id, id),
  foreign key (org_id, room_id) references room (org_id, id),
  foreign key (org_id, author_id) references app_user (org_id, id),
  foreign key (org_id, template_id) references template (org_id, id)
);

create table document_child (
  org_id uuid not null,
  doc_id uuid not null,
  child_id uuid not null,
  -- A copy of document.published_at, so that a timeline page is one index range per child.
  published_at timestamptz(3),
  primary key (doc_id, child_id),
  foreign key (org_id, doc_id) references document (org_id, id) on delete cascade,
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade
);
create index on document_child (child_id, published_at desc, doc_id desc);

create table document_outcome (
  org_id uuid not null,
  doc_id uuid not null,
  outcome_id uuid not null,
  primary key (doc_id, outcome_id),
  foreign key (org_id, doc_id) references document (org_id, id) on delete cascade,
  foreign key (org_id, outcome_id) references outcome (org_id, id)
);
create index on document_outcome (outcome_id);

create table document_link (
  org_id uuid not null,
  doc_id uuid not null,
  linked_user_id uuid,
  linked_room_id uuid,
  check (num_nonnulls(linked_user_id, linked_room_id) = 1),
  unique nulls not distinct (doc_id, linked_user_id, linked_room_id),
  foreign key (org_id, doc_id) references document (org_id, id) on delete cascade,
  foreign key (org_id, linked_user_id) references app_user (org_id, id) on delete cascade,
  foreign key (org_id, linked_room_id) references room (org_id, id) on delete cascade
);

create table media (
  id uuid primary key,
  org_id uuid not null,
  doc_id uuid not null,
  kind text not null check (kind in ('photo', 'video', 'file')),
  caption text not null default '',
  file_name text,
  shows_children boolean not null default true,
  has_automatic_tags boolean not null default false,
  sort_index integer not null,
  upload_state text not null default 'queued' check (upload_state in ('queued', 'uploading', 'done', 'failed')),
  storage_key text,
  width integer not null default 0,
  height integer not null default 0,
  bytes integer not null default 0,
  thumbhash text,
  check ((upload_state = 'done') = (storage_key is not null)),
  unique (org_id, id),
  foreign key (org_id, doc_id) references document (org_id, id) on delete cascade
);
create index on media (doc_id, sort_index);

create table media_child (
  org_id uuid not null,
  media_id uuid not null,
  child_id uuid not null,
  primary key (media_id, child_id),
  foreign key (org_id, media_id) references media (org_id, id) on delete cascade,
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade
);
create index on media_child (child_id);
