import type { RouteOutput } from '@childcare/core/api/routes.ts';
import type { Conversation, Message } from '@childcare/core/messages/conversation.ts';
import { useIsFocused } from '@react-navigation/native';
import type { InfiniteData } from '@tanstack/react-query';
import { useContext, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { QueryState } from '../../api/QueryBoundary';
import { isAccessRefused } from '../../api/queryCache';
import { useChannels } from '../../api/useChannels';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useIsOffline, useUserScope } from '../../app/contexts';
import { ConcealedContext } from '../../ui/AppModal';

export const TYPING_REPORT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Falls back on a cached list's copy, so that a conversation that was never opened still opens offline. */
export function useConversation(conversationId: string): QueryState<Conversation> {
  const { queryClient } = useUserScope();
  const { data, error, isFetching, refetch } = useRouteQuery('getConversation', { conversationId });
  const findListedConversation = (): Conversation | undefined =>
    queryClient
      .getQueriesData<InfiniteData<RouteOutput<'listConversations'>>>({ queryKey: ['listConversations'] })
      .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
      .find((conversation) => conversation.id === conversationId);
  return { data: isAccessRefused(error) ? undefined : (data ?? findListedConversation()), error, isFetching, refetch };
}

/** Refetches on the conversation's events, and returns whether the other participant is typing. */
export function useLiveConversation(conversationId: string): { isTyping: boolean } {
  const { invalidateRoutes } = useUserScope();
  const [isTyping, setIsTyping] = useState(false);
  const typingTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(typingTimer.current), []);

  useChannels([`conversation:${conversationId}`], (eventName) => {
    if (eventName === 'message.typing') {
      setIsTyping(true);
      clearTimeout(typingTimer.current);
      typingTimer.current = setTimeout(() => setIsTyping(false), TYPING_TIMEOUT_MS);
      return;
    }
    if (eventName === 'message.new') {
      setIsTyping(false);
    }
    void invalidateRoutes(eventName === 'resync' ? ['listMessages', 'getConversation'] : ['listMessages']);
  });
  return { isTyping };
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks messages as read only while the user can see them. A change of `fetchedAt` repeats a failed attempt. */
export function useMarkConversationRead(conversationId: string, messages: Message[], fetchedAt: number): void {
  const { api, userId, invalidateRoutes } = useUserScope();
  const isInBackground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
  const isFocused = useIsFocused();
  const isLocked = useContext(ConcealedContext);
  const canSend = !useIsOffline() && isFocused && !isInBackground && !isLocked;
  const sequenceNumber = messages.find(
    (message) => message.senderId !== userId && message.readAt === null,
  )?.sequenceNumber;
  useEffect(() => {
    if (canSend && sequenceNumber !== undefined) {
      api.markConversationRead({ conversationId, sequenceNumber }).then(
        () => invalidateRoutes(['getUnreadCounts', 'listConversations', 'listNotifications']),
        () => undefined,
      );
    }
  }, [api, invalidateRoutes, canSend, conversationId, sequenceNumber, fetchedAt]);
}
