import { STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { HomeScreen } from './HomeScreen';
import { MoreScreen } from './MoreScreen';

export const homeScreens = {
  Home: { component: HomeScreen, path: '', roles: STAFF_ROLES },
  More: { component: MoreScreen, path: 'more', roles: STAFF_ROLES },
} satisfies ScreenTable;
