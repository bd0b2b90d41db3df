import type { readingRoutes } from '@childcare/core/reading/routes.ts';
import { isAnyOf } from '../../access/predicate.ts';
import type { Handlers } from '../../http/handler.ts';
import { listDocuments } from './listDocuments.ts';
import { listTimeline } from './listTimeline.ts';
import { loadDocumentView } from './loadDocumentView.ts';

export const readingHandlers: Handlers<typeof readingRoutes> = {
  listTimeline,
  listDocuments,
  getDocument: (context, { docId }) => loadDocumentView(context, docId),

  async listDocumentAuthors({ database, actor }) {
    const colleagueIds = database
      .selectFrom('educatorRoom')
      .select('educatorId')
      .where(isAnyOf('roomId', actor.roomIds));
    const authors = await database
      .selectFrom('appUser')
      .select(['id', 'name'])
      .where('orgId', '=', actor.orgId)
      .where('role', '<>', 'parent')
      .$if(actor.role === 'educator', (query) =>
        query.where((eb) => eb.or([eb('role', '=', 'admin'), eb('id', 'in', colleagueIds)])),
      )
      .orderBy('name')
      .execute();
    return { authors };
  },
};
