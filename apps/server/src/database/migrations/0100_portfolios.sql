create table portfolio (
  id uuid primary key,
  org_id uuid not null,
  child_id uuid not null,
  requester_id uuid not null,
  from_date date not null,
  to_date date not null check (to_date >= from_date),
  status text not null default 'running' check (status in ('running', 'done', 'failed')),
  progress_percent integer not null default 0,
  expires_at timestamptz(3) not null,
  unique (child_id, requester_id),
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade,
  foreign key (org_id, requester_id) references app_user (org_id, id) on delete cascade
);
create index on portfolio (org_id);

create table portfolio_volume (
  id uuid primary key,
  portfolio_id uuid not null references portfolio on delete cascade,
  volume_number integer not null,
  from_date date not null,
  to_date date not null,
  doc_ids uuid[] not null,
  photo_count integer not null,
  -- A hash of the stories as they were printed. A download is refused once the family's view of them differs.
  content_hash text not null,
  unique (portfolio_id, volume_number)
);

-- Lets the guardians of an archived child export a portfolio.
create table portfolio_offer (
  child_id uuid primary key,
  org_id uuid not null,
  expires_at timestamptz(3) not null,
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade
);
