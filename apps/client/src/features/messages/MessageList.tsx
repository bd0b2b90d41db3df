import type { Conversation } from '@childcare/core/messages/conversation.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { QueryBoundary } from '../../api/QueryBoundary';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { useOutboxEntries } from '../../sync/useOutbox';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useToday } from '../reading/useToday';
import { MessageBubble, TypingBubble } from './MessageBubble';
import { createMessageRows, type MessageRow } from './messageRows';
import { MessageStatus } from './MessageStatus';
import { useLiveConversation, useMarkConversationRead } from './useConversation';

export function MessagesSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap={10} style={{ paddingVertical: 16 }}>
        {(['flex-end', 'flex-start', 'flex-end'] as const).map((alignItems, index) => (
          <View key={index} style={{ alignItems }}>
            <SkeletonBlock width="65%" height={56} radius={20} />
          </View>
        ))}
      </Column>
    </Skeleton>
  );
}

interface Props {
  conversation: Conversation;
  paddingHorizontal: number;
}

export function MessageList({ conversation, paddingHorizontal }: Props): ReactElement {
  const { id: conversationId, user, child, servicePhone } = conversation;
  const { userId, organisation } = useProfile();
  const today = useToday();
  const query = usePagedRouteQuery('listMessages', { conversationId });
  const messages = query.data ?? [];
  const entries = useOutboxEntries('sendMessage').filter((entry) => entry.input.conversationId === conversationId);
  const rows = createMessageRows(messages, entries);
  const lastSentId = rows.find((row) => row.senderId === userId && !row.unsentEntry)?.id;
  const { isTyping } = useLiveConversation(conversationId);
  useMarkConversationRead(conversationId, messages, query.dataUpdatedAt);
  const privacyNote = `Only you and ${user.name} can open this conversation. It is part of ${organisation.name}’s records and is included when they are exported.`;

  function loadEarlierMessages(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  function renderRow({ item: row }: { item: MessageRow }): ReactElement {
    const isOwn = row.senderId === userId;
    return (
      <View>
        <MessageBubble row={row} isOwn={isOwn} senderName={isOwn ? 'You' : user.name} today={today} />
        {isOwn && (
          <MessageStatus row={row} isLastSent={row.id === lastSentId} servicePhone={servicePhone} today={today} />
        )}
      </View>
    );
  }

  if (rows.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1, paddingHorizontal }}>
        <QueryBoundary query={query} subject="the messages" skeleton={<MessagesSkeleton />}>
          {() => <EmptyState icon={MessageCircle} title={`Start talking about ${child.name}`} message={privacyNote} />}
        </QueryBoundary>
      </ScrollView>
    );
  }
  // The list is inverted: its header is at the bottom, and its end is the oldest message.
  return (
    <FlatList
      inverted
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={renderRow}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ paddingHorizontal, paddingVertical: 12 }}
      onEndReached={loadEarlierMessages}
      ListHeaderComponent={isTyping ? <TypingBubble name={user.name} /> : undefined}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label="Show earlier messages"
            isLoading={query.isFetchingNextPage}
            onPress={loadEarlierMessages}
          />
        ) : (
          <Text variant="caption" color="textSecondary" isCentered style={{ padding: 12 }}>
            {query.data ? privacyNote : 'Earlier messages aren’t on this device yet.'}
          </Text>
        )
      }
    />
  );
}
