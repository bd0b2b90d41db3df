import { ForbiddenError } from '../http/errors.ts';
import type { BillingProvider } from './billingProvider.ts';

/** Shows the operator's payment details. The operator records each payment with `npm run billing`. */
export function createInvoiceBillingProvider(paymentDetails: string): BillingProvider {
  return {
    createCheckout: async (orgId) => ({
      paragraphs: [
        paymentDetails,
        `Payment reference: ${orgId.slice(0, 8).toUpperCase()}`,
        'Your subscription is updated once the payment has been received.',
      ],
      actions: [],
    }),
    async handleEvent() {
      throw new ForbiddenError('the invoice provider accepts no events');
    },
  };
}
