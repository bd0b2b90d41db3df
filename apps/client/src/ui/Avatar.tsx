import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import type { Tone } from './tokens';

const AVATAR_TONES = ['rose', 'blue', 'amber', 'green', 'violet'] as const;

interface Props {
  /** The full name. It decides the initials and the colour. */
  name: string;
  size?: number;
  tone?: Tone;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords.map((word = '') => [...word][0]?.toUpperCase()).join('');
}

function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'green';
}

export function Avatar({ name, size = 40, tone = getNameTone(name) }: Props): ReactElement {
  const { tint } = useTheme().tones[tone];
  const fontSize = Math.round(size * 0.38);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        variant="badge"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
