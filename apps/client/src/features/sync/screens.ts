import { ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { WaitingToSendScreen } from './WaitingToSendScreen';

export const syncScreens = {
  WaitingToSend: { component: WaitingToSendScreen, path: 'waiting-to-send', roles: ROLES, hidesSyncBanner: true },
} satisfies ScreenTable;
