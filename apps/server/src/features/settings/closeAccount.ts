import { isAnyOf } from '../../access/predicate.ts';
import type { ActorContext } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { requireAnotherAdmin } from '../people/writePeople.ts';

/** Erases the address, password and phone number. The name stays on the records that the person made. */
export async function closeAccount(context: ActorContext): Promise<void> {
  const { database } = context;
  const { accountId } = context.actor;
  const users = await database
    .selectFrom('appUser')
    .select(['id as userId', 'orgId'])
    .where('accountId', '=', accountId)
    .execute();
  for (const user of users) {
    await requireAnotherAdmin(database, user);
    await recordAuditEvent({ ...context, actor: user }, 'account.closed', user.userId);
  }

  const userIds = users.map(({ userId }) => userId);
  await database.deleteFrom('session').where(isAnyOf('userId', userIds)).execute();
  await database.deleteFrom('profilePhoto').where(isAnyOf('userId', userIds)).execute();
  await database.deleteFrom('invite').where(isAnyOf('userId', userIds)).execute();
  await database.updateTable('appUser').set({ archived: true, phone: '' }).where('accountId', '=', accountId).execute();
  await database
    .updateTable('account')
    .set({ email: `${accountId}@closed.invalid`, passwordHash: null })
    .where('id', '=', accountId)
    .execute();
}
