import { getAnswerValue, type Answer } from '@childcare/core/forms/answers.ts';
import { listChoices, type FormField } from '@childcare/core/forms/form.ts';
import type { ReactElement } from 'react';
import { RadioGroup } from '../../ui/Choice';
import { Column } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';

interface Props {
  fields: FormField[];
  answers: Answer[];
  /** By field id. */
  errors?: Record<string, string>;
  onChange(answers: Answer[]): void;
}

export function QuestionList({ fields, answers, errors, onChange }: Props): ReactElement {
  function renderQuestion(field: FormField): ReactElement {
    const fieldProps = {
      label: field.label,
      hint: field.isRequired ? undefined : 'Optional',
      error: errors?.[field.id],
    };
    const setValue = (value: string): void =>
      onChange([...answers.filter((answer) => answer.fieldId !== field.id), { fieldId: field.id, value }]);

    if (field.type === 'text') {
      const typedText = answers.find((answer) => answer.fieldId === field.id)?.value ?? '';
      return <TextField key={field.id} {...fieldProps} multiline value={typedText} onChangeText={setValue} />;
    }
    const chosenValue = getAnswerValue(field, answers);
    return (
      <RadioGroup
        key={field.id}
        {...fieldProps}
        isInline={field.type === 'yes_no'}
        options={listChoices(field).map((choice) => ({ value: choice, label: choice }))}
        value={chosenValue}
        // Pressing the chosen option again clears an optional answer.
        onChange={(value) => setValue(value === chosenValue && !field.isRequired ? '' : value)}
      />
    );
  }
  return <Column gap={20}>{fields.map(renderQuestion)}</Column>;
}
