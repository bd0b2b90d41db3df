import type { accountRoutes } from '@childcare/core/accounts/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { getProfile } from './getProfile.ts';

export const accountHandlers: Handlers<typeof accountRoutes> = { getProfile };
