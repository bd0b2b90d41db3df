import type { SubscriptionStatus } from '@childcare/core/subscription/subscriptionAccess.ts';
import type { IncomingHttpHeaders } from 'node:http';

/** What the checkout page shows. All of it is plain text. */
export interface Checkout {
  paragraphs: string[];
  actions: { label: string; url: string }[];
}

export interface SubscriptionEvent {
  orgId: string;
  /** The provider's id of the subscription, if it has ids. */
  billingReference: string | null;
  status: SubscriptionStatus;
  renewsAt: Date;
  /** When this state was true at the provider. */
  occurredAt: Date;
}

export interface BillingProvider {
  /** `billingReference` is that of the organisation's current subscription, or null if it has none. */
  createCheckout(orgId: string, billingReference: string | null): Promise<Checkout>;
  /** Throws for a payload that is not authentic. Returns null for an event that concerns no subscription. */
  handleEvent(payload: { body: Buffer; headers: IncomingHttpHeaders }): Promise<SubscriptionEvent | null>;
}
