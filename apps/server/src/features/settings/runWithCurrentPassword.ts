import { InvalidInputError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { checkPassword } from '../accounts/accounts.ts';
import { requireAttempt } from '../accounts/rateLimit.ts';

/** Runs `task` in a transaction. The attempt is counted outside it, so a wrong password is not rolled back. */
export async function runWithCurrentPassword(
  context: ActorContext,
  currentPassword: string,
  task: (context: ActorContext) => Promise<void>,
): Promise<object> {
  const { email, passwordHash } = await context.database
    .selectFrom('account')
    .select(['email', 'passwordHash'])
    .where('id', '=', context.actor.accountId)
    .executeTakeFirstOrThrow();
  await requireAttempt(context, 'password', email);
  if (!(await checkPassword(passwordHash, currentPassword))) {
    throw new InvalidInputError('invalid_input', 'currentPassword does not match', {
      currentPassword: 'That isn’t your password',
    });
  }
  await context.database.transaction().execute((database) => task({ ...context, database }));
  return {};
}
