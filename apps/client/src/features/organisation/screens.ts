import { ADMIN_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { RoomFormScreen } from './RoomFormScreen';
import { ServiceFormScreen } from './ServiceFormScreen';
import { ServicesScreen } from './ServicesScreen';

export const organisationScreens = {
  Services: { component: ServicesScreen, path: 'settings/services', roles: ADMIN_ROLES },
  ServiceForm: { component: ServiceFormScreen, path: 'settings/service', roles: ADMIN_ROLES },
  RoomForm: { component: RoomFormScreen, path: 'settings/room', roles: ADMIN_ROLES },
} satisfies ScreenTable;
