create table notice (
  id uuid primary key,
  org_id uuid not null references organisation on delete cascade,
  author_id uuid not null,
  scope text not null check (scope in ('org', 'service', 'room')),
  scope_id uuid not null,
  -- These exist for their foreign keys.
  service_id uuid generated always as (case when scope = 'service' then scope_id end) stored,
  room_id uuid generated always as (case when scope = 'room' then scope_id end) stored,
  title text not null,
  body text not null,
  is_important boolean not null,
  read_count integer not null default 0 check (read_count >= 0),
  created_at timestamptz(3) not null,
  edited_at timestamptz(3),
  withdrawn_at timestamptz(3),
  check (scope <> 'org' or scope_id = org_id),
  unique (org_id, id),
  foreign key (org_id, author_id) references app_user (org_id, id),
  foreign key (org_id, service_id) references service (org_id, id) on delete cascade,
  foreign key (org_id, room_id) references room (org_id, id) on delete cascade
);
create index on notice (scope_id, created_at, id);
create index on notice (org_id, created_at, id);
create index on notice (org_id, left(lower(title), 100), id);

create table notice_read (
  org_id uuid not null,
  notice_id uuid not null,
  user_id uuid not null,
  read_at timestamptz(3) not null,
  primary key (notice_id, user_id),
  foreign key (org_id, notice_id) references notice (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references app_user (org_id, id) on delete cascade
);
create index on notice_read (user_id);
