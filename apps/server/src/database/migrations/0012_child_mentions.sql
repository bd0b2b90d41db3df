-- A child's name as it was when a published text contained it. A later move, rename or deletion leaves the row.
create table child_mention (
  org_id uuid not null,
  doc_id uuid not null,
  -- Null for the document's own text.
  comment_id uuid,
  child_id uuid,
  first_name text not null,
  last_name text not null,
  preferred_name text,
  ambiguous_names text[] not null,
  foreign key (org_id, doc_id) references document (org_id, id) on delete cascade,
  foreign key (doc_id, comment_id) references comment (doc_id, id) on delete cascade,
  foreign key (org_id, child_id) references child (org_id, id) on delete set null (child_id)
);
create index on child_mention (doc_id, comment_id);
create index on child_mention (child_id);
