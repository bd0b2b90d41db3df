create table follow_up (
  id uuid primary key,
  org_id uuid not null,
  room_id uuid not null,
  source_doc_id uuid not null,
  planned_on date not null,
  title text not null,
  notes text not null,
  -- The text without children's names as of the last save, so that a later rename or move reveals none.
  redacted_title text not null,
  redacted_notes text not null,
  created_at timestamptz(3) not null,
  unique (org_id, id),
  foreign key (org_id, room_id) references room (org_id, id) on delete cascade,
  foreign key (org_id, source_doc_id) references document (org_id, id) on delete cascade
);
create index on follow_up (room_id, planned_on);
create index on follow_up (source_doc_id);

create table follow_up_child (
  org_id uuid not null,
  follow_up_id uuid not null,
  child_id uuid not null,
  primary key (follow_up_id, child_id),
  foreign key (org_id, follow_up_id) references follow_up (org_id, id) on delete cascade,
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade
);
create index on follow_up_child (child_id);

create table follow_up_outcome (
  org_id uuid not null,
  follow_up_id uuid not null,
  outcome_id uuid not null,
  primary key (follow_up_id, outcome_id),
  foreign key (org_id, follow_up_id) references follow_up (org_id, id) on delete cascade,
  foreign key (org_id, outcome_id) references outcome (org_id, id) on delete cascade
);
create index on follow_up_outcome (outcome_id);

-- Several per follow-up, because two educators can each document it while offline.
create table follow_up_document (
  org_id uuid not null,
  doc_id uuid primary key,
  follow_up_id uuid not null,
  foreign key (org_id, follow_up_id) references follow_up (org_id, id) on delete cascade,
  foreign key (org_id, doc_id) references document (org_id, id) on delete cascade
);
create index on follow_up_document (follow_up_id);
