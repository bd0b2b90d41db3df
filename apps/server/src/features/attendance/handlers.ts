import type { attendanceRoutes } from '@childcare/core/attendance/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { getRoomAttendance, listRoomGuardians } from './readAttendance.ts';
import { recordAttendanceEvent } from './recordAttendanceEvent.ts';

export const attendanceHandlers: Handlers<typeof attendanceRoutes> = {
  recordAttendanceEvent,
  getRoomAttendance,
  listRoomGuardians,
};
