import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { buildAttendanceEvent, recordAttendanceEvents } from '@childcare/test-support/factories/attendance.ts';
import {
  createDraft,
  createFramework,
  createOutcome,
  createPublishedDocument,
} from '@childcare/test-support/factories/documents.ts';
import { answerForm, sendForm } from '@childcare/test-support/factories/forms.ts';
import { createChild, createRoom, createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { beforeAll, describe, expect, test } from '@jest/globals';

const server = setUpTestServer();

// Sydney's clocks go back at 3 am on 2027-04-04, from UTC+11 to UTC+10. Each date is worked out by hand.
const STORIES = [
  { writtenAt: '2027-04-03T12:30:00Z', date: '2027-04-03', type: 'observation', names: ['Mia'], codes: ['EYLF-1.1'] },
  {
    writtenAt: '2027-04-03T13:10:00Z',
    date: '2027-04-04',
    type: 'daily_update',
    names: ['Mia', 'Noah'],
    codes: ['EYLF-1.1', 'EYLF-1.2', 'NQS-1.1.1'],
  },
  {
    writtenAt: '2027-04-04T02:00:00Z',
    date: '2027-04-04',
    type: 'reflection',
    names: ['Noah'],
    codes: ['EYLF-2', 'NQS-1.1', 'NQS-1.1.1', 'NQS-2'],
  },
  {
    writtenAt: '2027-04-04T03:00:00Z',
    date: '2027-04-04',
    type: 'observation',
    names: ['Ava'],
    codes: ['EYLF-2', 'NQS-2'],
  },
  {
    writtenAt: '2027-04-04T04:00:00Z',
    date: '2027-04-04',
    type: 'observation',
    names: ['Ava', 'Noah'],
    codes: ['EYLF-1.2'],
  },
  {
    writtenAt: '2027-04-04T13:30:00Z',
    date: '2027-04-04',
    type: 'learning_story',
    names: ['Mia'],
    codes: ['EYLF-1.2', 'EYLF-2'],
  },
  { writtenAt: '2027-04-04T13:30:00Z', date: '2027-04-04', type: 'parent_input', names: ['Mia'], codes: [] },
  { writtenAt: '2027-04-04T14:10:00Z', date: '2027-04-05', type: 'parent_input', names: ['Mia'], codes: [] },
  { writtenAt: '2027-04-04T14:10:00Z', date: '2027-04-05', type: 'learning_story', names: ['Noah'], codes: ['EYLF-2'] },
];
const VISITS = [
  { name: 'Mia', date: '2027-04-03', times: ['08:00', '12:00'] },
  { name: 'Mia', date: '2027-04-04', times: ['00:05', '09:00', '23:30'] },
  { name: 'Noah', date: '2027-04-05', times: ['00:05'] },
];
const RANGES = [
  ['2027-04-03', '2027-04-03'],
  ['2027-04-04', '2027-04-04'],
  ['2027-04-05', '2027-04-05'],
  ['2027-04-01', '2027-04-30'],
];

async function createOutcomes(organisation, code, numbers) {
  const framework = await createFramework(server, { organisation, code, sortIndex: code === 'EYLF' ? 0 : 1 });
  const outcomes = {};
  for (const number of numbers) {
    const parentOutcomeId = outcomes[`${code}-${number.slice(0, -2)}`]?.id ?? null;
    outcomes[`${code}-${number}`] = await createOutcome(server, {
      framework,
      code: `${code}-${number}`,
      parentOutcomeId,
    });
  }
  return outcomes;
}

async function createHistory() {
  const fixture = await createTwoFamilies(server);
  const { organisation, room, educator: author } = fixture;
  const children = {
    Mia: fixture.ownChild,
    Noah: fixture.otherChild,
    Ava: await createChild(server, { room, firstName: 'Ava' }),
  };
  const outcomes = {
    ...(await createOutcomes(organisation, 'EYLF', ['1', '1.1', '1.2', '2'])),
    ...(await createOutcomes(organisation, 'NQS', ['1', '1.1', '1.1.1', '2'])),
  };
  for (const { writtenAt, date, type, names, codes } of STORIES) {
    await server.clock.setTime(Date.parse(writtenAt));
    if (type === 'parent_input') {
      await answerForm(server, fixture.parent, await sendForm(server, fixture));
    } else {
      const values = {
        author,
        type,
        occurredOn: date,
        children: names.map((name) => children[name]),
        outcomes: codes.map((code) => outcomes[code]),
      };
      await createPublishedDocument(server, values);
      await createDraft(server, values);
    }
  }
  await recordAttendanceEvents(server, author, [
    ...VISITS.flatMap(({ name, date, times }) =>
      times.map((time, index) =>
        buildAttendanceEvent(children[name], index % 2 ? 'sign_out' : 'sign_in', time, { date }),
      ),
    ),
    buildAttendanceEvent(children.Noah, 'absent', '08:00', { date: '2027-04-04' }),
  ]);
  await updateRow(server, 'child', children.Ava.id, { archived: true });
  return { ...fixture, children, outcomes };
}

function calculateFigures(names, fromDate, toDate) {
  const isInRange = ({ date }) => date >= fromDate && date <= toDate;
  const stories = STORIES.filter(isInRange).filter((story) => story.names.some((name) => names.includes(name)));
  const countWithCode = (list, prefix) =>
    list.filter(({ codes }) => codes.some((code) => code.startsWith(prefix))).length;
  return {
    typeCounts: ['learning_story', 'observation', 'daily_update', 'reflection', 'parent_input'].map((type) => ({
      type,
      documentCount: stories.filter((story) => story.type === type).length,
    })),
    children: names.map((name) => ({
      firstName: name,
      documentCounts: ['EYLF-1', 'EYLF-2'].map((code) =>
        countWithCode(
          stories.filter((story) => story.names.includes(name)),
          code,
        ),
      ),
      attendedDayCount: VISITS.filter(isInRange).filter((visit) => visit.name === name).length,
    })),
    qualityAreas: ['NQS-1', 'NQS-2'].map((code) => ({ code, documentCount: countWithCode(stories, code) })),
  };
}

describe('across the end of daylight saving', () => {
  let history;
  const getApi = () => server.createApiClient(history.educator);

  beforeAll(async () => {
    history = await createHistory();
  });

  test.each(RANGES)('counts a room from %s to %s', async (fromDate, toDate) => {
    const report = await getApi().getReport({ roomId: history.room.id, fromDate, toDate });

    expect(report).toMatchObject(calculateFigures(['Mia', 'Noah'], fromDate, toDate));
  });

  test.each(RANGES)('counts a child from %s to %s', async (fromDate, toDate) => {
    const report = await getApi().getReport({ childId: history.ownChild.id, fromDate, toDate });

    expect(report).toMatchObject(calculateFigures(['Mia'], fromDate, toDate));
  });

  test('lists as many documents for a cell as it counts', async () => {
    const range = { fromDate: '2027-04-04', toDate: '2027-04-04' };
    const cell = { childId: history.ownChild.id, outcomeId: history.outcomes['EYLF-1'].id };

    const { items } = await getApi().listDocuments({ ...range, ...cell, status: 'published' });

    expect(items.map((item) => item.type)).toEqual(['learning_story', 'daily_update']);
  });

  test('covers the chosen framework', async () => {
    const { frameworkId } = history.outcomes['NQS-1'];

    const report = await getApi().getReport({
      roomId: history.room.id,
      frameworkId,
      fromDate: '2027-04-04',
      toDate: '2027-04-04',
    });

    expect(report.children.map((child) => child.documentCounts)).toEqual([
      [1, 0],
      [2, 1],
    ]);
  });

  test('refuses an admin a report on an archived child', async () => {
    const input = { childId: history.children.Ava.id, fromDate: '2027-04-04', toDate: '2027-04-04' };

    await expect(server.createApiClient(history.admin).getReport(input)).rejects.toMatchObject({ status: 404 });
  });
});

test('counts a moved child’s earlier documents in their coverage but not in the new room’s totals', async () => {
  const { organisation, service, admin, educator, ownChild } = await createTwoFamilies(server);
  const outcomes = Object.values(await createOutcomes(organisation, 'EYLF', ['1']));
  const { occurredOn } = await createPublishedDocument(server, { author: educator, children: [ownChild], outcomes });
  const room = await createRoom(server, { service, name: 'Koalas' });
  await updateRow(server, 'child', ownChild.id, { roomId: room.id });

  const report = await server
    .createApiClient(admin)
    .getReport({ roomId: room.id, fromDate: occurredOn, toDate: occurredOn });

  expect(report.children).toMatchObject([{ firstName: 'Mia', documentCounts: [1] }]);
  expect(report.typeCounts.map((count) => count.documentCount)).toEqual([0, 0, 0, 0, 0]);
});

test.each([
  ['a reversed range', { toDate: '2026-12-31' }, 'toDate'],
  ['more than a year', { toDate: addCalendarDays('2027-01-01', 366) }, 'toDate'],
  ['an impossible date', { fromDate: '2027-02-30' }, 'fromDate'],
  ['neither a room nor a child', { roomId: undefined }, 'roomId'],
])('refuses %s', async (_, changes, fieldName) => {
  const { educator, room } = await createTwoFamilies(server);
  const input = { roomId: room.id, fromDate: '2027-01-01', toDate: '2027-03-01', ...changes };

  await expect(server.createApiClient(educator).getReport(input)).rejects.toMatchObject({
    fieldErrors: { [fieldName]: expect.any(String) },
  });
});
