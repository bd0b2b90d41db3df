import { listHandovers } from '@childcare/core/attendance/attendanceStatus.ts';
import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatTime } from '@childcare/core/dates/formatDate.ts';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../app/contexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PendingBadge } from '../sync/PendingBadge';
import { AbsentSheet } from './AbsentSheet';
import { describeEvent } from './attendanceLabels';
import { GuardianRows } from './GuardianContacts';
import { HandoverSheet } from './HandoverSheet';
import type { RollEntry } from './roll';
import type { Recorder } from './useRecorder';

export function ChildDayDetails({ entry, recorder }: { entry: RollEntry; recorder: Recorder }): ReactElement {
  const { child, day, events, timeZone, syncStatus } = entry;
  const { sessions } = useServices();
  const [editedIndex, setEditedIndex] = useState<number>();
  const [isEditingAbsence, setIsEditingAbsence] = useState(false);
  const handovers = listHandovers(day);

  function getAuthorName(userId: string): string {
    const fetchedName = events.find((event) => event.recordedBy === userId && event.recordedByName)?.recordedByName;
    return fetchedName ?? sessions.getProfile(userId)?.name ?? 'another educator';
  }

  function formatInstant(instant: string): string {
    const isOnDate = getCalendarDate(new Date(instant), timeZone) === entry.date;
    return formatTime(instant, timeZone) + (isOnDate ? '' : formatTime(instant, timeZone, ', d MMM'));
  }

  return (
    <>
      {child.alertText !== '' && <Banner icon={TriangleAlert} tone="red" message={child.alertText} />}
      {(handovers.length > 0 || day.absence) && (
        <RowGroup>
          {handovers.map(({ occurredAt, handoverName, recordedBy }, index) => {
            const isArrival = index % 2 === 0;
            const title = `${isArrival ? 'In' : 'Out'} ${formatInstant(occurredAt)}`;
            return (
              <ListRow
                key={index}
                icon={isArrival ? LogIn : LogOut}
                tone={isArrival ? 'green' : 'blue'}
                title={title}
                subtitle={`${handoverName ? `With ${handoverName} · by` : 'By'} ${getAuthorName(recordedBy)}`}
                trailing={
                  <Button
                    label="Edit"
                    aria-label={`Edit ${title}`}
                    variant="text"
                    isCompact
                    onPress={() => setEditedIndex(index)}
                  />
                }
              />
            );
          })}
          {day.absence && (
            <ListRow
              icon={UserX}
              tone="rose"
              title="Absent"
              subtitle={day.absence.reason}
              subtitleLineCount={8}
              trailing={<Button label="Edit" variant="text" isCompact onPress={() => setIsEditingAbsence(true)} />}
            />
          )}
        </RowGroup>
      )}
      <GuardianRows child={child} />
      {events.length > 0 && (
        <Section
          title="History"
          action={syncStatus !== 'synced' && <PendingBadge hasFailed={syncStatus === 'failed'} />}
        >
          {events.map((event) => (
            <Column key={event.eventId}>
              <Text variant="label">{describeEvent(event, entry)}</Text>
              <Text variant="caption" color="textSecondary">
                Recorded by {getAuthorName(event.recordedBy)} at {formatInstant(event.writtenAt)}
              </Text>
            </Column>
          ))}
        </Section>
      )}
      {editedIndex !== undefined && (
        <HandoverSheet
          entry={entry}
          index={editedIndex}
          recorder={recorder}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
      {isEditingAbsence && (
        <AbsentSheet entries={[entry]} recorder={recorder} onClose={() => setIsEditingAbsence(false)} />
      )}
    </>
  );
}
