import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles, useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  /** Shown beside the icon. */
  text?: string;
  disabled?: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

/** A button that stands in a row of thumbnails. */
export function ActionTile({ icon: Icon, label, text, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.tile, styles.action, style]} {...props}>
      <Icon size={20} color={useTheme().colors.primary} />
      {text !== undefined && (
        <Text variant="strong" color="primary" style={{ flexShrink: 1 }}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

/** Holds the space of the files that are being compressed. */
export function PreparingTile({ count, style }: { count: number; style: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View accessible role="progressbar" aria-label={`Preparing ${count}`} style={[styles.tile, style]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      {count > 1 && (
        <Text variant="badge" color="textSecondary">
          {count}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS.field,
    backgroundColor: colors.muted,
  },
  action: { backgroundColor: tones.green.tint },
}));
