import type { MediaKind } from '@childcare/core/media/media.ts';

export interface PickedFile {
  kind: MediaKind;
  /** In the cache, so it must be copied to survive. */
  uri: string;
  name: string;
}

export type CameraKind = 'photo' | 'video';

/** The camera, the photo library and the file picker. A cancelled picker gives an empty list. */
export interface MediaPicker {
  hasCamera: boolean;
  /** True if the camera opens without asking for a permission. */
  checkCameraPermission(): Promise<boolean>;
  requestCameraPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  openCamera(kind: CameraKind): Promise<PickedFile[]>;
  openLibrary(maxCount: number): Promise<PickedFile[]>;
  openFilePicker(): Promise<PickedFile[]>;
  /** What the camera or the library returned after Android had ended the app's process. It is returned once. */
  takeInterruptedResult(): Promise<PickedFile[]>;
}

/** A photo or video chosen as a file is still treated as one, so that its location is removed. */
export function getMediaKind(fileName: string): MediaKind {
  if (/\.(jpe?g|jfif|png|webp|heic|heif|avif)$/i.test(fileName)) {
    return 'photo';
  }
  return /\.(mp4|m4v|mov)$/i.test(fileName) ? 'video' : 'file';
}
