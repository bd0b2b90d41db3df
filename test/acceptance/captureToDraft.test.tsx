import { createPng } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { createTestPhone, server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

test('acceptance check 3: three captured photos tagged with one child become a draft observation', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const phone = createTestPhone();
  for (const size of [
    { width: 4032, height: 3024 },
    { width: 3024, height: 4032 },
    { width: 800, height: 600 },
  ]) {
    phone.picker.results.push([phone.picker.createFile({ content: createPng(size) })]);
  }
  await launchApp({ phone, user: educator, path: 'capture' });

  for (const count of [1, 2, 3]) {
    await press('Take a photo');
    await screen.findByRole('radio', { name: `Photo ${count} of ${count}` });
  }
  await press('Mia', 'checkbox');
  await press('Use for all 3');
  await press('Save observation');

  await screen.findByRole('button', { name: 'Photo 3 of 3: Mia' });
  const { id: docId } = await waitFor(() =>
    server.database.selectFrom('document').select('id').where('authorId', '=', educator.id).executeTakeFirstOrThrow(),
  );
  await waitFor(async () => {
    expect(await server.createApiClient(educator).getEditableDocument({ docId })).toMatchObject({
      status: 'draft',
      content: { type: 'observation', childIds: [ownChild.id], media: Array(3).fill({ childIds: [ownChild.id] }) },
      uploadedMedia: [
        { width: 2048, height: 1536 },
        { width: 1536, height: 2048 },
        { width: 800, height: 600 },
      ],
    });
  });
});
