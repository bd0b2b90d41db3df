import type { Context } from '../../context.ts';
import { InvalidInputError } from '../../http/errors.ts';
import type { Handler } from '../../http/handler.ts';
import type { Job } from '../../jobs/jobQueue.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { setPassword, type SignInUser } from './accounts.ts';
import { createInvalidCodeError } from './emailCodes.ts';
import { formatCode, generateCode, hashSecret } from './secrets.ts';
import { startSession } from './sessions.ts';

const INVITE_LIFETIME_DAYS = 7;
// No characters that are easy to confuse. Twelve of them give 59 bits, so guessing needs no attempt limit.
const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_CODE_LENGTH = 12;

interface Invitee extends SignInUser {
  name: string;
  email: string;
  organisationName: string;
}

function findInvitee({ database }: Context, userId: string): Promise<Invitee | undefined> {
  return database
    .selectFrom('appUser')
    .innerJoin('account', 'account.id', 'appUser.accountId')
    .innerJoin('organisation', 'organisation.id', 'appUser.orgId')
    .select([
      'appUser.id',
      'orgId',
      'accountId',
      'passwordHash',
      'appUser.name',
      'email',
      'organisation.name as organisationName',
    ])
    .where('appUser.id', '=', userId)
    .where('joinedAt', 'is', null)
    .where('archived', '=', false)
    .executeTakeFirst();
}

async function requireInvitee(context: Context, code: string): Promise<Invitee> {
  const invite = await context.database
    .selectFrom('invite')
    .select('userId')
    .where('codeHash', '=', hashSecret(context, 'code', code))
    .where('expiresAt', '>', context.now)
    .forUpdate()
    .executeTakeFirst();
  const invitee = invite && (await findInvitee(context, invite.userId));
  if (!invitee) {
    throw createInvalidCodeError();
  }
  return invitee;
}

/** Each run replaces the user's earlier code. */
export const sendInviteJob: Job<{ userId: string }> = {
  name: 'send-invite',
  async run(context, { userId }) {
    const invitee = await findInvitee(context, userId);
    if (!invitee) {
      return;
    }
    const code = generateCode(INVITE_ALPHABET, INVITE_CODE_LENGTH);
    const values = {
      codeHash: hashSecret(context, 'code', code),
      expiresAt: new Date(context.now.getTime() + INVITE_LIFETIME_DAYS * 24 * 60 * 60 * 1000),
    };
    await context.database
      .insertInto('invite')
      .values({ orgId: invitee.orgId, userId, ...values })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
      .execute();
    const paragraphs = [
      `Hi ${invitee.name},`,
      `${invitee.organisationName} has invited you to its documentation app. Open this link to join:`,
      `${context.settings.webAppUrl}/invite?code=${code}`,
      `Or open the app, tap “I have an invite code” and enter ${formatCode(code)}`,
      `The invite works for ${INVITE_LIFETIME_DAYS} days.\n`,
    ];
    await context.mailer.send({
      to: invitee.email,
      subject: `Join ${invitee.organisationName}`,
      text: paragraphs.join('\n\n'),
    });
  },
};

export const getInvite: Handler<'getInvite'> = async (context, { code }) => {
  const { name, email, organisationName, passwordHash } = await requireInvitee(context, code);
  return { name, email, organisationName, needsPassword: passwordHash === null };
};

export const acceptInvite: Handler<'acceptInvite'> = (outerContext, { code, password, device }, exchange) =>
  outerContext.database.transaction().execute(async (database) => {
    const context = { ...outerContext, database };
    const invitee = await requireInvitee(context, code);
    if (invitee.passwordHash === null) {
      if (password === undefined) {
        throw new InvalidInputError('invalid_input', 'password is required for a new account', {
          password: 'Choose a password',
        });
      }
      await setPassword(context, invitee.accountId, password);
    }
    await database.updateTable('appUser').set({ joinedAt: context.now }).where('id', '=', invitee.id).execute();
    await database.deleteFrom('invite').where('userId', '=', invitee.id).execute();
    await recordAuditEvent(
      { ...context, actor: { orgId: invitee.orgId, userId: invitee.id } },
      'invite.accepted',
      invitee.id,
    );
    return startSession(context, invitee, device, exchange);
  });
