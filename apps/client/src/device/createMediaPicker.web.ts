import { mapBrowserFiles } from './mapBrowserFiles';
import type { MediaPicker, PickedFile } from './mediaPicker';

// expo-image-picker refuses a HEIC file on systems that have no MIME type for it, so this uses the input element.
function openFileInput(attributes: { accept?: string; capture?: string; multiple?: boolean }): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, attributes);
  return new Promise<PickedFile[]>((resolve) => {
    input.addEventListener('change', () => resolve(mapBrowserFiles(input.files)));
    input.addEventListener('cancel', () => resolve([]));
    document.body.appendChild(input).click();
  }).finally(() => input.remove());
}

export function createMediaPicker(): MediaPicker {
  return {
    // Only browsers on phones and tablets open a camera for the `capture` attribute.
    hasCamera: matchMedia('(pointer: coarse)').matches,
    // A browser opens the camera only from a tap, and handles the permission itself.
    checkCameraPermission: async () => false,
    requestCameraPermission: async () => true,
    openSettings: async () => {},
    openCamera: (kind) => openFileInput({ accept: kind === 'video' ? 'video/*' : 'image/*', capture: 'environment' }),
    openLibrary: () =>
      openFileInput({
        accept: 'image/jpeg,image/png,image/webp,.heic,.heif,video/mp4,video/quicktime',
        multiple: true,
      }),
    openFilePicker: () => openFileInput({ multiple: true }),
    takeInterruptedResult: async () => [],
  };
}
