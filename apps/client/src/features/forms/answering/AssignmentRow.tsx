import type { Assignment } from '@childcare/core/forms/formViews.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useUserRecords } from '../../../app/contexts';
import { useNavigator } from '../../../navigation/useNavigator';
import { Badge } from '../../../ui/Badge';
import { ListRow } from '../../../ui/ListRow';
import { Row } from '../../../ui/Stack';
import { PendingBadge } from '../../sync/PendingBadge';
import { AssignmentBadge } from '../FormParts';
import { answerDraftCollection } from '../formStorage';
import { useQueuedSubmission } from './useAssignments';

export function AssignmentRow({ assignment }: { assignment: Assignment }): ReactElement {
  const navigator = useNavigator();
  const entry = useQueuedSubmission(assignment.id);
  const draftAnswers = useUserRecords(answerDraftCollection)[assignment.id] ?? [];
  const isAnswered = assignment.status === 'submitted';
  const isStarted = !isAnswered && !entry && draftAnswers.some((answer) => answer.value !== '');
  return (
    <ListRow
      title={assignment.title}
      subtitle={`About ${getShortName(assignment.child)} · From ${assignment.author.name}`}
      icon={isAnswered ? ClipboardCheck : ClipboardList}
      tone={isAnswered ? 'green' : 'blue'}
      onPress={() => navigator.open('FormAssignment', { assignmentId: assignment.id })}
    >
      <Row wraps gap={4} style={{ marginTop: 6 }}>
        {entry && !isAnswered ? (
          <PendingBadge hasFailed={entry.status === 'failed'} />
        ) : (
          <AssignmentBadge {...assignment} />
        )}
        {isStarted && <Badge label="Started" />}
      </Row>
    </ListRow>
  );
}
