create index on child (org_id, first_name, id);
create index on app_user (org_id, name, id);
