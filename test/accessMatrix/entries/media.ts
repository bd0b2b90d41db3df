import { createDraft, createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createPhoto, createQueuedMedia, TINY_JPEG } from '@childcare/test-support/factories/media.ts';

function createUploadEntry(kind) {
  return {
    caller: 'educator',
    createBody: () => TINY_JPEG,
    async createInput({ educator, room, ownChild }, server) {
      const document = await createDraft(server, { author: educator, room, children: [ownChild] });
      return { mediaId: (await createQueuedMedia(server, { document, kind })).id };
    },
  };
}

export default {
  uploadMedia: createUploadEntry('photo'),
  uploadMediaPoster: createUploadEntry('video'),
  getMediaLinks: {
    caller: 'parent',
    async createInput({ educator, room, ownChild, otherChild }, server) {
      const children = [ownChild, otherChild];
      const document = await createPublishedDocument(server, { author: educator, room, children });
      return { mediaId: (await createPhoto(server, { document, children: [ownChild] })).id };
    },
  },
  getMediaFile: { publicReason: 'The signature of the link names a session, whose access is checked on each request.' },
};
