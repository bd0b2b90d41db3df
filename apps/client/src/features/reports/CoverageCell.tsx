import type { CoverageLevel } from '@childcare/core/reports/coverage.ts';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface Props {
  /** Names the child and the outcome for screen readers. */
  description: string;
  /** Shown in the cell where there is no column header. */
  caption?: string;
  documentCount: number;
  level: CoverageLevel;
  style: ViewStyle;
  onPress(): void;
}

export function CoverageCell({ description, caption, documentCount, level, style, onPress }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const { backgroundColor, color } = {
    none: { backgroundColor: colors.surface, color: tones.amber.foreground },
    low: { backgroundColor: tones.green.tint, color: colors.text },
    medium: { backgroundColor: colors.primaryMuted, color: colors.text },
    high: { backgroundColor: colors.primary, color: colors.onPrimary },
  }[level];
  const isEmpty = level === 'none';
  const countText = isEmpty ? 'None yet' : documentCount;
  return (
    <Touchable
      role="button"
      aria-label={`${description}: ${countText}`}
      style={[styles.cell, style, { backgroundColor }, isEmpty && [styles.emptyCell, { borderColor: color }]]}
      onPress={onPress}
    >
      <Text variant={isEmpty ? 'badge' : 'strong'} style={{ color }}>
        {countText}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" isCentered numberOfLines={2} style={[styles.caption, { color }]}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: MIN_TARGET_SIZE,
    borderRadius: 10,
    paddingVertical: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyCell: { borderWidth: 1, borderStyle: 'dashed' },
  caption: { fontSize: 12, lineHeight: 16, paddingHorizontal: 4 },
});
