-- One small JPEG per child or person. It is stored here so that it is deleted together with its subject.
create table profile_photo (
  id uuid primary key,
  org_id uuid not null,
  child_id uuid unique,
  user_id uuid unique,
  jpeg bytea not null,
  check (num_nonnulls(child_id, user_id) = 1),
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references app_user (org_id, id) on delete cascade
);

create index on child (org_id, last_name, id);
create index on child (org_id, birth_date, id);
