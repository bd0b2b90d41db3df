import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '../../ui/tokens';
import { MediaImage, type DisplayedMedia } from './MediaImage';

/** The whole photo over a blurred copy of itself. While tagging, a crop could hide a child. */
export function UncroppedImage({ media, style }: { media: DisplayedMedia; style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <MediaImage media={media} variant="thumbnail" blurRadius={20} style={styles.backdrop} />
      <MediaImage media={media} variant="preview" contentFit="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  // Larger than the frame, because a blur fades out at its edges.
  backdrop: { position: 'absolute', inset: -32 },
});
