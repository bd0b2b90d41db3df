-- Separate from document, so that a like does not rewrite the GIN index.
create table document_search (
  org_id uuid not null,
  doc_id uuid primary key,
  staff_vector tsvector not null,
  -- Has no index: a parent's search reads one child's range of document_child.
  family_vector tsvector not null,
  foreign key (org_id, doc_id) references document (org_id, id) on delete cascade
);
create index on document_search using gin (staff_vector);

create index on document (org_id, occurred_on, created_at, id);
create index on document (room_id, occurred_on, created_at, id);
create index on document (author_id, occurred_on, created_at, id);
create index on document (org_id, status, occurred_on, created_at, id) where status <> 'published';
create index on document (org_id, left(lower(title), 100), id);
create index on document (room_id, left(lower(title), 100), id);
create index on document (org_id, type, occurred_on, created_at, id);
