import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigator } from '../../navigation/useNavigator';
import { CountBadge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { useUnreadCounts } from './useUnreadCounts';

export function NotificationBell(): ReactElement {
  const navigator = useNavigator();
  const { notificationCount } = useUnreadCounts();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={notificationCount === 0 ? 'Notifications' : `Notifications, ${notificationCount} unread`}
        onPress={() => navigator.open('Notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={notificationCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 3, right: 1, pointerEvents: 'none' },
});
