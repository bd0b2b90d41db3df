import type { RouteInput } from '@childcare/core/api/routes.ts';
import { createAttachmentHeader } from '@childcare/core/media/attachmentHeader.ts';
import type { MediaVariant } from '@childcare/core/media/media.ts';
import send from '@fastify/send';
import type { FastifyReply } from 'fastify';
import sharp from 'sharp';
import { requireSessionActor } from '../../access/actor.ts';
import { requireMedia, type VisibleMedia } from '../../access/media.ts';
import { requireSubscription } from '../../access/routePolicy.ts';
import type { Context } from '../../context.ts';
import type { HttpExchange } from '../../http/handler.ts';
import { getDownloadFileName } from './getDownloadFileName.ts';
import { requireValidMediaLink } from './mediaLinks.ts';
import { getCopyStorageKey, getOriginalStorageKey } from './storageKeys.ts';

function getStorageKey(media: VisibleMedia, variant: MediaVariant): string {
  return variant === 'thumbnail' || variant === 'preview'
    ? getCopyStorageKey(media, variant)
    : getOriginalStorageKey(media);
}

/** Photo libraries sort by this EXIF date. Noon stays on the same day in every Australian time zone. */
function addDateTaken(photoPath: string, date: string): Promise<Buffer> {
  const dateTime = `${date.replaceAll('-', ':')} 12:00:00`;
  return sharp(photoPath)
    .withExif({ IFD0: { DateTime: dateTime }, IFD2: { DateTimeOriginal: dateTime, DateTimeDigitized: dateTime } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** The signature only identifies the session. Its access is checked again, so a revoked link stops at once. */
export async function sendMediaFile(
  context: Context,
  link: RouteInput<'getMediaFile'>,
  { request, reply }: HttpExchange,
): Promise<FastifyReply> {
  requireValidMediaLink(context, link);
  const actorContext = { ...context, actor: await requireSessionActor(context, link.sessionId) };
  requireSubscription(actorContext.actor, 'read');
  const media = await requireMedia(actorContext, link.mediaId);
  const filePath = context.mediaStorage.getPath(getStorageKey(media, link.variant));

  if (link.variant === 'download' || media.kind === 'file') {
    reply.header('content-disposition', createAttachmentHeader(await getDownloadFileName(actorContext, media)));
  }
  if (link.variant === 'download' && media.kind === 'photo') {
    return reply.type('image/jpeg').send(await addDateTaken(filePath, media.occurredOn));
  }
  // The content type follows the stored extension: an attachment is always application/octet-stream.
  const { statusCode, headers, stream } = await send(request.raw, encodeURI(filePath), {
    cacheControl: false,
    dotfiles: 'allow',
  });
  return reply.status(statusCode).headers(headers).send(stream);
}
