import { dateField, requiredTextField } from '@childcare/core/api/fields.ts';
import { handoverNameField } from '@childcare/core/attendance/attendanceEvent.ts';
import { listHandovers } from '@childcare/core/attendance/attendanceStatus.ts';
import { getHandoverTimeError } from '@childcare/core/attendance/getHandoverTimeError.ts';
import { addCalendarDays, getCalendarDate, getInstant } from '@childcare/core/dates/calendarDate.ts';
import { formatDay, formatTime } from '@childcare/core/dates/formatDate.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import { useState, type ReactElement } from 'react';
import { object, type InferType } from 'yup';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useServices } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { RadioGroup } from '../../ui/Choice';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormField } from '../../ui/FormField';
import { Sheet } from '../../ui/Sheet';
import { useToday } from '../rooms/useToday';
import { useGuardians } from './GuardianContacts';
import type { RollEntry } from './roll';
import { SuggestionField } from './SuggestionField';
import type { EventDetails, Recorder } from './useRecorder';

const handoverSchema = object({
  date: dateField(),
  time: requiredTextField(5, 'Choose a time'),
  handoverName: handoverNameField,
});

type HandoverValues = InferType<typeof handoverSchema>;

interface Props {
  entry: RollEntry;
  /** The position in `listHandovers`: even for an arrival, odd for a departure, and past the end for a new one. */
  index: number;
  recorder: Recorder;
  onClose(): void;
}

/** Corrects an arrival or a departure, or adds one that was missed. */
export function HandoverSheet({ entry, index, recorder, onClose }: Props): ReactElement {
  const { child, day, timeZone } = entry;
  const { serverClock } = useServices();
  const today = useToday(child.roomId);
  const guardians = useGuardians(child).filter((guardian) => !guardian.restricted);
  const [isRemoving, setIsRemoving] = useState(false);
  const handovers = listHandovers(day);
  const handover = handovers[index];
  const isArrival = index % 2 === 0;
  const subject = isArrival ? 'sign-in' : 'sign-out';
  const [defaultValues] = useState({
    date: handover ? getCalendarDate(new Date(handover.occurredAt), timeZone) : entry.date,
    time: handover ? formatTime(handover.occurredAt, timeZone, 'HH:mm') : '',
    handoverName: handover?.handoverName ?? '',
  });
  const form = useSchemaForm<HandoverValues>({ schema: handoverSchema, defaultValues, onSubmit: saveHandover });

  async function saveHandover({ date, time, handoverName }: HandoverValues): Promise<void> {
    const isTimeChanged = date !== defaultValues.date || time !== defaultValues.time;
    const isNameChanged = handoverName !== defaultValues.handoverName;
    const occurredAt = getInstant(date, time, timeZone);
    const message = isTimeChanged && getHandoverTimeError(day, index, occurredAt, serverClock.getNow());
    if (message) {
      return form.setError('time', { message });
    }
    // An unchanged field is left out, so that it cannot overwrite another device's correction.
    const details: EventDetails = {
      type: isArrival ? 'sign_in' : 'sign_out',
      ...(handover && { type: 'correction', targetEventId: handover.eventIds.at(-1) }),
      ...(isTimeChanged && { occurredAt: occurredAt.toISOString() }),
      ...(isNameChanged && { handoverName }),
    };
    if (!(isTimeChanged || isNameChanged) || (await recorder.record([entry], details))) {
      onClose();
    }
  }

  async function removeHandover(): Promise<void> {
    if (await recorder.removeEvents(entry, handover?.eventIds ?? [])) {
      onClose();
    }
  }

  const dateOptions = [
    { value: entry.date, label: 'Same day' },
    { value: addCalendarDays(entry.date, 1), label: 'Next day' },
  ];
  return (
    <Sheet
      title={`${getShortName(child)}’s ${subject}`}
      subtitle={formatDay(entry.date)}
      onClose={onClose}
      footer={
        <>
          <Button label={`Save ${subject}`} onPress={form.submit} />
          {index === handovers.length - 1 && (
            <Button label={`Remove ${subject}`} variant="text" onPress={() => setIsRemoving(true)} />
          )}
        </>
      }
    >
      <FormField control={form.control} name="time">
        {(field) => <DateTimeField mode="time" label="Time" {...field} />}
      </FormField>
      {!isArrival && entry.date < today && (
        <FormField control={form.control} name="date">
          {(field) => <RadioGroup label="Went home" isInline options={dateOptions} {...field} />}
        </FormField>
      )}
      <FormField control={form.control} name="handoverName">
        {(field) => (
          <SuggestionField
            label={isArrival ? 'Dropped off by' : 'Collected by'}
            suggestions={guardians.map((guardian) => guardian.name)}
            {...field}
          />
        )}
      </FormField>
      {isRemoving && (
        <ConfirmSheet
          title={`Remove this ${subject}?`}
          message="It stays in the day’s history, and no longer counts."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => void removeHandover()}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Sheet>
  );
}
