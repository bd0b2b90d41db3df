/** The types that staff write. */
export const DOCUMENT_TYPES = ['learning_story', 'observation', 'daily_update', 'reflection'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** With what guardians write, which staff read but cannot change. */
export const STORED_DOCUMENT_TYPES = [...DOCUMENT_TYPES, 'parent_input'] as const;
export type StoredDocumentType = (typeof STORED_DOCUMENT_TYPES)[number];

export const DOCUMENT_STATUSES = ['draft', 'submitted', 'published', 'archived'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const DOCUMENT_TYPE_LABELS: Record<StoredDocumentType, string> = {
  learning_story: 'Learning story',
  observation: 'Observation',
  daily_update: 'Daily update',
  reflection: 'Reflection',
  parent_input: 'Parent input',
};
