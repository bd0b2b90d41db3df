import type { MediaKind } from '@childcare/core/media/media.ts';
import { getShortName, type ChildName } from '@childcare/core/people/child.ts';

export const MEDIA_KIND_LABELS: Record<MediaKind, string> = { photo: 'Photo', video: 'Video', file: 'File' };

/** "Photo 2 of 5" */
export function formatMediaPosition(kind: MediaKind, index: number, count: number): string {
  return `${MEDIA_KIND_LABELS[kind]} ${index + 1} of ${count}`;
}

export function formatChildNames(children: readonly ChildName[]): string {
  return children.map(getShortName).join(', ');
}

export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
