import type { UploadState } from '@childcare/core/media/media.ts';
import type { IncomingMessage } from 'node:http';
import { requireMedia } from '../../access/media.ts';
import type { Context } from '../../context.ts';
import { InvalidInputError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { lockDocument, requireAction } from '../documents/lockDocument.ts';
import { receiveUpload } from './receiveUpload.ts';
import { storeMedia, storePoster } from './storeMedia.ts';

async function setUploadState({ database }: Context, mediaId: string, uploadState: UploadState): Promise<void> {
  await database
    .updateTable('media')
    .set({ uploadState })
    .where('id', '=', mediaId)
    .where('uploadState', '<>', 'done')
    .execute();
}

/** Stored bytes are never replaced, so that what an admin reviewed is what families get. */
export async function uploadMedia(context: ActorContext, mediaId: string, request: IncomingMessage): Promise<void> {
  const media = await requireMedia(context, mediaId);
  if (media.uploadState === 'done') {
    return;
  }
  const document = await lockDocument(context, media.docId);
  const isOwnHomePost = document.type === 'parent_input' && document.authorId === context.actor.userId;
  if (!isOwnHomePost) {
    requireAction('edit', context.actor, document);
  }
  await setUploadState(context, mediaId, 'uploading');
  try {
    await receiveUpload(context, request, media.kind, (uploadPath) => storeMedia(context, media, uploadPath));
  } catch (error) {
    await setUploadState(context, mediaId, 'failed');
    throw error;
  }
}

/** The device extracts the frame, because the server has no video decoder. */
export async function uploadPoster(context: ActorContext, mediaId: string, request: IncomingMessage): Promise<void> {
  const media = await requireMedia(context, mediaId);
  if (media.kind !== 'video') {
    throw new InvalidInputError('invalid_input', `mediaId ${mediaId} has kind ${media.kind}, not video`);
  }
  if (media.thumbhash !== null) {
    return;
  }
  requireAction('edit', context.actor, await lockDocument(context, media.docId));
  await receiveUpload(context, request, 'photo', (uploadPath) => storePoster(context, media, uploadPath));
}
