import type { RouteInput } from '@childcare/core/api/routes.ts';
import type { FormSummary } from '@childcare/core/forms/formViews.ts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FilteredList, useListFilters } from '../../../api/FilteredList';
import { usePagedRouteQuery } from '../../../api/useRouteQuery';
import { useProfile, useUserRecords } from '../../../app/contexts';
import { useNavigator } from '../../../navigation/useNavigator';
import { Badge } from '../../../ui/Badge';
import { Button, IconButton } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import type { Option } from '../../../ui/Choice';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { SortChip } from '../../../ui/SortChip';
import { Column, Row } from '../../../ui/Stack';
import { OptionFilterChip } from '../../reading/FilterChip';
import { useRefetchOnFocus } from '../../reading/useRefetchOnFocus';
import { RoomFilterChip } from '../../rooms/RoomFilterChip';
import { DueBadge } from '../FormParts';
import { formDraftCollection } from '../formStorage';

type Filters = RouteInput<'listForms'>;

const SORT_OPTIONS: Option<Filters['sort']>[] = [
  { value: 'newest', label: 'Newest first' },
  { value: 'due_date', label: 'Due date' },
  { value: 'title', label: 'Title, A to Z' },
];
const STATUS_OPTIONS: Option<Filters['status']>[] = [
  { value: 'open', label: 'Not due yet' },
  { value: 'past_due', label: 'Past due' },
];

function FormRow({ form }: { form: FormSummary }): ReactElement {
  const navigator = useNavigator();
  const { submittedCount, assignmentCount } = form;
  const isComplete = assignmentCount > 0 && submittedCount === assignmentCount;
  return (
    <ListRow
      title={form.title}
      subtitle={`${submittedCount} of ${assignmentCount} answered · ${form.author.name}`}
      icon={ClipboardList}
      tone="blue"
      onPress={() => navigator.open('Form', { formId: form.id })}
    >
      <Row style={{ marginTop: 6 }}>
        {isComplete ? <Badge label="Everyone answered" tone="green" /> : <DueBadge dueAt={form.dueAt} />}
      </Row>
    </ListRow>
  );
}

function DraftRows(): ReactElement | null {
  const navigator = useNavigator();
  const drafts = Object.entries(useUserRecords(formDraftCollection));
  if (drafts.length === 0) {
    return null;
  }
  return (
    <Column style={{ marginBottom: 12 }}>
      <RowGroup>
        {drafts.map(([draftId, draft]) => (
          <ListRow
            key={draftId}
            title={draft.title.trim() || 'Untitled form'}
            subtitle="Draft on this device, not sent"
            icon={PencilLine}
            tone="neutral"
            onPress={() => navigator.open('FormBuilder', { draftId })}
          />
        ))}
      </RowGroup>
    </Column>
  );
}

export function SentFormsScreen(): ReactElement {
  const navigator = useNavigator();
  const canWrite = useProfile().organisation.subscriptionAccess === 'full';
  const filters = useListFilters<Filters>();
  const { input, change } = filters;
  const query = usePagedRouteQuery('listForms', input, { keepsPreviousData: input.search !== undefined });
  useRefetchOnFocus('listForms');
  const openBuilder = (): void => navigator.open('FormBuilder');

  return (
    <Screen
      title="Forms"
      isScrollable={false}
      actions={canWrite && <IconButton icon={Plus} label="New form" variant="primary" onPress={openBuilder} />}
    >
      <FilteredList
        subject="forms"
        query={query}
        filters={filters}
        chips={
          <>
            <SortChip options={SORT_OPTIONS} value={input.sort} onChange={(sort) => change({ sort })} />
            <OptionFilterChip
              label="Due"
              options={STATUS_OPTIONS}
              value={input.status}
              onChange={(status) => change({ status })}
            />
            <RoomFilterChip roomId={input.roomId} onChange={change} />
          </>
        }
        header={<DraftRows />}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title="No forms sent yet"
            message="Ask families about goals, permissions or feedback. Reminders go out by themselves."
            action={canWrite && <Button label="Build a form" icon={Plus} onPress={openBuilder} />}
          />
        }
        renderRow={(form) => <FormRow form={form} />}
      />
    </Screen>
  );
}
