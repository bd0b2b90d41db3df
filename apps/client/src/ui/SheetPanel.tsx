import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  PanResponder,
  Platform,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from './theme';

const ENTRY_OFFSET = 48;
const CLOSE_DISTANCE = 100;
const SETTLE_ANIMATION = { toValue: 0, duration: 180, useNativeDriver: Platform.OS !== 'web' };

interface Props {
  isDraggable: boolean;
  onClose(): void;
  header: ReactNode;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The moving part of a sheet: it slides in, and closes when its header is dragged down. */
export function SheetPanel({ isDraggable, onClose, header, style, children }: Props): ReactElement {
  const styles = useStyles();
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      isReduced ? translateY.setValue(0) : Animated.timing(translateY, SETTLE_ANIMATION).start(),
    );
  }, [translateY]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => isDraggable,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderEnd(_event, { dy }) {
          Animated.timing(translateY, SETTLE_ANIMATION).start();
          if (dy > CLOSE_DISTANCE) {
            onClose();
          }
        },
      }),
    [isDraggable, onClose, translateY],
  );

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[style, { transform: [{ translateY }] }]}>
      <View {...panHandlers}>
        {isDraggable && <View style={styles.handle} />}
        {header}
      </View>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 8,
    marginBottom: 14,
    borderRadius: 3,
    opacity: 0.5,
    backgroundColor: colors.inputBorder,
  },
}));
