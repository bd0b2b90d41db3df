import type { RouteInput } from '@childcare/core/api/routes.ts';
import { ASSIGNMENT_STATUS_LABELS, ASSIGNMENT_STATUSES } from '@childcare/core/forms/form.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { FilteredList, useListFilters } from '../../../api/FilteredList';
import { usePagedRouteQuery } from '../../../api/useRouteQuery';
import { useProfile } from '../../../app/contexts';
import type { Option } from '../../../ui/Choice';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { SortChip } from '../../../ui/SortChip';
import { OptionFilterChip } from '../../reading/FilterChip';
import { useRefetchOnFocus } from '../../reading/useRefetchOnFocus';
import { AssignmentRow } from './AssignmentRow';

type Filters = RouteInput<'listAssignments'>;

const SORT_OPTIONS: Option<Filters['sort']>[] = [
  { value: 'unanswered_first', label: 'To answer first' },
  { value: 'newest', label: 'Newest first' },
  { value: 'title', label: 'Title, A to Z' },
];
const STATUS_OPTIONS = ASSIGNMENT_STATUSES.map((value) => ({ value, label: ASSIGNMENT_STATUS_LABELS[value] }));

export function AssignmentsScreen(): ReactElement {
  const childOptions = useProfile().wards.map((ward) => ({ value: ward.id, label: getShortName(ward) }));
  const filters = useListFilters<Filters>();
  const { input, change } = filters;
  const query = usePagedRouteQuery('listAssignments', input, { keepsPreviousData: input.search !== undefined });
  useRefetchOnFocus('listAssignments');

  return (
    <Screen title="Forms" isScrollable={false}>
      <FilteredList
        subject="forms"
        query={query}
        filters={filters}
        chips={
          <>
            <SortChip options={SORT_OPTIONS} value={input.sort} onChange={(sort) => change({ sort })} />
            <OptionFilterChip
              label="Status"
              options={STATUS_OPTIONS}
              value={input.status}
              onChange={(status) => change({ status })}
            />
            {childOptions.length > 1 && (
              <OptionFilterChip
                label="Child"
                options={childOptions}
                value={input.childId}
                onChange={(childId) => change({ childId })}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title="No forms yet"
            message="When the educators have questions for you, they will appear here."
          />
        }
        renderRow={(assignment) => <AssignmentRow assignment={assignment} />}
      />
    </Screen>
  );
}
