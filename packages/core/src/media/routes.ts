import { number, object } from 'yup';
import { emptySchema, enumField, idField, stringField } from '../api/fields.ts';
import { ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { MEDIA_VARIANTS, mediaLinksSchema } from './media.ts';

const mediaIdSchema = object({ mediaId: idField() });

export const mediaRoutes = {
  uploadMedia: {
    summary: 'Upload the bytes of a media item that saving its document created. A repeat has no effect.',
    method: 'PUT',
    path: '/media/:mediaId',
    roles: ROLES,
    isUpload: true,
    input: mediaIdSchema,
    output: emptySchema,
  },
  uploadMediaPoster: {
    summary: 'Upload the poster frame of a video. A repeat has no effect.',
    method: 'PUT',
    path: '/media/:mediaId/poster',
    roles: STAFF_ROLES,
    isUpload: true,
    input: mediaIdSchema,
    output: emptySchema,
  },
  getMediaLinks: {
    summary: 'Get new signed links to an uploaded media item',
    method: 'GET',
    path: '/media/:mediaId/links',
    roles: ROLES,
    input: mediaIdSchema,
    output: object({ links: mediaLinksSchema, download: object({ link: stringField(), fileName: stringField() }) }),
  },
  getMediaFile: {
    summary: 'Get a file by its signed link, whole or as a byte range',
    method: 'GET',
    path: '/media/:mediaId/files/:variant',
    roles: 'public',
    input: mediaIdSchema.shape({
      variant: enumField(MEDIA_VARIANTS),
      sessionId: idField(),
      expiresAt: number().required().integer(),
      signature: stringField(),
    }),
    output: 'file',
  },
} as const satisfies RouteTable;
