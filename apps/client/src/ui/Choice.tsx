import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { Column } from './Stack';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS } from './tokens';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface ChoiceProps extends Omit<Option<never>, 'value'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
  /** Draws the choice as a bordered box. */
  isBoxed?: boolean;
  disabled?: boolean;
}

const ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

export function Choice({
  role,
  label,
  description,
  leading,
  isChecked,
  isBoxed,
  disabled,
  onPress,
}: ChoiceProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.choice, isBoxed && styles.box, isBoxed && isChecked && styles.checkedBox]}
    >
      <Icon size={22} color={isChecked ? colors.primary : colors.inputBorder} />
      {leading}
      <Column fills>
        <Text variant={isChecked && isBoxed ? 'strong' : 'body'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

interface RadioGroupProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  isInline?: boolean;
}

export function RadioGroup<Value>({
  options,
  value,
  onChange,
  isInline,
  ...fieldProps
}: RadioGroupProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <Column role="radiogroup" aria-label={fieldProps.label} gap={8} style={isInline && { flexDirection: 'row' }}>
        {options.map(({ value: optionValue, ...option }) => (
          <Column key={String(optionValue)} fills={isInline}>
            <Choice
              role="radio"
              isBoxed
              isChecked={optionValue === value}
              onPress={() => onChange(optionValue)}
              {...option}
            />
          </Column>
        ))}
      </Column>
    </Field>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  choice: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 8 },
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  checkedBox: {
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: tones.green.tint,
  },
}));
