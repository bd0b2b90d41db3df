import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';

/** Two story cards, a sprout and the sun, with `icon` on the front card. */
export function Illustration({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden style={{ width: 200, height: 152, alignSelf: 'center' }}>
      <Svg width={200} height={152} viewBox="0 0 200 152">
        <Ellipse cx={106} cy={76} rx={87} ry={74} fill={tones.green.tint} />
        <Circle cx={179} cy={19} r={17} fill={colors.sun} />
        <Rect
          x={45}
          y={33}
          width={78}
          height={94}
          rx={13}
          fill={tones.violet.tint}
          stroke={colors.surface}
          strokeWidth={4}
          transform="rotate(-11 84 80)"
        />
        <Rect x={78} y={28} width={86} height={101} rx={14} fill={colors.surface} transform="rotate(7 121 78)" />
        <G stroke="#2E8A6B" strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round" fill="#62B092">
          <Path d="M22 147c-2-16-1-30 4-40" fill="none" />
          <Path d="M21 118C10 116 4 109 4 98c11 2 17 9 17 20Z" />
          <Path d="M25 109c1-12 9-19 22-19-1 12-9 19-22 19Z" />
        </G>
      </Svg>
      <View style={{ position: 'absolute', left: 99, top: 56, transform: [{ rotate: '7deg' }] }}>
        <Icon size={44} color={colors.primary} strokeWidth={1.75} />
      </View>
    </View>
  );
}
