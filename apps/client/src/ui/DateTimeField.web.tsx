import type { CSSProperties, ReactElement } from 'react';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { Field } from './Field';
import { useTheme } from './theme';
import { RADIUS, TYPOGRAPHY } from './tokens';

export function DateTimeField({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const style: CSSProperties = {
    ...TYPOGRAPHY.input,
    boxSizing: 'border-box',
    width: '100%',
    height: 52,
    padding: '0 14px',
    borderRadius: RADIUS.field,
    border: `1px solid ${fieldProps.error ? colors.error : colors.inputBorder}`,
    background: colors.surface,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <Field {...fieldProps}>
      <input
        type={mode}
        aria-label={fieldProps.label}
        value={value}
        min={minDate}
        max={maxDate}
        onChange={(event) => onChange(event.target.value)}
        style={style}
      />
    </Field>
  );
}
