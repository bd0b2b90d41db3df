import { object } from 'yup';
import { cursorField, emptySchema, enumField, idField, pageField, textField } from '../api/fields.ts';
import { PARENT_ROLES, ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { MAX_SEARCH_LENGTH } from '../reading/documentFilters.ts';
import { noticeContentSchema, noticeSchema, noticeSummarySchema } from './notice.ts';

const noticeIdSchema = object({ noticeId: idField() });

export const noticeRoutes = {
  saveNotice: {
    summary: 'Post a notice, or edit one; its scope cannot change',
    method: 'PUT',
    path: '/notices/:noticeId',
    roles: STAFF_ROLES,
    input: noticeContentSchema.shape({ noticeId: idField() }),
    output: emptySchema,
  },
  withdrawNotice: {
    summary: 'Hide a notice from families; staff keep it',
    method: 'POST',
    path: '/notices/:noticeId/withdrawal',
    roles: STAFF_ROLES,
    input: noticeIdSchema,
    output: emptySchema,
    ignoresSubscription: true,
  },
  listNotices: {
    summary: 'Search, filter and sort the notices that reach the caller’s rooms',
    method: 'GET',
    path: '/notices',
    roles: ROLES,
    input: object({
      search: textField(MAX_SEARCH_LENGTH).optional(),
      /** Without it, the list has every notice that is not withdrawn. */
      status: enumField(['important', 'unread', 'withdrawn']).optional(),
      /** The notices that reach this room, from any scope. */
      roomId: idField().optional(),
      sort: enumField(['newest', 'oldest', 'title']).optional(),
      cursor: cursorField(),
    }),
    output: pageField(noticeSummarySchema),
  },
  getNotice: {
    summary: 'Get a notice; staff also get its read counts',
    method: 'GET',
    path: '/notices/:noticeId',
    roles: ROLES,
    input: noticeIdSchema,
    output: noticeSchema,
  },
  markNoticeRead: {
    summary: 'Record that the caller has opened a notice',
    method: 'PUT',
    path: '/notices/:noticeId/read',
    roles: PARENT_ROLES,
    input: noticeIdSchema,
    output: emptySchema,
  },
} as const satisfies RouteTable;
