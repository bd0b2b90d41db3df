import { useUnansweredFormCount } from '../features/forms/answering/useAssignments';
import { useUnreadCounts } from '../features/notifications/useUnreadCounts';
import type { ScreenName } from './screenParams';

/** The unread count beside each section. */
export function useSectionCounts(): Partial<Record<ScreenName, number>> {
  return { Forms: useUnansweredFormCount(), Messages: useUnreadCounts().messageCount };
}
