import { useProfile } from '../../app/contexts';
import type { Option } from '../../ui/Choice';
import { findRoomService } from './serviceDetails';

export function useRoomOptions(): Option<string>[] {
  const profile = useProfile();
  return profile.rooms.map((room) => ({
    value: room.id,
    label: room.name,
    description: profile.services.length > 1 ? findRoomService(profile, room.id)?.name : undefined,
  }));
}
