import { object } from 'yup';
import {
  booleanField,
  countField,
  cursorField,
  emptySchema,
  enumField,
  idField,
  listField,
  pageField,
  requiredTextField,
  stringField,
  textField,
  timestampField,
} from '../api/fields.ts';
import { ADMIN_ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { DOCUMENT_STATUSES, STORED_DOCUMENT_TYPES } from './document.ts';
import { documentContentSchema } from './documentContent.ts';
import { editableDocumentSchema } from './editableDocument.ts';

export const LINKABLE_ROLES = ['educator', 'parent'] as const;

export const returnNoteSchema = object({ note: requiredTextField(1000, 'Say what needs to change') });

const docIdSchema = object({ docId: idField() });
const versionedDocIdSchema = docIdSchema.shape({ expectedVersion: countField() });
const documentStateSchema = object({ version: countField(), status: enumField(DOCUMENT_STATUSES) });

export const documentRoutes = {
  saveDocument: {
    summary: 'Create a draft (expectedVersion 0) or replace a document’s content; its status never changes',
    method: 'PUT',
    path: '/documents/:docId',
    roles: STAFF_ROLES,
    input: documentContentSchema.concat(versionedDocIdSchema),
    output: documentStateSchema,
  },
  getEditableDocument: {
    summary: 'Get a document as its editor needs it',
    method: 'GET',
    path: '/documents/:docId/editable',
    roles: STAFF_ROLES,
    input: docIdSchema,
    output: editableDocumentSchema,
  },
  listOwnDrafts: {
    summary: 'Count the caller’s drafts, and get the latest for editing offline',
    method: 'GET',
    path: '/drafts',
    roles: STAFF_ROLES,
    input: emptySchema,
    output: object({ draftCount: countField(), latestDrafts: listField(editableDocumentSchema) }),
  },
  submitDocument: {
    summary: 'Submit a draft for review, or file a staff-only draft that has no child',
    method: 'POST',
    path: '/documents/:docId/submit',
    roles: STAFF_ROLES,
    input: versionedDocIdSchema,
    output: documentStateSchema,
  },
  publishDocument: {
    summary: 'Publish a draft or a submitted document whose uploads are done',
    method: 'POST',
    path: '/documents/:docId/publish',
    roles: STAFF_ROLES,
    input: versionedDocIdSchema,
    output: documentStateSchema,
  },
  returnDocument: {
    summary: 'Return a submitted document to its author with a note',
    method: 'POST',
    path: '/documents/:docId/return',
    roles: ADMIN_ROLES,
    input: docIdSchema.concat(returnNoteSchema),
    output: documentStateSchema,
  },
  archiveDocument: {
    summary: 'Archive a published or filed document',
    method: 'POST',
    path: '/documents/:docId/archive',
    roles: ADMIN_ROLES,
    input: docIdSchema,
    output: documentStateSchema,
    ignoresSubscription: true,
  },
  restoreDocument: {
    summary: 'Restore an archived document',
    method: 'POST',
    path: '/documents/:docId/restore',
    roles: ADMIN_ROLES,
    input: docIdSchema,
    output: documentStateSchema,
  },
  deleteDraft: {
    summary: 'Delete a draft and its media',
    method: 'DELETE',
    path: '/documents/:docId',
    roles: STAFF_ROLES,
    input: docIdSchema,
    output: emptySchema,
  },
  listReviewQueue: {
    summary: 'List the submitted documents that await review, oldest first',
    method: 'GET',
    path: '/review-queue',
    roles: ADMIN_ROLES,
    input: object({ cursor: cursorField() }),
    output: pageField(
      object({
        id: idField(),
        type: enumField(STORED_DOCUMENT_TYPES),
        title: stringField(),
        authorName: stringField(),
        roomName: stringField().nullable(),
        updatedAt: timestampField(),
      }),
    ),
  },
  setSelfPublish: {
    summary: 'Allow educators to publish, or require an admin’s review',
    method: 'PUT',
    path: '/organisation/self-publish',
    roles: ADMIN_ROLES,
    input: object({ allowSelfPublish: booleanField() }),
    output: emptySchema,
  },
  listSiblingGroups: {
    summary: 'List the sets of children that share a guardian with a child of the room, for the family preview',
    method: 'GET',
    path: '/rooms/:roomId/sibling-groups',
    roles: STAFF_ROLES,
    input: object({ roomId: idField() }),
    output: object({ groups: listField(listField(idField())) }),
  },
  listLinkableUsers: {
    summary: 'List the educators and parents of the caller’s rooms by name, for the link picker',
    method: 'GET',
    path: '/linkable-users',
    roles: STAFF_ROLES,
    input: object({
      role: enumField(LINKABLE_ROLES).optional(),
      roomId: idField().optional(),
      search: textField(100).optional(),
      cursor: cursorField(),
    }),
    output: pageField(
      object({ id: idField(), name: stringField(), role: enumField(LINKABLE_ROLES), roomIds: listField(idField()) }),
    ),
  },
} as const satisfies RouteTable;
