import type { FollowUp } from '@childcare/core/planning/followUp.ts';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useUserScope } from '../../app/contexts';
import { isUnsent } from '../../sync/outboxEntry';
import { useOutboxEntries } from '../../sync/useOutbox';
import { applyDelete, applyLink, applySave } from './followUpWrites';

/** `serverFollowUps` with all of this device's queued writes applied, whichever room or document they are for. */
export function useFollowUps(serverFollowUps: FollowUp[] = []): FollowUp[] {
  const scope = useUserScope();
  const saves = useOutboxEntries('saveFollowUp');
  const links = useOutboxEntries('linkFollowUpDocument').filter(({ status }) => status !== 'failed');
  const deletions = useOutboxEntries('deleteFollowUp').filter(({ status }) => status !== 'failed');
  const savedFollowUps = saves.reduce((followUps, { input }) => applySave(followUps, input, scope), serverFollowUps);
  const linkedFollowUps = links.reduce((followUps, { input }) => applyLink(followUps, input), savedFollowUps);
  return deletions.reduce((followUps, { input }) => applyDelete(followUps, input), linkedFollowUps);
}

interface DocumentFollowUps {
  /** Planned from the document. */
  planned: FollowUp[];
  /** The follow-up that the document records. */
  recorded: FollowUp | undefined;
}

/** `isOnServer` is false for a draft that exists only on this device. */
export function useDocumentFollowUps(docId: string, isOnServer = true): DocumentFollowUps {
  const hasUnsentLink = useOutboxEntries('linkFollowUpDocument').some(
    (entry) => entry.input.docId === docId && isUnsent(entry),
  );
  const query = useRouteQuery('listDocumentFollowUps', { docId }, { enabled: isOnServer && !hasUnsentLink });
  const followUps = useFollowUps(query.data?.followUps);
  return {
    planned: followUps.filter(({ sourceDocId }) => sourceDocId === docId),
    recorded: followUps.find(({ docIds }) => docIds.includes(docId)),
  };
}
