import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryBoundary } from '../../api/QueryBoundary';
import { createStyles } from '../../ui/theme';
import { GUTTER } from '../../ui/tokens';
import { ConversationHeading } from './ConversationHeading';
import { MessageComposer } from './MessageComposer';
import { MessageList, MessagesSkeleton } from './MessageList';
import { useConversation } from './useConversation';

/** The right-hand pane on tablets and computers. */
export function ConversationPane({ conversationId }: { conversationId: string }): ReactElement {
  const styles = useStyles();
  const query = useConversation(conversationId);
  return (
    <QueryBoundary query={query} subject="the conversation" skeleton={<MessagesSkeleton />}>
      {(conversation) => (
        <>
          <View style={[styles.bar, { borderBottomWidth: 1 }]}>
            <ConversationHeading contact={conversation} />
          </View>
          <MessageList conversation={conversation} paddingHorizontal={GUTTER} />
          <View style={[styles.bar, { borderTopWidth: 1 }]}>
            <MessageComposer conversation={conversation} />
          </View>
        </>
      )}
    </QueryBoundary>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { paddingHorizontal: GUTTER, paddingVertical: 12, borderColor: colors.border, backgroundColor: colors.surface },
}));
