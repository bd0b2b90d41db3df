import type { MediaKind } from './media.ts';

const MEGABYTE = 1024 * 1024;

export const MAX_UPLOAD_BYTES: Record<MediaKind, number> = {
  photo: 25 * MEGABYTE,
  video: 100 * MEGABYTE,
  file: 25 * MEGABYTE,
};

export const MAX_PHOTO_PIXEL_COUNT = 64_000_000;
export const MAX_PHOTO_SIDE = 2048;
export const PHOTO_QUALITY = 0.8;
export const MAX_VIDEO_SECONDS = 60;

export interface PixelSize {
  width: number;
  height: number;
}

/** The size of a photo after compression. A small photo is not enlarged. */
export function getCompressedSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** A camera that stops at the limit records a few frames past it. */
export function isVideoTooLong(durationSeconds: number): boolean {
  return Math.floor(durationSeconds) > MAX_VIDEO_SECONDS;
}

/** Why a file was refused, by error code, in the user's words. The device and the server use the same codes. */
export const MEDIA_ERROR_MESSAGES = {
  photo_too_large: 'This photo is larger than 25 MB',
  photo_too_many_pixels: 'This photo is larger than 64 megapixels',
  photo_unreadable: 'This photo can’t be read. Use a JPEG, PNG or WebP photo',
  video_too_large: 'This video is larger than 100 MB',
  video_too_long: 'This video is longer than 60 seconds',
  video_incomplete: 'Part of this video is missing. Add it again',
  video_unreadable: 'This video can’t be read. Use an MP4 or MOV video',
  file_too_large: 'This file is larger than 25 MB',
  file_empty: 'This file is empty',
} as const;

export type MediaErrorCode = keyof typeof MEDIA_ERROR_MESSAGES;
