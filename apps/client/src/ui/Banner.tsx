import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { FONTS, MIN_TARGET_SIZE, RADIUS, type Tone } from './tokens';
import { Touchable } from './Touchable';

/** The margin under each banner in a stack where any of them may be absent. */
export const BannerSpacingContext = createContext(0);

interface Props {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  onPress?(): void;
}

export function Banner({ icon: Icon, tone, message, onPress }: Props): ReactElement {
  const { foreground, tint } = useTheme().tones[tone];
  const style = [styles.banner, { backgroundColor: tint, marginBottom: useContext(BannerSpacingContext) }];
  const content = (
    <>
      <Icon size={18} color={foreground} />
      <Text variant="label" tone={tone} style={styles.message}>
        {message}
      </Text>
      {onPress && <ChevronRight size={16} color={foreground} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'red' ? 'alert' : undefined} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  message: { flex: 1, fontFamily: FONTS.semiBold },
});
