import { useEffect, useEffectEvent } from 'react';
import type { GalleryCommands } from './galleryCommands';

const KEY_ZOOM_FACTOR = 1.5;
const WHEEL_ZOOM_RATE = 0.003;

/** Arrow keys change the photo; plus, minus and the wheel zoom. The modal handles Escape. */
export function useGalleryShortcuts({ showNeighbour, zoomBy }: GalleryCommands): void {
  const handleKey = useEffectEvent((event: KeyboardEvent) => {
    const commandsByKey: Record<string, () => void> = {
      ArrowLeft: () => showNeighbour(-1),
      ArrowRight: () => showNeighbour(1),
      '+': () => zoomBy(KEY_ZOOM_FACTOR),
      '=': () => zoomBy(KEY_ZOOM_FACTOR),
      '-': () => zoomBy(1 / KEY_ZOOM_FACTOR),
    };
    // A focused video seeks with the arrow keys.
    if (!(event.target instanceof HTMLVideoElement)) {
      commandsByKey[event.key]?.();
    }
  });

  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    zoomBy(Math.exp(-event.deltaY * WHEEL_ZOOM_RATE), { x: event.clientX, y: event.clientY });
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('keydown', (event) => handleKey(event), { signal, capture: true });
    window.addEventListener('wheel', (event) => handleWheel(event), { signal, capture: true, passive: false });
    return () => controller.abort();
  }, []);
}
