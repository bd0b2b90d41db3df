import type { AttendanceEventType } from '@childcare/core/attendance/attendanceEvent.ts';
import type { Visit } from '@childcare/core/attendance/computeAttendanceDay.ts';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

type Timestamp = ColumnType<Date, Date | string, Date | string>;

export interface AttendanceTables {
  attendanceEvent: {
    orgId: string;
    childId: string;
    id: string;
    date: string;
    type: AttendanceEventType;
    writtenAt: Timestamp;
    receivedAt: Date;
    occurredAt: Timestamp | null;
    handoverName: string | null;
    absentReason: string | null;
    targetEventId: string | null;
    recordedBy: string;
  };
  attendance: {
    id: Generated<string>;
    orgId: string;
    childId: string;
    date: string;
    roomId: string;
    signInAt: Timestamp | null;
    signOutAt: Timestamp | null;
    absent: boolean;
    absentReason: string | null;
    visits: JSONColumnType<Visit[]>;
    recordedBy: string;
  };
}
