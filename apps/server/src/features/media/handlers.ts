import type { mediaRoutes } from '@childcare/core/media/routes.ts';
import type { Handlers } from '../../http/handler.ts';

export const mediaHandlers: Handlers<typeof mediaRoutes> = {};
