import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { IconButton } from './Button';
import { Row } from './Stack';
import { createStyles, useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, TYPOGRAPHY } from './tokens';

interface Props extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  sendLabel: string;
  isSending: boolean;
  onSend(): void;
}

/** A growing text field beside a round send button. */
export function ComposerField({ sendLabel, isSending, onSend, ...inputProps }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row style={styles.inputRow}>
      <TextInput
        placeholderTextColor={colors.textSecondary}
        multiline
        style={[styles.input, inputProps.value === '' && styles.emptyInput]}
        {...inputProps}
      />
      <IconButton
        icon={ArrowUp}
        label={sendLabel}
        variant="primary"
        disabled={isSending}
        onPress={onSend}
        style={styles.sendButton}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  inputRow: { alignItems: 'flex-end' },
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    lineHeight: 22,
    borderRadius: 22,
    color: colors.text,
    backgroundColor: colors.muted,
  },
  emptyInput: { height: MIN_TARGET_SIZE },
  sendButton: { borderRadius: RADIUS.pill },
}));
