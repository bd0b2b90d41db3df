import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

const EXPLANATION = 'Photos and videos need a device that your service has approved.';

async function createEnforcedOrganisation() {
  const fixture = await createTwoFamilies(server);
  await server.createApiClient(fixture.admin).setDeviceEnforcement({ isEnforced: true });
  return fixture;
}

test('explains instead of opening the camera on an unregistered device', async () => {
  const { phone } = await launchApp({ user: (await createEnforcedOrganisation()).educator, path: 'capture' });
  phone.picker.results.push([phone.picker.createFile()]);

  await press('Take a photo');

  await waitFor(() => expect(phone.toasts).toContain(EXPLANATION));
  expect(phone.picker.results).toHaveLength(1);
});

test('takes photos once an admin has approved the educator’s request', async () => {
  const { educator, admin } = await createEnforcedOrganisation();
  const { phone } = await launchApp({ user: educator });
  await press(EXPLANATION);
  await fill('Device name', 'Possums tablet');
  await press('Ask for approval');
  await screen.findByText('Waiting for an admin to approve this device.');

  await launchApp({ user: admin });
  await press('1 device is asking for approval');
  await press('Approve Possums tablet');
  await screen.findByRole('button', { name: 'Revoke Possums tablet' });
  const { services } = await launchApp({ phone, path: 'capture' });
  await waitFor(() => expect(services.sessions.getProfile(educator.id).imageAccess).toBe('permitted'));
  phone.picker.results.push([phone.picker.createFile()]);
  await press('Choose from library');

  expect(await screen.findByRole('radio', { name: /1 of 1/ })).toBeOnTheScreen();
});
