import type { SubscriptionStatus } from '@childcare/core/subscription/subscriptionAccess.ts';
import type { Server } from '@childcare/server/createServer.ts';
import { InvalidInputError } from '@childcare/server/http/errors.ts';
import type { BillingProvider, SubscriptionEvent } from '@childcare/server/providers/billingProvider.ts';
import { renderCheckoutPage } from '@childcare/server/features/subscription/renderCheckoutPage.ts';
import { addMonths } from 'date-fns/addMonths';
import { subDays } from 'date-fns/subDays';
import type { FastifyInstance } from 'fastify';
import type { Clock } from 'pg-boss';

const OUTCOMES: Record<string, { label: string; status: SubscriptionStatus; ageInDays: number }> = {
  pay: { label: 'Pay', status: 'active', ageInDays: 0 },
  fail: { label: 'Simulate a failed renewal', status: 'past_due', ageInDays: 0 },
  block: { label: 'Simulate a renewal that failed 8 days ago', status: 'past_due', ageInDays: 8 },
};

export interface FakeBilling extends BillingProvider {
  /** Sends a subscription event to the server's webhook. */
  emitEvent(orgId: string, status: SubscriptionStatus, occurredAt?: Date): Promise<void>;
  /** Adds the pages that the checkout's buttons lead to. Call it before the server listens. */
  attach(server: Server): void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  let attachedApp: FastifyInstance | undefined;

  async function emitEvent(
    orgId: string,
    status: SubscriptionStatus,
    occurredAt = new Date(clock.now()),
  ): Promise<void> {
    const event: SubscriptionEvent = {
      orgId,
      billingReference: null,
      status,
      occurredAt,
      renewsAt: addMonths(occurredAt, 1),
    };
    const response = await attachedApp?.inject({ method: 'POST', url: '/billing/events', payload: event });
    if (response?.statusCode !== 200) {
      throw new Error(`the webhook answered with status ${response?.statusCode}`);
    }
  }

  return {
    emitEvent,
    createCheckout: async (orgId) => ({
      paragraphs: ['This is a simulated checkout. No money moves.'],
      actions: Object.entries(OUTCOMES).map(([name, { label }]) => ({ label, url: `/fake-billing/${orgId}/${name}` })),
    }),
    async handleEvent({ body }) {
      if (body.length === 0) {
        throw new InvalidInputError('invalid_input', 'the event has no body');
      }
      const event = JSON.parse(body.toString()) as SubscriptionEvent;
      return { ...event, renewsAt: new Date(event.renewsAt), occurredAt: new Date(event.occurredAt) };
    },
    attach({ app, dependencies }) {
      attachedApp = app;
      for (const [name, { status, ageInDays }] of Object.entries(OUTCOMES)) {
        app.get<{ Params: { orgId: string } }>(`/fake-billing/:orgId/${name}`, async ({ params }, reply) => {
          // A simulated event may be dated before the last one, and must apply all the same.
          await dependencies.database
            .updateTable('organisation')
            .set({ subscriptionChangedAt: null, subscriptionLapsedAt: null })
            .where('id', '=', params.orgId)
            .execute();
          await emitEvent(params.orgId, status, subDays(clock.now(), ageInDays));
          return reply
            .type('text/html')
            .send(renderCheckoutPage('Done', { paragraphs: ['You can go back to the app.'], actions: [] }));
        });
      }
    },
  };
}
