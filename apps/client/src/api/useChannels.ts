import type { RouteName } from '@childcare/core/api/routes.ts';
import type { Channel } from '@childcare/core/realtime/messages.ts';
import { useEffect, useEffectEvent } from 'react';
import { useIsOffline, useUserScope } from '../app/contexts';
import type { ChannelListener } from './realtime';

export function useChannels(channels: Channel[], listener: ChannelListener): void {
  const { realtime } = useUserScope();
  const onEvent = useEffectEvent(listener);
  // Leaving while offline makes the socket reconnect as soon as the network is back.
  const channelList = useIsOffline() ? '' : channels.join(' ');
  useEffect(() => {
    const joinedChannels = channelList.split(' ').filter(Boolean) as Channel[];
    const unsubscribeFunctions = joinedChannels.map((channel) =>
      realtime.subscribe(channel, (eventName) => onEvent(eventName)),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [realtime, channelList]);
}

/** Refetches the routes on every event of the channels, and every 30 seconds while the socket is down. */
export function useLiveRoutes(channels: Channel[], routeNames: RouteName[]): void {
  const { invalidateRoutes } = useUserScope();
  useChannels(channels, () => void invalidateRoutes(routeNames));
}
