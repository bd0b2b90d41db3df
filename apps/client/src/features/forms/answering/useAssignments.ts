import type { Assignment } from '@childcare/core/forms/formViews.ts';
import { useLiveRoutes } from '../../../api/useChannels';
import { useRouteQuery } from '../../../api/useRouteQuery';
import { useProfile } from '../../../app/contexts';
import type { OutboxEntry } from '../../../sync/outboxEntry';
import { useOutboxEntries } from '../../../sync/useOutbox';
import { ASSIGNMENT_ROUTE_NAMES } from '../formStorage';

/** With their questions, so that a guardian can answer offline a form that they have not opened. Empty for staff. */
export function useUnansweredAssignments(): Assignment[] {
  const enabled = useProfile().role === 'parent';
  return useRouteQuery('listUnansweredAssignments', {}, { enabled }).data?.assignments ?? [];
}

export function useQueuedSubmission(assignmentId: string): OutboxEntry<'submitAnswers'> | undefined {
  return useOutboxEntries('submitAnswers').findLast((entry) => entry.input.assignmentId === assignmentId);
}

/** The count on the Forms tab. It also keeps a guardian's forms up to date. */
export function useUnansweredFormCount(): number {
  const { userId, role } = useProfile();
  const entries = useOutboxEntries('submitAnswers').filter((entry) => entry.status !== 'failed');
  useLiveRoutes(role === 'parent' ? [`user:${userId}`] : [], ASSIGNMENT_ROUTE_NAMES);
  return useUnansweredAssignments().filter(({ id }) => !entries.some((entry) => entry.input.assignmentId === id))
    .length;
}
