import { TRIAL_WARNING_DAY_COUNT } from '@childcare/core/subscription/subscriptionAccess.ts';
import type { Job } from '../../jobs/jobQueue.ts';

export const warnOfTrialEndJob: Job<{ orgId: string }> = {
  name: 'warnOfTrialEnd',
  async run({ database, mailer, settings }, { orgId }) {
    const admins = await database
      .selectFrom('appUser')
      .innerJoin('account', 'account.id', 'appUser.accountId')
      .innerJoin('organisation', 'organisation.id', 'appUser.orgId')
      .select(['email', 'organisation.name'])
      .where((eb) => eb.and({ orgId, role: 'admin', archived: false, subscriptionStatus: 'trialing' }))
      .where('joinedAt', 'is not', null)
      .execute();
    for (const { email, name } of admins) {
      await mailer.send({
        to: email,
        subject: `Your free trial ends in ${TRIAL_WARNING_DAY_COUNT} days`,
        text: `The free trial for ${name} ends in ${TRIAL_WARNING_DAY_COUNT} days. Subscribe here to keep recording:\n\n${settings.webAppUrl}/settings/billing\n\nYour records stay yours either way, and you can export them at any time.\n`,
      });
    }
  },
};
