import { answerForm, getOwnAssignment, HOUR_MS, sendForm } from '@childcare/test-support/factories/forms.ts';
import { listMails, listPushes, registerPushToken } from '@childcare/test-support/factories/notifications.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { createContext } from '../../context.ts';
import { createServer } from '../../createServer.ts';
import { markFormOverdueJob, sendAdvanceReminderJob } from './reminders.ts';

const server = setUpTestServer();

async function createPendingForm(values) {
  const fixture = await createTwoFamilies(server);
  const token = await registerPushToken(server, fixture.parent);
  const form = await sendForm(server, fixture, values);
  await server.runJobs();
  return {
    ...fixture,
    form,
    staffApi: server.createApiClient(fixture.educator),
    getStatus: async () => (await getOwnAssignment(server, fixture.parent, form)).status,
    /** Runs the jobs that are due `offsetMs` after the form's first due time, and counts the reminders so far. */
    async countRemindersAt(offsetMs) {
      await server.clock.setTime(Date.parse(form.dueAt) + offsetMs);
      return (await listPushes(server, token)).filter((push) => /waiting for your answers/.test(push.body)).length;
    },
  };
}

test('reminds 48 hours before the due time and at the due time', async () => {
  const { countRemindersAt } = await createPendingForm({ dueInMs: 72 * HOUR_MS });
  const counts = [];

  for (const offsetMs of [-48 * HOUR_MS - 1, -48 * HOUR_MS, -1, 0, 24 * HOUR_MS]) {
    counts.push(await countRemindersAt(offsetMs));
  }

  expect(counts).toEqual([0, 1, 1, 2, 2]);
});

test('skips the advance reminder of a form assigned less than 48 hours before', async () => {
  const { countRemindersAt } = await createPendingForm({ dueInMs: 47 * HOUR_MS });

  expect([await countRemindersAt(-1), await countRemindersAt(0)]).toEqual([0, 1]);
});

test('sends only the due reminder after an outage past the due time', async () => {
  const { countRemindersAt } = await createPendingForm({ dueInMs: 72 * HOUR_MS });

  expect(await countRemindersAt(HOUR_MS)).toBe(1);
});

test('does not remind a guardian who has answered', async () => {
  const { countRemindersAt, getStatus, parent, form } = await createPendingForm({ dueInMs: HOUR_MS });
  await answerForm(server, parent, form);

  expect([await countRemindersAt(0), await getStatus()]).toEqual([0, 'submitted']);
});

test('does not remind a guardian who was removed', async () => {
  const { countRemindersAt, parent } = await createPendingForm({ dueInMs: HOUR_MS });
  await server.database.deleteFrom('guardianship').where('parentId', '=', parent.id).execute();

  expect(await countRemindersAt(0)).toBe(0);
});

test('follows a postponed due time', async () => {
  const { countRemindersAt, getStatus, staffApi, form } = await createPendingForm({ dueInMs: HOUR_MS });
  await staffApi.saveForm({ ...form, dueAt: new Date(Date.parse(form.dueAt) + HOUR_MS).toISOString() });

  expect([await countRemindersAt(0), await getStatus()]).toEqual([0, 'pending']);
  expect([await countRemindersAt(HOUR_MS), await getStatus()]).toEqual([1, 'overdue']);
});

test('makes an overdue form pending again when it is postponed', async () => {
  const { countRemindersAt, getStatus, staffApi, form } = await createPendingForm({ dueInMs: HOUR_MS });
  await countRemindersAt(0);

  await staffApi.saveForm({ ...form, dueAt: new Date(Date.parse(form.dueAt) + HOUR_MS).toISOString() });

  expect(await getStatus()).toBe('pending');
});

test('reminds once when each job runs concurrently and again after the clock is set back', async () => {
  const { countRemindersAt, form } = await createPendingForm({ dueInMs: 72 * HOUR_MS });
  const runTwice = (job) => Promise.all([1, 2].map(() => job.run(createContext(server.dependencies), form)));

  for (const [offsetMs, job] of [
    [-48 * HOUR_MS, sendAdvanceReminderJob],
    [0, markFormOverdueJob],
    [-47 * HOUR_MS, sendAdvanceReminderJob],
  ]) {
    await server.clock.setTime(Date.parse(form.dueAt) + offsetMs);
    await runTwice(job);
  }

  expect(await countRemindersAt(0)).toBe(2);
});

test('reminds by hand only those who have not answered, at most once an hour', async () => {
  const { countRemindersAt, staffApi, form, otherParent } = await createPendingForm({ dueInMs: 2 * HOUR_MS });
  await answerForm(server, otherParent, form);
  const remind = async () => (await staffApi.sendFormReminder({ formId: form.formId })).remindedParentCount;

  expect([await remind(), await remind(), await countRemindersAt(-HOUR_MS)]).toEqual([1, 0, 1]);
  expect([await remind(), await countRemindersAt(-HOUR_MS)]).toEqual([1, 2]);
});

test('keeps markup and line breaks in a name as text in the e-mail, which has no title', async () => {
  const fixture = await createTwoFamilies(server);
  await updateRow(server, 'appUser', fixture.educator.id, { name: '<script>\r\nBcc: jo@example.com' });

  const { formId } = await sendForm(server, fixture, { title: 'Noah’s party' });

  const mails = await listMails(server, fixture.parent);
  expect(mails).toMatchObject([{ text: expect.stringContaining(`/forms/${formId}`) }]);
  expect(mails[0].subject).toMatch(/^<script>\s+Bcc: jo@example.com sent you a form/);
  expect(JSON.stringify(mails)).not.toContain('Noah');
});

test('reminds once each across the end of daylight saving, with a second server that restarts', async () => {
  // The form is due at 5 pm in Sydney on the day after the 25-hour 4 April.
  await server.clock.setTime('2032-04-01T00:00:00Z');
  const { countRemindersAt } = await createPendingForm({ dueAt: '2032-04-05T07:00:00.000Z' });
  const counts = [];

  for (const offsetMs of [-48 * HOUR_MS - 1, -48 * HOUR_MS, -47 * HOUR_MS, 0, HOUR_MS]) {
    const { app, dependencies } = await createServer({ ...server.dependencies, databaseUrl: server.databaseUrl });
    await app.ready();
    await server.clock.setTime(Date.parse('2032-04-05T07:00:00Z') + offsetMs);
    await Promise.all([dependencies.jobQueue.drain(), server.runJobs()]);
    await app.close();
    counts.push(await countRemindersAt(offsetMs));
  }

  expect(counts).toEqual([0, 1, 1, 2, 2]);
});
