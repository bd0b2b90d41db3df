import { EMAIL_CODE_LENGTH } from '@childcare/core/accounts/session.ts';
import type { Context } from '../../context.ts';
import { InvalidInputError } from '../../http/errors.ts';
import type { Job } from '../../jobs/jobQueue.ts';
import { findSignInUser } from './accounts.ts';
import { formatCode, generateCode, hashSecret } from './secrets.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPT_COUNT = 5;
const SUBJECTS = { sign_in: 'Your sign-in code', sign_up: 'Confirm your e-mail address' };

export const sendEmailCodeJob: Job<{ email: string; purpose: keyof typeof SUBJECTS }> = {
  name: 'send-email-code',
  async run(context, { email, purpose }) {
    if (purpose === 'sign_in' && !(await findSignInUser(context, email))) {
      return;
    }
    const code = generateCode('0123456789', EMAIL_CODE_LENGTH);
    const values = {
      codeHash: hashSecret(context, 'code', code),
      attemptCount: 0,
      expiresAt: new Date(context.now.getTime() + CODE_LIFETIME_MINUTES * 60 * 1000),
    };
    await context.database
      .insertInto('emailCode')
      .values({ email, ...values })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
      .execute();
    await context.mailer.send({
      to: email,
      subject: SUBJECTS[purpose],
      text: `Your code is ${formatCode(code)}\n\nIt works for ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this e-mail.\n`,
    });
  },
};

export function createInvalidCodeError(): InvalidInputError {
  return new InvalidInputError('invalid_code', 'code is wrong, expired or used', {
    code: 'That code is wrong or has expired',
  });
}

/** Runs `task` in a transaction that also uses up the code. A wrong guess is counted outside it, so it is not rolled back. */
export async function runWithEmailCode<Result>(
  context: Context,
  { email, code }: { email: string; code: string },
  task: (context: Context) => Promise<Result>,
): Promise<Result> {
  await context.database
    .updateTable('emailCode')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', MAX_CODE_ATTEMPT_COUNT)
    .where('expiresAt', '>', context.now)
    .returning('email')
    .executeTakeFirstOrThrow(createInvalidCodeError);

  return context.database.transaction().execute(async (database) => {
    await database
      .deleteFrom('emailCode')
      .where((eb) => eb.and({ email, codeHash: hashSecret(context, 'code', code) }))
      .returning('email')
      .executeTakeFirstOrThrow(createInvalidCodeError);
    return task({ ...context, database });
  });
}
