import type { MediaView } from '@childcare/core/media/media.ts';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { useMediaLinks } from '../useMediaLinks';

function VideoPlayer({ url, onError }: { url: string; onError(): void }): ReactElement {
  const player = useVideoPlayer(url);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useEffect(() => player.play(), [player]);
  // A surface view would not follow the gallery's transforms on Android.
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

/** Plays from a link of its own, so that a refetch of the document does not restart the video. */
export function GalleryVideo({ item }: { item: MediaView }): ReactElement {
  const { getUrl, renew, hasFailed } = useMediaLinks(item.id, undefined);
  const url = getUrl('original');
  return (
    <View style={styles.frame}>
      {hasFailed ? (
        <Text color="onPhoto" role="alert" isCentered style={styles.message}>
          This video can’t play here. Check your connection, or download it to watch.
        </Text>
      ) : (
        url !== undefined && <VideoPlayer url={url} onError={renew} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the player's controls clear of the gallery's own.
  frame: { flex: 1, justifyContent: 'center', paddingVertical: 110 },
  video: { width: '100%', height: '100%' },
  message: { paddingHorizontal: 32 },
});
