import { addCalendarDays, getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { defineScreenshots } from '../support/browser/defineScreenshots.ts';
import { openAsDemoUser } from '../support/browser/scenarios.ts';
import { buildAttendanceEvent, recordAttendanceEvents } from '../support/factories/attendance.ts';
import { createChild, createOrganisation, createRoom } from '../support/factories/people.ts';

const FIRST_NAMES = ['Ava', 'Billy', 'Cora', 'Dev', 'Elsie', 'Felix', 'Gia', 'Hamish', 'Ivy', 'Jai'];

function openAndPress(buttonNames, expectedText) {
  return async (context) => {
    await openAsDemoUser('educator', 'attendance', 'Here 8')(context);
    for (const name of buttonNames) {
      await context.page.getByRole('button', { name }).last().click();
    }
    await context.page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  };
}

defineScreenshots({
  'attendance-home': openAsDemoUser('educator', './', '1 gone home'),
  'attendance-parent-home': openAsDemoUser('parent', './', 'Mia in'),
  attendance: openAndPress([], 'Aarav'),
  'attendance-child-day': openAndPress(['Open Evie Moore’s day'], 'History'),
  'attendance-correction': openAndPress(['Open Evie Moore’s day', /^Edit In/], 'Dropped off by'),
  'attendance-alert': openAndPress([/^Evie Moore, In/], 'Before Evie goes'),
  'attendance-absent': openAndPress(['Open Isla Reid’s day', 'Mark absent'], 'Who is away?'),
  'attendance-past-day': openAndPress(['Previous day'], 'Back to today'),
  'attendance-roll-call': openAndPress(['Roll call'], '0 of 8 counted'),

  async 'attendance-landscape'(context) {
    await context.page.setViewportSize({ width: 1080, height: 760 });
    await openAndPress(['Open Evie Moore’s day'], 'History')(context);
  },

  async 'attendance-offline'(context) {
    await openAndPress([], 'Aarav')(context);
    await context.page.context().setOffline(true);
    await context.page.getByRole('button', { name: /^Isla Reid, / }).click();
    await context.page.getByText('Isla signed in').waitFor();
  },

  async 'attendance-empty'({ page, server, signIn }) {
    const { admin, service } = await createOrganisation(server);
    await createRoom(server, { service });
    await signIn(admin);
    await page.goto('attendance');
    await page.getByText('No children in this room').waitFor();
  },

  async 'attendance-60-children'({ page, server, signIn }) {
    const { admin, service } = await createOrganisation(server);
    const room = await createRoom(server, { service, capacity: 25 });
    const date = getCalendarDate(server.getNow(), service.timeZone);
    for (let index = 0; index < 60; index += 1) {
      const firstName = index === 0 ? 'Anastasia-Wilhelmina Maximiliana Rosalie' : FIRST_NAMES[index % 10];
      const child = await createChild(server, { room, firstName, lastName: FIRST_NAMES[Math.floor(index / 10)] });
      if (index % 3 !== 2) {
        const values = { date: index === 1 ? addCalendarDays(date, -1) : date };
        await recordAttendanceEvents(server, admin, [buildAttendanceEvent(child, 'sign_in', '08:10', values)]);
      }
    }
    await signIn(admin);
    await page.goto('attendance');
    await page.getByText('over capacity').waitFor();
  },
});
