import { object } from 'yup';
import { emptySchema, idField, idListField, requiredTextField } from '../api/fields.ts';
import { PARENT_ROLES, type RouteTable } from '../api/route.ts';

export const MAX_HOME_POST_PHOTO_COUNT = 3;
export const homePostTextField = requiredTextField(2000, 'Write a few words first');

export const parentInputRoutes = {
  createHomePost: {
    summary: 'Share words from home with a child’s educators. The bytes of mediaIds are uploaded afterwards',
    method: 'PUT',
    path: '/home-posts/:docId',
    roles: PARENT_ROLES,
    input: object({
      docId: idField(),
      childId: idField(),
      text: homePostTextField,
      mediaIds: idListField(MAX_HOME_POST_PHOTO_COUNT),
    }),
    output: emptySchema,
  },
  deleteHomePost: {
    summary: 'Delete a post from home, as its author or an admin',
    method: 'DELETE',
    path: '/home-posts/:docId',
    roles: ['parent', 'admin'],
    ignoresSubscription: true,
    input: object({ docId: idField() }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
