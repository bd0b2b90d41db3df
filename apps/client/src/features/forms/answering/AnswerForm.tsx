import { getAnswerErrors, normalizeAnswers, type Answer } from '@childcare/core/forms/answers.ts';
import type { Assignment } from '@childcare/core/forms/formViews.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { getErrorCodeMessage } from '../../../api/errorMessages';
import { useProfile, useUserScope } from '../../../app/contexts';
import type { OutboxEntry } from '../../../sync/outboxEntry';
import { useEnqueue } from '../../../sync/useOutbox';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/Field';
import { Screen } from '../../../ui/Screen';
import { AssignmentBadge, FormHeading } from '../FormParts';
import { answerDraftCollection, submitAnswersWrite } from '../formStorage';
import { QuestionList } from '../QuestionList';

const STORAGE_ERROR_MESSAGE = 'Couldn’t save on this device. Free up some space and try again.';

interface Props {
  assignment: Assignment;
  /** An earlier submission that the server refused. Sending again replaces it. */
  failedEntry: OutboxEntry<'submitAnswers'> | undefined;
}

export function AnswerForm({ assignment, failedEntry }: Props): ReactElement {
  const { id: assignmentId, title, fields, fieldsVersion } = assignment;
  const scope = useUserScope();
  const canWrite = useProfile().organisation.subscriptionAccess === 'full';
  const enqueue = useEnqueue(submitAnswersWrite);
  const drafts = scope.getCollection(answerDraftCollection);
  const [answers, setAnswers] = useState(() => drafts.store.getState()[assignmentId] ?? []);
  const [hasPressedSend, setHasPressedSend] = useState(false);
  const errors = getAnswerErrors(fields, answers);
  const errorCount = Object.keys(errors).length;
  const showStorageError = (): void => scope.device.feedback.showToast(STORAGE_ERROR_MESSAGE, 'error');

  const submission = useMutation({
    async mutationFn() {
      if (failedEntry) {
        await scope.outbox.discard(failedEntry, scope);
      }
      const input = { assignmentId, fieldsVersion, answers: normalizeAnswers(fields, answers) };
      await enqueue(input, { label: `Answers to “${title}”` });
    },
    onError: showStorageError,
  });

  function changeAnswers(changedAnswers: Answer[]): void {
    setAnswers(changedAnswers);
    drafts.put(assignmentId, changedAnswers).catch(showStorageError);
  }

  function sendAnswers(): void {
    setHasPressedSend(true);
    if (errorCount === 0) {
      submission.mutate();
    }
  }

  return (
    <Screen
      title={title}
      headerTitle={null}
      actions={<AssignmentBadge {...assignment} />}
      footer={
        <>
          {hasPressedSend && errorCount > 0 && (
            <FieldError message={`Check ${formatCount(errorCount, 'question')} above`} />
          )}
          <Button label="Send answers" disabled={!canWrite} isLoading={submission.isPending} onPress={sendAnswers} />
        </>
      }
    >
      <FormHeading
        title={title}
        personName={assignment.author.name}
        details={[`About ${getShortName(assignment.child)}`, formatCount(fields.length, 'question')]}
      />
      {failedEntry && (
        <Banner
          icon={CircleAlert}
          tone="red"
          message={`Not sent. ${getErrorCodeMessage(failedEntry.errorCode ?? '')}`}
        />
      )}
      <QuestionList
        fields={fields}
        answers={answers}
        errors={hasPressedSend ? errors : undefined}
        onChange={changeAnswers}
      />
    </Screen>
  );
}
