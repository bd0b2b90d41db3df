import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { MIN_TARGET_SIZE, RADIUS, TYPOGRAPHY } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { CareChoice, CareOption } from './careDraft';

interface ControlProps {
  childName: string;
  value: CareChoice | undefined;
  onChange(value: CareChoice | undefined): void;
}

function isSameChoice(first: CareChoice, second: CareChoice | undefined): boolean {
  return (
    first.type === second?.type &&
    first.mealAmount === second.mealAmount &&
    first.toiletingResult === second.toiletingResult
  );
}

/** Pressing the chosen option clears it. */
export function OptionControl({
  childName,
  options,
  value,
  onChange,
}: ControlProps & { options: CareOption[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.track}>
      {options.map(({ label, choice }) => {
        const isChecked = isSameChoice(choice, value);
        return (
          <Touchable
            key={label}
            role="checkbox"
            aria-label={`${childName}: ${label}`}
            aria-checked={isChecked}
            onPress={() => onChange(isChecked ? undefined : choice)}
            style={[styles.option, isChecked && styles.checkedOption]}
          >
            <Text variant="label" color={isChecked ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function VolumeControl({ childName, value, onChange }: ControlProps): ReactElement {
  const styles = useStyles();
  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    onChange(digits ? { type: 'bottle', volumeMl: Number(digits) } : undefined);
  }
  return (
    <Row>
      <TextInput
        aria-label={`${childName}: millilitres`}
        inputMode="numeric"
        maxLength={3}
        value={String(value?.volumeMl ?? '')}
        onChangeText={changeText}
        maxFontSizeMultiplier={1.4}
        style={styles.volume}
      />
      <Text color="textSecondary">mL</Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { backgroundColor: colors.muted, borderRadius: RADIUS.field },
  option: {
    minWidth: 54,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 7,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.muted,
    borderRadius: RADIUS.field,
  },
  checkedOption: { backgroundColor: colors.primary },
  volume: {
    ...TYPOGRAPHY.input,
    width: 80,
    minHeight: MIN_TARGET_SIZE,
    textAlign: 'center',
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.field,
  },
}));
