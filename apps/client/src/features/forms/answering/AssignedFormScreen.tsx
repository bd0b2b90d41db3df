import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../../../api/QueryBoundary';
import { usePagedRouteQuery } from '../../../api/useRouteQuery';
import { RowGroup } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { AssignmentRow } from './AssignmentRow';
import { AssignmentScreen } from './AssignmentScreen';

/** Where a notification leads: the form itself, or a choice of child when the guardian got it for several. */
export function AssignedFormScreen({ formId }: { formId: string }): ReactElement {
  const query = usePagedRouteQuery('listAssignments', { formId });
  if (query.data?.length === 1 && query.data[0]) {
    return <AssignmentScreen assignmentId={query.data[0].id} />;
  }
  return (
    <Screen title="Form" onRefresh={query.refetch}>
      <QueryBoundary query={query} subject="this form">
        {(assignments) =>
          assignments.length === 0 ? (
            <EmptyState icon={ClipboardList} title="This form was removed" message="There is nothing for you to do." />
          ) : (
            <RowGroup>
              {assignments.map((assignment) => (
                <AssignmentRow key={assignment.id} assignment={assignment} />
              ))}
            </RowGroup>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
