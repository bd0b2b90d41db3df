import { ADMIN_ROLES, ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { BillingScreen } from '../subscription/BillingScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { CloseAccountScreen } from './CloseAccountScreen';
import { PasswordScreen } from './PasswordScreen';
import { ProfileScreen } from './ProfileScreen';
import { SessionsScreen } from './SessionsScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: { component: SettingsScreen, path: 'settings', roles: ROLES },
  Profile: { component: ProfileScreen, path: 'settings/profile', roles: ROLES },
  Password: { component: PasswordScreen, path: 'settings/password', roles: ROLES },
  Sessions: { component: SessionsScreen, path: 'settings/devices', roles: ROLES },
  CloseAccount: { component: CloseAccountScreen, path: 'settings/close-account', roles: ROLES },
  Billing: { component: BillingScreen, path: 'settings/billing', roles: ADMIN_ROLES },
  AuditLog: { component: AuditLogScreen, path: 'settings/audit-log', roles: ADMIN_ROLES },
} satisfies ScreenTable;
