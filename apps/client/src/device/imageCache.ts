import type { ImageProps } from 'expo-image';

export interface CachedImageProps extends Omit<ImageProps, 'source' | 'onError'> {
  userId: string;
  /** Identifies the image whatever its `url`. Mount a new element for another key. */
  cacheKey: string;
  /** Fetched only if the cache does not have the image. */
  url: string | undefined;
  onError(): void;
}

/** The cache behind `CachedImage`. */
export interface ImageCache {
  clear(userId: string): Promise<void>;
}
