import type { MediaView } from '@childcare/core/media/media.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useUserScope } from '../../../app/contexts';
import { CachedImage } from '../../../device/CachedImage';
import { MediaImage } from '../MediaImage';
import { useMediaLinks } from '../useMediaLinks';
import { NO_ZOOM, type Zoom } from './zoomGeometry';

interface Props {
  item: MediaView;
  isActive: boolean;
  zoom: SharedValue<Zoom>;
}

/** The cached preview shows at once, offline too, and the full-size photo covers it when it arrives. */
export function GalleryPhoto({ item, isActive, zoom }: Props): ReactElement {
  const { userId } = useUserScope();
  const { getUrl, renew } = useMediaLinks(item.id, item.links);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isActive ? zoom.get() : NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View testID={isActive ? 'gallery-photo' : undefined} style={[StyleSheet.absoluteFill, zoomStyle]}>
      <MediaImage media={item} variant="preview" contentFit="contain" style={StyleSheet.absoluteFill} />
      {isActive && item.kind === 'photo' && (
        <CachedImage
          userId={userId}
          cacheKey={`${item.id}/original`}
          url={getUrl('original')}
          onError={renew}
          contentFit="contain"
          allowDownscaling={false}
          accessibilityLabel={item.caption || 'Photo'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Animated.View>
  );
}
