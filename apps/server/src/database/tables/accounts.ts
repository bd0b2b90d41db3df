import type { Role } from '@childcare/core/api/route.ts';
import type { DeviceStatus } from '@childcare/core/serviceDevices/serviceDevice.ts';
import type { SubscriptionStatus } from '@childcare/core/subscription/subscriptionAccess.ts';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

export interface AccountTables {
  organisation: {
    id: string;
    name: string;
    allowSelfPublish: Generated<boolean>;
    subscriptionStatus: SubscriptionStatus;
    subscriptionRenewsAt: Date;
    subscriptionLapsedAt: Date | null;
    subscriptionChangedAt: Date | null;
    billingReference: string | null;
    enforcesDeviceRegister: boolean | null;
    createdAt: Date;
  };
  account: { id: string; email: string; passwordHash: string | null };
  appUser: {
    id: string;
    orgId: string;
    accountId: string;
    role: Role;
    name: string;
    phone: Generated<string>;
    archived: Generated<boolean>;
    joinedAt: Date | null;
  };
  session: {
    id: string;
    orgId: string;
    userId: string;
    deviceId: string;
    deviceName: string;
    refreshTokenHash: string;
    previousRefreshTokenHash: string | null;
    createdAt: Date;
    refreshedAt: Date;
  };
  serviceDevice: {
    id: Generated<string>;
    orgId: string;
    deviceId: string;
    name: string;
    status: DeviceStatus;
    requesterId: string;
    changedAt: Date;
  };
  emailCode: { email: string; codeHash: string; attemptCount: number; expiresAt: Date };
  rateLimit: { email: string; action: string; attemptCount: number; expiresAt: Date };
  invite: { orgId: string; userId: string; codeHash: string; expiresAt: Date };
  mutation: {
    orgId: string;
    userId: string;
    id: string;
    response: ColumnType<unknown, never, string>;
    createdAt: Date;
  };
  auditEvent: {
    id: Generated<string>;
    orgId: string;
    actorId: string;
    action: string;
    targetId: string;
    details: JSONColumnType<Record<string, unknown>>;
    createdAt: Date;
  };
}
