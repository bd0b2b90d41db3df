import { object } from 'yup';
import {
  countField,
  cursorField,
  emptySchema,
  enumField,
  idField,
  idListField,
  listField,
  pageField,
  textField,
  timestampField,
} from '../api/fields.ts';
import { PARENT_ROLES, ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { MAX_SEARCH_LENGTH } from '../reading/documentFilters.ts';
import { answerSchema } from './answers.ts';
import {
  ASSIGNMENT_STATUSES,
  FORM_SCOPES,
  formContentSchema,
  MAX_FIELD_COUNT,
  MAX_FORM_SCOPE_ID_COUNT,
} from './form.ts';
import { assignmentSchema, formDetailsSchema, formResponseSchema, formSummarySchema } from './formViews.ts';

const formIdSchema = object({ formId: idField() });
const listInputSchema = object({ search: textField(MAX_SEARCH_LENGTH).optional(), cursor: cursorField() });

export const formRoutes = {
  saveForm: {
    summary: 'Create or edit a form, and assign it to the guardians in `scopeIds` who do not have it yet',
    method: 'PUT',
    path: '/forms/:formId',
    roles: STAFF_ROLES,
    input: formContentSchema.shape({
      formId: idField(),
      dueAt: timestampField(),
      scope: enumField(FORM_SCOPES),
      scopeIds: idListField(MAX_FORM_SCOPE_ID_COUNT),
    }),
    output: object({ addedAssignmentCount: countField() }),
  },
  deleteForm: {
    summary: 'Delete a form that nobody has answered',
    method: 'DELETE',
    path: '/forms/:formId',
    roles: STAFF_ROLES,
    input: formIdSchema,
    output: emptySchema,
  },
  listForms: {
    summary: 'Search, filter and sort the forms that the caller wrote or that went to their rooms',
    method: 'GET',
    path: '/forms',
    roles: STAFF_ROLES,
    input: listInputSchema.shape({
      status: enumField(['open', 'past_due']).optional(),
      roomId: idField().optional(),
      sort: enumField(['newest', 'due_date', 'title']).optional(),
    }),
    output: pageField(formSummarySchema),
  },
  getForm: {
    summary: 'Get a form with the totals of each question',
    method: 'GET',
    path: '/forms/:formId',
    roles: STAFF_ROLES,
    input: formIdSchema,
    output: formDetailsSchema,
  },
  listFormResponses: {
    summary: 'List who has and has not answered a form, by the child’s name',
    method: 'GET',
    path: '/forms/:formId/responses',
    roles: STAFF_ROLES,
    input: formIdSchema.shape({ status: enumField(['submitted', 'unanswered']).optional(), cursor: cursorField() }),
    output: pageField(formResponseSchema),
  },
  sendFormReminder: {
    summary: 'Remind the guardians who have not answered and were not reminded in the last hour',
    method: 'POST',
    path: '/forms/:formId/reminders',
    roles: STAFF_ROLES,
    input: formIdSchema,
    output: object({ remindedParentCount: countField() }),
  },
  exportFormCsv: {
    summary: 'Export a form’s answers as CSV, with one row for each guardian and child',
    method: 'GET',
    path: '/forms/:formId/csv',
    roles: STAFF_ROLES,
    input: formIdSchema,
    output: 'file',
  },
  listAssignments: {
    summary: 'Search, filter and sort the forms assigned to the caller',
    method: 'GET',
    path: '/form-assignments',
    roles: PARENT_ROLES,
    input: listInputSchema.shape({
      status: enumField(ASSIGNMENT_STATUSES).optional(),
      childId: idField().optional(),
      formId: idField().optional(),
      sort: enumField(['unanswered_first', 'newest', 'title']).optional(),
    }),
    output: pageField(assignmentSchema),
  },
  listUnansweredAssignments: {
    summary: 'List the forms that the caller still has to answer, soonest due first',
    method: 'GET',
    path: '/unanswered-form-assignments',
    roles: PARENT_ROLES,
    input: emptySchema,
    output: object({ assignments: listField(assignmentSchema) }),
  },
  getAssignment: {
    summary: 'Get one guardian’s copy of a form, with their answers',
    method: 'GET',
    path: '/form-assignments/:assignmentId',
    roles: ROLES,
    input: object({ assignmentId: idField() }),
    output: assignmentSchema,
  },
  submitAnswers: {
    summary: 'Submit the caller’s answers, which also become a “Parent input” document',
    method: 'PUT',
    path: '/form-assignments/:assignmentId/answers',
    roles: PARENT_ROLES,
    input: object({
      assignmentId: idField(),
      fieldsVersion: countField(),
      answers: listField(answerSchema).max(MAX_FIELD_COUNT),
    }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
