import { object } from 'yup';
import { cursorField, emptySchema, idField, listField, pageField } from '../api/fields.ts';
import { PARENT_ROLES, ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { documentFiltersSchema } from './documentFilters.ts';
import { documentListItemSchema, documentViewSchema, namedEntitySchema } from './documentView.ts';
import { timelineEntrySchema } from './timelineEntry.ts';

export const readingRoutes = {
  listTimeline: {
    summary:
      'List the published documents and the notices for the caller’s children, newest first, as their family sees them',
    method: 'GET',
    path: '/timeline',
    roles: PARENT_ROLES,
    input: documentFiltersSchema.pick(['childId', 'search']).shape({ cursor: cursorField() }),
    output: pageField(timelineEntrySchema),
  },
  getDocument: {
    summary: 'Get a document for reading; a parent gets their family’s version',
    method: 'GET',
    path: '/documents/:docId',
    roles: ROLES,
    input: object({ docId: idField() }),
    output: documentViewSchema,
  },
  listDocuments: {
    summary: 'Filter, search and sort the documents that the caller can see',
    method: 'GET',
    path: '/documents',
    roles: STAFF_ROLES,
    input: documentFiltersSchema.shape({ cursor: cursorField() }),
    output: pageField(documentListItemSchema),
  },
  listDocumentAuthors: {
    summary: 'List the admins, and the educators of the caller’s rooms, for the documentation list’s filter',
    method: 'GET',
    path: '/document-authors',
    roles: STAFF_ROLES,
    input: emptySchema,
    output: object({ authors: listField(namedEntitySchema) }),
  },
} as const satisfies RouteTable;
