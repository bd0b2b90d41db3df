import { createDraft, createFramework, createOutcome } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

test('adds a template and lists it', async () => {
  const { admin } = await createTwoFamilies(server);
  await launchApp({ user: admin, path: 'settings/templates' });

  await press('New template');
  await fill('Name', 'Bush kinder');
  await fill('Heading', 'On Country');
  await press('Save template');

  expect(await screen.findByRole('button', { name: /Bush kinder/ })).toBeOnTheScreen();
  expect((await server.createApiClient(admin).listTemplates({})).templates).toMatchObject([
    { bodySkeleton: [{ heading: 'On Country' }] },
  ]);
});

test('adds a framework with an outcome', async () => {
  const { admin } = await createTwoFamilies(server);
  await launchApp({ user: admin, path: 'settings/frameworks' });
  await press('New framework');
  await fill('Name', 'Our philosophy');
  await fill('Short code', 'OURS');
  await press('Save framework');
  await press(/Our philosophy/);

  await press('New outcome');
  await fill('Short code', 'OURS-1');
  await fill('Outcome', 'Children care for Country');
  await press('Save outcome');

  expect(await screen.findByRole('button', { name: /Children care for Country/ })).toBeOnTheScreen();
});

test('marks a removed outcome that is in use as archived', async () => {
  const { organisation, admin } = await createTwoFamilies(server);
  const framework = await createFramework(server, { organisation });
  await createDraft(server, { author: admin, outcomes: [await createOutcome(server, { framework })] });
  await launchApp({ user: admin, path: `settings/frameworks/${framework.id}` });

  await press(/EYLF-1\.1/);
  await press('Remove outcome');
  await press('Remove');

  expect(await screen.findByText('Archived')).toBeOnTheScreen();
});
