import type { FormDetails } from '@childcare/core/forms/formViews.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../../api/QueryBoundary';
import { useRouteMutation } from '../../../api/useRouteMutation';
import { useRouteQuery } from '../../../api/useRouteQuery';
import { useProfile, useUserScope } from '../../../app/contexts';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { DueBadge, FormHeading } from '../FormParts';
import { STAFF_FORM_ROUTE_NAMES } from '../formStorage';
import { FormActions } from './FormActions';
import { QuestionTotals } from './QuestionTotals';
import { ResponseList } from './ResponseList';

const VIEWS = [
  { value: 'totals', label: 'Totals' },
  { value: 'submitted', label: 'Answered' },
  { value: 'unanswered', label: 'Waiting' },
] as const;

function ProgressCard({ form }: { form: FormDetails }): ReactElement {
  const { feedback } = useUserScope().device;
  const canWrite = useProfile().organisation.subscriptionAccess === 'full';
  const reminder = useRouteMutation('sendFormReminder', { invalidates: ['listFormResponses'] });
  const { submittedCount, assignmentCount } = form;
  const label = `${submittedCount} of ${assignmentCount} answered`;

  function showResult({ remindedParentCount }: { remindedParentCount: number }): void {
    const message =
      remindedParentCount === 0
        ? 'Already reminded this hour'
        : `Reminded ${formatCount(remindedParentCount, 'parent')}`;
    feedback.showToast(message, 'success');
  }

  return (
    <Card style={{ gap: 12 }}>
      <Row wraps style={{ justifyContent: 'space-between' }}>
        <Text variant="heading">{label}</Text>
        <DueBadge dueAt={form.dueAt} />
      </Row>
      <ProgressBar label={label} fraction={submittedCount / Math.max(assignmentCount, 1)} />
      {canWrite && submittedCount < assignmentCount && (
        <Button
          label="Send a reminder"
          variant="secondary"
          icon={BellRing}
          isLoading={reminder.isPending}
          onPress={() => reminder.mutate({ formId: form.id }, { onSuccess: showResult })}
        />
      )}
    </Card>
  );
}

export function FormResultsScreen({ formId }: { formId: string }): ReactElement {
  const { invalidateRoutes } = useUserScope();
  const query = useRouteQuery('getForm', { formId });
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('totals');
  return (
    <Screen
      title={query.data?.title ?? 'Form'}
      headerTitle={null}
      onRefresh={() => invalidateRoutes(STAFF_FORM_ROUTE_NAMES)}
      actions={query.data && <FormActions form={query.data} />}
    >
      <QueryBoundary query={query} subject="this form">
        {(form) => (
          <>
            <FormHeading
              title={form.title}
              personName={form.author.name}
              details={[formatCount(form.fields.length, 'question')]}
            />
            <ProgressCard form={form} />
            <ChipGroup>
              {VIEWS.map(({ value, label }) => (
                <Chip
                  key={value}
                  role="radio"
                  label={label}
                  isSelected={value === view}
                  onPress={() => setView(value)}
                />
              ))}
            </ChipGroup>
            {view === 'totals' ? (
              <QuestionTotals form={form} onReadAnswers={() => setView('submitted')} />
            ) : (
              <ResponseList formId={formId} status={view} />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
