import { CommonActions, useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useContentColumn, useLayout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { createStyles } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { ConversationList } from './ConversationList';
import { ConversationPane } from './ConversationPane';
import { NewConversationSheet } from './NewConversationSheet';

/** `selectedId` is the conversation in the second pane. A phone opens conversations as screens instead. */
export function MessagesScreen({ selectedId }: { selectedId?: string }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const navigator = useNavigator();
  const layout = useLayout();
  const { padding } = useContentColumn('full');
  const canWrite = useProfile().organisation.subscriptionAccess === 'full';
  const [isStarting, setIsStarting] = useState(false);

  function openConversation(conversationId: string): void {
    setIsStarting(false);
    if (layout === 'phone') {
      navigator.open('Conversation', { conversationId });
    } else {
      navigation.dispatch(CommonActions.setParams({ selectedId: conversationId }));
    }
  }

  const listProps = {
    emptyAction: canWrite && <Button label="Write a message" icon={SquarePen} onPress={() => setIsStarting(true)} />,
    onSelect: openConversation,
  };

  return (
    <Screen
      title="Messages"
      width="full"
      isScrollable={false}
      actions={
        canWrite && (
          <IconButton icon={SquarePen} label="New message" variant="primary" onPress={() => setIsStarting(true)} />
        )
      }
    >
      {layout === 'phone' ? (
        <ConversationList {...listProps} paddingHorizontal={padding} />
      ) : (
        <View style={[styles.panes, { paddingHorizontal: padding }]}>
          <View style={{ width: layout === 'tablet' ? 296 : 380 }}>
            <ConversationList {...listProps} selectedId={selectedId} paddingHorizontal={0} />
          </View>
          <View style={[styles.conversationPane, !selectedId && { justifyContent: 'center' }]}>
            {selectedId ? (
              <ConversationPane key={selectedId} conversationId={selectedId} />
            ) : (
              <EmptyState icon={MessageCircle} title="Choose a conversation" message="Its messages will appear here." />
            )}
          </View>
        </View>
      )}
      {isStarting && <NewConversationSheet onStarted={openConversation} onClose={() => setIsStarting(false)} />}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', gap: 16, paddingBottom: 24 },
  conversationPane: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
}));
