import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import type { RichText } from '@childcare/core/richText/richText.ts';
import type { ActorContext } from '../../http/handler.ts';
import { indexDocument } from '../privacy/indexDocument.ts';

export interface ParentInput {
  docId: string;
  childId: string;
  title: string;
  body: RichText;
  /** The author reads it too, in their timeline and journal. */
  isHomePost?: boolean;
}

/**
 * Stores a guardian's words as a published document, so that lists, search, reports and exports include them.
 * It is `staffOnly`, which keeps it from the child's other guardians. The caller has checked access to `childId`.
 */
export async function insertParentInput(
  context: ActorContext,
  { docId, childId, title, body, isHomePost = false }: ParentInput,
): Promise<void> {
  const { database, actor, now } = context;
  const { roomId, timeZone } = await database
    .selectFrom('child')
    .innerJoin('room', 'room.id', 'child.roomId')
    .innerJoin('service', 'service.id', 'room.serviceId')
    .select(['child.roomId', 'service.timeZone'])
    .where('child.id', '=', childId)
    .executeTakeFirstOrThrow();
  await database
    .insertInto('document')
    .values({
      id: docId,
      orgId: actor.orgId,
      roomId,
      authorId: actor.userId,
      type: 'parent_input',
      status: 'published',
      staffOnly: true,
      isHomePost,
      title,
      body: JSON.stringify(body),
      occurredOn: getCalendarDate(now, timeZone),
      version: 1,
      createdAt: now,
      updatedAt: now,
      publishedAt: now,
    })
    .execute();
  await database.insertInto('documentChild').values({ orgId: actor.orgId, docId, childId, publishedAt: now }).execute();
  await indexDocument(context, docId);
}
