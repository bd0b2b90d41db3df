import type { MediaKind } from '@childcare/core/media/media.ts';
import type { Updateable } from 'kysely';
import { stat } from 'node:fs/promises';
import type { Context } from '../../context.ts';
import type { Tables } from '../../database/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import { processPhoto, type ProcessedPhoto } from './processPhoto.ts';
import { processVideo } from './processVideo.ts';
import { getCopyStorageKey, getOriginalStorageKey, type MediaLocation } from './storageKeys.ts';

type StorableMedia = MediaLocation & { kind: MediaKind };

interface ProcessedUpload {
  temporaryPathsByStorageKey: Record<string, string>;
  values: Updateable<Tables['media']>;
}

function mapCopyPaths(media: MediaLocation, { paths }: ProcessedPhoto): Record<string, string> {
  return {
    [getCopyStorageKey(media, 'preview')]: paths.preview,
    [getCopyStorageKey(media, 'thumbnail')]: paths.thumbnail,
  };
}

async function processUpload(media: StorableMedia, uploadPath: string): Promise<ProcessedUpload> {
  const storageKey = getOriginalStorageKey(media);
  const doneValues = { storageKey, uploadState: 'done' } as const;
  switch (media.kind) {
    case 'photo': {
      const photo = await processPhoto(uploadPath);
      const { width, height, bytes, thumbhash } = photo;
      return {
        temporaryPathsByStorageKey: { [storageKey]: photo.paths.original, ...mapCopyPaths(media, photo) },
        values: { ...doneValues, width, height, bytes, thumbhash },
      };
    }
    case 'video': {
      const { path, width, height, bytes } = await processVideo(uploadPath);
      return { temporaryPathsByStorageKey: { [storageKey]: path }, values: { ...doneValues, width, height, bytes } };
    }
    case 'file': {
      const { size } = await stat(uploadPath);
      return { temporaryPathsByStorageKey: { [storageKey]: uploadPath }, values: { ...doneValues, bytes: size } };
    }
  }
}

/** Moves the files into place under a row lock, unless a concurrent upload has already set `completionColumn`. */
async function commitUpload(
  { database, mediaStorage }: Context,
  mediaId: string,
  completionColumn: 'storageKey' | 'thumbhash',
  { temporaryPathsByStorageKey, values }: ProcessedUpload,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const row = await transaction
      .selectFrom('media')
      .select(['storageKey', 'thumbhash'])
      .where('id', '=', mediaId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new NotFoundError('mediaId', mediaId));
    if (row[completionColumn] !== null) {
      return;
    }
    for (const [storageKey, temporaryPath] of Object.entries(temporaryPathsByStorageKey)) {
      await mediaStorage.storeFile(temporaryPath, storageKey);
    }
    await transaction.updateTable('media').set(values).where('id', '=', mediaId).execute();
  });
}

/** Verifies and stores the bytes of `media`. `uploadPath` is a temporary file on the storage's volume. */
export async function storeMedia(context: Context, media: StorableMedia, uploadPath: string): Promise<void> {
  await commitUpload(context, media.id, 'storageKey', await processUpload(media, uploadPath));
}

export async function storePoster(context: Context, video: MediaLocation, uploadPath: string): Promise<void> {
  const poster = await processPhoto(uploadPath);
  await commitUpload(context, video.id, 'thumbhash', {
    temporaryPathsByStorageKey: mapCopyPaths(video, poster),
    values: { thumbhash: poster.thumbhash },
  });
}
