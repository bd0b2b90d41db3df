import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

interface Props {
  label: string;
  fraction: number;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({ label, fraction, color, trackColor }: Props): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={{ height: 8, borderRadius: 4, backgroundColor: trackColor ?? colors.muted }}
    >
      <View style={{ width: `${percentage}%`, height: 8, borderRadius: 4, backgroundColor: color ?? colors.primary }} />
    </View>
  );
}
