-- An author's drafts, and the outcomes of their latest documents.
create index document_own_draft_index on document (author_id, updated_at desc, id desc) where status = 'draft';
create index document_author_created_index on document (author_id, created_at desc);

-- The review queue.
create index document_submitted_index on document (org_id, updated_at, id) where status = 'submitted';

create index outcome_parent_index on outcome (parent_outcome_id);

-- The link picker.
create index app_user_link_index on app_user (org_id, name, id) where not archived;
