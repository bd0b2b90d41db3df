import { dateField } from '@childcare/core/api/fields.ts';
import type { journalRoutes } from '@childcare/core/journal/routes.ts';
import { createExcerpt } from '@childcare/core/reading/createExcerpt.ts';
import { object } from 'yup';
import { requireUnrestrictedGuardian } from '../../access/attendance.ts';
import { requireChildren } from '../../access/children.ts';
import { createPage, decodeCursor, PAGE_SIZE } from '../../database/paging.ts';
import type { Handlers } from '../../http/handler.ts';
import { mapMediaView } from '../media/mapMediaView.ts';
import { listJournalDocuments } from './listJournalDocuments.ts';

const daySortKeySchema = object({ date: dateField() });

export const journalHandlers: Handlers<typeof journalRoutes> = {
  async listJournalStories(context, input) {
    const { items, nextCursor } = await listJournalDocuments(context, input, { requiresMedia: false });
    const stories = items.map(({ body, media: [cover], ...story }) => ({
      ...story,
      excerpt: createExcerpt(body),
      cover: cover ? mapMediaView(context, cover) : null,
    }));
    return { items: stories, nextCursor };
  },

  async listJournalPhotos(context, input) {
    const { items, nextCursor } = await listJournalDocuments(context, input, { requiresMedia: true });
    const photos = items.flatMap(({ media, occurredOn }) =>
      media.map((item) => ({ ...mapMediaView(context, item), occurredOn })),
    );
    return { items: photos, nextCursor };
  },

  async listJournalDays(context, { childId, cursor }) {
    if (context.actor.role === 'parent') {
      await requireUnrestrictedGuardian(context, childId);
    } else {
      await requireChildren(context, [childId]);
    }
    const sortKey = decodeCursor(cursor, daySortKeySchema);
    const query = context.database
      .selectFrom('attendance')
      .select(['date', 'signInAt', 'signOutAt', 'absent'])
      .where('childId', '=', childId)
      .orderBy('date', 'desc')
      .limit(PAGE_SIZE + 1);
    const rows = await (sortKey ? query.where('date', '<', sortKey.date) : query).execute();
    const days = rows.map((row) => ({
      ...row,
      signInAt: row.signInAt?.toISOString() ?? null,
      signOutAt: row.signOutAt?.toISOString() ?? null,
    }));
    return createPage(days, ({ date }) => ({ date }));
  },
};
