import { isCalendarDate } from '@childcare/core/api/fields.ts';
import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { formatRelativeDate } from '@childcare/core/dates/formatDate.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';

interface Props {
  date: string;
  today: string;
  onChange(date: string): void;
}

function DaySheet({ date, today, onChange, onClose }: Props & { onClose(): void }): ReactElement {
  const [value, setValue] = useState(date);
  const isValid = isCalendarDate(value) && value <= today;

  function selectDate(selectedDate: string): void {
    onChange(selectedDate);
    onClose();
  }

  return (
    <Sheet
      title="Choose a day"
      onClose={onClose}
      footer={
        <>
          <Button label="Show this day" disabled={!isValid} onPress={() => selectDate(value)} />
          {date !== today && <Button label="Back to today" variant="text" onPress={() => selectDate(today)} />}
        </>
      }
    >
      <DateTimeField
        mode="date"
        label="Day"
        maxDate={today}
        value={value}
        onChange={setValue}
        error={isValid ? undefined : 'Choose today or an earlier day'}
      />
    </Sheet>
  );
}

export function DayPicker(props: Props): ReactElement {
  const { date, today, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row gap={0} style={{ marginLeft: -12 }}>
      <IconButton icon={ChevronLeft} label="Previous day" onPress={() => onChange(addCalendarDays(date, -1))} />
      <Chip label={formatRelativeDate(date, today)} onPress={() => setIsOpen(true)} style={{ flexShrink: 1 }} />
      <IconButton
        icon={ChevronRight}
        label="Next day"
        disabled={date >= today}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
      {isOpen && <DaySheet {...props} onClose={() => setIsOpen(false)} />}
    </Row>
  );
}
