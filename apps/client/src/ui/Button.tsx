import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, type Theme } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
}

function getButtonColors({ colors, tones }: Theme, variant: ButtonVariant): { foreground: string; tint: string } {
  return {
    primary: { foreground: colors.onPrimary, tint: colors.primary },
    secondary: tones.green,
    text: { foreground: colors.primary, tint: 'transparent' },
    danger: tones.red,
  }[variant];
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}: Props): ReactElement {
  const { foreground, tint } = getButtonColors(useTheme(), variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'text' && styles.text,
        { backgroundColor: tint },
        style,
      ]}
      {...props}
    >
      {isLoading ? <ActivityIndicator color={foreground} aria-hidden /> : Icon && <Icon size={18} color={foreground} />}
      <Text variant={isCompact ? 'strong' : 'button'} isCentered style={{ color: foreground, flexShrink: 1 }}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: ButtonVariant | 'plain';
}

export function IconButton({ icon: Icon, label, variant = 'plain', style, ...props }: IconButtonProps): ReactElement {
  const theme = useTheme();
  const { foreground, tint } =
    variant === 'plain' ? { foreground: theme.colors.text, tint: 'transparent' } : getButtonColors(theme, variant);
  return (
    <Touchable aria-label={label} style={[styles.iconButton, { backgroundColor: tint }, style]} {...props}>
      <Icon size={22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16, borderRadius: RADIUS.field },
  text: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 8 },
  iconButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
