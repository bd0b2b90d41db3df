import { dateField, enumField, idListField } from '@childcare/core/api/fields.ts';
import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import {
  FORM_SCOPES,
  formContentSchema,
  MAX_FORM_SCOPE_ID_COUNT,
  type FormField,
  type FormFieldType,
} from '@childcare/core/forms/form.ts';
import { string, type InferType } from 'yup';

const DEFAULT_DUE_DAY_COUNT = 7;

export const editedFormSchema = formContentSchema.shape({
  scope: enumField(FORM_SCOPES),
  scopeIds: idListField(MAX_FORM_SCOPE_ID_COUNT),
  dueDate: dateField('Choose a date'),
  dueTime: string().required('Choose a time'),
});

export const newFormSchema = editedFormSchema.shape({
  scopeIds: idListField(MAX_FORM_SCOPE_ID_COUNT).min(1, 'Choose who gets this form'),
});

export type FormDraft = InferType<typeof editedFormSchema>;

export function createField(id: string, type: FormFieldType): FormField {
  return { id, type, label: '', isRequired: true, choices: ['', ''] };
}

export function createFormDraft(content: Pick<FormDraft, 'title' | 'fields'>, today: string): FormDraft {
  const dueDate = addCalendarDays(today, DEFAULT_DUE_DAY_COUNT);
  return { title: content.title, fields: content.fields, scope: 'room', scopeIds: [], dueDate, dueTime: '17:00' };
}
