import { ADMIN_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { OwnershipScreen } from './OwnershipScreen';

export const ownershipScreens = {
  Ownership: { component: OwnershipScreen, path: 'settings/export', roles: ADMIN_ROLES },
} satisfies ScreenTable;
