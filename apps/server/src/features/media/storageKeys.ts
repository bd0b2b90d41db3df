import type { MediaKind } from '@childcare/core/media/media.ts';

interface DocumentLocation {
  orgId: string;
  docId: string;
}

export interface MediaLocation extends DocumentLocation {
  id: string;
}

// An attachment's own extension is user input and stays in the database.
const STORED_EXTENSIONS: Record<MediaKind, string> = { photo: 'jpg', video: 'mp4', file: 'bin' };

export function getDocumentStorageKey({ orgId, docId }: DocumentLocation): string {
  return `org/${orgId}/doc/${docId}`;
}

export function getOriginalStorageKey(media: MediaLocation & { kind: MediaKind }): string {
  return `${getDocumentStorageKey(media)}/${media.id}.${STORED_EXTENSIONS[media.kind]}`;
}

export function getCopyStorageKey(media: MediaLocation, variant: 'thumbnail' | 'preview'): string {
  return `${getDocumentStorageKey(media)}/${media.id}.${variant}.jpg`;
}
