create table attendance_event (
  org_id uuid not null,
  child_id uuid not null,
  id uuid not null,
  date date not null,
  type text not null check (type in ('sign_in', 'sign_out', 'absent', 'correction', 'undo')),
  written_at timestamptz(3) not null,
  received_at timestamptz(3) not null,
  occurred_at timestamptz(3) check (occurred_at is not null or type not in ('sign_in', 'sign_out')),
  handover_name text,
  absent_reason text check (absent_reason is not null or type <> 'absent'),
  -- No foreign key: an event can arrive before its target.
  target_event_id uuid check (target_event_id is not null or type not in ('correction', 'undo')),
  recorded_by uuid not null,
  primary key (child_id, id),
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade,
  foreign key (org_id, recorded_by) references app_user (org_id, id)
);
create index on attendance_event (child_id, date);

create function refuse_attendance_event_update() returns trigger language plpgsql as $$
begin
  raise exception 'attendance_event is append-only';
end
$$;
create trigger refuse_update before update on attendance_event
  for each statement execute function refuse_attendance_event_update();

-- Computed from attendance_event. A day with neither a visit nor an absence has no row.
create table attendance (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  child_id uuid not null,
  date date not null,
  -- The child's room when the row was created.
  room_id uuid not null,
  sign_in_at timestamptz(3),
  sign_out_at timestamptz(3),
  absent boolean not null,
  absent_reason text,
  visits jsonb not null,
  -- The author of the day's latest event.
  recorded_by uuid not null,
  constraint sign_out_after_sign_in check (sign_out_at is null or (sign_in_at is not null and sign_out_at > sign_in_at)),
  constraint absent_or_signed_in check (absent = (sign_in_at is null)),
  unique (child_id, date),
  foreign key (org_id, child_id) references child (org_id, id) on delete cascade,
  foreign key (org_id, room_id) references room (org_id, id),
  foreign key (org_id, recorded_by) references app_user (org_id, id)
);
create index on attendance (room_id, date);
create index attendance_open_idx on attendance (child_id, date) where sign_out_at is null and not absent;
