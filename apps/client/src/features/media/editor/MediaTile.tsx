import type { TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import type { MediaDetails, MediaView } from '@childcare/core/media/media.ts';
import type { LucideIcon } from 'lucide-react-native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Tag from 'lucide-react-native/icons/tag';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../ui/Text';
import { createStyles, useTheme } from '../../../ui/theme';
import { MIN_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { MediaImage } from '../MediaImage';
import { formatChildNames } from '../mediaLabels';
import { OverlayIcon, OverlayLabel } from '../MediaOverlays';
import { useUploadStatus } from '../useUploadStatus';

interface Props {
  item: MediaDetails;
  uploadedItem: MediaView | undefined;
  /** Such as "Photo 2 of 5". */
  positionLabel: string;
  candidates: readonly TaggedChild[];
  variant: 'thumbnail' | 'preview';
  onPress?(): void;
  style: StyleProp<ViewStyle>;
}

function getTagLabel(item: MediaDetails, candidates: readonly TaggedChild[]): { label: string; icon?: LucideIcon } {
  if (item.childIds.length === 0) {
    return { label: 'Who?', icon: Tag };
  }
  return { label: formatChildNames(candidates.filter((child) => item.childIds.includes(child.id))) || 'Tagged' };
}

export function MediaTile({
  item,
  uploadedItem,
  positionLabel,
  candidates,
  variant,
  onPress,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const status = useUploadStatus(item.id);
  const tagLabel = getTagLabel(item, candidates);
  const overlayLabel =
    status.state === 'uploading' ? { label: `${Math.round(status.fraction * 100)}%`, icon: Upload } : tagLabel;

  return (
    <View style={[styles.tile, style]}>
      <Touchable
        aria-label={`${positionLabel}: ${item.childIds.length > 0 ? tagLabel.label : 'not tagged'}`}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        <MediaImage media={uploadedItem ?? item} variant={variant} style={StyleSheet.absoluteFill} />
        {item.kind === 'file' && (
          <Text variant="badge" color="textSecondary" numberOfLines={1} isCentered style={styles.fileName}>
            {item.fileName}
          </Text>
        )}
        <OverlayLabel {...overlayLabel} />
      </Touchable>
      {status.state === 'waiting' && (
        <View style={styles.pendingIcon}>
          <OverlayIcon icon={CloudUpload} label="Pending sync" />
        </View>
      )}
      {status.state === 'failed' && (
        <Touchable aria-label={`Retry ${positionLabel}`} onPress={status.retry} style={styles.retry}>
          <RotateCw size={14} color={tones.red.foreground} />
          <Text variant="badge" tone="red">
            Retry
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  tile: { overflow: 'hidden' },
  fileName: { padding: 8 },
  pendingIcon: { position: 'absolute', top: 5, right: 5, pointerEvents: 'none' },
  retry: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    backgroundColor: tones.red.tint,
  },
}));
