import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from './theme';
import { TYPOGRAPHY, type Theme, type Tone } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: keyof Theme['colors'];
  /** Takes the place of `color`. */
  tone?: Tone;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', tone, isCentered, style, ...props }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const textColor = tone ? tones[tone].foreground : colors[color];
  return (
    <NativeText
      style={[TYPOGRAPHY[variant], { color: textColor }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
