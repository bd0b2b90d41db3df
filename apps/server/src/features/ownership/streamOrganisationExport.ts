import { createAttachmentHeader } from '@childcare/core/media/attachmentHeader.ts';
import { createFileName } from '@childcare/core/media/fileName.ts';
import { makeZip } from 'client-zip';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { createReadStream, existsSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import type { Database } from '../../database/database.ts';
import { ConflictError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { generateCsv, generateJson, listExportedTableNames, readBatches } from './exportTables.ts';

const PROGRESS_INTERVAL_MS = 500;
const README = `json/ and csv/ hold the same tables. Rows refer to each other by id, and times are in UTC.
A document's body is ProseMirror JSON in json/document.json, and plain text in csv/document.csv.
media/<document id>/<media id> are the photos, videos and files; media.csv has their captions and names.
profile-photos/<child or user id>.jpg are the profile photos.
`;

interface ZipEntry {
  name: string;
  input: string | Uint8Array | AsyncIterable<Uint8Array>;
}

async function* generateEntries(
  { actor: { orgId }, mediaStorage }: ActorContext,
  transaction: Database,
  tableNames: string[],
): AsyncGenerator<ZipEntry> {
  yield { name: 'README.txt', input: README };
  for (const tableName of tableNames) {
    yield { name: `json/${tableName}.json`, input: generateJson(transaction, tableName, orgId) };
    yield { name: `csv/${tableName}.csv`, input: generateCsv(transaction, tableName, orgId) };
  }

  const photoQuery = sql`select coalesce(child_id, user_id) as id, jpeg from profile_photo where org_id = ${orgId}`;
  for await (const photos of readBatches<{ id: string; jpeg: Buffer }>(transaction, photoQuery)) {
    yield* photos.map(({ id, jpeg }) => ({ name: `profile-photos/${id}.jpg`, input: jpeg }));
  }

  const missingNames: string[] = [];
  const mediaQuery = sql`select id, doc_id, storage_key, file_name from media where org_id = ${orgId} and storage_key is not null`;
  for await (const rows of readBatches<{ id: string; docId: string; storageKey: string; fileName: string | null }>(
    transaction,
    mediaQuery,
  )) {
    for (const { id, docId, storageKey, fileName } of rows) {
      const name = `media/${docId}/${id}${path.extname(fileName ?? storageKey).replace(/[^.\w]/g, '')}`;
      if (existsSync(mediaStorage.getPath(storageKey))) {
        yield { name, input: createReadStream(mediaStorage.getPath(storageKey)) };
      } else {
        missingNames.push(name);
      }
    }
  }
  if (missingNames.length > 0) {
    yield {
      name: 'MISSING.txt',
      input: `These files were deleted during the export, or are not on the server:\n${missingNames.join('\n')}\n`,
    };
  }
}

/** Streams one snapshot of the organisation at the speed of the download, so memory stays bounded. Each export runs once. */
export async function streamOrganisationExport(
  context: ActorContext,
  exportId: string,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { database, actor } = context;
  const updateExport = database
    .updateTable('organisationExport')
    .where((eb) => eb.and({ id: exportId, orgId: actor.orgId }));
  const tableNames = await listExportedTableNames(database);
  const mediaCount = sql<number>`(select count(*) from media where org_id = ${actor.orgId} and storage_key is not null)`;
  await updateExport
    .set({ status: 'running', totalCount: sql`${mediaCount} + ${2 * tableNames.length}` })
    .where('status', '=', 'waiting')
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ConflictError('export_used', `exportId ${exportId} has already been downloaded`),
    );
  const { name } = await database
    .selectFrom('organisation')
    .select('name')
    .where('id', '=', actor.orgId)
    .executeTakeFirstOrThrow();
  const transaction = await database.startTransaction().setIsolationLevel('repeatable read').execute();

  async function* reportProgress(entries: AsyncIterable<ZipEntry>): AsyncGenerator<ZipEntry> {
    let completedCount = 0;
    let reportedAt = 0;
    for await (const entry of entries) {
      yield entry;
      completedCount++;
      if (performance.now() - reportedAt > PROGRESS_INTERVAL_MS) {
        reportedAt = performance.now();
        await updateExport.set({ completedCount }).execute();
      }
    }
  }

  async function finishExport(): Promise<void> {
    await transaction.rollback().execute();
    await updateExport.set({ status: reply.raw.writableFinished ? 'done' : 'interrupted' }).execute();
  }
  reply.raw.once(
    'close',
    () => void finishExport().catch(() => reply.log.error('the export could not be marked as finished')),
  );

  return reply
    .type('application/zip')
    .header('content-disposition', createAttachmentHeader(createFileName(`${name} records`, 'zip')))
    .send(Readable.fromWeb(makeZip(reportProgress(generateEntries(context, transaction, tableNames)))));
}
