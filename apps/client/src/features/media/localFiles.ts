import { splitFileName } from '@childcare/core/media/fileName.ts';
import type { MediaDetails } from '@childcare/core/media/media.ts';
import { isVideoTooLong, MAX_UPLOAD_BYTES, type MediaErrorCode } from '@childcare/core/media/mediaLimits.ts';
import type { UserScope } from '../../app/userScope';
import type { MediaCompressor } from '../../device/mediaCompressor';
import type { PickedFile } from '../../device/mediaPicker';
import type { UserCollectionDefinition } from '../../storage/userCollection';

export type UploadRouteName = 'uploadMediaPoster' | 'uploadMedia';

/** The `filePath` of each file that the server does not have yet, by `getLocalFileKey`. */
export const localFileCollection: UserCollectionDefinition<string> = { name: 'localMediaFiles', isUnsentWork: true };

export function getLocalFileKey(routeName: UploadRouteName, mediaId: string): string {
  return `${routeName}:${mediaId}`;
}

export class MediaRefusedError extends Error {
  readonly code: MediaErrorCode;

  constructor(code: MediaErrorCode) {
    super(`the picked file was refused with code ${code}`);
    this.code = code;
  }
}

const MAX_BASE_NAME_LENGTH = 190;

async function compressFile(compressor: MediaCompressor, { kind, uri }: PickedFile): Promise<string> {
  if (kind === 'file') {
    return uri;
  }
  const throwUnreadable = (): never => {
    throw new MediaRefusedError(`${kind}_unreadable`);
  };
  if (kind === 'photo') {
    return compressor.compressPhoto(uri).catch(throwUnreadable);
  }
  if (isVideoTooLong(await compressor.getVideoSeconds(uri).catch(throwUnreadable))) {
    throw new MediaRefusedError('video_too_long');
  }
  return compressor.compressVideo(uri).catch(throwUnreadable);
}

function shortenFileName(fileName: string): string {
  const { baseName, extension } = splitFileName(fileName);
  return [[...baseName].slice(0, MAX_BASE_NAME_LENGTH).join(''), extension].filter(Boolean).join('.');
}

/** Compresses and checks a picked file, and copies it out of the cache. The new item has no tags yet. */
export async function importPickedFile({ device, getCollection }: UserScope, file: PickedFile): Promise<MediaDetails> {
  const { kind } = file;
  const uri = await compressFile(device.compressor, file);
  const byteCount = await device.compressor.getByteCount(uri);
  if (byteCount === 0 || byteCount > MAX_UPLOAD_BYTES[kind]) {
    throw new MediaRefusedError(byteCount === 0 ? 'file_empty' : `${kind}_too_large`);
  }
  // A video whose frames this device cannot decode is still shared, without a poster frame.
  const posterUri = kind === 'video' ? await device.compressor.createPoster(uri).catch(() => null) : null;

  const id = device.createId();
  const localFiles = getCollection(localFileCollection);
  await localFiles.put(getLocalFileKey('uploadMedia', id), await device.files.importFile(uri));
  if (posterUri !== null) {
    await localFiles.put(getLocalFileKey('uploadMediaPoster', id), await device.files.importFile(posterUri));
  }
  const fileName = kind === 'file' ? shortenFileName(file.name) : null;
  return { id, kind, caption: '', fileName, showsChildren: true, childIds: [], hasAutomaticTags: true };
}
