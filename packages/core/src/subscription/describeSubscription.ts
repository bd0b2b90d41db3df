import type { Profile } from '../accounts/profile.ts';
import { formatTime } from '../dates/formatDate.ts';

export function describeSubscription(
  organisation: Profile['organisation'],
  timeZone: string,
): { title: string; message: string } {
  const date = formatTime(organisation.subscriptionRenewsAt, timeZone, 'd MMMM yyyy');
  switch (organisation.subscriptionStatus) {
    case 'active':
      return { title: 'Active', message: `Your subscription renews on ${date}.` };
    case 'trialing':
      return organisation.subscriptionAccess === 'full'
        ? { title: 'Free trial', message: `Your free trial ends on ${date}.` }
        : { title: 'Trial ended', message: `Your free trial ended on ${date}.` };
    case 'past_due':
      return { title: 'Payment overdue', message: 'Your last payment didn’t go through.' };
    case 'canceled':
      return { title: 'Cancelled', message: 'Your subscription has been cancelled.' };
  }
}
