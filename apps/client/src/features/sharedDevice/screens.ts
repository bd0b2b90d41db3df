import { STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { SharedDeviceScreen } from './SharedDeviceScreen';

export const sharedDeviceScreens = {
  SharedDevice: { component: SharedDeviceScreen, path: 'settings/shared-device', roles: STAFF_ROLES },
} satisfies ScreenTable;
