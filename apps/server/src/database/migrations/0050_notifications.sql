create table notification (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  key text not null,
  kind text not null,
  -- Not a foreign key: a notification whose target is deleted or no longer permitted is filtered out on read.
  target_type text not null,
  target_id uuid not null,
  sender_id uuid,
  created_at timestamptz(3) not null,
  read_at timestamptz(3),
  pushed_at timestamptz(3),
  emailed_at timestamptz(3),
  unique (user_id, key),
  foreign key (org_id, user_id) references app_user (org_id, id) on delete cascade,
  foreign key (org_id, sender_id) references app_user (org_id, id) on delete set null (sender_id)
);
create index on notification (user_id, created_at desc, id desc);
create index on notification (user_id) where read_at is null;
create index on notification (target_id, user_id);

create table notification_setting (
  org_id uuid not null,
  user_id uuid primary key,
  muted_kinds text[] not null,
  quiet_hours jsonb,
  foreign key (org_id, user_id) references app_user (org_id, id) on delete cascade
);

-- Several sessions hold the same token on a shared tablet.
create table push_token (
  org_id uuid not null,
  session_id uuid primary key,
  token text not null,
  registered_at timestamptz(3) not null,
  foreign key (org_id, session_id) references session (org_id, id) on delete cascade
);
create index on push_token (token);
