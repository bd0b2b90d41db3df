import type { MediaView } from '@childcare/core/media/media.ts';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppModal } from '../../../ui/AppModal';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { GalleryControls } from './GalleryControls';
import { GalleryPhoto } from './GalleryPhoto';
import { GalleryVideo } from './GalleryVideo';
import { useGalleryGestures } from './useGalleryGestures';
import { useGalleryShortcuts } from './useGalleryShortcuts';

const FADE_DISTANCE = 400;

interface Props {
  /** Photos and videos. */
  media: readonly MediaView[];
  initialIndex: number;
  onClose(): void;
}

interface PagesProps extends Omit<Props, 'initialIndex'> {
  item: MediaView;
  index: number;
  onChangeIndex(index: number): void;
}

function GalleryPages({ media, item, index, onChangeIndex, onClose }: PagesProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const count = media.length;
  const { gesture, position, dragY, zoom, showPage, zoomBy } = useGalleryGestures({
    item,
    index,
    count,
    viewport: { width, height },
    onChangeIndex,
    onClose,
  });
  const showNeighbour = (step: number): void => showPage(index + step);
  useGalleryShortcuts({ showNeighbour, zoomBy });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - Math.min(Math.abs(dragY.get()) / FADE_DISTANCE, 1) }));
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }, { translateY: dragY.get() }],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.strip, { width: count * width }, stripStyle]}>
            {media.map((page, pageIndex) => (
              <View key={page.id} aria-hidden={page !== item} style={[styles.page, { width }]}>
                {page === item && page.kind === 'video' ? (
                  <GalleryVideo item={page} />
                ) : (
                  Math.abs(pageIndex - index) <= 1 && <GalleryPhoto item={page} isActive={page === item} zoom={zoom} />
                )}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <GalleryControls item={item} index={index} count={count} onShowNeighbour={showNeighbour} onClose={onClose} />
    </>
  );
}

/** The full-screen viewer: pinch, double tap, swipe, and drag to close. */
export function Gallery({ media, initialIndex, onClose }: Props): ReactElement | null {
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  // A refetch can withdraw an item while the gallery is open; the key below then resets the pages.
  const index = Math.min(requestedIndex, media.length - 1);
  const item = media[index];
  if (!item) {
    return null;
  }
  return (
    <AppModal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label="Gallery"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* An Android modal is a separate window, which the app's own gesture root does not cover. */}
      <GestureHandlerRootView testID="gallery-gesture-root" style={styles.viewport}>
        <GalleryPages
          key={media.length}
          media={media}
          item={item}
          index={index}
          onChangeIndex={setRequestedIndex}
          onClose={onClose}
        />
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'black' },
  viewport: { flex: 1, overflow: 'hidden' },
  strip: { flex: 1, flexDirection: 'row' },
  page: { overflow: 'hidden' },
});
