import type { ReactElement } from 'react';
import { SelectChip } from '../../ui/Select';
import { useRoomOptions } from './useRoomOptions';
import { ALL_ROOMS, useRoomSelection } from './useRoomSelection';

/** Changes the shared room selection. It renders nothing for someone with one room. */
export function RoomPicker(): ReactElement | null {
  const options = useRoomOptions();
  const { room, selectRoom } = useRoomSelection();
  if (options.length < 2) {
    return null;
  }
  return (
    <SelectChip
      label="Room"
      options={[...options, { value: ALL_ROOMS, label: 'All my rooms' }]}
      value={room?.id ?? ALL_ROOMS}
      onChange={selectRoom}
    />
  );
}
