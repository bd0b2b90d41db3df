import { MAX_MEDIA_COUNT, type MediaDetails } from '@childcare/core/media/media.ts';
import { MEDIA_ERROR_MESSAGES } from '@childcare/core/media/mediaLimits.ts';
import { DEVICE_NOT_APPROVED_MESSAGE } from '@childcare/core/serviceDevices/serviceDevice.ts';
import { useState } from 'react';
import { useProfile, useUserScope } from '../../app/contexts';
import type { CameraKind, PickedFile } from '../../device/mediaPicker';
import { importPickedFile, MediaRefusedError } from './localFiles';

const LIMIT_MESSAGE = `Add ${MAX_MEDIA_COUNT} photos, videos and files at most`;

export interface MediaAdder {
  openCamera(kind: CameraKind): Promise<void>;
  openLibrary(): Promise<void>;
  openFilePicker(): Promise<void>;
  addFiles(files: PickedFile[]): Promise<void>;
  /** The number of picked files that are still being compressed. */
  preparingCount: number;
  isCameraDenied: boolean;
  errorMessage: string | undefined;
}

function getRefusalMessage(error: unknown, file: PickedFile): string {
  const reason =
    error instanceof MediaRefusedError
      ? MEDIA_ERROR_MESSAGES[error.code]
      : 'This couldn’t be saved. Free up some space on this device';
  return file.name ? `${reason} (${file.name})` : reason;
}

/** Picks, compresses and stores files, and passes each new item to `onAdd`. A refused file does not stop the others. */
export function useAddMedia(
  mediaCount: number,
  onAdd: (item: MediaDetails, pickedIndex: number) => Promise<void> | void,
): MediaAdder {
  const scope = useUserScope();
  const isDeviceApproved = useProfile().imageAccess === 'permitted';
  const { picker, feedback } = scope.device;
  const [preparingCount, setPreparingCount] = useState(0);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const remainingCount = Math.max(0, MAX_MEDIA_COUNT - mediaCount - preparingCount);

  function showError(message: string): void {
    setErrorMessage(message);
    feedback.showToast(message, 'error');
  }

  async function addFiles(files: PickedFile[]): Promise<void> {
    if (!isDeviceApproved) {
      return showError(DEVICE_NOT_APPROVED_MESSAGE);
    }
    const acceptedFiles = files.slice(0, remainingCount);
    setErrorMessage(undefined);
    if (acceptedFiles.length < files.length) {
      showError(LIMIT_MESSAGE);
    }
    setPreparingCount((count) => count + acceptedFiles.length);
    // One at a time, because several decoded photos can exhaust a phone's memory.
    for (const [index, file] of acceptedFiles.entries()) {
      await importPickedFile(scope, file)
        .then((item) => onAdd(item, index))
        .catch((error: unknown) => showError(getRefusalMessage(error, file)));
      setPreparingCount((count) => count - 1);
    }
  }

  async function pickAndAdd(pickFiles: () => Promise<PickedFile[]>): Promise<void> {
    if (!isDeviceApproved || remainingCount === 0) {
      return showError(isDeviceApproved ? LIMIT_MESSAGE : DEVICE_NOT_APPROVED_MESSAGE);
    }
    return pickFiles().then(addFiles, () => showError('That didn’t open. Try again'));
  }

  return {
    openCamera: (kind) =>
      pickAndAdd(async () => {
        const isGranted = await picker.requestCameraPermission();
        setIsCameraDenied(!isGranted);
        return isGranted ? picker.openCamera(kind) : [];
      }),
    openLibrary: () => pickAndAdd(() => picker.openLibrary(remainingCount)),
    openFilePicker: () => pickAndAdd(picker.openFilePicker),
    addFiles,
    preparingCount,
    isCameraDenied,
    errorMessage,
  };
}
