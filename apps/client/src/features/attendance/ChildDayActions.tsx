import { listHandovers } from '@childcare/core/attendance/attendanceStatus.ts';
import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { useToday } from '../rooms/useToday';
import { AbsentSheet } from './AbsentSheet';
import { HandoverSheet } from './HandoverSheet';
import type { RollEntry } from './roll';
import type { Recorder } from './useRecorder';

/** Today's buttons record the present time. On an earlier day they ask for the time. */
export function ChildDayActions({ entry, recorder }: { entry: RollEntry; recorder: Recorder }): ReactElement {
  const { child, date, day, status } = entry;
  const today = useToday(child.roomId);
  const [addedIndex, setAddedIndex] = useState<number>();
  const [isMarkingAbsent, setIsMarkingAbsent] = useState(false);
  const name = getShortName(child);
  const isPresent = status === 'present';
  const { absence } = day;
  return (
    <>
      {date === today && isPresent && <Button label={`Sign out ${name}`} onPress={() => recorder.signOut(entry)} />}
      {date === today && !isPresent && (
        <Button
          label={`Sign in ${name}${status === 'signed_out' ? ' again' : ''}`}
          onPress={() => recorder.signIn(entry)}
        />
      )}
      {date !== today && (
        <Button
          label={isPresent ? 'Add sign-out' : 'Add sign-in'}
          onPress={() => setAddedIndex(listHandovers(day).length)}
        />
      )}
      {isPresent && date === addCalendarDays(today, -1) && (
        <Button label="Stayed overnight: sign out now" variant="text" onPress={() => recorder.signOut(entry)} />
      )}
      {absence && (
        <Button
          label="Remove absence"
          variant="text"
          onPress={() => void recorder.removeEvents(entry, absence.eventIds)}
        />
      )}
      {!absence && day.visits.length === 0 && (
        <Button label="Mark absent" variant="text" onPress={() => setIsMarkingAbsent(true)} />
      )}
      {addedIndex !== undefined && (
        <HandoverSheet entry={entry} index={addedIndex} recorder={recorder} onClose={() => setAddedIndex(undefined)} />
      )}
      {isMarkingAbsent && (
        <AbsentSheet entries={[entry]} recorder={recorder} onClose={() => setIsMarkingAbsent(false)} />
      )}
    </>
  );
}
