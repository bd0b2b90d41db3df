import type { subscriptionRoutes } from '@childcare/core/subscription/routes.ts';
import { describeSubscription } from '@childcare/core/subscription/describeSubscription.ts';
import getRawBody from 'raw-body';
import { checkLink, signLink } from '../../access/signedLinks.ts';
import { requireSessionActor } from '../../access/actor.ts';
import { ForbiddenError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';
import { getProfile } from '../accounts/getProfile.ts';
import { applySubscriptionEvent } from './applySubscriptionEvent.ts';
import { renderCheckoutPage } from './renderCheckoutPage.ts';

const CHECKOUT_PATH = '/billing/checkout';
const MAX_EVENT_BYTES = 1024 * 1024;
const EXPIRED_PAGE = renderCheckoutPage('This link has expired', {
  paragraphs: ['Go back to the app and open the checkout again.'],
  actions: [],
});

export const subscriptionHandlers: Handlers<typeof subscriptionRoutes> = {
  getCheckoutLink: async (context) => ({ link: signLink(context, CHECKOUT_PATH) }),

  async getCheckoutPage(context, link, { reply }) {
    if (checkLink(context, CHECKOUT_PATH, link) !== 'valid') {
      return reply.status(403).type('text/html').send(EXPIRED_PAGE);
    }
    const actor = await requireSessionActor(context, link.sessionId);
    if (actor.role !== 'admin') {
      throw new ForbiddenError(`role ${actor.role} may not open the checkout`);
    }
    const { organisation, services } = await getProfile({ ...context, actor });
    const { billingReference } = await context.database
      .selectFrom('organisation')
      .select('billingReference')
      .where('id', '=', actor.orgId)
      .executeTakeFirstOrThrow();
    const currentReference = organisation.subscriptionStatus === 'canceled' ? null : billingReference;
    const { paragraphs, actions } = await context.billingProvider.createCheckout(actor.orgId, currentReference);
    const { message } = describeSubscription(organisation, services[0]?.timeZone ?? 'UTC');
    return reply
      .type('text/html')
      .send(renderCheckoutPage(organisation.name, { paragraphs: [message, ...paragraphs], actions }));
  },

  async receiveBillingEvent({ billingProvider, database }, _input, { request }) {
    const body = await getRawBody(request.raw, { limit: MAX_EVENT_BYTES });
    const event = await billingProvider.handleEvent({ body, headers: request.headers });
    if (event) {
      await applySubscriptionEvent(database, event);
    }
    return {};
  },
};
