import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import type { Tone } from './tokens';

export function IconTile({
  icon: Icon,
  tone = 'green',
  size = 44,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const { foreground, tint } = useTheme().tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}
