import { object, type InferType } from 'yup';
import { booleanField, countField, enumField, idField, listField, stringField, timestampField } from '../api/fields.ts';
import { namedEntitySchema, taggedChildSchema } from '../reading/documentView.ts';
import { answerSchema } from './answers.ts';
import { ASSIGNMENT_STATUSES, formFieldSchema } from './form.ts';

/** The counts cover the children whom the caller can see. */
export const formSummarySchema = object({
  id: idField(),
  title: stringField(),
  author: namedEntitySchema,
  dueAt: timestampField(),
  assignmentCount: countField(),
  submittedCount: countField(),
});

/** `value` is null for a text field, whose total is the number of its answers. */
const answerTotalSchema = object({ fieldId: idField(), value: stringField().nullable(), count: countField() });

export const formDetailsSchema = formSummarySchema.shape({
  fields: listField(formFieldSchema),
  totals: listField(answerTotalSchema),
  /** True once anyone has answered, in any room. */
  isFrozen: booleanField(),
  canEdit: booleanField(),
});

/** One guardian's copy of a form, about one child. */
export const assignmentSchema = object({
  id: idField(),
  formId: idField(),
  title: stringField(),
  author: namedEntitySchema,
  dueAt: timestampField(),
  fields: listField(formFieldSchema),
  fieldsVersion: countField(),
  parent: namedEntitySchema,
  child: taggedChildSchema,
  status: enumField(ASSIGNMENT_STATUSES),
  answers: listField(answerSchema),
  submittedAt: timestampField().nullable(),
  remindedAt: timestampField().nullable(),
  /** The "Parent input" document, once submitted. */
  docId: idField().nullable(),
});

export const formResponseSchema = assignmentSchema.pick([
  'id',
  'parent',
  'child',
  'status',
  'submittedAt',
  'remindedAt',
]);

export type FormSummary = InferType<typeof formSummarySchema>;
export type FormDetails = InferType<typeof formDetailsSchema>;
export type Assignment = InferType<typeof assignmentSchema>;
export type FormResponse = InferType<typeof formResponseSchema>;
