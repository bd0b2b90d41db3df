import {
  getCompressedSize,
  MAX_PHOTO_PIXEL_COUNT,
  MAX_PHOTO_SIDE,
  PHOTO_QUALITY,
} from '@childcare/core/media/mediaLimits.ts';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { MediaRefusedError } from './MediaRefusedError.ts';

export interface ProcessedPhoto {
  paths: { original: string; preview: string; thumbnail: string };
  width: number;
  height: number;
  bytes: number;
  thumbhash: string;
}

const PREVIEW_SIDE = 1024;
const THUMBNAIL_SIDE = 400;
const THUMBHASH_SIDE = 100;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// Each file is read once, and the cache would keep deleted temporary files open.
sharp.cache(false);

function throwUnreadable(error: Error): never {
  throw new MediaRefusedError('photo_unreadable', `the body is not a whole JPEG, PNG or WebP image (${error.name})`);
}

function fitInside(image: Sharp, maxSide: number): Sharp {
  return image.resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true });
}

/** Upright sRGB pixels on white. Nothing but pixels reaches the outputs, so they hold no metadata. */
export async function decodePhoto(uploadPath: string): Promise<Sharp> {
  const { format, autoOrient: size } = await sharp(uploadPath, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new MediaRefusedError('photo_unreadable', `format ${format} is not one of ${ACCEPTED_FORMATS.join(', ')}`);
  }
  if (size.width * size.height > MAX_PHOTO_PIXEL_COUNT) {
    throw new MediaRefusedError(
      'photo_too_many_pixels',
      `${size.width}x${size.height} exceeds ${MAX_PHOTO_PIXEL_COUNT} pixels`,
    );
  }
  // The default, 'warning', refuses valid photos from some cameras.
  const { data, info } = await sharp(uploadPath, { autoOrient: true, failOn: 'error' })
    .resize({ ...getCompressedSize(size), fit: 'fill' })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadable);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

async function createThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await fitInside(image.clone(), THUMBHASH_SIDE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Writes three JPEG sizes beside `uploadPath`. */
export async function processPhoto(uploadPath: string): Promise<ProcessedPhoto> {
  const image = await decodePhoto(uploadPath);
  const paths = {
    original: `${uploadPath}.jpg`,
    preview: `${uploadPath}.preview.jpg`,
    thumbnail: `${uploadPath}.thumbnail.jpg`,
  };
  const encodeJpeg = (maxSide: number): Sharp =>
    fitInside(image.clone(), maxSide).jpeg({ quality: PHOTO_QUALITY * 100 });

  const { width, height, size } = await encodeJpeg(MAX_PHOTO_SIDE).toFile(paths.original);
  await encodeJpeg(PREVIEW_SIDE).toFile(paths.preview);
  await encodeJpeg(THUMBNAIL_SIDE).toFile(paths.thumbnail);
  return { paths, width, height, bytes: size, thumbhash: await createThumbhash(image) };
}
