import { ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: { component: SettingsScreen, path: 'settings', roles: ROLES },
} satisfies ScreenTable;
