-- Null until an admin has chosen.
alter table organisation add column enforces_device_register boolean;

create table service_device (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisation on delete cascade,
  -- The id that the app generated at its first start. Whoever knows it can claim to be the device, so no response has it.
  device_id uuid not null,
  name text not null,
  status text not null check (status in ('requested', 'approved', 'revoked')),
  requester_id uuid not null,
  changed_at timestamptz(3) not null,
  unique (org_id, device_id),
  foreign key (org_id, requester_id) references app_user (org_id, id) on delete cascade
);
