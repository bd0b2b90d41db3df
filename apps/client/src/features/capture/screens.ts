import { STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { CaptureScreen } from './CaptureScreen';

export const captureScreens = {
  Capture: { component: CaptureScreen, path: 'capture', roles: STAFF_ROLES },
} satisfies ScreenTable;
