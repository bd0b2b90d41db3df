-- Every tenant table has org_id, and every reference between tenant tables includes it,
-- so that a row cannot refer to another organisation's row.
-- Timestamps have millisecond precision, so that a JavaScript Date in a cursor equals the stored value.

create extension if not exists unaccent;

create table organisation (
  id uuid primary key,
  name text not null,
  allow_self_publish boolean not null default true,
  subscription_status text not null check (subscription_status in ('trialing', 'active', 'past_due', 'canceled')),
  subscription_renews_at timestamptz(3) not null,
  subscription_lapsed_at timestamptz(3),
  created_at timestamptz(3) not null
);

create table account (
  id uuid primary key,
  email text not null unique check (email = lower(email)),
  -- Null until the first invite is accepted.
  password_hash text
);

create table app_user (
  id uuid primary key,
  org_id uuid not null references organisation on delete cascade,
  account_id uuid not null references account,
  role text not null check (role in ('admin', 'educator', 'parent')),
  name text not null,
  phone text not null default '',
  archived boolean not null default false,
  -- Null while the invite is open.
  joined_at timestamptz(3),
  unique (org_id, id),
  unique (account_id, org_id, role)
);

create table session (
  id uuid primary key,
  org_id uuid not null,
  user_id uuid not null,
  device_id uuid not null,
  device_name text not null,
  refresh_token_hash text not null unique,
  previous_refresh_token_hash text unique,
  created_at timestamptz(3) not null,
  refreshed_at timestamptz(3) not null,
  unique (user_id, device_id),
  unique (org_id, id),
  foreign key (org_id, user_id) references app_user (org_id, id) on delete cascade
);

create table mutation (
  org_id uuid not null,
  user_id uuid not null,
  id uuid not null,
  response jsonb,
  created_at timestamptz(3) not null,
  primary key (user_id, id),
  foreign key (org_id, user_id) references app_user (org_id, id) on delete cascade
);

create table audit_event (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisation on delete cascade,
  actor_id uuid not null,
  action text not null,
  target_id uuid not null,
  details jsonb not null,
  created_at timestamptz(3) not null,
  foreign key (org_id, actor_id) references app_user (org_id, id)
);
create index on audit_event (org_id, created_at desc, id desc);
