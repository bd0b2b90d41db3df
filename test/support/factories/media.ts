// Factories also load inside the phone preset, so they import no server module and reach it through `server`.
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32, deflateSync } from 'node:zlib';
import { insertRow } from './people.ts';

/** A plain green JPEG of 8×6 pixels. */
export const TINY_JPEG = Buffer.from(
  '/9j/2wBDAAYGBgYHBgcICAcKCwoLCg8ODAwODxYQERAREBYiFRkVFRkVIh4kHhweJB42KiYmKjY+NDI0PkxERExfWl98fKf/2wBDAQYGBgYHBgcICAcKCwoLCg8ODAwODxYQERAREBYiFRkVFRkVIh4kHhweJB42KiYmKjY+NDI0PkxERExfWl98fKf/wgARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAVAQEBAAAAAAAAAAAAAAAAAAACBv/aAAwDAQACEAMQAAAAoIEB/8QAFBABAAAAAAAAAAAAAAAAAAAAAP/aAAgBAQABPwB//8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAgBAgEBPwB//8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAgBAwEBPwB//9k=',
  'base64',
);
const TINY_JPEG_THUMBHASH = 'qTcBBYBpiFyPd4eHh6iIdfdwCH7n';

function encodeUint32(value) {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

function createPngChunk(type, data) {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/** A PNG of one colour, in any size. */
export function createPng({ width = 40, height = 30, rgb = [18, 102, 79] } = {}) {
  const scanline = Buffer.concat([Buffer.of(0), Buffer.alloc(width * 3, Buffer.from(rgb))]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    createPngChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), Buffer.of(8, 2, 0, 0, 0)])),
    createPngChunk('IDAT', deflateSync(Buffer.alloc(scanline.length * height, scanline))),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** A media row whose bytes have not been uploaded, after the document's other items. `values` overrides columns. */
export async function createQueuedMedia(server, { document, children = [], ...values }) {
  const { orgId, id: docId } = document;
  const siblings = await server.database.selectFrom('media').select('id').where('docId', '=', docId).execute();
  const defaults = { id: randomUUID(), orgId, docId, kind: 'photo', sortIndex: siblings.length };
  const media = await insertRow(server, 'media', { ...defaults, ...values });
  for (const child of children) {
    await insertRow(server, 'mediaChild', { orgId, mediaId: media.id, childId: child.id });
  }
  return media;
}

async function createStoredMedia(server, { document, ...values }, extensions, content) {
  const id = values.id ?? randomUUID();
  const storageKeys = extensions.map((extension) => `org/${document.orgId}/doc/${document.id}/${id}.${extension}`);
  for (const storageKey of storageKeys) {
    const filePath = path.join(server.mediaDirectory, storageKey);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  const storedValues = { id, uploadState: 'done', storageKey: storageKeys[0], bytes: content.length };
  return createQueuedMedia(server, { document, ...storedValues, ...values });
}

/** An uploaded photo, tagged with `children`. */
export function createPhoto(server, values) {
  const photo = { width: 8, height: 6, thumbhash: TINY_JPEG_THUMBHASH, ...values };
  return createStoredMedia(server, photo, ['jpg', 'preview.jpg', 'thumbnail.jpg'], TINY_JPEG);
}

/** An uploaded file attachment, tagged with `children`. */
export function createAttachment(server, values) {
  return createStoredMedia(server, { kind: 'file', fileName: 'Notes.txt', ...values }, ['bin'], Buffer.from('Notes'));
}

/** Reads a file of test/support/fixtures. Every test command runs in the repository's root. */
export function readFixture(fileName) {
  return readFile(path.resolve('test/support/fixtures', fileName));
}

/** Creates an item and sends `content` through the real upload route, as `author`. Returns the stored row. */
export async function uploadMedia(server, { author, content, ...values }) {
  const { id } = await createQueuedMedia(server, values);
  await server.upload(author, 'uploadMedia', { mediaId: id }, content);
  return getMediaRow(server, id);
}

export function getMediaRow(server, mediaId) {
  return server.database.selectFrom('media').selectAll().where('id', '=', mediaId).executeTakeFirstOrThrow();
}

/** The names of a document's stored files. */
export function listStoredFileNames(server, document) {
  return server.dependencies.mediaStorage.listFileNames(`org/${document.orgId}/doc/${document.id}`);
}
