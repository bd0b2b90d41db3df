create table service (
  id uuid primary key,
  org_id uuid not null references organisation on delete cascade,
  name text not null,
  type text not null check (type in ('centre', 'family_day_care')),
  time_zone text not null,
  phone text not null default '',
  unique (org_id, id)
);

create table room (
  id uuid primary key,
  org_id uuid not null,
  service_id uuid not null,
  name text not null,
  capacity integer not null check (capacity between 1 and 60),
  unique (org_id, id),
  foreign key (org_id, service_id) references service (org_id, id) on delete cascade
);
create index on room (service_id);

create table educator_room (
  org_id uuid not null,
  educator_id uuid not null,
  room_id uuid not null,
  primary key (educator_id, room_id),
  foreign key (org_id, educator_id) references app_user (org_id, id) on delete cascade,
  foreign key (org_id, room_id) references room (org_id, id) on delete cascade
);
create index on educator_room (room_id);

-- Ordered from the strictest to the most permissive, so that min() gives the choice that applies.
create type photo_consent as enum ('none', 'own_family', 'group');

create table child (
  id uuid primary key,
  org_id uuid not null references organisation on delete cascade,
  room_id uuid not null,
  first_name text not null,
  last_name text not null,
  preferred_name text,
  birth_date date not null,
  photo_consent photo_consent not null default 'own_family',
  booked_weekdays integer[] not null default '{1,2,3,4,5}' check (booked_weekdays <@ '{1,2,3,4,5,6,7}'),
  alert_text text not null default '',
  notes text not null default '',
  archived boolean not null default false,
  unique (org_id, id),
  foreign key (org_id, room_id) references room (org_id, id)
);
create index on child (room_id);

create table guardianship (
  org_id uuid not null,
  parent_id uuid not null,
  child_id uuid not null,
  -- Null until the guardian has made a choice.
  photo_consent photo_consent,
  restricted boolean not null default false,
  primary key (parent_id, child_id),
  foreign key (org_id, parent_id) references app_user (org_id, id) on delete cascade,
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade
);
create index on guardianship (child_id);
