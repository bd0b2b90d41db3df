import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import type { Notice, NoticeSummary } from '@childcare/core/notices/notice.ts';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Viewer } from '../../access/actor.ts';
import {
  canEditNotice,
  isNoticeRecipient,
  isNoticeVisible,
  reachesRooms,
  selectScopeIds,
} from '../../access/notices.ts';
import { isAnyOf, requireVisibleRow, type Predicate } from '../../access/predicate.ts';
import { requireRoom } from '../../access/rooms.ts';
import type { Tables } from '../../database/database.ts';
import { createKeysetOrder, getKeysetSortKey, sortByTitle, type SortDefinition } from '../../database/keysetOrder.ts';
import { createPage, PAGE_SIZE } from '../../database/paging.ts';
import { selectNamedUser } from '../../database/selectNamedUser.ts';
import type { ActorContext } from '../../http/handler.ts';
import { containsWords } from '../people/nameSearch.ts';

interface NoticeRow extends Omit<NoticeSummary, 'publishedAt' | 'isWithdrawn'> {
  createdAt: Date;
  withdrawnAt: Date | null;
}

interface TimelineRange {
  childIds: string[];
  search: string | undefined;
  before: { publishedAt: string; id: string } | undefined;
}

const SORTS = {
  newest: { expression: sql`notice.created_at`, type: 'timestamp', isDescending: true },
  oldest: { expression: sql`notice.created_at`, type: 'timestamp' },
  title: sortByTitle('notice.title'),
} satisfies Record<string, SortDefinition>;

const scopeName = sql<string>`coalesce(
  (select name from room where room.id = notice.room_id),
  (select name from service where service.id = notice.service_id),
  (select name from organisation where organisation.id = notice.org_id)
)`;

function isReadBy(userId: string | RawBuilder<unknown>, noticeId: string | RawBuilder<unknown>): RawBuilder<boolean> {
  return sql<boolean>`exists (select from notice_read where notice_id = ${noticeId} and user_id = ${userId})`;
}

function matchesSearch(search: string | undefined): Predicate {
  return containsWords(sql`notice.title || ' ' || notice.body`, search);
}

function selectNotices({ database, actor }: ActorContext): SelectQueryBuilder<Tables, 'notice', NoticeRow> {
  return database
    .selectFrom('notice')
    .select(['notice.id', 'scope', 'scopeId', 'title', 'isImportant', 'readCount', 'createdAt', 'withdrawnAt'])
    .select([scopeName.as('scopeName'), selectNamedUser('notice.authorId').as('author')])
    .select(isReadBy(actor.userId, sql`notice.id`).as('isRead'));
}

function mapNoticeSummary(viewer: Viewer, row: NoticeRow): NoticeSummary {
  return {
    id: row.id,
    scope: row.scope,
    scopeId: row.scopeId,
    scopeName: row.scopeName,
    title: row.title,
    isImportant: row.isImportant,
    author: row.author,
    publishedAt: row.createdAt.toISOString(),
    isWithdrawn: row.withdrawnAt !== null,
    isRead: row.isRead,
    readCount: viewer.role === 'parent' ? null : row.readCount,
  };
}

export async function listNotices(
  context: ActorContext,
  { search, status, roomId, sort = 'newest', cursor }: RouteInput<'listNotices'>,
): Promise<RouteOutput<'listNotices'>> {
  const { actor } = context;
  if (roomId !== undefined) {
    await requireRoom(context, roomId);
  }
  const order = createKeysetOrder(SORTS[sort], 'notice.id', cursor);
  const rows = await selectNotices(context)
    .select(SORTS[sort].expression.as('sortValue'))
    .where(isNoticeVisible(actor))
    .where('withdrawnAt', status === 'withdrawn' ? 'is not' : 'is', null)
    .$if(status === 'important', (query) => query.where('isImportant', '=', true))
    .$if(status === 'unread', (query) => query.where((eb) => eb.not(isReadBy(actor.userId, sql`notice.id`))))
    .$if(roomId !== undefined, (query) => query.where(reachesRooms(sql<SqlBool>`room.id = ${roomId}`)))
    .where(matchesSearch(search))
    .where(order.isAfterCursor)
    .orderBy(order.orderBy)
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, getKeysetSortKey);
  return { items: items.map((row) => mapNoticeSummary(actor, row)), nextCursor };
}

/** The newest `PAGE_SIZE + 1` notices that reach the children's rooms, for the timeline to merge with its documents. */
export async function listTimelineNotices(
  context: ActorContext,
  { childIds, search, before }: TimelineRange,
): Promise<NoticeSummary[]> {
  const scopeIds = selectScopeIds(
    sql<SqlBool>`room.id in (select room_id from child where ${isAnyOf('child.id', childIds)})`,
  );
  const isBefore = before ? sql`(notice.created_at, notice.id) < (${before.publishedAt}, ${before.id})` : sql`true`;
  // One index range per scope; the outer query merges them.
  const pageNoticeIds = sql<string>`(
    select scope_page.id from unnest(${scopeIds}) as reached (id), lateral (
      select notice.id from notice
      where notice.scope_id = reached.id and ${isBefore} and ${isNoticeVisible(context.actor)} and ${matchesSearch(search)}
      order by notice.created_at desc, notice.id desc limit ${PAGE_SIZE + 1}
    ) as scope_page
  )`;
  const rows = await selectNotices(context)
    .where('notice.id', 'in', pageNoticeIds)
    .orderBy('createdAt', 'desc')
    .orderBy('notice.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return rows.map((row) => mapNoticeSummary(context.actor, row));
}

async function countUnreadRecipients({ database, actor }: ActorContext, notice: NoticeRow): Promise<number> {
  const { count } = await database
    .selectFrom('appUser')
    .select(sql<number>`count(*)::integer`.as('count'))
    .where(isNoticeRecipient(actor.orgId, notice.scopeId))
    .where((eb) => eb.not(isReadBy(sql`app_user.id`, notice.id)))
    .executeTakeFirstOrThrow();
  return count;
}

export async function getNotice(context: ActorContext, { noticeId }: RouteInput<'getNotice'>): Promise<Notice> {
  const { actor } = context;
  const storedRow = await selectNotices(context)
    .select((eb) => ['body', 'editedAt', eb.parens(isNoticeVisible(actor)).as('isVisible')])
    .where('notice.id', '=', noticeId)
    .where('notice.orgId', '=', actor.orgId)
    .executeTakeFirst();
  const row = requireVisibleRow('noticeId', noticeId, storedRow);
  return {
    ...mapNoticeSummary(actor, row),
    body: row.body,
    editedAt: row.editedAt?.toISOString() ?? null,
    unreadCount: actor.role === 'parent' ? null : await countUnreadRecipients(context, row),
    canEdit: row.withdrawnAt === null && canEditNotice(actor, row.author.id),
  };
}
