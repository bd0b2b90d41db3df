import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { GUTTER } from '../../ui/tokens';

interface Props {
  /** While true, the strip scrolls to each item that is appended. */
  followsEnd: boolean;
  contentStyle?: ViewStyle;
  children: ReactNode;
}

/** Scrolls through the screen's left gutter, and leaves room in its row for the buttons that follow it. */
export function ThumbnailStrip({ followsEnd, contentStyle, children }: Props): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => followsEnd && scrollRef.current?.scrollToEnd()}
      style={styles.strip}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 1, marginLeft: -GUTTER },
  content: { paddingLeft: GUTTER },
});
