create table comment (
  id uuid primary key,
  org_id uuid not null,
  doc_id uuid not null,
  author_id uuid not null,
  parent_comment_id uuid,
  -- The one parent who may read the comment besides staff. Null when every family of the document may.
  family_user_id uuid,
  text text not null,
  deleted boolean not null default false,
  created_at timestamptz(3) not null,
  check (deleted = (text = '')),
  unique (doc_id, id),
  foreign key (org_id, doc_id) references document (org_id, id) on delete cascade,
  foreign key (org_id, author_id) references app_user (org_id, id),
  foreign key (org_id, family_user_id) references app_user (org_id, id),
  foreign key (doc_id, parent_comment_id) references comment (doc_id, id) on delete cascade
);
create index on comment (doc_id, created_at, id);

create table document_like (
  org_id uuid not null,
  doc_id uuid not null,
  user_id uuid not null,
  created_at timestamptz(3) not null,
  primary key (doc_id, user_id),
  foreign key (org_id, doc_id) references document (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references app_user (org_id, id) on delete cascade
);

create table document_read (
  org_id uuid not null,
  doc_id uuid not null,
  user_id uuid not null,
  read_at timestamptz(3) not null,
  primary key (doc_id, user_id),
  foreign key (org_id, doc_id) references document (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references app_user (org_id, id) on delete cascade
);
