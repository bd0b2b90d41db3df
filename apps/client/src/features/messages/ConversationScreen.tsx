import type { ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useContentColumn } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { ConversationHeading } from './ConversationHeading';
import { MessageComposer } from './MessageComposer';
import { MessageList, MessagesSkeleton } from './MessageList';
import { useConversation } from './useConversation';

export function ConversationScreen({ conversationId }: { conversationId: string }): ReactElement {
  const query = useConversation(conversationId);
  const conversation = query.data;
  const { padding } = useContentColumn('reading');
  return (
    <Screen
      title={conversation?.user.name ?? 'Conversation'}
      headerTitle={conversation && <ConversationHeading contact={conversation} />}
      isScrollable={false}
      footer={conversation && <MessageComposer key={conversationId} conversation={conversation} />}
    >
      <Column fills style={!conversation && { paddingHorizontal: padding }}>
        <QueryBoundary query={query} subject="the conversation" skeleton={<MessagesSkeleton />}>
          {(data) => <MessageList conversation={data} paddingHorizontal={padding} />}
        </QueryBoundary>
      </Column>
    </Screen>
  );
}
