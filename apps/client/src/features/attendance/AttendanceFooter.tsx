import type { Room } from '@childcare/core/organisation/organisation.ts';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AbsentSheet } from './AbsentSheet';
import { DayPicker } from './DayPicker';
import type { RollEntry } from './roll';
import type { Recorder } from './useRecorder';

interface Props {
  rooms: Room[];
  entries: RollEntry[];
  date: string;
  today: string;
  recorder: Recorder;
  onChangeDate(date: string): void;
}

function CapacityWarning({ room, entries }: { room: Room; entries: RollEntry[] }): ReactElement | null {
  const presentCount = entries.filter(({ child, status }) => child.roomId === room.id && status === 'present').length;
  if (presentCount <= room.capacity) {
    return null;
  }
  const message = `${room.name} is over capacity: ${presentCount} of ${room.capacity}.`;
  return <Banner icon={Users} tone="amber" message={message} />;
}

/** The capacity warning is here and not above the grid, where it would move the tiles between two taps. */
export function AttendanceFooter({ rooms, entries, date, today, recorder, onChangeDate }: Props): ReactElement {
  const [isAbsentSheetOpen, setIsAbsentSheetOpen] = useState(false);
  const { lastAction } = recorder;
  const unrecordedEntries = entries.filter(({ status }) => status === 'expected');
  return (
    <>
      {date === today && rooms.map((room) => <CapacityWarning key={room.id} room={room} entries={entries} />)}
      <Row>
        {lastAction ? (
          <Row fills gap={4}>
            <Column aria-live="polite" style={{ flexShrink: 1 }}>
              <Text variant="strong" numberOfLines={1}>
                {lastAction.message}
              </Text>
              <Text variant="caption" color="textSecondary">
                {lastAction.time}
              </Text>
            </Column>
            <Button label="Undo" variant="text" isCompact onPress={lastAction.undo} />
          </Row>
        ) : (
          <Column fills>
            <DayPicker date={date} today={today} onChange={onChangeDate} />
          </Column>
        )}
        <Button label="Absent" icon={UserX} variant="secondary" isCompact onPress={() => setIsAbsentSheetOpen(true)} />
      </Row>
      {isAbsentSheetOpen && (
        <AbsentSheet entries={unrecordedEntries} recorder={recorder} onClose={() => setIsAbsentSheetOpen(false)} />
      )}
    </>
  );
}
