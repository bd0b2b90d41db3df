import type { DocumentContent } from '@childcare/core/documents/documentContent.ts';

export interface ContentFieldProps {
  content: DocumentContent;
  onChange(changes: Partial<DocumentContent>): void;
  error?: string;
}

export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}
