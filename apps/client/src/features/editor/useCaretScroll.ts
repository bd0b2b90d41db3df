import { useRef, type ComponentRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

const CARET_MARGIN = 48;

interface CaretScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ComponentRef<typeof ScrollView> | null> };
  bodyViewProps: ViewProps;
  revealCaret(caretBottom: number): void;
}

/** Keeps the body's caret above the keyboard, which a scroll view does by itself only for native text inputs. */
export function useCaretScroll(): CaretScroll {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const metricsRef = useRef({ scrollOffset: 0, viewportHeight: 0, bodyTop: 0, caretBottom: 0 });

  function revealCaret(caretBottom: number): void {
    metricsRef.current.caretBottom = caretBottom;
    const { scrollOffset, viewportHeight, bodyTop } = metricsRef.current;
    const minOffset = bodyTop + caretBottom + CARET_MARGIN - viewportHeight;
    if (caretBottom > 0 && minOffset > scrollOffset) {
      scrollViewRef.current?.scrollTo({ y: minOffset });
    }
  }

  return {
    revealCaret,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 32,
      onScroll({ nativeEvent }) {
        metricsRef.current.scrollOffset = nativeEvent.contentOffset.y;
      },
      // The viewport shrinks when the keyboard opens.
      onLayout({ nativeEvent }) {
        metricsRef.current.viewportHeight = nativeEvent.layout.height;
        revealCaret(metricsRef.current.caretBottom);
      },
    },
    bodyViewProps: {
      onLayout({ nativeEvent }) {
        metricsRef.current.bodyTop = nativeEvent.layout.y;
      },
    },
  };
}
