import {
  EMPTY_EVENT_DETAILS,
  getNextWrittenAt,
  type AttendanceEventInput,
} from '@childcare/core/attendance/attendanceEvent.ts';
import { listHandovers } from '@childcare/core/attendance/attendanceStatus.ts';
import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatTime } from '@childcare/core/dates/formatDate.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import { useEffect, useState } from 'react';
import { useServices } from '../../app/contexts';
import { useEnqueue } from '../../sync/useOutbox';
import { EVENT_LABELS } from './attendanceLabels';
import { attendanceWrite } from './attendanceWrite';
import type { RollEntry } from './roll';

const UNDO_TIMEOUT_MS = 20_000;

export type EventDetails = Pick<AttendanceEventInput, 'type'> & Partial<AttendanceEventInput>;

export interface UndoableAction {
  message: string;
  time: string;
  undo(): void;
}

/** The methods that return a promise resolve to false, after a toast, if the device could not store the event. */
export interface Recorder {
  lastAction: UndoableAction | undefined;
  signIn(entry: RollEntry): void;
  signOut(entry: RollEntry): void;
  /** Queues the same event for each of `entries`, and offers to undo it. */
  record(entries: RollEntry[], details: EventDetails): Promise<boolean>;
  removeEvents(entry: RollEntry, eventIds: string[]): Promise<boolean>;
}

interface Write {
  entry: RollEntry;
  input: AttendanceEventInput;
}

export function useRecorder(): Recorder {
  const { device, serverClock } = useServices();
  const enqueue = useEnqueue(attendanceWrite);
  const [lastAction, setLastAction] = useState<UndoableAction>();

  useEffect(() => {
    const timer = lastAction && setTimeout(() => setLastAction(undefined), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastAction]);

  function createWrite(entry: RollEntry, details: EventDetails): Write {
    const writtenAt = getNextWrittenAt(entry.events, serverClock.getNow());
    const ids = { eventId: device.createId(), childId: entry.child.id, date: entry.date };
    return { entry, input: { ...EMPTY_EVENT_DETAILS, ...ids, writtenAt, ...details } };
  }

  function describeWrite({ entry, input }: Write): string {
    const separator = input.targetEventId === null ? ' ' : ': ';
    return getShortName(entry.child) + separator + EVENT_LABELS[input.type];
  }

  async function queueWrites(writes: Write[]): Promise<boolean> {
    try {
      await Promise.all(writes.map((write) => enqueue(write.input, { label: describeWrite(write) })));
    } catch {
      device.feedback.showToast('Not saved. Check this device’s storage.', 'error');
      return false;
    }
    device.feedback.playHaptic('success');
    setLastAction(undefined);
    return true;
  }

  function createUndoWrite({ entry, input }: Write): Write {
    const writtenAt = getNextWrittenAt([input], serverClock.getNow());
    return createWrite(entry, { type: 'undo', targetEventId: input.eventId, date: input.date, writtenAt });
  }

  async function record(entries: RollEntry[], details: EventDetails): Promise<boolean> {
    const writes = entries.map((entry) => createWrite(entry, details));
    const [firstWrite] = writes;
    if (!firstWrite || !(await queueWrites(writes))) {
      return false;
    }
    setLastAction({
      message:
        writes.length > 1 ? `${writes.length} children ${EVENT_LABELS[details.type]}` : describeWrite(firstWrite),
      time: formatTime(details.occurredAt ?? firstWrite.input.writtenAt, firstWrite.entry.timeZone),
      undo: () => void queueWrites(writes.map(createUndoWrite)),
    });
    return true;
  }

  return {
    lastAction,
    record,
    signIn(entry) {
      const now = serverClock.getNow();
      // Just after midnight, `entry.date` can still be yesterday.
      void record([entry], {
        type: 'sign_in',
        occurredAt: now.toISOString(),
        date: getCalendarDate(now, entry.timeZone),
      });
    },
    signOut(entry) {
      // The sign-in can be from a device whose clock is slightly ahead.
      const minTimes = listHandovers(entry.day).map((handover) => Date.parse(handover.occurredAt) + 1);
      const occurredAt = new Date(Math.max(serverClock.getNow().getTime(), ...minTimes)).toISOString();
      void record([entry], { type: 'sign_out', occurredAt });
    },
    removeEvents: (entry, eventIds) =>
      queueWrites(eventIds.map((targetEventId) => createWrite(entry, { type: 'undo', targetEventId }))),
  };
}
