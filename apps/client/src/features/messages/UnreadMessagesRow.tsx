import { formatCount } from '@childcare/core/text/formatCount.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useNavigator } from '../../navigation/useNavigator';
import { ListRow } from '../../ui/ListRow';
import { useUnreadCounts } from '../notifications/useUnreadCounts';

/** Names the sender and leaves out the text, because Home is often in view of others. */
export function UnreadMessagesRow(): ReactElement {
  const navigator = useNavigator();
  const { messageCount } = useUnreadCounts();
  const latest = usePagedRouteQuery('listConversations', {}).data?.find((conversation) => conversation.unreadCount > 0);
  return (
    <ListRow
      title={messageCount === 0 ? 'No unread messages' : formatCount(messageCount, 'unread message')}
      subtitle={latest && `Latest: ${latest.user.name}, about ${latest.child.name}`}
      subtitleLineCount={1}
      icon={MessageCircle}
      tone="blue"
      onPress={() => navigator.open('Messages')}
    />
  );
}
