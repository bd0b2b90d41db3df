import { ADMIN_ROLES, ROLES, STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { OwnershipScreen } from '../ownership/OwnershipScreen';
import { ServiceDevicesScreen } from '../serviceDevices/ServiceDevicesScreen';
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
  Ownership: { component: OwnershipScreen, path: 'settings/export', roles: ADMIN_ROLES },
  ServiceDevices: { component: ServiceDevicesScreen, path: 'settings/service-devices', roles: STAFF_ROLES },
  AuditLog: { component: AuditLogScreen, path: 'settings/audit-log', roles: ADMIN_ROLES },
} satisfies ScreenTable;
