import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { applyAutomaticTags } from '@childcare/core/documents/automaticTags.ts';
import { createDocumentContent, type DocumentContent } from '@childcare/core/documents/documentContent.ts';
import { useProfile, useServices, useUserScope } from '../../app/contexts';
import { getTimeZone } from '../rooms/serviceDetails';
import { queueSave } from './draftStore';

/** Returns a function that builds the content of a new document, dated today in its room's time zone. */
export function useCreateContent(): (values: Partial<DocumentContent>) => DocumentContent {
  const profile = useProfile();
  const { serverClock } = useServices();
  return (values) => {
    const occurredOn = getCalendarDate(serverClock.getNow(), getTimeZone(profile, values.roomId));
    return applyAutomaticTags(createDocumentContent({ occurredOn, ...values }));
  };
}

/** Returns a function that queues a new draft with its uploads, and resolves to its docId once it is stored. */
export function useCreateDraft(): (values: Partial<DocumentContent>) => Promise<string> {
  const scope = useUserScope();
  const createContent = useCreateContent();
  return async (values) => {
    const docId = scope.device.createId();
    await queueSave(scope, docId, { content: createContent(values), expectedVersion: 0 });
    return docId;
  };
}
