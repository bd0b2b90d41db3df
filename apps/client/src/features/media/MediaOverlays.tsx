import type { LucideIcon } from 'lucide-react-native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles, useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

interface LabelProps {
  label: string;
  icon?: LucideIcon;
  /** Moves the label from the bottom left corner. */
  style?: StyleProp<ViewStyle>;
}

/** A short text over a photo. */
export function OverlayLabel({ label, icon: Icon, style }: LabelProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.labelFrame, style]}>
      <View style={styles.label}>
        {Icon && <Icon size={13} color={colors.onPhoto} />}
        <Text variant="badge" color="onPhoto" numberOfLines={1} maxFontSizeMultiplier={1.3} style={{ flexShrink: 1 }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Without `label`, the icon is decoration. */
export function OverlayIcon({ icon: Icon, label }: { icon: LucideIcon; label?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.circle, { padding: 8 }]}
    >
      <Icon size={16} color={useTheme().colors.onPhoto} />
    </View>
  );
}

export function PlayIcon({ isSmall }: { isSmall: boolean }): ReactElement {
  const styles = useStyles();
  const { onPhoto } = useTheme().colors;
  return (
    <View style={[styles.circle, { padding: isSmall ? 7 : 16 }]}>
      <Play size={isSmall ? 14 : 24} color={onPhoto} fill={onPhoto} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  labelFrame: { position: 'absolute', left: 6, right: 6, bottom: 6, flexDirection: 'row', pointerEvents: 'none' },
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.photoOverlay,
  },
  circle: { borderRadius: RADIUS.pill, backgroundColor: colors.photoOverlay },
}));
