import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`; empty while nothing is chosen. */
  value: string;
  onChange(value: string): void;
  minDate?: string;
  maxDate?: string;
}
