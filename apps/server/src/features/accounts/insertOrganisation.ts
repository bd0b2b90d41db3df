import type { SignUpDetails } from '@childcare/core/accounts/session.ts';
import { TRIAL_DAY_COUNT, TRIAL_WARNING_DAY_COUNT } from '@childcare/core/subscription/subscriptionAccess.ts';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { installBundledFrameworks } from '../frameworks/installBundledFrameworks.ts';
import { warnOfTrialEndJob } from '../subscription/warnOfTrialEnd.ts';
import { installBuiltInTemplates } from '../templates/installBuiltInTemplates.ts';
import { setPassword, upsertAccount } from './accounts.ts';

const FAMILY_DAY_CARE_CAPACITY = 7;

/** Creates a trialing organisation with its first service, and returns its admin. */
export async function insertOrganisation(
  context: Context,
  details: SignUpDetails,
): Promise<{ id: string; orgId: string }> {
  const { database, now } = context;
  const { organisationName: name, serviceType, timeZone } = details;
  const orgId = randomUUID();
  const serviceId = randomUUID();

  await database
    .insertInto('organisation')
    .values({
      id: orgId,
      name,
      subscriptionStatus: 'trialing',
      subscriptionRenewsAt: addDays(now, TRIAL_DAY_COUNT),
      createdAt: now,
    })
    .execute();
  await database.insertInto('service').values({ id: serviceId, orgId, name, type: serviceType, timeZone }).execute();
  if (serviceType === 'family_day_care') {
    await database
      .insertInto('room')
      .values({ id: randomUUID(), orgId, serviceId, name: 'Family day care', capacity: FAMILY_DAY_CARE_CAPACITY })
      .execute();
  }
  await context.jobQueue.enqueue(
    database,
    warnOfTrialEndJob,
    { orgId },
    addDays(now, TRIAL_DAY_COUNT - TRIAL_WARNING_DAY_COUNT),
  );
  await installBundledFrameworks(database, orgId);
  await installBuiltInTemplates(database, orgId);

  const accountId = await upsertAccount(context, details.email);
  await setPassword(context, accountId, details.password);
  return database
    .insertInto('appUser')
    .values({ id: randomUUID(), orgId, accountId, role: 'admin', name: details.name, joinedAt: now })
    .returning(['id', 'orgId'])
    .executeTakeFirstOrThrow();
}
