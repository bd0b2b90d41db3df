import { MAX_PHOTO_SIDE, PHOTO_QUALITY } from '@childcare/core/media/mediaLimits.ts';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { MediaCompressor } from './mediaCompressor';

const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'];
const VIDEO_TIMEOUT_MS = 15_000;
const POSTER_SECONDS = 0.1;

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Chromium and Firefox cannot decode HEIC. The decoder is 3 MB, so it loads only for such a file. */
async function decodeHeic(uri: string): Promise<string> {
  const blob = await readBlob(uri);
  if (!HEIC_BRANDS.includes(await blob.slice(8, 12).text())) {
    return uri;
  }
  const { heicTo } = await import('heic-to/csp');
  return URL.createObjectURL(await heicTo({ blob, type: 'image/jpeg', quality: 1 }));
}

async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(await decodeHeic(uri), {
    maxWidth: MAX_PHOTO_SIDE,
    maxHeight: MAX_PHOTO_SIDE,
  });
  const resizedImage = await context.renderAsync();
  const { width, height } = resizedImage;
  // JPEG has no transparency, and a canvas would encode it as black.
  const opaqueImage = await context.extent({ width, height, backgroundColor: 'white' }).renderAsync();
  const result = await opaqueImage.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  [resizedImage, opaqueImage, context].forEach((resource) => resource.release());
  return result.uri;
}

function loadVideo(uri: string, eventName: 'loadedmetadata' | 'seeked'): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: uri });
    video.currentTime = POSTER_SECONDS;
    video.addEventListener(eventName, () => resolve(video));
    video.addEventListener('error', () => reject(new Error(`the video failed with code ${video.error?.code}`)));
    setTimeout(() => reject(new Error(`no ${eventName} event within ${VIDEO_TIMEOUT_MS} ms`)), VIDEO_TIMEOUT_MS);
  });
}

async function createPoster(videoUri: string): Promise<string> {
  const video = await loadVideo(videoUri, 'seeked');
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }));
}

export function createMediaCompressor(): MediaCompressor {
  return {
    compressPhoto,
    // A computer uploads the video as it is.
    compressVideo: async (uri) => uri,
    createPoster,
    getVideoSeconds: async (uri) => (await loadVideo(uri, 'loadedmetadata')).duration,
    getByteCount: async (uri) => (await readBlob(uri)).size,
  };
}
