import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { listUnrestrictedGuardianIds } from '../../access/attendance.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import type { Job } from '../../jobs/jobQueue.ts';
import type { ChildDay } from '../attendance/listEvents.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';

const SEND_DELAY_MINUTES = 15;
/** Lets the undo of a backdated or late-synced sign-out arrive before the job runs. */
const MIN_JOB_DELAY_MINUTES = 1;
const MAX_SIGN_OUT_AGE_HOURS = 48;

/** Undefined unless every visit of the day has ended. */
async function findSignOut(
  database: Database,
  { childId, date }: ChildDay,
): Promise<{ attendanceId: string; signOutAt: Date } | undefined> {
  const row = await database
    .selectFrom('attendance')
    .select(['id', 'signOutAt'])
    .where('childId', '=', childId)
    .where('date', '=', date)
    .executeTakeFirst();
  return row?.signOutAt ? { attendanceId: row.id, signOutAt: row.signOutAt } : undefined;
}

async function sendDailyReport(context: Context, day: ChildDay): Promise<void> {
  const signOut = await findSignOut(context.database, day);
  // A later sign-out has its own job.
  if (!signOut || context.now < addMinutes(signOut.signOutAt, SEND_DELAY_MINUTES)) {
    return;
  }
  await notifyUsers(context, {
    kind: 'daily_report',
    target: { type: 'daily_report', id: signOut.attendanceId },
    userIds: await listUnrestrictedGuardianIds(context.database, day.childId),
    senderId: null,
    key: `daily_report:${day.childId}:${day.date}`,
  });
}

export const sendDailyReportJob: Job<ChildDay> = {
  name: 'sendDailyReport',
  run: (context, day) =>
    context.database.transaction().execute((database) => sendDailyReport({ ...context, database }, day)),
};

/** Call this after each change to the `attendance` row of the day. */
export async function scheduleDailyReport({ database, jobQueue, now }: Context, day: ChildDay): Promise<void> {
  const signOut = await findSignOut(database, day);
  if (signOut && now < addHours(signOut.signOutAt, MAX_SIGN_OUT_AGE_HOURS)) {
    const startAfter = max([addMinutes(signOut.signOutAt, SEND_DELAY_MINUTES), addMinutes(now, MIN_JOB_DELAY_MINUTES)]);
    await jobQueue.enqueue(database, sendDailyReportJob, day, startAfter);
  }
}
