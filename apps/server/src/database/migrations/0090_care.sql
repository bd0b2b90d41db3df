create table care_entry (
  org_id uuid not null,
  child_id uuid not null,
  id uuid not null,
  date date not null,
  type text not null
    check (type in ('meal', 'bottle', 'toileting', 'sunscreen', 'sleep_start', 'sleep_check', 'sleep_end')),
  occurred_at timestamptz(3) not null,
  meal text check ((meal is not null) = (type = 'meal')),
  meal_amount text check ((meal_amount is not null) = (type = 'meal')),
  volume_ml integer check ((volume_ml is not null) = (type = 'bottle')),
  toileting_result text check ((toileting_result is not null) = (type = 'toileting')),
  note text not null,
  -- note without other children's names. It is stored so that a later rename or deletion cannot reveal one.
  family_note text not null,
  recorded_by uuid not null,
  received_at timestamptz(3) not null,
  removed_by uuid,
  removed_at timestamptz(3) check ((removed_at is null) = (removed_by is null)),
  primary key (child_id, id),
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade,
  foreign key (org_id, recorded_by) references app_user (org_id, id),
  foreign key (org_id, removed_by) references app_user (org_id, id)
);
create index on care_entry (child_id, date);
