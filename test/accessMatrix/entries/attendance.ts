import { buildAttendanceEvent } from '@childcare/test-support/factories/attendance.ts';

export default {
  recordAttendanceEvent: {
    caller: 'educator',
    newIdPaths: ['eventId'],
    createInput: ({ ownChild }) => buildAttendanceEvent(ownChild, 'sign_in', '08:00'),
  },
  getRoomAttendance: { caller: 'educator', createInput: ({ room }) => ({ roomId: room.id }) },
  listRoomGuardians: { caller: 'educator', createInput: ({ room }) => ({ roomId: room.id }) },
};
