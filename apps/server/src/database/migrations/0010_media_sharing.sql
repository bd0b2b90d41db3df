-- True once the item was published while none of its children had photo_consent 'none'.
alter table media add column has_been_shared boolean not null default false;
