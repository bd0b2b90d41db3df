import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import { applyAutomaticTags } from '@childcare/core/documents/automaticTags.ts';
import type { DocumentContent } from '@childcare/core/documents/documentContent.ts';
import { getPublishErrors } from '@childcare/core/documents/publishCheck.ts';
import { requireRoom } from '../../access/rooms.ts';
import type { ActorContext } from '../../http/handler.ts';
import { notifyDocumentPublished } from '../notifications/documentNotifications.ts';
import { indexDocument } from '../privacy/indexDocument.ts';
import { lockDocument, requireAction, requireNoPublishErrors, requireVersion } from './lockDocument.ts';
import { replaceMedia } from './replaceMedia.ts';
import { replaceRelations } from './replaceRelations.ts';
import { requireAddedReferences } from './requireAddedReferences.ts';

type SavedState = RouteOutput<'saveDocument'>;

type ContentColumns = Pick<
  DocumentContent,
  'type' | 'templateId' | 'title' | 'roomId' | 'occurredOn' | 'staffOnly' | 'staffNotes' | 'exemptPhrases'
> & { body: string };

function getContentColumns(content: DocumentContent): ContentColumns {
  const { type, templateId, title, body, roomId, occurredOn, staffOnly, staffNotes, exemptPhrases } = content;
  return {
    type,
    templateId,
    title,
    body: JSON.stringify(body),
    roomId,
    occurredOn,
    staffOnly,
    staffNotes,
    exemptPhrases,
  };
}

/** Returns undefined if `docId` is taken. */
async function insertDraft(
  context: ActorContext,
  docId: string,
  content: DocumentContent,
): Promise<SavedState | undefined> {
  const { database, actor, now } = context;
  if (content.roomId !== null) {
    await requireRoom(context, content.roomId);
  }
  return database
    .insertInto('document')
    .values({
      ...getContentColumns(content),
      id: docId,
      orgId: actor.orgId,
      authorId: actor.userId,
      status: 'draft',
      version: 1,
      createdAt: now,
      updatedAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['version', 'status'])
    .executeTakeFirst();
}

async function updateDocument(
  context: ActorContext,
  docId: string,
  expectedVersion: number,
  content: DocumentContent,
): Promise<SavedState> {
  const document = await lockDocument(context, docId);
  requireVersion(document, expectedVersion);
  requireAction('edit', context.actor, document);
  if (document.status === 'published') {
    requireNoPublishErrors(getPublishErrors(content));
  }
  if (content.roomId !== null && content.roomId !== document.roomId) {
    await requireRoom(context, content.roomId);
  }
  return context.database
    .updateTable('document')
    .set({ ...getContentColumns(content), version: document.version + 1, updatedAt: context.now })
    .where('id', '=', docId)
    .returning(['version', 'status'])
    .executeTakeFirstOrThrow();
}

export async function saveDocument(context: ActorContext, input: RouteInput<'saveDocument'>): Promise<SavedState> {
  const { docId, expectedVersion, ...content } = applyAutomaticTags(input);
  const insertedState = expectedVersion === 0 ? await insertDraft(context, docId, content) : undefined;
  const state = insertedState ?? (await updateDocument(context, docId, expectedVersion, content));

  await requireAddedReferences(context, docId, content);
  await replaceRelations(context, docId, content);
  await replaceMedia(context, docId, content.media);
  await indexDocument(context, docId);
  if (state.status === 'published') {
    await notifyDocumentPublished(context, docId);
  }
  return state;
}
