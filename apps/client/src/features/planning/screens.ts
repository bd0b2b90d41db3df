import { STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { ProgramScreen } from './ProgramScreen';

export const planningScreens = {
  Program: { component: ProgramScreen, path: 'program', roles: STAFF_ROLES },
} satisfies ScreenTable;
