export const DOCUMENT_TYPES = ['learning_story', 'observation', 'daily_update', 'reflection'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_STATUSES = ['draft', 'submitted', 'published', 'archived'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  learning_story: 'Learning story',
  observation: 'Observation',
  daily_update: 'Daily update',
  reflection: 'Reflection',
};
