import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { RADIUS, TYPOGRAPHY } from './tokens';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const { colors } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <Row gap={6} role="alert" aria-live="polite">
      <CircleAlert size={16} color={colors.error} />
      <Text variant="label" color="error" style={{ flex: 1 }}>
        {message}
      </Text>
    </Row>
  );
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap={6}>
      {!isLabelHidden && <Text variant="strong">{label}</Text>}
      {children}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
      <FieldError message={error} />
    </Column>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  text: { ...TYPOGRAPHY.input, color: colors.text },
  invalid: { borderColor: colors.error },
}));
