import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from './Button';
import { createStyles, useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, TYPOGRAPHY } from './tokens';

const SEARCH_DELAY_MS = 250;

/** `value` once typing has paused, for searches that go to the server. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={100}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Search size={18} color={colors.textSecondary} />
      </View>
      {value !== '' && (
        <IconButton icon={X} label="Clear search" onPress={() => onChange('')} style={styles.clearButton} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { justifyContent: 'center' },
  input: {
    ...TYPOGRAPHY.input,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 42,
    borderRadius: RADIUS.field,
    color: colors.text,
    backgroundColor: colors.muted,
  },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
