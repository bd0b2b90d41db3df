import { formatTime } from '@childcare/core/dates/formatDate.ts';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../../api/QueryBoundary';
import { useRouteQuery } from '../../../api/useRouteQuery';
import { useUserScope } from '../../../app/contexts';
import { Screen } from '../../../ui/Screen';
import { useToday } from '../../reading/useToday';
import { formDraftCollection } from '../formStorage';
import { createField, createFormDraft } from './formDraft';
import { NewFormBuilder, SentFormEditor } from './FormBuilders';

interface Props {
  /** A sent form to edit. */
  formId?: string;
  /** A sent form to copy. */
  sourceFormId?: string;
  /** A draft to continue. */
  draftId?: string;
}

export function FormBuilderScreen({ formId, sourceFormId, draftId }: Props): ReactElement {
  const { device, getCollection } = useUserScope();
  const today = useToday();
  const [newFormId] = useState(() => draftId ?? device.createId());
  const [startingDraft] = useState(
    () =>
      getCollection(formDraftCollection).store.getState()[newFormId] ??
      createFormDraft({ title: '', fields: [createField(device.createId(), 'text')] }, today.date),
  );
  const storedFormId = formId ?? sourceFormId;
  const query = useRouteQuery('getForm', { formId: storedFormId ?? '' }, { enabled: storedFormId !== undefined });

  if (storedFormId === undefined) {
    return <NewFormBuilder formId={newFormId} initialDraft={startingDraft} />;
  }
  if (!query.data) {
    return (
      <Screen title="Form">
        <QueryBoundary query={query} subject="this form">
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }
  const draft = createFormDraft(query.data, today.date);
  if (formId === undefined) {
    return <NewFormBuilder formId={newFormId} initialDraft={draft} />;
  }
  const dueDate = formatTime(query.data.dueAt, today.timeZone, 'yyyy-MM-dd');
  const dueTime = formatTime(query.data.dueAt, today.timeZone, 'HH:mm');
  return (
    <SentFormEditor formId={formId} initialDraft={{ ...draft, dueDate, dueTime }} isFrozen={query.data.isFrozen} />
  );
}
