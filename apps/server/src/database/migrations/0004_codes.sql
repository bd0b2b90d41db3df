-- Keyed by address and not by account, so that an unknown address behaves like a known one.
create table email_code (
  email text primary key,
  code_hash text not null,
  attempt_count integer not null,
  expires_at timestamptz(3) not null
);

create table rate_limit (
  email text not null,
  action text not null,
  attempt_count integer not null,
  expires_at timestamptz(3) not null,
  primary key (email, action)
);

create table invite (
  org_id uuid not null,
  user_id uuid primary key,
  code_hash text not null unique,
  expires_at timestamptz(3) not null,
  foreign key (org_id, user_id) references app_user (org_id, id) on delete cascade
);
