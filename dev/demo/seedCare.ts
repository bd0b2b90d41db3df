import { EMPTY_CARE_DETAILS, type CareEntry, type MealAmount } from '@childcare/core/care/careEntry.ts';
import { getInstant } from '@childcare/core/dates/calendarDate.ts';
import { randomUUID } from 'node:crypto';
import { DEMO_TIME_ZONE, type DemoContext } from './demoContext.ts';
import { DEMO_CHILDREN } from './demoPeople.ts';

const WORKDAY_COUNT = 3;
const MINUTE_MS = 60_000;
const AMOUNTS: MealAmount[] = ['all', 'all', 'some', 'all', 'all', 'some', 'none'];
const LUNCHES = ['Vegetable pasta and orange wedges', 'Chicken and rice with peas', 'Pumpkin soup and bread'];

/** Minutes after midnight, and what happened then. */
type PlannedEntry = [number, Pick<CareEntry, 'type'> & Partial<CareEntry>];

function planDay(variation: number, lunch: string | undefined, isBaby: boolean): PlannedEntry[] {
  const sleepStartMinute = 12 * 60 + 20 + (variation % 4) * 5;
  const checkCount = 4 + (variation % 4);
  const checks = Array.from({ length: checkCount }, (_, index): PlannedEntry => [
    sleepStartMinute + (index + 1) * 10,
    { type: 'sleep_check' },
  ]);
  const bottles: PlannedEntry[] = [[10 * 60 + 45, { type: 'bottle', volumeMl: 120 + (variation % 3) * 30 }]];
  return [
    [9 * 60 + 5, { type: 'sunscreen' }],
    [9 * 60 + 30, { type: 'meal', meal: 'morning_tea', mealAmount: 'all', note: 'Fruit and yoghurt' }],
    [10 * 60 + 15, { type: 'toileting', toiletingResult: isBaby ? 'wet' : 'toilet' }],
    ...(isBaby ? bottles : []),
    [11 * 60 + 45, { type: 'meal', meal: 'lunch', mealAmount: AMOUNTS[variation % AMOUNTS.length], note: lunch }],
    [sleepStartMinute, { type: 'sleep_start' }],
    ...checks,
    [sleepStartMinute + checkCount * 10 + 5, { type: 'sleep_end' }],
    [14 * 60 + 45, { type: 'meal', meal: 'afternoon_tea', mealAmount: 'some', note: 'Cheese and crackers' }],
  ];
}

/** Inserts the rows directly, for the hours that each child attended on the last few days. */
export async function seedCare(demo: DemoContext): Promise<void> {
  const { database } = demo.getServerContext();
  const dates = Array.from({ length: WORKDAY_COUNT }, (_, workdaysAgo) => demo.getWorkday(workdaysAgo));
  const roomIds = Object.keys(DEMO_CHILDREN).map((roomName) => demo.getId(roomName));
  const days = await database
    .selectFrom('attendance')
    .innerJoin('child', 'child.id', 'attendance.childId')
    .select(['attendance.orgId', 'attendance.roomId', 'childId', 'date', 'recordedBy', 'signOutAt'])
    .where('attendance.roomId', 'in', roomIds)
    .where('date', 'in', dates)
    .where('absent', '=', false)
    .orderBy('firstName')
    .execute();

  const rows = days.flatMap(({ roomId, signOutAt, ...day }, dayIndex) => {
    const midnight = getInstant(day.date, '00:00', DEMO_TIME_ZONE).getTime();
    return planDay(dayIndex, LUNCHES[dates.indexOf(day.date)], roomId === demo.getId('Joeys'))
      .map(([minute, { note = '', ...details }]) => {
        const occurredAt = new Date(midnight + minute * MINUTE_MS);
        const values = { id: randomUUID(), occurredAt, receivedAt: occurredAt, note, familyNote: note };
        return { ...EMPTY_CARE_DETAILS, ...day, ...details, ...values };
      })
      .filter(({ occurredAt }) => occurredAt < (signOutAt ?? demo.startedAt));
  });
  await database.insertInto('careEntry').values(rows).execute();
}
