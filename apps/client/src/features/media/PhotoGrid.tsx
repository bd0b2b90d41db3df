import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { MediaImage, type DisplayedMedia } from './MediaImage';
import { formatMediaPosition } from './mediaLabels';
import { TileLayout } from './TileLayout';

const MAX_TILE_COUNT = 3;
const GRID_ASPECT_RATIO = 1.7;
const MIN_SINGLE_ASPECT_RATIO = 1;
const MAX_SINGLE_ASPECT_RATIO = 2.1;

type GridMedia = DisplayedMedia & { width?: number; height?: number };

interface Props {
  /** Files are left out. */
  media: readonly GridMedia[];
  /** The number of photos and videos, when `media` holds only the first few. */
  totalCount?: number;
  onPressItem?(index: number): void;
}

/** A single photo keeps its own shape within limits, so that a portrait is not cropped to a strip. */
function getAspectRatio(items: GridMedia[]): number {
  const [{ width, height } = {}] = items;
  if (items.length > 1 || !width || !height) {
    return GRID_ASPECT_RATIO;
  }
  return Math.min(Math.max(width / height, MIN_SINGLE_ASPECT_RATIO), MAX_SINGLE_ASPECT_RATIO);
}

export function PhotoGrid({ media, totalCount, onPressItem }: Props): ReactElement | null {
  const styles = useStyles();
  const items = media.filter((item) => item.kind !== 'file');
  const count = totalCount ?? items.length;
  if (items.length === 0) {
    return null;
  }

  const tiles = items.slice(0, MAX_TILE_COUNT).map((item, index) => {
    const label = [formatMediaPosition(item.kind, index, count), item.caption].filter(Boolean).join(': ');
    const content = (
      <>
        <MediaImage
          media={item}
          variant={index > 0 && items.length > 2 ? 'thumbnail' : 'preview'}
          style={styles.tile}
        />
        {index === MAX_TILE_COUNT - 1 && count > MAX_TILE_COUNT && (
          <View style={[StyleSheet.absoluteFill, styles.remainder]}>
            <Text variant="heading" color="onPhoto" style={styles.remainderText}>
              +{count - MAX_TILE_COUNT}
            </Text>
          </View>
        )}
      </>
    );
    return onPressItem ? (
      <Touchable key={item.id} aria-label={label} onPress={() => onPressItem(index)} style={styles.tile}>
        {content}
      </Touchable>
    ) : (
      <View key={item.id} accessible role="img" aria-label={label} style={styles.tile}>
        {content}
      </View>
    );
  });
  return <TileLayout tiles={tiles} aspectRatio={getAspectRatio(items)} />;
}

const useStyles = createStyles(({ colors }) => ({
  tile: { flex: 1 },
  remainder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  remainderText: { fontSize: 21, lineHeight: 27 },
}));
