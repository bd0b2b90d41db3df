import { sql, type NotNull, type SqlBool } from 'kysely';
import type { Viewer } from '../../access/actor.ts';
import { requireDailyReport } from '../../access/care.ts';
import { isDocumentVisible } from '../../access/documents.ts';
import { selectFamilyCandidates } from '../../access/familyProjection.ts';
import type { Handler } from '../../http/handler.ts';
import { selectDocumentSummaries } from '../reading/documentSummary.ts';
import { mapTimelineItem } from '../reading/mapTimelineItem.ts';
import { uploadedMedia } from '../reading/readableContent.ts';

const MAX_DOCUMENT_COUNT = 50;

export const listDailyDocuments: Handler<'listDailyDocuments'> = async (context, { childId, date }) => {
  const { database, actor } = context;
  await requireDailyReport(context, childId);
  // Staff read the version of this child's family.
  const family: Viewer = actor.role === 'parent' ? actor : { ...actor, role: 'parent', childIds: [childId] };
  const rows = await selectDocumentSummaries(database, actor)
    .select(['body', 'exemptPhrases', 'publishedAt'])
    .select([uploadedMedia.as('media'), selectFamilyCandidates(family).as('candidates')])
    .where('document.orgId', '=', actor.orgId)
    .where('occurredOn', '=', date)
    .where(sql<SqlBool>`exists (select from document_child where doc_id = document.id and child_id = ${childId})`)
    .where(isDocumentVisible(actor))
    .where(isDocumentVisible(family))
    .orderBy('publishedAt')
    .orderBy('document.id')
    .limit(MAX_DOCUMENT_COUNT)
    .$narrowType<{ publishedAt: NotNull }>()
    .execute();
  return { documents: rows.map((row) => mapTimelineItem(context, family, row)) };
};
