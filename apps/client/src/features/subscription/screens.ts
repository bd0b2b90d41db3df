import { ADMIN_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { BillingScreen } from './BillingScreen';

export const subscriptionScreens = {
  Billing: { component: BillingScreen, path: 'settings/billing', roles: ADMIN_ROLES },
} satisfies ScreenTable;
