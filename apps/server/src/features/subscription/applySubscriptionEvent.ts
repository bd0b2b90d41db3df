import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { SubscriptionEvent } from '../../providers/billingProvider.ts';

/** Has no effect if a newer event has been applied, or if an abandoned or replaced subscription lapses. */
export async function applySubscriptionEvent(database: Database, event: SubscriptionEvent): Promise<void> {
  const { orgId, billingReference, status, renewsAt, occurredAt } = event;
  const isLapsed = status === 'past_due' || status === 'canceled';
  await database
    .updateTable('organisation')
    .set({
      subscriptionStatus: status,
      subscriptionRenewsAt: renewsAt,
      // The read-only days count from the first failure, which for an expired trial is its end.
      subscriptionLapsedAt: isLapsed
        ? sql`coalesce(subscription_lapsed_at, least(${occurredAt}, case when subscription_status = 'trialing' then subscription_renews_at end))`
        : null,
      subscriptionChangedAt: occurredAt,
      billingReference,
    })
    .where('id', '=', orgId)
    .where((eb) => eb('subscriptionChangedAt', 'is', null).or('subscriptionChangedAt', '<=', occurredAt))
    .$if(isLapsed && billingReference !== null, (query) => query.where('billingReference', '=', billingReference))
    .execute();
}
