import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context.ts';
import { UnauthenticatedError } from '../http/errors.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;

export function createAccessToken(
  { settings, now }: Context,
  session: { id: string; userId: string },
): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(settings.signingSecret));
}

/** Returns the session id of a valid, unexpired token. */
export async function verifyAccessToken({ settings, now }: Context, accessToken: string): Promise<string> {
  try {
    const options = { algorithms: ['HS256'], currentDate: now };
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, Buffer.from(settings.signingSecret), options);
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new UnauthenticatedError('invalid_access_token', `accessToken was refused: ${error.code}`);
    }
    throw error;
  }
}
