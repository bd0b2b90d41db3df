import type {
  RefreshCredential,
  SessionDevice,
  SessionTokens,
  SignedInSession,
} from '@childcare/core/accounts/session.ts';
import type { FastifyReply } from 'fastify';
import { randomBytes, randomUUID } from 'node:crypto';
import { createAccessToken } from '../../access/accessToken.ts';
import { requireSessionActor } from '../../access/actor.ts';
import type { Context } from '../../context.ts';
import { UnauthenticatedError } from '../../http/errors.ts';
import type { HttpExchange } from '../../http/handler.ts';
import { getProfile } from './getProfile.ts';
import { hashSecret } from './secrets.ts';

const SESSION_IDLE_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;
const COOKIE_PATH = '/auth';

/** One cookie per user, because several people share a tablet's browser. */
function getCookieName(userId: string): string {
  return `refresh_${userId}`;
}

function setRefreshCookie({ settings }: Context, reply: FastifyReply, userId: string, refreshToken: string): void {
  reply.setCookie(getCookieName(userId), refreshToken, {
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.webAppUrl.startsWith('https:'),
    path: COOKIE_PATH,
    maxAge: SESSION_IDLE_LIFETIME_MS / 1000,
  });
}

function getPresentedToken({ userId, refreshToken }: RefreshCredential, { request }: HttpExchange): string {
  return refreshToken ?? request.cookies[getCookieName(userId)] ?? '';
}

/** Replaces the user's earlier session on the same device. */
export async function startSession(
  context: Context,
  user: { id: string; orgId: string },
  device: SessionDevice | undefined,
  { reply }: HttpExchange,
): Promise<SignedInSession> {
  const { database, now } = context;
  const refreshToken = randomBytes(32).toString('base64url');
  const session = { id: randomUUID(), orgId: user.orgId, userId: user.id, deviceId: device?.id ?? randomUUID() };
  await database.deleteFrom('session').where('userId', '=', user.id).where('deviceId', '=', session.deviceId).execute();
  await database
    .insertInto('session')
    .values({
      ...session,
      deviceName: device?.name ?? 'Unknown device',
      refreshTokenHash: hashSecret(context, 'refresh', refreshToken),
      createdAt: now,
      refreshedAt: now,
    })
    .execute();

  const usesCookie = device?.refreshTransport === 'cookie';
  if (usesCookie) {
    setRefreshCookie(context, reply, user.id, refreshToken);
  }
  return {
    accessToken: await createAccessToken(context, session),
    refreshToken: usesCookie ? null : refreshToken,
    profile: await getProfile({ ...context, actor: await requireSessionActor(context, session.id) }),
  };
}

/**
 * The next token is derived from the presented one, and the presented one stays valid until the next is used.
 * A lost response or concurrent refreshes therefore all end with the same token.
 */
export async function refreshSession(
  context: Context,
  credential: RefreshCredential,
  exchange: HttpExchange,
): Promise<SessionTokens> {
  const { database, now } = context;
  const presentedToken = getPresentedToken(credential, exchange);
  const presentedHash = hashSecret(context, 'refresh', presentedToken);
  const nextToken = hashSecret(context, 'rotation', presentedToken);

  const session = await database
    .updateTable('session')
    .set({
      previousRefreshTokenHash: presentedHash,
      refreshTokenHash: hashSecret(context, 'refresh', nextToken),
      refreshedAt: now,
    })
    .where('userId', '=', credential.userId)
    .where((eb) => eb.or({ refreshTokenHash: presentedHash, previousRefreshTokenHash: presentedHash }))
    .where('refreshedAt', '>', new Date(now.getTime() - SESSION_IDLE_LIFETIME_MS))
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow(() => new UnauthenticatedError('session_ended', 'refreshToken is unknown or expired'));
  await requireSessionActor(context, session.id);

  const usesCookie = !credential.refreshToken;
  if (usesCookie) {
    setRefreshCookie(context, exchange.reply, session.userId, nextToken);
  }
  return { accessToken: await createAccessToken(context, session), refreshToken: usesCookie ? null : nextToken };
}

export async function signOut(
  context: Context,
  credential: RefreshCredential,
  exchange: HttpExchange,
): Promise<object> {
  const presentedHash = hashSecret(context, 'refresh', getPresentedToken(credential, exchange));
  await context.database
    .deleteFrom('session')
    .where('userId', '=', credential.userId)
    .where((eb) => eb.or({ refreshTokenHash: presentedHash, previousRefreshTokenHash: presentedHash }))
    .execute();
  exchange.reply.clearCookie(getCookieName(credential.userId), { path: COOKIE_PATH });
  return {};
}
