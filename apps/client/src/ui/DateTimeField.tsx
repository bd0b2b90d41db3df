import { formatDate, formatClockTime } from '@childcare/core/dates/formatDate.ts';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { Field, useFieldStyles } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The pickers work with local Dates. A date is held at noon and a time on a fixed day, so no clock change shifts either.
const MODES = {
  date: { pattern: 'yyyy-MM-dd', parse: (value: string) => parseISO(`${value}T12:00`), format: formatDate },
  time: { pattern: 'HH:mm', parse: (value: string) => parseISO(`2001-01-15T${value}`), format: formatClockTime },
};

export function DateTimeField({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const styles = useFieldStyles();
  const [isInlinePickerOpen, setIsInlinePickerOpen] = useState(false);
  const { pattern, parse, format } = MODES[mode];
  const pickerProps = {
    mode,
    minimumDate: minDate ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, pattern)),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    const initialValue = value || lightFormat(new Date(), pattern);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...pickerProps, value: parse(initialValue) });
      return;
    }
    // The wheel reports only changes, so the value that it opens on must count as chosen.
    onChange(initialValue);
    setIsInlinePickerOpen(!isInlinePickerOpen);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={value ? `${fieldProps.label}: ${format(value)}` : fieldProps.label}
        onPress={openPicker}
        style={[styles.box, fieldProps.error ? styles.invalid : null, { justifyContent: 'center' }]}
      >
        <Text variant="input" color={value ? 'text' : 'textSecondary'}>
          {value ? format(value) : 'Choose…'}
        </Text>
      </Touchable>
      {isInlinePickerOpen && value !== '' && (
        <DateTimePicker
          testID="dateTimePicker"
          display="spinner"
          locale="en-AU"
          value={parse(value)}
          {...pickerProps}
        />
      )}
    </Field>
  );
}
