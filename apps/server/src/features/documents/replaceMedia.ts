import type { MediaDetails } from '@childcare/core/media/media.ts';
import { isAnyOf } from '../../access/predicate.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { deleteRemovedMediaFilesJob } from '../media/deleteRemovedMediaFiles.ts';

/** An existing row keeps its kind and its upload. An id that belongs to another document is refused. */
async function upsertMedia({ database, actor }: ActorContext, docId: string, media: MediaDetails[]): Promise<void> {
  const rows = media.map(({ id, kind, caption, fileName, showsChildren, hasAutomaticTags }, sortIndex) => ({
    id,
    orgId: actor.orgId,
    docId,
    kind,
    caption,
    fileName,
    showsChildren,
    hasAutomaticTags,
    sortIndex,
  }));
  const savedRows = await database
    .insertInto('media')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({
          caption: eb.ref('excluded.caption'),
          fileName: eb.ref('excluded.fileName'),
          showsChildren: eb.ref('excluded.showsChildren'),
          hasAutomaticTags: eb.ref('excluded.hasAutomaticTags'),
          sortIndex: eb.ref('excluded.sortIndex'),
        }))
        .where('media.docId', '=', docId),
    )
    .returning('id')
    .execute();
  const refusedItem = media.find((item) => !savedRows.some((row) => row.id === item.id));
  if (refusedItem) {
    throw new NotFoundError('mediaId', refusedItem.id);
  }
}

/** Makes the document's media rows and their tags match `media`. */
export async function replaceMedia(context: ActorContext, docId: string, media: MediaDetails[]): Promise<void> {
  const { database, jobQueue } = context;
  const { orgId } = context.actor;
  const mediaIds = media.map((item) => item.id);

  const { numDeletedRows } = await database
    .deleteFrom('media')
    .where('docId', '=', docId)
    .where((eb) => eb.not(isAnyOf('media.id', mediaIds)))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) {
    await jobQueue.enqueue(database, deleteRemovedMediaFilesJob, { orgId, docId });
  }
  if (media.length === 0) {
    return;
  }
  await upsertMedia(context, docId, media);

  const tags = media.flatMap((item) => item.childIds.map((childId) => ({ orgId, mediaId: item.id, childId })));
  await database.deleteFrom('mediaChild').where(isAnyOf('mediaChild.mediaId', mediaIds)).execute();
  if (tags.length > 0) {
    await database.insertInto('mediaChild').values(tags).execute();
  }
}
