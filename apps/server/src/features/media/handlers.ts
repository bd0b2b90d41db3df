import type { mediaRoutes } from '@childcare/core/media/routes.ts';
import { requireMedia } from '../../access/media.ts';
import { ConflictError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';
import { getDownloadFileName } from './getDownloadFileName.ts';
import { createMediaLink, createMediaLinks } from './mediaLinks.ts';
import { sendMediaFile } from './sendMediaFile.ts';
import { uploadMedia, uploadPoster } from './uploadMedia.ts';

export const mediaHandlers: Handlers<typeof mediaRoutes> = {
  async uploadMedia(context, { mediaId }, { request }) {
    await uploadMedia(context, mediaId, request.raw);
    return {};
  },

  async uploadMediaPoster(context, { mediaId }, { request }) {
    await uploadPoster(context, mediaId, request.raw);
    return {};
  },

  async getMediaLinks(context, { mediaId }) {
    const media = await requireMedia(context, mediaId);
    if (media.uploadState !== 'done') {
      throw new ConflictError('media_not_uploaded', `mediaId ${mediaId} has uploadState ${media.uploadState}`);
    }
    const fileName = await getDownloadFileName(context, media);
    return {
      links: createMediaLinks(context, media),
      download: { link: createMediaLink(context, mediaId, 'download'), fileName },
    };
  },

  getMediaFile: sendMediaFile,
};
