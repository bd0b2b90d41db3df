import type { DocumentView, NamedEntity, StaffDetails } from '@childcare/core/reading/documentView.ts';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isDocumentVisible } from '../../access/documents.ts';
import { selectFamilyCandidates } from '../../access/familyProjection.ts';
import { requireVisibleRow } from '../../access/predicate.ts';
import type { Database } from '../../database/database.ts';
import type { ActorContext } from '../../http/handler.ts';
import { mapMediaView } from '../media/mapMediaView.ts';
import { mapDocumentSummary, selectDocumentSummaries } from './documentSummary.ts';
import { getReadableContent, uploadedMedia } from './readableContent.ts';

const serviceName = sql<string>`coalesce(
  (select service.name from room join service on service.id = room.service_id where room.id = document.room_id),
  (select name from organisation where organisation.id = document.org_id)
)`;

const room = sql<NamedEntity | null>`(
  select json_build_object('id', id, 'name', name) from room where room.id = document.room_id
)`;

const linkedNames = sql<string[]>`array(
  select coalesce(app_user.name, room.name) from document_link
  left join app_user on app_user.id = linked_user_id
  left join room on room.id = linked_room_id
  where doc_id = document.id order by 1
)`;

const incompleteUploadCount = sql<number>`(
  select count(*)::integer from media where doc_id = document.id and upload_state <> 'done'
)`;

function getStaffDetails(database: Database, docId: string): Promise<StaffDetails> {
  return database
    .selectFrom('document')
    .select(['version', 'staffOnly', 'staffNotes', 'returnNote', room.as('room'), linkedNames.as('linkedNames')])
    .select(incompleteUploadCount.as('incompleteUploadCount'))
    .where('id', '=', docId)
    .executeTakeFirstOrThrow();
}

/** Checks access and returns the document as the caller reads it. Every export builds on this. */
export async function loadDocumentView(context: ActorContext, docId: string): Promise<DocumentView> {
  const { database, actor } = context;
  // One statement, so that the text and its stored names come from the same version.
  const storedRow = await selectDocumentSummaries(database, actor)
    .select([
      'status',
      'isHomePost',
      'body',
      'exemptPhrases',
      'publishedAt',
      'updatedAt',
      serviceName.as('serviceName'),
    ])
    .select([uploadedMedia.as('media'), selectFamilyCandidates(actor).as('candidates')])
    .select((eb) => [
      eb.parens(isDocumentVisible(actor)).as('isVisible'),
      jsonArrayFrom(
        eb
          .selectFrom('documentOutcome')
          .innerJoin('outcome', 'outcome.id', 'documentOutcome.outcomeId')
          .innerJoin('framework', 'framework.id', 'outcome.frameworkId')
          .select(['outcome.id', 'outcome.code', 'outcome.title'])
          .whereRef('documentOutcome.docId', '=', 'document.id')
          .orderBy('framework.sortIndex')
          .orderBy('outcome.sortIndex')
          .orderBy('outcome.code'),
      ).as('outcomes'),
    ])
    .where('document.id', '=', docId)
    .where('document.orgId', '=', actor.orgId)
    .executeTakeFirst();
  const row = requireVisibleRow('docId', docId, storedRow);
  const { title, body, media } = getReadableContent(actor, row);

  return {
    ...mapDocumentSummary(row),
    title,
    body,
    media: media.map((item) => mapMediaView(context, item)),
    status: row.status,
    isHomePost: row.isHomePost,
    serviceName: row.serviceName,
    outcomes: row.outcomes,
    publishedAt: row.publishedAt?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
    staffDetails: actor.role === 'parent' ? null : await getStaffDetails(database, docId),
  };
}
