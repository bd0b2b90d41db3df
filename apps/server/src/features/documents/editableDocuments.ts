import type { RouteOutput } from '@childcare/core/api/routes.ts';
import type { DocumentType } from '@childcare/core/documents/document.ts';
import type { DocumentLink, EditableDocument } from '@childcare/core/documents/editableDocument.ts';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { effectivePhotoConsent } from '../../access/children.ts';
import { isDocumentVisible, requireDocument } from '../../access/documents.ts';
import { isAnyOf } from '../../access/predicate.ts';
import { PAGE_SIZE } from '../../database/paging.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { mapMediaView, MEDIA_VIEW_COLUMNS } from '../media/mapMediaView.ts';

const RELATION_COLUMNS = [
  sql<string[]>`array(
    select child.id from document_child join child on child.id = child_id
    where doc_id = document.id order by child.first_name, child.id
  )`.as('childIds'),
  sql<string[]>`array(
    select outcome.id from document_outcome join outcome on outcome.id = outcome_id
    where doc_id = document.id order by outcome.code
  )`.as('outcomeIds'),
  sql<string[]>`array(
    select linked_user_id from document_link where doc_id = document.id and linked_user_id is not null
  )`.as('linkedUserIds'),
  sql<string[]>`array(
    select linked_room_id from document_link where doc_id = document.id and linked_room_id is not null
  )`.as('linkedRoomIds'),
  sql<DocumentLink[]>`to_json(array(
    select json_build_object('id', coalesce(app_user.id, room.id), 'name', coalesce(app_user.name, room.name))
    from document_link left join app_user on app_user.id = linked_user_id left join room on room.id = linked_room_id
    where doc_id = document.id
  ))`.as('links'),
] as const;

const isTaggedChild = sql<boolean>`child.id in (
  select child_id from document_child where doc_id = document.id
  union
  select child_id from media_child join media on media.id = media_id where media.doc_id = document.id
)`;

/** One statement, so that each `version` belongs to the content beside it. The caller has checked access. */
async function listEditableDocuments(context: ActorContext, docIds: string[]): Promise<EditableDocument[]> {
  const rows = await context.database
    .selectFrom('document')
    .select(['id', 'status', 'version', 'authorId', 'returnNote', 'updatedAt'])
    .select(['type', 'templateId', 'title', 'body', 'roomId', 'occurredOn', 'staffOnly', 'staffNotes', 'exemptPhrases'])
    .select(RELATION_COLUMNS)
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('child')
          .select(['child.id', 'firstName', 'lastName', 'preferredName'])
          .select(effectivePhotoConsent.as('effectivePhotoConsent'))
          .where(isTaggedChild),
      ).as('children'),
      jsonArrayFrom(
        eb
          .selectFrom('media')
          .select(['media.id', 'kind', 'caption', 'fileName', 'showsChildren', 'hasAutomaticTags'])
          .select(sql<string[]>`array(select child_id from media_child where media_id = media.id)`.as('childIds'))
          .whereRef('media.docId', '=', 'document.id')
          .orderBy('sortIndex'),
      ).as('media'),
      jsonArrayFrom(
        eb
          .selectFrom('media')
          .select(MEDIA_VIEW_COLUMNS)
          .whereRef('media.docId', '=', 'document.id')
          .where('uploadState', '=', 'done')
          .orderBy('sortIndex'),
      ).as('mediaRows'),
    ])
    .where(isAnyOf('document.id', docIds))
    .where('type', '<>', 'parent_input')
    .orderBy('updatedAt', 'desc')
    .$narrowType<{ type: DocumentType }>()
    .execute();

  return rows.map(
    ({ id, status, version, authorId, returnNote, updatedAt, children, links, mediaRows, ...content }) => ({
      id,
      status,
      version,
      authorId,
      returnNote,
      updatedAt: updatedAt.toISOString(),
      content,
      children,
      links,
      uploadedMedia: mediaRows.map((row) => mapMediaView(context, row)),
    }),
  );
}

export async function getEditableDocument(context: ActorContext, docId: string): Promise<EditableDocument> {
  await requireDocument(context, docId);
  const [document] = await listEditableDocuments(context, [docId]);
  if (!document) {
    throw new NotFoundError('docId', docId);
  }
  return document;
}

export async function listOwnDrafts(context: ActorContext): Promise<RouteOutput<'listOwnDrafts'>> {
  const { database, actor } = context;
  const rows = await database
    .selectFrom('document')
    .select(['id', sql<number>`(count(*) over ())::integer`.as('draftCount')])
    .where('authorId', '=', actor.userId)
    .where('status', '=', 'draft')
    .where(isDocumentVisible(actor))
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  const docIds = rows.map((row) => row.id);
  return { draftCount: rows[0]?.draftCount ?? 0, latestDrafts: await listEditableDocuments(context, docIds) };
}
