import {
  ATTENDANCE_DATE,
  buildAttendanceEvent,
  listAttendanceRows,
  recordAttendanceEvents,
} from '@childcare/test-support/factories/attendance.ts';
import { buildCareEntry } from '@childcare/test-support/factories/care.ts';

const dailyReportEntry = {
  caller: 'parent',
  createInput: ({ ownChild }) => ({ childId: ownChild.id, date: ATTENDANCE_DATE }),
};

export default {
  recordCareEntry: {
    caller: 'educator',
    newIdPaths: ['entryId'],
    createInput: ({ ownChild }) => buildCareEntry(ownChild, 'meal', '11:45'),
  },
  getRoomCare: { caller: 'educator', createInput: ({ room }) => ({ roomId: room.id }) },
  getDailyReport: dailyReportEntry,
  listDailyDocuments: dailyReportEntry,
  getAttendanceDay: {
    caller: 'parent',
    async createInput({ educator, ownChild }, server) {
      await recordAttendanceEvents(server, educator, [buildAttendanceEvent(ownChild, 'sign_in', '08:00')]);
      const [row] = await listAttendanceRows(server, ownChild);
      return { attendanceId: row.id };
    },
  },
};
