import type { PickedFile } from '../../../device/mediaPicker';

/** Phones have no files to drag. */
export function useFileDrop(_isEnabled: boolean, _onDrop: (files: PickedFile[]) => void): { isDragging: boolean } {
  return { isDragging: false };
}
