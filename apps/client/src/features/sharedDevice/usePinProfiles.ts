import type { Profile } from '@childcare/core/accounts/profile.ts';
import { useStore } from 'zustand';
import { useServices } from '../../app/contexts';

/** The signed-in users who have a PIN, by name. The device is shared while there is any. */
export function usePinProfiles(): Profile[] {
  const { sessions, deviceLock } = useServices();
  const storedSessions = useStore(sessions.store);
  return Object.keys(useStore(deviceLock.pinStore))
    .flatMap((userId) => storedSessions[userId]?.profile ?? [])
    .sort((first, second) => first.name.localeCompare(second.name));
}
