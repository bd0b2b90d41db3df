import { MAX_PHOTO_SIDE, PHOTO_QUALITY } from '@childcare/core/media/mediaLimits.ts';
import { File } from 'expo-file-system';
import { createVideoThumbnail, getVideoMetaData, Image, Video } from 'react-native-compressor';
import type { MediaCompressor } from './mediaCompressor';

const MAX_VIDEO_SIDE = 1280;

/** The compressor returns a bare path from some calls on iOS. */
function getFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
}

export function createMediaCompressor(): MediaCompressor {
  return {
    async compressPhoto(uri) {
      const size = { maxWidth: MAX_PHOTO_SIDE, maxHeight: MAX_PHOTO_SIDE };
      // JPEG output would turn a transparent background black. The server puts it on white.
      const output = /\.png$/i.test(uri) ? 'png' : 'jpg';
      return getFileUri(
        await Image.compress(uri, { compressionMethod: 'auto', ...size, quality: PHOTO_QUALITY, output }),
      );
    },
    compressVideo: async (uri) =>
      getFileUri(await Video.compress(uri, { compressionMethod: 'auto', maxSize: MAX_VIDEO_SIDE })),
    createPoster: async (videoUri) => getFileUri((await createVideoThumbnail(videoUri)).path),
    getVideoSeconds: async (uri) => (await getVideoMetaData(uri)).duration,
    getByteCount: async (uri) => new File(uri).size,
  };
}
