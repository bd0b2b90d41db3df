import { number, object } from 'yup';
import { emptySchema, idField, stringField } from '../api/fields.ts';
import { ADMIN_ROLES, type RouteTable } from '../api/route.ts';

export const subscriptionRoutes = {
  getCheckoutLink: {
    summary: 'Get a signed link to the checkout page, valid for 15 minutes',
    method: 'GET',
    path: '/billing/checkout-link',
    roles: ADMIN_ROLES,
    ignoresSubscription: true,
    input: emptySchema,
    output: object({ link: stringField() }),
  },
  getCheckoutPage: {
    summary: 'The checkout page, as HTML',
    method: 'GET',
    path: '/billing/checkout',
    roles: 'public',
    input: object({ sessionId: idField(), expiresAt: number().required().integer(), signature: stringField() }),
    output: 'file',
  },
  receiveBillingEvent: {
    summary: 'The billing provider’s webhook. The provider verifies the raw body',
    method: 'POST',
    path: '/billing/events',
    roles: 'public',
    isUpload: true,
    input: emptySchema,
    output: emptySchema,
  },
} as const satisfies RouteTable;
