import type { documentRoutes } from '@childcare/core/documents/routes.ts';
import type { Handlers } from '../../http/handler.ts';

export const documentHandlers: Handlers<typeof documentRoutes> = {};
