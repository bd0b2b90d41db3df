import type { GalleryCommands } from './galleryCommands';

/** Phones have no keyboard or wheel. */
export function useGalleryShortcuts(_commands: GalleryCommands): void {}
