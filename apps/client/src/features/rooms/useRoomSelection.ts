import type { Room } from '@childcare/core/organisation/organisation.ts';
import { useProfile, useUserRecords, useUserScope } from '../../app/contexts';
import { roomSelectionCollection } from './roomSelectionCollection';

export const ALL_ROOMS = 'all';

export interface RoomSelection {
  /** Undefined for "All my rooms", and when the user has no room. */
  room: Room | undefined;
  /** The chosen room, or all of them. */
  rooms: Room[];
  selectRoom(roomId: string): void;
}

/** The room that staff are working in. Every screen shares it, and the device remembers it. */
export function useRoomSelection(): RoomSelection {
  const { rooms } = useProfile();
  const collection = useUserScope().getCollection(roomSelectionCollection);
  const { roomId } = useUserRecords(roomSelectionCollection);
  const room =
    roomId === ALL_ROOMS && rooms.length > 1 ? undefined : (rooms.find(({ id }) => id === roomId) ?? rooms[0]);
  return { room, rooms: room ? [room] : rooms, selectRoom: (id) => void collection.put('roomId', id) };
}
