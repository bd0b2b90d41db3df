import type { ImageCache } from './imageCache';

export function createImageCache(): ImageCache {
  return {
    async clear(userId) {
      await caches.delete(userId);
    },
  };
}
