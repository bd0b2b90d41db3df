import { sql, type SqlBool } from 'kysely';
import { isAnyOf } from '../../access/predicate.ts';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/jobQueue.ts';
import { deleteRemovedMediaFilesJob } from '../media/deleteRemovedMediaFiles.ts';
import { eraseFollowUpNames } from '../planning/programRedaction.ts';
import { deletePortfolios, isPortfolioAboutChild } from '../portfolio/portfolioFiles.ts';
import { indexDocument } from '../privacy/indexDocument.ts';
import { listServiceChildNames } from '../privacy/listServiceChildNames.ts';
import { eraseChildName } from './eraseChildName.ts';

/** Deletes the documents about the child alone and the media that shows them. Returns the documents that lost files. */
async function deleteOwnRecords({ database }: Context, childId: string): Promise<string[]> {
  const deletedDocuments = await database
    .deleteFrom('document')
    .where('id', 'in', database.selectFrom('documentChild').select('docId').where('childId', '=', childId))
    .where(sql<SqlBool>`not exists (select from document_child where doc_id = document.id and child_id <> ${childId})`)
    .returning('id as docId')
    .execute();
  // Shared artwork shows nobody, so it stays for the other children who made it.
  const deletedMedia = await database
    .deleteFrom('media')
    .where('id', 'in', database.selectFrom('mediaChild').select('mediaId').where('childId', '=', childId))
    .where(
      sql<SqlBool>`(shows_children or not exists (select from media_child where media_id = media.id and child_id <> ${childId}))`,
    )
    .returning('docId')
    .execute();
  return [...new Set([...deletedDocuments, ...deletedMedia].map(({ docId }) => docId))];
}

/** The documents that tag or are known to name the child, and their room's documents whose names were never stored. */
async function listMentioningDocIds({ database }: Context, childId: string, roomId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('documentChild')
    .select('docId')
    .where('childId', '=', childId)
    .union(database.selectFrom('childMention').select('docId').where('childId', '=', childId))
    .union(
      database
        .selectFrom('document')
        .select('id as docId')
        .where('roomId', '=', roomId)
        .where(sql<SqlBool>`(published_at is null or staff_only or staff_notes <> '')`),
    )
    .execute();
  return rows.map(({ docId }) => docId);
}

async function deleteChild(context: Context, childId: string): Promise<void> {
  const { database, jobQueue } = context;
  const child = await database
    .selectFrom('child')
    .select(['orgId', 'roomId'])
    .where((eb) => eb.and({ id: childId, archived: true }))
    .forUpdate()
    .executeTakeFirst();
  if (!child) {
    return;
  }
  const { orgId, roomId } = child;
  await deletePortfolios(context, isPortfolioAboutChild(orgId, childId));
  const serviceChildren = await listServiceChildNames(database, orgId, [roomId]);
  const docIdsWithRemovedFiles = await deleteOwnRecords(context, childId);
  const changedDocIds: string[] = [];
  for (const docId of await listMentioningDocIds(context, childId, roomId)) {
    if (await eraseChildName(database, { childId, docId, serviceChildren })) {
      changedDocIds.push(docId);
    }
  }

  await eraseFollowUpNames(database, childId, serviceChildren);
  await database.deleteFrom('childMention').where('childId', '=', childId).execute();
  await database.deleteFrom('child').where('id', '=', childId).execute();
  const remainingDocuments = await database
    .selectFrom('document')
    .select('id')
    .where(isAnyOf('id', [...changedDocIds, ...docIdsWithRemovedFiles]))
    .execute();
  for (const { id } of remainingDocuments) {
    await indexDocument(context, id);
  }
  for (const docId of docIdsWithRemovedFiles) {
    await jobQueue.enqueue(database, deleteRemovedMediaFilesJob, { orgId, docId });
  }
}

/** A job, because years of group documents take longer than a request may. */
export const deleteChildJob: Job<{ childId: string }> = {
  name: 'deleteChild',
  run: (context, { childId }) =>
    context.database.transaction().execute((database) => deleteChild({ ...context, database }, childId)),
};
