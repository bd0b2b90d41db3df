import type { MediaKind } from '@childcare/core/media/media.ts';
import { MAX_UPLOAD_BYTES } from '@childcare/core/media/mediaLimits.ts';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Context } from '../../context.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { MediaRefusedError } from './MediaRefusedError.ts';

function requireSizeWithinLimit(byteCount: number, kind: MediaKind): void {
  if (byteCount > MAX_UPLOAD_BYTES[kind]) {
    throw new MediaRefusedError(`${kind}_too_large`, `the body exceeds ${MAX_UPLOAD_BYTES[kind]} bytes`);
  }
}

async function* readBody(request: IncomingMessage, kind: MediaKind): AsyncGenerator<Buffer> {
  requireSizeWithinLimit(Number(request.headers['content-length'] ?? 0), kind);
  let byteCount = 0;
  try {
    // Destroying the request would close the socket before the client has read the error response.
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      byteCount += chunk.length;
      requireSizeWithinLimit(byteCount, kind);
      yield chunk;
    }
  } catch (error) {
    throw request.readableAborted ? new InvalidInputError('upload_interrupted', 'the connection closed early') : error;
  } finally {
    request.resume();
  }
  if (byteCount === 0) {
    throw new MediaRefusedError('file_empty', 'the body has 0 bytes');
  }
}

/** Streams the body to a temporary file for `handleFile`, then deletes it and every file written beside it. */
export async function receiveUpload<Result>(
  { mediaStorage }: Context,
  request: IncomingMessage,
  kind: MediaKind,
  handleFile: (uploadPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryDirectory = await mediaStorage.createTemporaryPath();
  await mkdir(temporaryDirectory);
  try {
    const uploadPath = path.join(temporaryDirectory, 'upload');
    await pipeline(readBody(request, kind), createWriteStream(uploadPath));
    return await handleFile(uploadPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
