import type { parentInputRoutes } from '@childcare/core/parentInput/routes.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import { createRichText } from '@childcare/core/richText/richText.ts';
import { sql } from 'kysely';
import { requireChildren } from '../../access/children.ts';
import { requireDocument } from '../../access/documents.ts';
import { ForbiddenError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';
import { replaceMedia } from '../documents/replaceMedia.ts';
import { deleteDocument } from '../documents/deleteDocument.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { insertParentInput } from './insertParentInput.ts';

const PHOTO_DETAILS = {
  kind: 'photo',
  caption: '',
  fileName: null,
  showsChildren: true,
  hasAutomaticTags: false,
} as const;

export const parentInputHandlers: Handlers<typeof parentInputRoutes> = {
  async createHomePost(context, { docId, childId, text, mediaIds }) {
    const { database, actor } = context;
    await requireChildren(context, [childId]);
    const child = await database.selectFrom('child').selectAll().where('id', '=', childId).executeTakeFirstOrThrow();
    await insertParentInput(context, {
      docId,
      childId,
      title: `${getShortName(child)} at home`,
      body: createRichText(text),
      isHomePost: true,
    });
    await replaceMedia(
      context,
      docId,
      mediaIds.map((id) => ({ id, ...PHOTO_DETAILS, childIds: [childId] })),
    );
    // A family sees its own photo whatever the child's consent.
    await database.updateTable('media').set({ hasBeenShared: true }).where('docId', '=', docId).execute();
    await notifyUsers(context, {
      kind: 'home_post',
      target: { type: 'document', id: docId },
      // A room without an educator is run by the admins, as in a family day care.
      userIds: sql`
        select educator_id from educator_room where room_id = ${child.roomId}
        union select id from app_user where org_id = ${actor.orgId} and role = 'admin'
          and not exists (select from educator_room where room_id = ${child.roomId})`,
      senderId: actor.userId,
      key: `home_post:${docId}`,
    });
    return {};
  },

  async deleteHomePost(context, { docId }) {
    if (!(await requireDocument(context, docId)).isHomePost) {
      throw new ForbiddenError(`docId ${docId} is not a post from home`);
    }
    await deleteDocument(context, docId);
    return {};
  },
};
