import { getAnswerValue, UNANSWERED_TEXT, type Answer } from '@childcare/core/forms/answers.ts';
import type { Assignment } from '@childcare/core/forms/formViews.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../../../api/QueryBoundary';
import { isAccessRefused } from '../../../api/queryCache';
import { useRouteQuery } from '../../../api/useRouteQuery';
import { useProfile } from '../../../app/contexts';
import { Banner } from '../../../ui/Banner';
import { RowGroup } from '../../../ui/Card';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { ExportPdfButton } from '../../pdf/ExportPdfButton';
import { PendingBadge } from '../../sync/PendingBadge';
import { AssignmentBadge, FormHeading } from '../FormParts';
import { AnswerForm } from './AnswerForm';
import { useQueuedSubmission, useUnansweredAssignments } from './useAssignments';

interface AnswersProps {
  assignment: Assignment;
  answers: Answer[];
  isPending?: boolean;
}

function SubmittedAnswers({ assignment, answers, isPending }: AnswersProps): ReactElement {
  const isParent = useProfile().role === 'parent';
  const { title, parent, child, fields, docId } = assignment;
  const badge = isPending ? <PendingBadge /> : <AssignmentBadge {...assignment} />;
  return (
    <Screen title={title} headerTitle={null} actions={!isParent && docId ? <ExportPdfButton docId={docId} /> : badge}>
      <FormHeading title={title} personName={parent.name} details={[`About ${getFullName(child)}`]} />
      <RowGroup>
        {fields.map((field) => {
          const value = getAnswerValue(field, answers);
          return (
            <Column key={field.id} gap={2} style={{ padding: 16 }}>
              <Text variant="label" color="textSecondary">
                {field.label}
              </Text>
              <Text variant="reading" color={value ? 'text' : 'textSecondary'} selectable>
                {value || UNANSWERED_TEXT}
              </Text>
            </Column>
          );
        })}
      </RowGroup>
      {isParent && <Banner icon={Lock} tone="neutral" message="Only you and the educators see your answers." />}
    </Screen>
  );
}

export function AssignmentScreen({ assignmentId }: { assignmentId: string }): ReactElement {
  const isParent = useProfile().role === 'parent';
  const query = useRouteQuery('getAssignment', { assignmentId });
  const listedAssignment = useUnansweredAssignments().find(({ id }) => id === assignmentId);
  const entry = useQueuedSubmission(assignmentId);
  const assignment = query.data ?? listedAssignment;

  if (!assignment || isAccessRefused(query.error)) {
    return (
      <Screen title="Form">
        <QueryBoundary query={query} subject="this form">
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }
  if (!isParent || assignment.status === 'submitted') {
    return <SubmittedAnswers assignment={assignment} answers={assignment.answers} />;
  }
  if (entry && entry.status !== 'failed') {
    return <SubmittedAnswers assignment={assignment} answers={entry.input.answers} isPending />;
  }
  return <AnswerForm assignment={assignment} failedEntry={entry} />;
}
