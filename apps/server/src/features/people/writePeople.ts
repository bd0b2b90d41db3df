import { requireChildren } from '../../access/children.ts';
import { requirePerson } from '../../access/people.ts';
import { requireSubscription } from '../../access/routePolicy.ts';
import type { Database } from '../../database/database.ts';
import { ConflictError, InvalidInputError } from '../../http/errors.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';

export async function insertEducatorRooms(
  { database, actor }: ActorContext,
  educatorId: string,
  roomIds: string[],
): Promise<void> {
  if (roomIds.length > 0) {
    await database
      .insertInto('educatorRoom')
      .values(roomIds.map((roomId) => ({ orgId: actor.orgId, educatorId, roomId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Locks the admins' rows, so that two admins cannot archive each other at once. */
export async function requireAnotherAdmin(
  database: Database,
  { orgId, userId }: { orgId: string; userId: string },
): Promise<void> {
  const admins = await database
    .selectFrom('appUser')
    .select('id')
    .where((eb) => eb.and({ orgId, role: 'admin', archived: false }))
    .where('joinedAt', 'is not', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (admins.every((admin) => admin.id === userId)) {
    throw new ConflictError('last_admin', `userId ${userId} is the organisation's last admin`);
  }
}

export const updatePerson: Handler<'updatePerson'> = async (context, { userId, name, phone }) => {
  await requirePerson(context, userId);
  await context.database.updateTable('appUser').set({ name, phone }).where('id', '=', userId).execute();
  return {};
};

export const setEducatorRooms: Handler<'setEducatorRooms'> = async (context, { userId, roomIds }) => {
  if ((await requirePerson(context, userId)).role !== 'educator') {
    throw new InvalidInputError('invalid_input', `userId ${userId} is not an educator`);
  }
  const previousRows = await context.database
    .deleteFrom('educatorRoom')
    .where('educatorId', '=', userId)
    .returning('roomId')
    .execute();
  if (roomIds.some((roomId) => !previousRows.some((row) => row.roomId === roomId))) {
    requireSubscription(context.actor, 'write');
  }
  await insertEducatorRooms(context, userId, roomIds);
  await recordAuditEvent(context, 'rooms.assigned', userId, { roomIds });
  return {};
};

export const setPersonArchived: Handler<'setPersonArchived'> = async (context, { userId, archived }) => {
  const { database } = context;
  await requirePerson(context, userId);
  if (archived) {
    await requireAnotherAdmin(database, { orgId: context.actor.orgId, userId });
    await database.deleteFrom('session').where('userId', '=', userId).execute();
    await database.deleteFrom('invite').where('userId', '=', userId).execute();
  } else {
    requireSubscription(context.actor, 'write');
  }
  await database.updateTable('appUser').set({ archived }).where('id', '=', userId).execute();
  await recordAuditEvent(context, archived ? 'person.archived' : 'person.restored', userId);
  return {};
};

export const setGuardianRestricted: Handler<'setGuardianRestricted'> = async (
  context,
  { childId, userId, restricted },
) => {
  if (!restricted) {
    requireSubscription(context.actor, 'write');
  }
  await requireChildren(context, [childId]);
  await requirePerson(context, userId);
  await context.database
    .updateTable('guardianship')
    .set({ restricted })
    .where((eb) => eb.and({ childId, parentId: userId }))
    .execute();
  await recordAuditEvent(context, 'guardian.changed', userId, { childId, restricted });
  return {};
};

export const removeGuardian: Handler<'removeGuardian'> = async (context, { childId, userId }) => {
  await requireChildren(context, [childId]);
  await requirePerson(context, userId);
  await context.database
    .deleteFrom('guardianship')
    .where((eb) => eb.and({ childId, parentId: userId }))
    .execute();
  await recordAuditEvent(context, 'guardian.unlinked', userId, { childId });
  return {};
};
