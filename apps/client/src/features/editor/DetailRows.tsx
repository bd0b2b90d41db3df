import { isCalendarDate } from '@childcare/core/api/fields.ts';
import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatDay } from '@childcare/core/dates/formatDate.ts';
import Calendar from 'lucide-react-native/icons/calendar';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { useNow } from '../../app/useNow';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { FieldError } from '../../ui/Field';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { getTimeZone } from '../rooms/serviceDetails';
import { useRoomOptions } from '../rooms/useRoomOptions';
import type { ContentFieldProps } from './contentFieldProps';

function DateSheet({ content, onChange, onClose }: ContentFieldProps & { onClose(): void }): ReactElement {
  const today = getCalendarDate(useNow(), getTimeZone(useProfile(), content.roomId));
  const [date, setDate] = useState(content.occurredOn);
  const isValid = isCalendarDate(date) && date <= today;

  function applyDate(): void {
    onChange({ occurredOn: date });
    onClose();
  }

  return (
    <Sheet
      title="When did it happen?"
      onClose={onClose}
      footer={<Button label="Done" disabled={!isValid} onPress={applyDate} />}
    >
      <DateTimeField
        mode="date"
        label="Date"
        hint="Reports count the document on this day."
        error={isValid ? undefined : 'Choose today or an earlier day'}
        value={date}
        maxDate={today}
        onChange={setDate}
      />
    </Sheet>
  );
}

export function DateRow(props: ContentFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Date"
        subtitle={formatDay(props.content.occurredOn)}
        icon={Calendar}
        tone="amber"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function RoomRow({ content, onChange }: ContentFieldProps): ReactElement {
  const options = useRoomOptions();
  const [isOpen, setIsOpen] = useState(false);
  const hasOtherRoom = options.some(({ value }) => value !== content.roomId);
  return (
    <>
      <ListRow
        title="Room"
        subtitle={options.find(({ value }) => value === content.roomId)?.label ?? 'No room'}
        icon={DoorOpen}
        tone="violet"
        onPress={hasOtherRoom ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <OptionSheet
          label="Room"
          options={options}
          value={content.roomId ?? undefined}
          onChange={(roomId) => onChange({ roomId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function StaffNotesRow({ content, onChange, error }: ContentFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        title="Staff notes"
        subtitle={content.staffNotes || 'Families never see these'}
        icon={NotebookPen}
        tone="rose"
        onPress={() => setIsOpen(true)}
      >
        <FieldError message={error} />
      </ListRow>
      {isOpen && (
        <Sheet
          title="Staff notes"
          subtitle="Families never see these."
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <TextField
            label="Notes for staff"
            isLabelHidden
            value={content.staffNotes}
            onChangeText={(staffNotes) => onChange({ staffNotes })}
            error={error}
            multiline
            autoFocus
            style={{ minHeight: 160 }}
          />
        </Sheet>
      )}
    </>
  );
}

export function StaffOnlyRow({ content, onChange }: ContentFieldProps): ReactElement {
  return (
    <SwitchRow
      title="Staff only"
      subtitle="Hide it from families"
      icon={Lock}
      tone="neutral"
      value={content.staffOnly}
      onChange={(staffOnly) => onChange({ staffOnly })}
    />
  );
}
