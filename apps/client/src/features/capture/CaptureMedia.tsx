import type { MediaDetails } from '@childcare/core/media/media.ts';
import type { Child } from '@childcare/core/people/child.ts';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../app/contexts';
import { Column, Row } from '../../ui/Stack';
import { createStyles } from '../../ui/theme';
import { GUTTER, MIN_TARGET_SIZE, RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ActionTile, PreparingTile } from '../media/ActionTile';
import { MediaImage } from '../media/MediaImage';
import { formatChildNames, formatMediaPosition } from '../media/mediaLabels';
import { OverlayIcon, OverlayLabel } from '../media/MediaOverlays';
import { RemoveMediaSheet } from '../media/RemoveMediaSheet';
import { ThumbnailStrip } from '../media/ThumbnailStrip';
import { UncroppedImage } from '../media/UncroppedImage';
import type { MediaAdder } from '../media/useAddMedia';

const THUMBNAIL_SIZE = 62;
const RING_WIDTH = 4;

interface Props {
  media: readonly MediaDetails[];
  selectedItem: MediaDetails;
  candidates: readonly Child[];
  adder: MediaAdder;
  onSelect(mediaId: string): void;
  onRemove(mediaId: string): void;
}

/** The selected photo, above the row of thumbnails and the buttons that add more. */
export function CaptureMedia({ media, selectedItem, candidates, adder, onSelect, onRemove }: Props): ReactElement {
  const styles = useStyles();
  const { hasCamera } = useDevice().picker;
  const [isRemoving, setIsRemoving] = useState(false);
  const taggedNames = formatChildNames(candidates.filter((child) => selectedItem.childIds.includes(child.id)));

  return (
    <Column gap={10}>
      <View>
        <UncroppedImage media={selectedItem} style={styles.preview} />
        {taggedNames !== '' && <OverlayLabel icon={Tag} label={taggedNames} style={styles.tagLabel} />}
        <Touchable
          aria-label={`Remove this ${selectedItem.kind}`}
          onPress={() => setIsRemoving(true)}
          style={styles.removeButton}
        >
          <OverlayIcon icon={Trash} />
        </Touchable>
      </View>
      <Row gap={RING_WIDTH * 2}>
        <ThumbnailStrip followsEnd={selectedItem === media.at(-1)} contentStyle={styles.stripContent}>
          {media.map((item, index) => (
            <Touchable
              key={item.id}
              role="radio"
              aria-checked={item === selectedItem}
              aria-label={formatMediaPosition(item.kind, index, media.length)}
              onPress={() => onSelect(item.id)}
              style={[styles.ring, item === selectedItem && styles.selectedRing]}
            >
              <MediaImage media={item} variant="thumbnail" style={styles.thumbnail} />
            </Touchable>
          ))}
          <PreparingTile count={adder.preparingCount} style={[styles.thumbnail, { margin: RING_WIDTH }]} />
        </ThumbnailStrip>
        {hasCamera && (
          <ActionTile
            icon={Camera}
            label="Take a photo"
            onPress={() => void adder.openCamera('photo')}
            style={styles.thumbnail}
          />
        )}
        <ActionTile
          icon={Images}
          label="Choose from library"
          onPress={() => void adder.openLibrary()}
          style={styles.thumbnail}
        />
      </Row>
      {isRemoving && (
        <RemoveMediaSheet
          kind={selectedItem.kind}
          onConfirm={() => {
            setIsRemoving(false);
            onRemove(selectedItem.id);
          }}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { width: '100%', aspectRatio: 1.5, maxHeight: 380 },
  tagLabel: { left: 10, right: 10, bottom: 10 },
  removeButton: {
    position: 'absolute',
    top: 4,
    right: 4,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stripContent: { paddingLeft: GUTTER - RING_WIDTH },
  ring: {
    padding: RING_WIDTH / 2,
    borderWidth: RING_WIDTH / 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.field + RING_WIDTH,
  },
  selectedRing: { borderColor: colors.primary },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.field },
}));
