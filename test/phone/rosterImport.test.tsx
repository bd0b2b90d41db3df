import { createOrganisation } from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

async function chooseRoster(text) {
  const { phone } = await launchApp({ user: (await createOrganisation(server)).admin, path: 'people' });
  phone.picker.results.push([
    phone.picker.createFile({ kind: 'file', name: 'roster.csv', content: Buffer.from(text) }),
  ]);
  await press('Import a roster');
  await press('Choose a file');
}

test('imports a roster after its unknown column is mapped', async () => {
  await chooseRoster('First name,Surname,Born,Room\nAva,Lee,3/4/2023,Koalas');

  await press('Born: Not imported');
  await press('Date of birth', 'radio');
  await press('Import 1 child');

  expect(await screen.findByRole('button', { name: /Ava Lee.*Koalas/ })).toBeOnTheScreen();
});

test('offers no import while a row has an error', async () => {
  await chooseRoster('First name,Surname,DOB,Room\nAva,Lee,30/2/2023,Koalas');

  await screen.findByText('There is no such date as “30/2/2023”.');

  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});
