import type { MediaLinks, MediaVariant } from '@childcare/core/media/media.ts';
import { checkLink, signLink, type LinkParameters } from '../../access/signedLinks.ts';
import type { Context } from '../../context.ts';
import { UnauthenticatedError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';

function getFilePath(mediaId: string, variant: MediaVariant): string {
  return `/media/${mediaId}/files/${variant}`;
}

export function createMediaLink(context: ActorContext, mediaId: string, variant: MediaVariant): string {
  return signLink(context, getFilePath(mediaId, variant));
}

export function createMediaLinks(context: ActorContext, media: { id: string; thumbhash: string | null }): MediaLinks {
  const hasImage = media.thumbhash !== null;
  return {
    thumbnail: hasImage ? createMediaLink(context, media.id, 'thumbnail') : null,
    preview: hasImage ? createMediaLink(context, media.id, 'preview') : null,
    original: createMediaLink(context, media.id, 'original'),
  };
}

export function requireValidMediaLink(
  context: Context,
  link: LinkParameters & { mediaId: string; variant: MediaVariant },
): void {
  const result = checkLink(context, getFilePath(link.mediaId, link.variant), link);
  if (result === 'invalid') {
    throw new UnauthenticatedError('invalid_media_link', 'signature does not match the parameters of the link');
  }
  if (result === 'expired') {
    throw new UnauthenticatedError('media_link_expired', `expiresAt ${link.expiresAt} is in the past`);
  }
}
