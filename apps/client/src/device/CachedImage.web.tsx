import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { CachedImageProps } from './imageCache';

// A browser that runs out of quota evicts the whole origin, unsent work included.
const MAX_CACHED_IMAGE_COUNT = 400;

async function storeImage(cache: Cache, cachePath: string, blob: Blob): Promise<void> {
  await cache.put(cachePath, new Response(blob));
  const oldestRequests = (await cache.keys()).slice(0, -MAX_CACHED_IMAGE_COUNT);
  await Promise.all(oldestRequests.map((request) => cache.delete(request)));
}

async function loadImage(userId: string, cacheKey: string, url: string): Promise<Blob> {
  const cache = await caches.open(userId);
  const cachePath = `/image-cache/${cacheKey}`;
  const cachedResponse = await cache.match(cachePath);
  const response = cachedResponse ?? (await fetch(url));
  if (!response.ok) {
    throw new Error(`cacheKey ${cacheKey} failed with status ${response.status}`);
  }
  const blob = await response.blob();
  if (!cachedResponse) {
    storeImage(cache, cachePath, blob).catch((error: unknown) => console.warn('the image was not cached', error));
  }
  return blob;
}

/** The HTTP cache is keyed by URL, which changes with every signature, so this keeps images in Cache Storage. */
export function CachedImage({ userId, cacheKey, url, onError, ...props }: CachedImageProps): ReactElement {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (objectUrl !== undefined) {
      return () => URL.revokeObjectURL(objectUrl);
    }
    return undefined;
  }, [objectUrl]);

  useEffect(() => {
    let isCurrent = true;
    if (url !== undefined && objectUrl === undefined) {
      loadImage(userId, cacheKey, url).then(
        (blob) => isCurrent && setObjectUrl(URL.createObjectURL(blob)),
        () => isCurrent && reportError(),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [userId, cacheKey, url, objectUrl]);

  return <Image source={objectUrl} draggable={false} {...props} />;
}
