import type { Role } from '@childcare/core/api/route.ts';
import type { ImageAccess } from '@childcare/core/serviceDevices/serviceDevice.ts';
import { getSubscriptionAccess, type SubscriptionAccess } from '@childcare/core/subscription/subscriptionAccess.ts';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { UnauthenticatedError } from '../http/errors.ts';
import { verifyAccessToken } from './accessToken.ts';

/** A user's current access. It is read on every request, so a change applies to the next one. */
export interface Viewer {
  userId: string;
  orgId: string;
  role: Role;
  /** An educator's assigned rooms. */
  roomIds: string[];
  /** A parent's unarchived children. Only `requirePortfolioSubject` adds an archived one. */
  childIds: string[];
}

/** A viewer who is calling from a signed-in device. */
export interface Actor extends Viewer {
  accountId: string;
  sessionId: string;
  deviceId: string;
  allowSelfPublish: boolean;
  subscriptionAccess: SubscriptionAccess;
  imageAccess: ImageAccess;
}

const deviceImageAccess = sql<ImageAccess>`case
  when app_user.role = 'parent' or organisation.enforces_device_register is not true then 'permitted'
  else coalesce((
    select case status when 'approved' then 'permitted' else status end from service_device
    where service_device.org_id = session.org_id and service_device.device_id = session.device_id
  ), 'unregistered')
end`;

const VIEWER_COLUMNS = [
  'appUser.id as userId',
  'appUser.orgId',
  'appUser.role',
  sql<string[]>`array(select room_id from educator_room where educator_id = app_user.id)`.as('roomIds'),
  sql<string[]>`array(
    select child.id from guardianship join child on child.id = guardianship.child_id
    where guardianship.parent_id = app_user.id and not child.archived
  )`.as('childIds'),
] as const;

/** The unarchived users among `userIds`, for jobs that act on a user's behalf. */
export function listViewers({ database }: Context, userIds: string[]): Promise<Viewer[]> {
  return database
    .selectFrom('appUser')
    .select(VIEWER_COLUMNS)
    .where((eb) => eb('appUser.id', '=', eb.fn.any(eb.val(userIds))))
    .where('appUser.archived', '=', false)
    .execute();
}

export async function requireSessionActor({ database, now }: Context, sessionId: string): Promise<Actor> {
  const row = await database
    .selectFrom('session')
    .innerJoin('appUser', 'appUser.id', 'session.userId')
    .innerJoin('organisation', 'organisation.id', 'appUser.orgId')
    .select(VIEWER_COLUMNS)
    .select(['accountId', 'deviceId', 'allowSelfPublish', deviceImageAccess.as('imageAccess')])
    .select(['subscriptionStatus', 'subscriptionRenewsAt', 'subscriptionLapsedAt'])
    .where('session.id', '=', sessionId)
    .where('appUser.archived', '=', false)
    .executeTakeFirst();
  if (!row) {
    throw new UnauthenticatedError('session_ended', 'the session was revoked or its user is archived');
  }
  const { userId, orgId, role, roomIds, childIds, accountId, deviceId, allowSelfPublish, imageAccess } = row;
  const subscriptionAccess = getSubscriptionAccess(row, now);
  return {
    userId,
    orgId,
    role,
    roomIds,
    childIds,
    accountId,
    sessionId,
    deviceId,
    allowSelfPublish,
    subscriptionAccess,
    imageAccess,
  };
}

export async function authenticate(context: Context, accessToken: string | undefined): Promise<Actor> {
  if (accessToken === undefined) {
    throw new UnauthenticatedError('invalid_access_token', 'the request has no access token');
  }
  return requireSessionActor(context, await verifyAccessToken(context, accessToken));
}
