import type { templateRoutes } from '@childcare/core/templates/routes.ts';
import type { Handlers } from '../../http/handler.ts';

export const templateHandlers: Handlers<typeof templateRoutes> = {};
