import type { frameworkRoutes } from '@childcare/core/frameworks/routes.ts';
import type { Handlers } from '../../http/handler.ts';

export const frameworkHandlers: Handlers<typeof frameworkRoutes> = {};
