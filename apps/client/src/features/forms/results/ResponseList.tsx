import { formatDueAt } from '@childcare/core/forms/formatDueAt.ts';
import type { FormResponse } from '@childcare/core/forms/formViews.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../../../api/QueryBoundary';
import { usePagedRouteQuery } from '../../../api/useRouteQuery';
import { useNavigator } from '../../../navigation/useNavigator';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { useToday } from '../../reading/useToday';

const EMPTY_MESSAGES = { submitted: 'No one has answered yet.', unanswered: 'Everyone has answered.' };

function ResponseRow({ response }: { response: FormResponse }): ReactElement {
  const navigator = useNavigator();
  const { date, timeZone } = useToday();
  const { id: assignmentId, child, parent, status, submittedAt, remindedAt } = response;
  const instant = submittedAt ?? remindedAt;
  const activity = instant && `${submittedAt ? 'Answered' : 'Reminded'} ${formatDueAt(instant, date, timeZone)}`;
  return (
    <ListRow
      leading={<Avatar name={getFullName(child)} />}
      title={getFullName(child)}
      subtitle={[parent.name, activity].filter(Boolean).join(' · ')}
      trailing={status === 'overdue' ? <Badge label="Overdue" tone="red" /> : undefined}
      onPress={submittedAt ? () => navigator.open('FormAssignment', { assignmentId }) : undefined}
    />
  );
}

export function ResponseList({
  formId,
  status,
}: {
  formId: string;
  status: keyof typeof EMPTY_MESSAGES;
}): ReactElement {
  const query = usePagedRouteQuery('listFormResponses', { formId, status });
  return (
    <QueryBoundary query={query} subject="the families">
      {(responses) =>
        responses.length === 0 ? (
          <Text color="textSecondary">{EMPTY_MESSAGES[status]}</Text>
        ) : (
          <>
            <RowGroup>
              {responses.map((response) => (
                <ResponseRow key={response.id} response={response} />
              ))}
            </RowGroup>
            {query.hasNextPage && (
              <Button
                label="Show more"
                variant="text"
                isLoading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        )
      }
    </QueryBoundary>
  );
}
