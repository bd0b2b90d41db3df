import { PARENT_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { HomePostScreen } from './HomePostScreen';

export const parentInputScreens = {
  HomePost: { component: HomePostScreen, path: 'children/:childId/share', roles: PARENT_ROLES },
} satisfies ScreenTable;
