import { object, type InferType } from 'yup';
import { idField, textField } from '../api/fields.ts';
import { createRichText, type RichText, type RichTextBlock } from '../richText/richText.ts';
import { listChoices, type FormField, type FormFieldType } from './form.ts';

const MAX_ANSWER_LENGTH = 4000;
export const UNANSWERED_TEXT = 'No answer';

const MISSING_ANSWER_MESSAGES: Record<FormFieldType, string> = {
  text: 'Write an answer',
  choice: 'Choose one',
  yes_no: 'Choose Yes or No',
};

const answerValueSchema = textField(MAX_ANSWER_LENGTH);

/** `value` is the typed text, or one of `listChoices(field)`. */
export const answerSchema = object({ fieldId: idField(), value: answerValueSchema });
export type Answer = InferType<typeof answerSchema>;

/** The trimmed answer to `field`. It is empty when there is none, or when `field` does not offer that choice. */
export function getAnswerValue(field: FormField, answers: readonly Answer[]): string {
  const value = answers.find((answer) => answer.fieldId === field.id)?.value.trim() ?? '';
  return field.type === 'text' || listChoices(field).includes(value) ? value : '';
}

/** One answer for each answered field, in the order of `fields`. */
export function normalizeAnswers(fields: readonly FormField[], answers: readonly Answer[]): Answer[] {
  return fields
    .map((field) => ({ fieldId: field.id, value: getAnswerValue(field, answers) }))
    .filter((answer) => answer.value !== '');
}

/** Messages for the guardian, by field id. */
export function getAnswerErrors(fields: readonly FormField[], answers: readonly Answer[]): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const field of fields) {
    const value = getAnswerValue(field, answers);
    if (value === '' && field.isRequired) {
      errors[field.id] = MISSING_ANSWER_MESSAGES[field.type];
    } else if (!answerValueSchema.isValidSync(value)) {
      errors[field.id] = `Use ${MAX_ANSWER_LENGTH} characters at most`;
    }
  }
  if (fields[0] && Object.keys(errors).length === 0 && normalizeAnswers(fields, answers).length === 0) {
    errors[fields[0].id] = 'Answer at least one question';
  }
  return errors;
}

/** The body of the "Parent input" document: each question as a heading above its answer. */
export function createAnswersBody(fields: readonly FormField[], answers: readonly Answer[]): RichText {
  const content = fields.flatMap((field): RichTextBlock[] => [
    { type: 'heading', attrs: { level: 3 }, content: [{ type: 'text', text: field.label }] },
    ...createRichText(getAnswerValue(field, answers) || UNANSWERED_TEXT).content,
  ]);
  return { type: 'doc', content };
}
