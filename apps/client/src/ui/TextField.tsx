import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './Button';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { useTheme } from './theme';

export interface TextFieldProps extends FieldProps, TextInputProps {
  isPassword?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isPassword,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          style={[
            fieldStyles.box,
            fieldStyles.text,
            props.multiline && styles.multiline,
            isPassword && styles.password,
            error ? fieldStyles.invalid : null,
            style,
          ]}
          {...props}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, paddingTop: 12, paddingBottom: 12, lineHeight: 23, textAlignVertical: 'top' },
  password: { paddingRight: 52 },
  revealButton: { position: 'absolute', right: 4, top: 4 },
});
