import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { mapBrowserFiles } from '../../../device/mapBrowserFiles';
import type { PickedFile } from '../../../device/mediaPicker';

/** Takes files dropped anywhere on the focused screen. A drop that missed a target would open the file over the app. */
export function useFileDrop(isEnabled: boolean, onDrop: (files: PickedFile[]) => void): { isDragging: boolean } {
  const isActive = useIsFocused() && isEnabled;
  const [isDragging, setIsDragging] = useState(false);

  const handleDrag = useEffectEvent((event: DragEvent) => {
    if (!isActive || !event.dataTransfer?.types.includes('Files')) {
      return;
    }
    event.preventDefault();
    setIsDragging(event.type === 'dragover' || (event.type === 'dragleave' && event.relatedTarget !== null));
    if (event.type === 'drop') {
      onDrop(mapBrowserFiles(event.dataTransfer.files));
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    for (const eventName of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(eventName, (event) => handleDrag(event), { signal: controller.signal, capture: true });
    }
    return () => controller.abort();
  }, []);

  return { isDragging };
}
