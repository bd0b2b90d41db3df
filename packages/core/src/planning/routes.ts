import { object } from 'yup';
import { dateField, emptySchema, idField, listField } from '../api/fields.ts';
import { STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { followUpInputSchema, followUpSchema } from './followUp.ts';

const programInputSchema = object({ roomId: idField(), date: dateField() });
const followUpListSchema = object({ followUps: listField(followUpSchema) });

export const planningRoutes = {
  saveFollowUp: {
    summary: 'Plan or change an experience that follows from a document. The later save wins.',
    method: 'PUT',
    path: '/follow-ups/:followUpId',
    roles: STAFF_ROLES,
    input: followUpInputSchema,
    output: emptySchema,
  },
  deleteFollowUp: {
    summary: 'Remove a follow-up from the program. Its documents stay.',
    method: 'DELETE',
    path: '/follow-ups/:followUpId',
    roles: STAFF_ROLES,
    input: object({ followUpId: idField() }),
    output: emptySchema,
  },
  linkFollowUpDocument: {
    summary: 'Record that a document is about a follow-up.',
    method: 'PUT',
    path: '/follow-ups/:followUpId/documents/:docId',
    roles: STAFF_ROLES,
    input: object({ followUpId: idField(), docId: idField() }),
    output: emptySchema,
  },
  listDocumentFollowUps: {
    summary: 'List the follow-ups planned from a document, and the one that it records.',
    method: 'GET',
    path: '/documents/:docId/follow-ups',
    roles: STAFF_ROLES,
    input: object({ docId: idField() }),
    output: followUpListSchema,
  },
  getProgram: {
    summary: 'List a room’s follow-ups in the week, Monday to Sunday, that contains a date.',
    method: 'GET',
    path: '/rooms/:roomId/program',
    roles: STAFF_ROLES,
    input: programInputSchema,
    output: followUpListSchema,
  },
  exportProgramPdf: {
    summary: 'Export a room’s weekly program as a PDF without children’s names.',
    method: 'GET',
    path: '/rooms/:roomId/program/pdf',
    roles: STAFF_ROLES,
    input: programInputSchema,
    output: 'file',
  },
  listUndocumentedChildren: {
    summary:
      'List a room’s children who attended in the last two weeks and have no story, observation or reflection in them.',
    method: 'GET',
    path: '/rooms/:roomId/undocumented-children',
    roles: STAFF_ROLES,
    input: object({ roomId: idField() }),
    output: object({ childIds: listField(idField()) }),
  },
} as const satisfies RouteTable;
