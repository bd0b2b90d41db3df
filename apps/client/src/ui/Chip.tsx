import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { GUTTER, MIN_TARGET_SIZE, RADIUS } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** When set, the chip is a checkbox, or a radio if `role` says so. */
  isSelected?: boolean;
  /** Draws the label in the primary colour, as in "+ Children". */
  isAction?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** A 26-point avatar. */
  leading?: ReactNode;
}

/** A 36-point pill inside a 44-point target, so wrapped rows of chips need no row gap. */
export function Chip({
  label,
  isSelected,
  isAction,
  icon: Icon,
  trailingIcon: TrailingIcon,
  leading,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const unselectedColor = isAction ? colors.primary : colors.text;
  const color = isSelected ? colors.background : unselectedColor;
  const isCheckable = isSelected !== undefined && props.role !== 'button';
  return (
    <Touchable
      aria-label={label}
      {...(isCheckable && { role: 'checkbox', 'aria-checked': isSelected })}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill, leading !== undefined && { paddingLeft: 4 }]}>
        {leading}
        {Icon && <Icon size={16} color={color} />}
        <Text variant="label" numberOfLines={1} style={{ color, flexShrink: 1 }}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon size={16} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

/** One line of chips that scrolls through the screen's gutters. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pill: {
    minHeight: 36,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.text, borderColor: colors.text },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrollerContent: { paddingHorizontal: GUTTER, gap: 8 },
}));
