import { ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { AcceptInviteScreen } from './AcceptInviteScreen';

export const accountScreens = {
  AcceptInvite: { component: AcceptInviteScreen, path: 'invite', roles: ROLES },
} satisfies ScreenTable;
