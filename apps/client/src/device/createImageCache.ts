import { Image } from 'expo-image';
import type { ImageCache } from './imageCache';

export function createImageCache(): ImageCache {
  return {
    // expo-image has one cache for the device, so the other users' images are fetched again.
    async clear() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
