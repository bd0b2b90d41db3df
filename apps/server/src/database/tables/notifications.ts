import type { NotificationKind, NotificationTargetType } from '@childcare/core/notifications/notification.ts';
import type { QuietHours } from '@childcare/core/notifications/quietHours.ts';
import type { ColumnType, Generated } from 'kysely';

export interface NotificationTables {
  notification: {
    id: Generated<string>;
    orgId: string;
    userId: string;
    key: string;
    kind: NotificationKind;
    targetType: NotificationTargetType;
    targetId: string;
    senderId: string | null;
    createdAt: Date;
    readAt: Date | null;
    pushedAt: Date | null;
    emailedAt: Date | null;
  };
  notificationSetting: {
    orgId: string;
    userId: string;
    mutedKinds: NotificationKind[];
    quietHours: ColumnType<QuietHours | null, string | null, string | null>;
  };
  pushToken: { orgId: string; sessionId: string; token: string; registeredAt: Date };
}
