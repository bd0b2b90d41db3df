import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../context.ts';
import type { ActorContext } from '../http/handler.ts';

const LINK_LIFETIME_MS = 15 * 60 * 1000;

export interface LinkParameters {
  sessionId: string;
  /** Milliseconds since the epoch. */
  expiresAt: number;
  signature: string;
}

function createSignature({ settings }: Context, path: string, sessionId: string, expiresAt: number): string {
  return createHmac('sha256', settings.signingSecret)
    .update(`link:${path}:${sessionId}:${expiresAt}`)
    .digest('base64url');
}

/** Lets the caller's session open `path` for 15 minutes without a token. The route still checks that session's access. */
export function signLink(context: ActorContext, path: string): string {
  const { sessionId } = context.actor;
  const expiresAt = context.now.getTime() + LINK_LIFETIME_MS;
  return `${path}?sessionId=${sessionId}&expiresAt=${expiresAt}&signature=${createSignature(context, path, sessionId, expiresAt)}`;
}

export function checkLink(
  context: Context,
  path: string,
  { sessionId, expiresAt, signature }: LinkParameters,
): 'valid' | 'expired' | 'invalid' {
  const expectedSignature = Buffer.from(createSignature(context, path, sessionId, expiresAt));
  const actualSignature = Buffer.from(signature);
  if (actualSignature.length !== expectedSignature.length || !timingSafeEqual(actualSignature, expectedSignature)) {
    return 'invalid';
  }
  return context.now.getTime() < expiresAt ? 'valid' : 'expired';
}
