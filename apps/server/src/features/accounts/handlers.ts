import type { accountRoutes } from '@childcare/core/accounts/routes.ts';
import type { Context } from '../../context.ts';
import { ForbiddenError, NotFoundError, UnauthenticatedError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';
import { checkPassword, findSignInUser, setPassword } from './accounts.ts';
import { createInvalidCodeError, runWithEmailCode, sendEmailCodeJob } from './emailCodes.ts';
import { getProfile } from './getProfile.ts';
import { insertOrganisation } from './insertOrganisation.ts';
import { acceptInvite, getInvite } from './invites.ts';
import { requireAttempt, resetAttempts } from './rateLimit.ts';
import { refreshSession, signOut, startSession } from './sessions.ts';

function requireSignUpAllowed({ settings }: Context): void {
  if (!settings.allowsSignUp) {
    throw new ForbiddenError('allowsSignUp is false on this server', 'sign_up_disabled');
  }
}

export const accountHandlers: Handlers<typeof accountRoutes> = {
  acceptInvite,
  getInvite,
  getProfile,
  refreshSession,
  signOut,

  async signIn(context, { email, password, device }, exchange) {
    await requireAttempt(context, 'password', email);
    const user = await findSignInUser(context, email);
    if (!(await checkPassword(user?.passwordHash, password)) || !user) {
      throw new UnauthenticatedError('invalid_credentials', 'email and password do not match an account');
    }
    await resetAttempts(context, 'password', email);
    return startSession(context, user, device, exchange);
  },

  async requestEmailCode(context, { email, purpose }) {
    if (purpose === 'sign_up') {
      requireSignUpAllowed(context);
    }
    await requireAttempt(context, 'email_code', email);
    await context.jobQueue.enqueue(context.database, sendEmailCodeJob, { email, purpose });
    return {};
  },

  signInWithCode: (outerContext, input, exchange) =>
    runWithEmailCode(outerContext, input, async (context) => {
      const user = await findSignInUser(context, input.email);
      if (!user) {
        throw createInvalidCodeError();
      }
      if (input.newPassword !== undefined) {
        await setPassword(context, user.accountId, input.newPassword);
      }
      return startSession(context, user, input.device, exchange);
    }),

  createOrganisation(outerContext, input, exchange) {
    requireSignUpAllowed(outerContext);
    return runWithEmailCode(outerContext, input, async (context) =>
      startSession(context, await insertOrganisation(context, input), input.device, exchange),
    );
  },

  async listAccountUsers({ database, actor }) {
    const users = await database
      .selectFrom('appUser')
      .innerJoin('organisation', 'organisation.id', 'appUser.orgId')
      .select(['appUser.id', 'role', 'organisation.name as organisationName'])
      .where((eb) => eb.and({ accountId: actor.accountId, archived: false }))
      .where('joinedAt', 'is not', null)
      .orderBy('organisation.name')
      .orderBy('role')
      .execute();
    return { users };
  },

  async switchUser(context, { userId, device }, exchange) {
    const user = await context.database
      .selectFrom('appUser')
      .select(['id', 'orgId', 'accountId'])
      .where((eb) => eb.and({ id: userId, archived: false }))
      .where('joinedAt', 'is not', null)
      .executeTakeFirst();
    if (user?.accountId !== context.actor.accountId) {
      throw user?.orgId === context.actor.orgId
        ? new ForbiddenError(`userId ${userId} belongs to another account`)
        : new NotFoundError('userId', userId);
    }
    return startSession(context, user, device, exchange);
  },
};
