import { object } from 'yup';
import { cursorField, emptySchema, idField, listField, pageField, timestampField } from '../api/fields.ts';
import { PARENT_ROLES, ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { namedEntitySchema, taggedChildSchema } from '../reading/documentView.ts';
import { commentSchema, commentTextField } from './comment.ts';

const docIdSchema = object({ docId: idField() });
const commentIdSchema = docIdSchema.shape({ commentId: idField() });
const guardianReadSchema = namedEntitySchema.shape({ readAt: timestampField().nullable() });

export const engagementRoutes = {
  likeDocument: {
    summary: 'Set the caller’s like on a published document',
    method: 'PUT',
    path: '/documents/:docId/like',
    roles: ROLES,
    input: docIdSchema,
    output: emptySchema,
  },
  unlikeDocument: {
    summary: 'Remove the caller’s like',
    method: 'DELETE',
    path: '/documents/:docId/like',
    roles: ROLES,
    input: docIdSchema,
    output: emptySchema,
  },
  listComments: {
    summary: 'List the comments that the caller can read, oldest first',
    method: 'GET',
    path: '/documents/:docId/comments',
    roles: ROLES,
    input: docIdSchema.shape({ cursor: cursorField() }),
    output: pageField(commentSchema),
  },
  addComment: {
    summary: 'Comment on a published document, or reply to parentCommentId',
    method: 'PUT',
    path: '/documents/:docId/comments/:commentId',
    roles: ROLES,
    input: commentIdSchema.shape({ text: commentTextField, parentCommentId: idField().nullable() }),
    output: emptySchema,
  },
  deleteComment: {
    summary: 'Delete the caller’s own comment or, as an admin, any comment',
    method: 'DELETE',
    path: '/documents/:docId/comments/:commentId',
    roles: ROLES,
    input: commentIdSchema,
    output: emptySchema,
    ignoresSubscription: true,
  },
  markDocumentRead: {
    summary: 'Record that the caller has opened a document',
    method: 'PUT',
    path: '/documents/:docId/read',
    roles: PARENT_ROLES,
    input: docIdSchema,
    output: emptySchema,
  },
  getDocumentAudience: {
    summary: 'Get who liked a document, and which guardians have read it',
    method: 'GET',
    path: '/documents/:docId/audience',
    roles: STAFF_ROLES,
    input: docIdSchema,
    output: object({
      likedBy: listField(namedEntitySchema),
      families: listField(object({ child: taggedChildSchema, guardians: listField(guardianReadSchema) })),
    }),
  },
} as const satisfies RouteTable;
