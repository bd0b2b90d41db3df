import type { MediaView } from '@childcare/core/media/media.ts';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLayout } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { Gallery } from './gallery/LazyGallery';
import { MediaImage } from './MediaImage';
import { formatMediaPosition } from './mediaLabels';
import { OverlayLabel } from './MediaOverlays';
import { PhotoGrid } from './PhotoGrid';

const MIN_ASPECT_RATIO = 1.1;
const MAX_ASPECT_RATIO = 2;

function PhotoPager({ items, onPressItem }: { items: MediaView[]; onPressItem(index: number): void }): ReactElement {
  const [width, setWidth] = useState(0);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const firstAspectRatio = items[0] ? items[0].width / items[0].height : MAX_ASPECT_RATIO;
  const aspectRatio = Math.min(Math.max(firstAspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);

  return (
    <View style={{ width: '100%', aspectRatio }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <FlatList
        data={items}
        extraData={width}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        scrollEventThrottle={50}
        onScroll={(event) => setVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={[formatMediaPosition(item.kind, index, items.length), item.caption].filter(Boolean).join(': ')}
            onPress={() => onPressItem(index)}
          >
            <MediaImage media={item} variant="preview" style={{ width, height: width / aspectRatio }} />
            {item.caption ? <OverlayLabel label={item.caption} style={styles.caption} /> : null}
          </Touchable>
        )}
      />
      {items.length > 1 && <OverlayLabel label={`${visibleIndex + 1} / ${items.length}`} style={styles.counter} />}
    </View>
  );
}

/** A document's photos and videos: pages to swipe on phones, a grid on wider screens. Each opens the gallery. */
export function MediaCarousel({ media }: { media: readonly MediaView[] }): ReactElement | null {
  const isPhone = useLayout() === 'phone';
  const [galleryIndex, setGalleryIndex] = useState<number>();
  const items = media.filter((item) => item.kind !== 'file');
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      {isPhone ? (
        <PhotoPager items={items} onPressItem={setGalleryIndex} />
      ) : (
        <PhotoGrid media={items} onPressItem={setGalleryIndex} />
      )}
      {galleryIndex !== undefined && (
        <Gallery media={items} initialIndex={galleryIndex} onClose={() => setGalleryIndex(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { left: 12, right: 84, bottom: 12 },
  counter: { right: 12, bottom: 12, justifyContent: 'flex-end' },
});
