import { formatTimeOrDate } from '@childcare/core/dates/formatDate.ts';
import type { Notification } from '@childcare/core/notifications/notification.ts';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../api/PagedList';
import { useRouteMutation } from '../../api/useRouteMutation';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useNavigator } from '../../navigation/useNavigator';
import { IconButton } from '../../ui/Button';
import { GroupedRow } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { useTheme } from '../../ui/theme';
import { useToday, type Today } from '../reading/useToday';
import { KIND_DETAILS } from './notificationKinds';
import { PushPermissionCard } from './PushPermissionCard';
import { useOpenNotification } from './useOpenNotification';
import { useUnreadCounts } from './useUnreadCounts';

function NotificationRow({ notification, today }: { notification: Notification; today: Today }): ReactElement {
  const { colors } = useTheme();
  const openNotification = useOpenNotification();
  const { kind, text, subject, createdAt, isRead, target } = notification;
  const { icon, tone } = KIND_DETAILS[kind];
  const unreadDotStyle = { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.like };
  return (
    <ListRow
      icon={icon}
      tone={isRead ? 'neutral' : tone}
      title={text}
      subtitle={[formatTimeOrDate(createdAt, today.date, today.timeZone), subject].filter(Boolean).join(' · ')}
      trailing={isRead ? undefined : <View role="img" aria-label="Unread" style={unreadDotStyle} />}
      onPress={() => openNotification(target)}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const navigator = useNavigator();
  const today = useToday();
  const query = usePagedRouteQuery('listNotifications', {});
  const notifications = query.data ?? [];
  const { notificationCount } = useUnreadCounts();
  const markRead = useRouteMutation('markNotificationsRead', { invalidates: ['listNotifications', 'getUnreadCounts'] });
  return (
    <Screen
      title="Notifications"
      isScrollable={false}
      actions={
        <Row gap={0}>
          {notificationCount > 0 && (
            <IconButton
              icon={CheckCheck}
              label="Mark all as read"
              onPress={() => markRead.mutate({ targetId: null })}
            />
          )}
          <IconButton
            icon={Settings}
            label="Notification settings"
            onPress={() => navigator.open('NotificationSettings')}
          />
        </Row>
      }
    >
      <PagedList
        query={query}
        data={notifications}
        subject="your notifications"
        ListHeaderComponent={<PushPermissionCard style={{ marginBottom: 12 }} />}
        emptyState={
          <EmptyState
            icon={Bell}
            title="Nothing new yet"
            message="Messages, comments and other news will show up here."
          />
        }
        keyExtractor={(notification) => notification.id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === notifications.length - 1}>
            <NotificationRow notification={item} today={today} />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}
