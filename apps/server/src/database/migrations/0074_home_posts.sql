-- Parent input that its author reads too. It stays staff_only, which keeps it from the child's other guardians.
alter table document add column is_home_post boolean not null default false
  check (not is_home_post or (type = 'parent_input' and staff_only));
