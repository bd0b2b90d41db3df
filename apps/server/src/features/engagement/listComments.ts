import { idField, timestampField } from '@childcare/core/api/fields.ts';
import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import { sql, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { object } from 'yup';
import { isCommentVisible } from '../../access/comments.ts';
import { requireDocument } from '../../access/documents.ts';
import { getRedactor } from '../../access/familyProjection.ts';
import { createPage, decodeCursor } from '../../database/paging.ts';
import type { ActorContext } from '../../http/handler.ts';

const COMMENT_PAGE_SIZE = 100;
const sortKeySchema = object({ createdAt: timestampField(), id: idField() });

export async function listComments(
  context: ActorContext,
  { docId, cursor }: RouteInput<'listComments'>,
): Promise<RouteOutput<'listComments'>> {
  const { database, actor } = context;
  await requireDocument(context, docId);
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await database
    .selectFrom('comment')
    .select(['comment.id', 'parentCommentId', 'text', 'deleted', 'createdAt'])
    .select((eb) => {
      const users = eb.selectFrom('appUser').select(['appUser.id', 'appUser.name']);
      return [
        jsonObjectFrom(users.whereRef('appUser.id', '=', 'comment.authorId'))
          .$notNull()
          .as('author'),
        jsonObjectFrom(users.whereRef('appUser.id', '=', 'comment.familyUserId')).as('familyUser'),
      ];
    })
    .where('docId', '=', docId)
    .where(isCommentVisible(actor))
    .$if(sortKey !== undefined, (query) =>
      query.where(sql<SqlBool>`(created_at, comment.id) > (${sortKey?.createdAt}, ${sortKey?.id})`),
    )
    .orderBy('createdAt')
    .orderBy('comment.id')
    .limit(COMMENT_PAGE_SIZE + 1)
    .execute();

  const page = createPage(rows, ({ createdAt, id }) => ({ createdAt, id }), COMMENT_PAGE_SIZE);
  const commentIds = page.items.map((row) => row.id);
  const redact = await getRedactor(context, docId, commentIds);
  const items = page.items.map(({ id, parentCommentId, author, familyUser, text, deleted, createdAt }) => ({
    id,
    parentCommentId,
    author,
    familyUser,
    text: author.id === actor.userId ? text : redact(text),
    deleted,
    createdAt: createdAt.toISOString(),
  }));
  return { items, nextCursor: page.nextCursor };
}
