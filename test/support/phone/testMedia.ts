import { randomUUID } from 'node:crypto';
import { createPng } from '../factories/media.ts';

/** The camera and the pickers. Each one that opens returns the next list of `results`, or is cancelled. */
export function createTestPicker(files) {
  const takeResult = async () => picker.results.shift() ?? [];
  const picker = {
    hasCamera: true,
    /** `undetermined` becomes `granted` when the app asks. */
    cameraPermission: 'undetermined',
    results: [],
    interruptedResult: [],
    hasOpenedSettings: false,

    /** Puts a file in the phone's cache, as the system does before it returns a result. */
    createFile({ kind = 'photo', name = '', content = createPng() } = {}) {
      const uri = `file:///cache/${randomUUID()}`;
      files.cache.set(uri, content);
      return { kind, uri, name };
    },

    checkCameraPermission: async () => picker.cameraPermission === 'granted',
    async requestCameraPermission() {
      picker.cameraPermission = picker.cameraPermission === 'denied' ? 'denied' : 'granted';
      return picker.cameraPermission === 'granted';
    },
    openSettings: async () => void (picker.hasOpenedSettings = true),
    openCamera: takeResult,
    openLibrary: takeResult,
    openFilePicker: takeResult,
    takeInterruptedResult: async () => picker.interruptedResult.splice(0),
  };
  return picker;
}

/** Like the real compressor on Android, it may return the original, so the size limit is left to the server. */
export function createTestCompressor(files, picker) {
  const compressor = {
    videoSeconds: 2,
    compressPhoto: async (uri) => uri,
    compressVideo: async (uri) => uri,
    createPoster: async () => picker.createFile().uri,
    getVideoSeconds: async () => compressor.videoSeconds,
    getByteCount: async (uri) => files.cache.get(uri).length,
  };
  return compressor;
}

/** The photo library and the share sheet. Each keeps a `{ fileName, bytes }` for every file that it got. */
export function createTestSharing(network) {
  async function download({ url, fileName }) {
    const response = await network.fetch(url, { method: 'GET' });
    if (!response.ok) {
      throw new Error(`the download failed with status ${response.status}`);
    }
    return { fileName, bytes: Buffer.from(await response.arrayBuffer()) };
  }

  const sharing = {
    libraryName: 'your photos',
    isLibraryPermitted: true,
    libraryFiles: [],
    sharedFiles: [],
    requestLibraryPermission: async () => sharing.isLibraryPermitted,
    saveToLibrary: async (file) => void sharing.libraryFiles.push(await download(file)),
    shareRemoteFile: async (file) => void sharing.sharedFiles.push(await download(file)),
    shareBytes: async (bytes, fileName) => void sharing.sharedFiles.push({ fileName, bytes: Buffer.from(bytes) }),
  };
  return sharing;
}
