import { sendForm } from '@childcare/test-support/factories/forms.ts';
import { listPushes, registerPushToken } from '@childcare/test-support/factories/notifications.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { launchApp } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

test('acceptance check 9: a pending form becomes overdue at its due time, and the parent gets the reminder', async () => {
  const fixture = await createTwoFamilies(server);
  const token = await registerPushToken(server, fixture.parent);
  const form = await sendForm(server, fixture, { dueInMs: 60_000 });
  const listReminders = async () =>
    (await listPushes(server, token)).filter((push) => /waiting for your answers/.test(push.body));
  await launchApp({ user: fixture.parent, path: 'forms' });
  await screen.findByText(/^Due /);
  expect(await listReminders()).toEqual([]);

  await server.clock.setTime(form.dueAt);

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await listReminders()).toMatchObject([{ data: { target: { type: 'form', id: form.formId } } }]),
  );
});
