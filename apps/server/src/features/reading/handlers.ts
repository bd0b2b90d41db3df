import type { readingRoutes } from '@childcare/core/reading/routes.ts';
import type { Handlers } from '../../http/handler.ts';

export const readingHandlers: Handlers<typeof readingRoutes> = {};
