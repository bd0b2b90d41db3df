import type { MediaLinks, MediaVariant } from '@childcare/core/media/media.ts';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../../context.ts';
import { UnauthenticatedError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';

const LINK_LIFETIME_MS = 15 * 60 * 1000;

interface LinkClaims {
  mediaId: string;
  variant: MediaVariant;
  sessionId: string;
  /** Milliseconds since the epoch. */
  expiresAt: number;
}

function createSignature({ settings }: Context, { mediaId, variant, sessionId, expiresAt }: LinkClaims): string {
  return createHmac('sha256', settings.signingSecret)
    .update(`media-link:${mediaId}:${variant}:${sessionId}:${expiresAt}`)
    .digest('base64url');
}

/** A path on the API that serves one variant to the caller's session for 15 minutes. */
export function createMediaLink(context: ActorContext, mediaId: string, variant: MediaVariant): string {
  const { sessionId } = context.actor;
  const expiresAt = context.now.getTime() + LINK_LIFETIME_MS;
  const signature = createSignature(context, { mediaId, variant, sessionId, expiresAt });
  return `/media/${mediaId}/files/${variant}?sessionId=${sessionId}&expiresAt=${expiresAt}&signature=${signature}`;
}

export function createMediaLinks(context: ActorContext, media: { id: string; thumbhash: string | null }): MediaLinks {
  const hasImage = media.thumbhash !== null;
  return {
    thumbnail: hasImage ? createMediaLink(context, media.id, 'thumbnail') : null,
    preview: hasImage ? createMediaLink(context, media.id, 'preview') : null,
    original: createMediaLink(context, media.id, 'original'),
  };
}

export function requireValidMediaLink(context: Context, link: LinkClaims & { signature: string }): void {
  const expectedSignature = Buffer.from(createSignature(context, link));
  const actualSignature = Buffer.from(link.signature);
  if (actualSignature.length !== expectedSignature.length || !timingSafeEqual(actualSignature, expectedSignature)) {
    throw new UnauthenticatedError('invalid_media_link', 'signature does not match the parameters of the link');
  }
  if (context.now.getTime() >= link.expiresAt) {
    throw new UnauthenticatedError('media_link_expired', `expiresAt ${link.expiresAt} is in the past`);
  }
}
