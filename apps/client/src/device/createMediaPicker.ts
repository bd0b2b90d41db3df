import { MAX_VIDEO_SECONDS } from '@childcare/core/media/mediaLimits.ts';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { getMediaKind, type MediaPicker, type PickedFile } from './mediaPicker';

function mapPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ type, uri, fileName }) => ({
    kind: type === 'video' ? 'video' : 'photo',
    uri,
    name: fileName ?? '',
  }));
}

/** Android's picker returns a content URI without the file's name. A copy into a directory takes the real name. */
async function copyToCache(file: File): Promise<PickedFile[]> {
  const directory = new Directory(Paths.cache, randomUUID());
  directory.create();
  await file.copy(directory);
  return directory.list().map(({ uri, name }) => ({ kind: getMediaKind(name), uri, name }));
}

export function createMediaPicker(): MediaPicker {
  return {
    hasCamera: true,
    checkCameraPermission: async () => (await getCameraPermissionsAsync()).granted,
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),
    async openCamera(kind) {
      const mediaTypes = kind === 'video' ? 'videos' : 'images';
      return mapPickedFiles(await launchCameraAsync({ mediaTypes, videoMaxDuration: MAX_VIDEO_SECONDS }));
    },
    async openLibrary(maxCount) {
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
        // iOS then hands over JPEG and H.264 instead of HEIC and HEVC.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      return mapPickedFiles(result);
    },
    async openFilePicker() {
      const { result } = await File.pickFileAsync({ multipleFiles: true });
      return (await Promise.all((result ?? []).map(copyToCache))).flat();
    },
    async takeInterruptedResult() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? mapPickedFiles(result) : [];
    },
  };
}
