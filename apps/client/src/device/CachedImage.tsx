import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { CachedImageProps } from './imageCache';

export function CachedImage({ userId, cacheKey, url, ...props }: CachedImageProps): ReactElement {
  return (
    <Image source={url ? { uri: url, cacheKey: `${userId}/${cacheKey}` } : null} cachePolicy="memory-disk" {...props} />
  );
}
