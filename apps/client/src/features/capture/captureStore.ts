import type { MediaDetails } from '@childcare/core/media/media.ts';
import { useUserRecords } from '../../app/contexts';
import type { UserScope } from '../../app/userScope';
import type { UserCollectionDefinition } from '../../storage/userCollection';

export interface Capture {
  media: MediaDetails[];
  /** The children chosen while there is no photo. */
  childIds: string[];
  note: string;
}

const EMPTY_CAPTURE: Capture = { media: [], childIds: [], note: '' };

/** One record, `current`. It is stored on every change, because Android can end the app while the camera is open. */
export const captureCollection: UserCollectionDefinition<Capture> = { name: 'capture', isUnsentWork: true };

export function useCapture(): Capture {
  return useUserRecords(captureCollection).current ?? EMPTY_CAPTURE;
}

export function updateCapture(
  { getCollection }: UserScope,
  change: (capture: Capture) => Partial<Capture>,
): Promise<void> {
  return getCollection(captureCollection).update(({ current = EMPTY_CAPTURE }) => ({
    current: { ...current, ...change(current) },
  }));
}

/** Children who were chosen before the first photo become its tags. */
export function addCaptureItem(scope: UserScope, item: MediaDetails): Promise<void> {
  return updateCapture(scope, ({ media, childIds }) => ({
    media: [...media, { ...item, childIds, hasAutomaticTags: childIds.length === 0 }],
    childIds: [],
  }));
}

export function clearCapture({ getCollection }: UserScope): Promise<void> {
  return getCollection(captureCollection).remove('current');
}
