import { STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { AttendanceScreen } from './AttendanceScreen';
import { RollCallScreen } from './RollCallScreen';

export const attendanceScreens = {
  Attendance: { component: AttendanceScreen, path: 'attendance', roles: STAFF_ROLES },
  RollCall: { component: RollCallScreen, path: 'attendance/roll-call', roles: STAFF_ROLES },
} satisfies ScreenTable;
