import {
  createDraft,
  createFramework,
  createOutcome,
  publishDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createPng, uploadMedia } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { readPdf } from '@childcare/test-support/readPdf.ts';
import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';

test('acceptance check 10: Export PDF shares the title, body, photos and outcome codes', async () => {
  const { organisation, educator: author, parent, ownChild } = await createTwoFamilies(server);
  const framework = await createFramework(server, { organisation });
  const outcomes = [
    await createOutcome(server, { framework, code: 'EYLF-2.4' }),
    await createOutcome(server, { framework, code: 'EYLF-4.1' }),
  ];
  const children = [ownChild];
  const story = { type: 'learning_story', title: 'Where do the bees go?', body: 'Mia followed a bee.' };
  const document = await createDraft(server, { author, children, outcomes, ...story });
  for (const width of [120, 90]) {
    await uploadMedia(server, { author, document, children, content: createPng({ width, height: 80 }) });
  }
  await publishDocument(server, { document, publisher: author });
  const { phone } = await launchApp({ user: parent, path: `documents/${document.id}` });

  await press('Export PDF');

  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));
  const [{ fileName, bytes }] = phone.sharing.sharedFiles;
  const { text, images } = readPdf(bytes);
  expect(fileName).toBe('Where do the bees go.pdf');
  expect(text).toMatch(/Where do the bees go\?.*Mia followed a bee\..*EYLF-2\.4.*EYLF-4\.1/);
  expect(images.map((image) => image.pixelWidth)).toEqual([120, 90]);
});
