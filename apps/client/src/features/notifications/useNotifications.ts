import type { NotificationTarget } from '@childcare/core/notifications/notification.ts';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useLiveRoutes } from '../../api/useChannels';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile, useServices } from '../../app/contexts';
import { ConcealedContext } from '../../ui/AppModal';
import { useOpenNotification } from './useOpenNotification';
import { useUnreadCounts } from './useUnreadCounts';

function usePendingTap(userId: string): void {
  const { store } = useServices().pushService;
  const isLocked = useContext(ConcealedContext);
  const pendingTap = useStore(store, (state) => state.pendingTap);
  const openNotification = useOpenNotification();
  const openTarget = useEffectEvent((target: NotificationTarget) => openNotification(target));
  useEffect(() => {
    if (pendingTap?.userId === userId && !isLocked && store.getState().pendingTap === pendingTap) {
      store.setState({ pendingTap: null });
      openTarget(pendingTap.target);
    }
  }, [store, pendingTap, userId, isLocked]);
}

function useAppIconBadge(): void {
  const { push } = useServices().device;
  const { notificationCount } = useUnreadCounts();
  useEffect(() => {
    void push?.setBadgeCount(notificationCount);
    return () => void push?.setBadgeCount(0);
  }, [push, notificationCount]);
}

/** Keeps the badges live and opens tapped notifications. Call it once, inside the navigator. */
export function useNotifications(): void {
  const { userId } = useProfile();
  useLiveRoutes([`user:${userId}`], ['getUnreadCounts', 'listNotifications', 'listConversations']);
  // Keeps recent conversations on the device, so that a message can be written offline.
  usePagedRouteQuery('listConversations', {});
  usePendingTap(userId);
  useAppIconBadge();
}
