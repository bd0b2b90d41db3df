import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { resetAttempts } from './rateLimit.ts';

export interface SignInUser {
  id: string;
  orgId: string;
  accountId: string;
  passwordHash: string | null;
}

export async function upsertAccount({ database }: Context, email: string): Promise<string> {
  const account = await database
    .insertInto('account')
    .values({ id: randomUUID(), email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return account.id;
}

/** The user that an address signs in as: the one used last, otherwise a staff user before a parent. */
export function findSignInUser({ database }: Context, email: string): Promise<SignInUser | undefined> {
  return database
    .selectFrom('account')
    .innerJoin('appUser', 'appUser.accountId', 'account.id')
    .select(['appUser.id', 'orgId', 'accountId', 'passwordHash'])
    .where('email', '=', email)
    .where('archived', '=', false)
    .where('joinedAt', 'is not', null)
    .orderBy(sql`(select max(refreshed_at) from session where user_id = app_user.id)`, (order) =>
      order.desc().nullsLast(),
    )
    .orderBy('role')
    .executeTakeFirst();
}

/** Takes as long for a missing account as for a real one. */
export async function checkPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (!passwordHash) {
    await hash(password);
    return false;
  }
  return verify(passwordHash, password.normalize());
}

/** Also ends the account's sessions but `keptSessionId`, because the old password may be known to someone else. */
export async function setPassword(
  context: Context,
  accountId: string,
  password: string,
  keptSessionId: string | null = null,
): Promise<void> {
  const { database } = context;
  const { email } = await database
    .updateTable('account')
    .set({ passwordHash: await hash(password.normalize()) })
    .where('id', '=', accountId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await database
    .deleteFrom('session')
    .where('id', 'is distinct from', keptSessionId)
    .where('userId', 'in', database.selectFrom('appUser').select('id').where('accountId', '=', accountId))
    .execute();
  await resetAttempts(context, 'password', email);
}
