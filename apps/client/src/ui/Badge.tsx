import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, type Tone } from './tokens';

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
  isCompact,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  isCompact?: boolean;
}): ReactElement {
  const { foreground, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, isCompact && styles.compact, { backgroundColor: tint }]}>
      {Icon && <Icon size={13} color={foreground} />}
      <Text variant="badge" tone={tone} numberOfLines={1} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </View>
  );
}

/** An unread count. It renders nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.count, { backgroundColor: colors.like }]}>
      <Text variant="badge" color="surface" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  compact: { paddingHorizontal: 7 },
  count: { minWidth: 18, paddingHorizontal: 5, borderRadius: RADIUS.pill, alignItems: 'center' },
});
