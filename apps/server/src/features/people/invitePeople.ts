import type { Role } from '@childcare/core/api/route.ts';
import { randomUUID } from 'node:crypto';
import { requireChildren } from '../../access/children.ts';
import { requirePerson } from '../../access/people.ts';
import { InvalidInputError } from '../../http/errors.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { upsertAccount } from '../accounts/accounts.ts';
import { sendInviteJob } from '../accounts/invites.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { insertEducatorRooms } from './writePeople.ts';

interface Invitee {
  role: Role;
  name: string;
  email: string;
  phone: string;
}

/** Returns the id of the address's user in this role. A new user is created and mailed an invite. */
async function findOrInviteUser(context: ActorContext, { role, name, email, phone }: Invitee): Promise<string> {
  const { database, actor } = context;
  const identity = { orgId: actor.orgId, accountId: await upsertAccount(context, email), role };
  const existingUser = await database
    .selectFrom('appUser')
    .select(['id', 'archived'])
    .where((eb) => eb.and(identity))
    .executeTakeFirst();
  if (existingUser?.archived) {
    throw new InvalidInputError('person_archived', `userId ${existingUser.id} has this email and is archived`, {
      email: 'This person is archived. Restore them in People first',
    });
  }
  if (existingUser) {
    return existingUser.id;
  }
  const userId = randomUUID();
  await database
    .insertInto('appUser')
    .values({ id: userId, ...identity, name, phone })
    .execute();
  await context.jobQueue.enqueue(database, sendInviteJob, { userId });
  return userId;
}

export const inviteStaff: Handler<'inviteStaff'> = async (context, { roomIds, ...invitee }) => {
  const userId = await findOrInviteUser(context, invitee);
  if (invitee.role === 'educator') {
    await insertEducatorRooms(context, userId, roomIds);
  }
  await recordAuditEvent(context, 'staff.invited', userId, { role: invitee.role, roomIds });
  return { userId };
};

export const inviteGuardian: Handler<'inviteGuardian'> = async (context, { childId, restricted, ...details }) => {
  await requireChildren(context, [childId]);
  const userId = await findOrInviteUser(context, { ...details, role: 'parent' });
  await context.database
    .insertInto('guardianship')
    .values({ orgId: context.actor.orgId, parentId: userId, childId, restricted })
    // Inviting someone again never lifts their restriction.
    .onConflict((conflict) =>
      conflict
        .columns(['parentId', 'childId'])
        .doUpdateSet({ restricted })
        .where('guardianship.restricted', '=', false),
    )
    .execute();
  await recordAuditEvent(context, 'guardian.linked', userId, { childId, restricted });
  return { userId };
};

export const resendInvite: Handler<'resendInvite'> = async (context, { userId }) => {
  await requirePerson(context, userId);
  await context.jobQueue.enqueue(context.database, sendInviteJob, { userId });
  return {};
};
