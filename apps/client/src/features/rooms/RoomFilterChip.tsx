import type { ReactElement } from 'react';
import { OptionFilterChip } from '../reading/FilterChip';
import { useRoomOptions } from './useRoomOptions';

interface Props {
  roomId: string | undefined;
  onChange(changes: { roomId: string | undefined }): void;
}

/** It renders nothing for a user with one room. */
export function RoomFilterChip({ roomId, onChange }: Props): ReactElement | null {
  const options = useRoomOptions();
  if (options.length < 2 && roomId === undefined) {
    return null;
  }
  return (
    <OptionFilterChip label="Room" options={options} value={roomId} onChange={(value) => onChange({ roomId: value })} />
  );
}
