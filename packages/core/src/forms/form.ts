import { array, object, string, type InferType } from 'yup';
import { booleanField, enumField, idField, requiredTextField, textField } from '../api/fields.ts';

export const MAX_FIELD_COUNT = 50;
export const MAX_CHOICE_COUNT = 20;
export const MAX_FORM_SCOPE_ID_COUNT = 500;

export const FORM_FIELD_TYPES = ['text', 'choice', 'yes_no'] as const;
export type FormFieldType = (typeof FORM_FIELD_TYPES)[number];

export const FORM_SCOPES = ['room', 'child', 'service'] as const;
export type FormScope = (typeof FORM_SCOPES)[number];

export const ASSIGNMENT_STATUSES = ['pending', 'overdue', 'submitted'] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

export const ASSIGNMENT_STATUS_LABELS: Record<AssignmentStatus, string> = {
  pending: 'Not answered yet',
  overdue: 'Overdue',
  submitted: 'Answered',
};

const choiceSchema = textField(200);

function hasDistinctValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

// The tests apply to the whole list, so that the builder shows one message under it.
const choicesSchema = array(string().defined().trim())
  .defined()
  .when('type', {
    is: 'choice',
    then: (schema) =>
      schema
        .min(2, 'Add at least two choices')
        .max(MAX_CHOICE_COUNT, `A question can have ${MAX_CHOICE_COUNT} choices at most`)
        .test('filled', 'Fill in or remove the empty choice', (choices = []) => !choices.includes(''))
        .test('length', 'Use 200 characters at most for a choice', (choices = []) =>
          choices.every((choice) => choiceSchema.isValidSync(choice)),
        )
        .test('distinct', 'Two choices are the same', (choices = []) => hasDistinctValues(choices.filter(Boolean))),
    otherwise: (schema) => schema.transform(() => []),
  });

export const formFieldSchema = object({
  id: idField(),
  type: enumField(FORM_FIELD_TYPES),
  label: requiredTextField(500, 'Write the question'),
  isRequired: booleanField(),
  /** Empty unless `type` is `choice`. */
  choices: choicesSchema,
});

export type FormField = InferType<typeof formFieldSchema>;

export const formContentSchema = object({
  title: requiredTextField(200, 'Add a title'),
  fields: array(formFieldSchema)
    .defined()
    .min(1, 'Add a question')
    .max(MAX_FIELD_COUNT, `A form can have ${MAX_FIELD_COUNT} questions at most`)
    .test('distinct', 'Each question needs its own id', (fields = []) =>
      hasDistinctValues(fields.map((field) => field?.id)),
    ),
});

/** The values that `field` accepts. A text field has none. */
export function listChoices(field: FormField): string[] {
  return field.type === 'yes_no' ? ['Yes', 'No'] : field.choices;
}
