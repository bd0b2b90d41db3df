import type { SubscriptionStatus } from '@childcare/core/subscription/subscriptionAccess.ts';
import type { Clock } from 'pg-boss';
import Stripe from 'stripe';
import { InvalidInputError } from '../http/errors.ts';
import type { BillingProvider, Checkout } from './billingProvider.ts';

const STATUSES: Record<string, SubscriptionStatus> = {
  trialing: 'trialing',
  active: 'active',
  incomplete: 'past_due',
  past_due: 'past_due',
  unpaid: 'past_due',
  paused: 'past_due',
  incomplete_expired: 'canceled',
  canceled: 'canceled',
};

interface StripeSettings {
  secretKey: string;
  webhookSecret: string;
  priceId: string;
  /** Where Stripe sends the admin afterwards. */
  returnUrl: string;
  clock: Clock;
  /** The API's address, when it is not Stripe's own. */
  address?: Pick<Stripe.StripeConfig, 'host' | 'port' | 'protocol'>;
}

function createStripeCheckout(label: string, url: string | null): Checkout {
  return {
    paragraphs: ['Payments are handled by Stripe. We never see your card details.'],
    actions: url ? [{ label, url }] : [],
  };
}

export function createStripeBillingProvider({
  secretKey,
  webhookSecret,
  priceId,
  returnUrl,
  clock,
  address,
}: StripeSettings): BillingProvider {
  const stripe = new Stripe(secretKey, { telemetry: false, ...address });

  return {
    async createCheckout(orgId, billingReference) {
      // An existing subscription is repaired or cancelled in the portal; a new checkout would bill twice.
      if (billingReference !== null) {
        const { customer } = await stripe.subscriptions.retrieve(billingReference);
        const customerId = typeof customer === 'string' ? customer : customer.id;
        const portal = await stripe.billingPortal.sessions.create({ customer: customerId, return_url: returnUrl });
        return createStripeCheckout('Manage payment', portal.url);
      }
      const session = await stripe.checkout.sessions.create({
        mode: 'subscription',
        line_items: [{ price: priceId, quantity: 1 }],
        client_reference_id: orgId,
        subscription_data: { metadata: { orgId } },
        success_url: returnUrl,
        cancel_url: returnUrl,
      });
      return createStripeCheckout('Continue to payment', session.url);
    },

    async handleEvent({ body, headers }) {
      const event = await stripe.webhooks
        .constructEventAsync(body, headers['stripe-signature'] ?? '', webhookSecret)
        .catch(() => {
          throw new InvalidInputError('invalid_signature', 'the stripe-signature header does not match the body');
        });
      if (!event.type.startsWith('customer.subscription.')) {
        return null;
      }
      // Events repeat and arrive out of order, so only their subscription id is used.
      const occurredAt = new Date(clock.now());
      const { id, status, metadata, items } = await stripe.subscriptions.retrieve(
        (event.data.object as Stripe.Subscription).id,
      );
      const [item] = items.data;
      const mappedStatus = STATUSES[status];
      if (!metadata.orgId || !item || !mappedStatus) {
        return null;
      }
      return {
        orgId: metadata.orgId,
        billingReference: id,
        status: mappedStatus,
        renewsAt: new Date(item.current_period_end * 1000),
        occurredAt,
      };
    },
  };
}
