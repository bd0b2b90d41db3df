import type { TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import type { MediaDetails, MediaView } from '@childcare/core/media/media.ts';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldError } from '../../ui/Field';
import { useLayout } from '../../ui/layout';
import { Column, Row } from '../../ui/Stack';
import { GUTTER, MIN_TARGET_SIZE, RADIUS } from '../../ui/tokens';
import { useRoomChildren } from '../rooms/useRoomChildren';
import { ActionTile, PreparingTile } from './ActionTile';
import { AddMediaSheet } from './editor/AddMediaSheet';
import { MediaItemSheet } from './editor/MediaItemSheet';
import { MediaTile } from './editor/MediaTile';
import { ReorderTarget } from './editor/ReorderTarget';
import { useFileDrop } from './editor/useFileDrop';
import { moveItem, type MediaChange } from './mediaEdits';
import { formatMediaPosition } from './mediaLabels';
import { ThumbnailStrip } from './ThumbnailStrip';
import { TILE_GAP, TileLayout } from './TileLayout';
import { useAddMedia } from './useAddMedia';

const LARGE_TILE_COUNT = 3;
const STRIP_TILE_SIZE = 96;

interface Props {
  media: MediaDetails[];
  uploadedMedia: readonly MediaView[];
  /** The children that the document names. Those of `roomId` can be tagged too. */
  documentChildren: readonly TaggedChild[];
  roomId: string | null;
  /** Takes a function, because compression ends long after the render that started it. */
  onChange(change: MediaChange): void;
  isReadOnly?: boolean;
}

/** The Editor's photos, videos and files: a strip on phones and a grid on wider screens. */
export function MediaSection({
  media,
  uploadedMedia,
  documentChildren,
  roomId,
  onChange,
  isReadOnly = false,
}: Props): ReactElement {
  const isPhone = useLayout() === 'phone';
  const windowWidth = useWindowDimensions().width;
  const [selectedId, setSelectedId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const adder = useAddMedia(media.length, (item) => onChange((items) => [...items, item]));
  const { isDragging } = useFileDrop(!isReadOnly, (files) => void adder.addFiles(files));
  const roomChildren = useRoomChildren(roomId === null ? [] : [roomId]).data ?? [];
  const candidates = [...new Map([...roomChildren, ...documentChildren].map((child) => [child.id, child])).values()];
  const selectedItem = media.find((item) => item.id === selectedId);
  const findUploadedItem = (item: MediaDetails): MediaView | undefined =>
    uploadedMedia.find(({ id }) => id === item.id);

  // Narrower tiles leave the edge of the fourth in view, which shows that the strip scrolls.
  const stripTileStyle = [
    styles.stripTile,
    media.length > LARGE_TILE_COUNT && { width: Math.min(windowWidth * 0.21, STRIP_TILE_SIZE) },
  ];

  const tiles = media.map((item, index) => (
    <ReorderTarget
      key={item.id}
      mediaId={item.id}
      onDropItem={(mediaId) => !isReadOnly && onChange(moveItem(mediaId, index))}
    >
      <MediaTile
        item={item}
        uploadedItem={findUploadedItem(item)}
        positionLabel={formatMediaPosition(item.kind, index, media.length)}
        candidates={candidates}
        variant={!isPhone && index < LARGE_TILE_COUNT ? 'preview' : 'thumbnail'}
        onPress={isReadOnly ? undefined : () => setSelectedId(item.id)}
        style={isPhone ? stripTileStyle : styles.fill}
      />
    </ReorderTarget>
  ));
  const hasStrip = isPhone && media.length + adder.preparingCount > 0;
  const addProps = { label: 'Add media', disabled: adder.preparingCount > 0, onPress: () => setIsAdding(true) };

  return (
    <Column gap={8}>
      {hasStrip && (
        <Row>
          <ThumbnailStrip followsEnd={adder.preparingCount > 0} contentStyle={styles.stripContent}>
            {tiles.map((tile) => (
              <View key={tile.key}>{tile}</View>
            ))}
            <PreparingTile count={adder.preparingCount} style={stripTileStyle} />
          </ThumbnailStrip>
          {!isReadOnly && <ActionTile icon={Plus} {...addProps} style={styles.stripButton} />}
        </Row>
      )}
      {!isPhone && media.length > 0 && (
        <Column gap={TILE_GAP} style={styles.grid}>
          <TileLayout tiles={tiles.slice(0, LARGE_TILE_COUNT)} aspectRatio={2.55} />
          {tiles.length > LARGE_TILE_COUNT && (
            <Row wraps gap={0} style={styles.smallTiles}>
              {tiles.slice(LARGE_TILE_COUNT).map((tile) => (
                <View key={tile.key} style={styles.smallTile}>
                  {tile}
                </View>
              ))}
            </Row>
          )}
        </Column>
      )}
      {!isPhone && <PreparingTile count={adder.preparingCount} style={styles.wideTile} />}
      {!hasStrip && !isReadOnly && (
        <ActionTile
          icon={ImagePlus}
          {...addProps}
          text={isDragging ? 'Drop to add' : 'Add photos, videos or files'}
          style={media.length === 0 ? styles.emptyTile : styles.wideTile}
        />
      )}
      <FieldError message={adder.errorMessage} />
      {isAdding && <AddMediaSheet adder={adder} onClose={() => setIsAdding(false)} />}
      {selectedItem && (
        <MediaItemSheet
          media={media}
          item={selectedItem}
          uploadedItem={findUploadedItem(selectedItem)}
          candidates={candidates}
          onChange={onChange}
          onSelect={setSelectedId}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stripContent: { gap: 8 },
  stripTile: { width: STRIP_TILE_SIZE, height: STRIP_TILE_SIZE + 4, borderRadius: RADIUS.field },
  stripButton: { flexGrow: 1, minWidth: MIN_TARGET_SIZE, maxWidth: STRIP_TILE_SIZE, height: STRIP_TILE_SIZE + 4 },
  grid: { borderRadius: RADIUS.button, overflow: 'hidden' },
  smallTiles: { margin: -TILE_GAP / 2 },
  smallTile: { width: '20%', aspectRatio: 1.15, padding: TILE_GAP / 2 },
  wideTile: { minHeight: MIN_TARGET_SIZE },
  emptyTile: { minHeight: 64, paddingHorizontal: GUTTER },
});
