import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PIN_LENGTH } from './deviceLock';
import { useKeyPresses } from './useKeyPresses';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];
const KEY_SIZE = 68;
const KEY_GAP = 14;

export function PinPad({ error, onComplete }: { error?: string; onComplete(pin: string): void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [digits, setDigits] = useState('');

  function handleKey(key: string): void {
    if (key === 'Backspace') {
      setDigits(digits.slice(0, -1));
    } else if (DIGITS.includes(key)) {
      const isComplete = digits.length + 1 === PIN_LENGTH;
      setDigits(isComplete ? '' : digits + key);
      if (isComplete) {
        onComplete(digits + key);
      }
    }
  }
  useKeyPresses(handleKey);

  return (
    <Column gap={10} style={{ alignItems: 'center' }}>
      <Row accessible role="img" aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`} gap={16}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </Row>
      <Text role="alert" variant="label" color="error" isCentered style={{ minHeight: 20 }}>
        {error}
      </Text>
      <Row wraps gap={KEY_GAP} style={styles.keys}>
        {DIGITS.map((digit) => (
          <Touchable
            key={digit}
            aria-label={digit}
            onPress={() => handleKey(digit)}
            style={[styles.key, styles.digitKey]}
          >
            <Text variant="display" maxFontSizeMultiplier={1.3}>
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable aria-label="Delete digit" onPress={() => handleKey('Backspace')} style={styles.key}>
          <Delete size={26} color={colors.textSecondary} />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: colors.inputBorder },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  keys: { width: 3 * KEY_SIZE + 2 * KEY_GAP + 1, justifyContent: 'flex-end' },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    borderRadius: KEY_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digitKey: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
