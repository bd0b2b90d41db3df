import { listChoices, type FormField } from '@childcare/core/forms/form.ts';
import type { FormDetails } from '@childcare/core/forms/formViews.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

interface Props {
  form: FormDetails;
  onReadAnswers(): void;
}

export function QuestionTotals({ form, onReadAnswers }: Props): ReactElement {
  function getTotal(field: FormField, value: string | null): number {
    return form.totals.find((total) => total.fieldId === field.id && total.value === value)?.count ?? 0;
  }

  function renderChoice(field: FormField, choice: string): ReactElement {
    const count = getTotal(field, choice);
    return (
      <Column key={choice} gap={4}>
        <Row>
          <Text style={{ flex: 1 }}>{choice}</Text>
          <Text variant="strong">{count}</Text>
        </Row>
        <ProgressBar label={`${choice}: ${count}`} fraction={count / Math.max(form.submittedCount, 1)} />
      </Column>
    );
  }

  return (
    <Column gap={12}>
      {form.fields.map((field) => (
        <Card key={field.id} style={{ gap: 10 }}>
          <Text variant="strong">{field.label}</Text>
          {field.type === 'text' ? (
            <Row>
              <Text color="textSecondary" style={{ flex: 1 }}>
                {formatCount(getTotal(field, null), 'written answer')}
              </Text>
              {getTotal(field, null) > 0 && <Button label="Read" variant="text" isCompact onPress={onReadAnswers} />}
            </Row>
          ) : (
            listChoices(field).map((choice) => renderChoice(field, choice))
          )}
        </Card>
      ))}
    </Column>
  );
}
