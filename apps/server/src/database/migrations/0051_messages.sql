create table conversation (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  -- An educator or an admin.
  educator_id uuid not null,
  parent_id uuid not null,
  child_id uuid not null,
  message_count integer not null default 0,
  last_message_at timestamptz(3),
  unique (org_id, id),
  unique (educator_id, parent_id, child_id),
  foreign key (org_id, educator_id) references app_user (org_id, id),
  foreign key (org_id, parent_id) references app_user (org_id, id),
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade
);
create index on conversation (educator_id, last_message_at desc, id desc);
create index on conversation (parent_id, last_message_at desc, id desc);
create index on conversation (child_id);

create table message (
  id uuid primary key,
  org_id uuid not null,
  conversation_id uuid not null,
  -- Counts from 1 in commit order, which timestamps from several server processes would not guarantee.
  sequence_number integer not null,
  sender_id uuid not null,
  text text not null check (text <> ''),
  sent_at timestamptz(3) not null,
  read_at timestamptz(3),
  unique (conversation_id, sequence_number),
  foreign key (org_id, conversation_id) references conversation (org_id, id) on delete cascade,
  foreign key (org_id, sender_id) references app_user (org_id, id)
);
create index on message (conversation_id, sender_id) where read_at is null;
