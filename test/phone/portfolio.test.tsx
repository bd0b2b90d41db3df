import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { createPortfolio } from '@childcare/test-support/factories/portfolios.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { readPdf } from '@childcare/test-support/readPdf.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

async function createStory() {
  const fixture = await createTwoFamilies(server);
  const values = { author: fixture.educator, children: [fixture.ownChild], title: 'Clay', occurredOn: '2026-03-02' };
  return { ...fixture, document: await createPublishedDocument(server, values) };
}

test('makes a portfolio from the journal and shares the book', async () => {
  const { phone } = await launchApp({ user: (await createStory()).parent, path: 'journal' });

  await press('Portfolio');
  await press('Make portfolio');
  await waitFor(() => expect(screen.queryByText('A book to keep')).toBeNull());
  await server.runJobs();
  await press('Download the book (PDF)');

  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));
  expect(readPdf(phone.sharing.sharedFiles[0].bytes).text).toMatch(/Mia Walker.*Contents.*Clay/);
});

test('explains that a portfolio is out of date', async () => {
  const { parent, educator, ownChild, document } = await createStory();
  await createPortfolio(server, { user: parent, child: ownChild });
  await server.database.updateTable('document').set({ staffOnly: true }).where('id', '=', document.id).execute();
  await createPublishedDocument(server, { author: educator, children: [ownChild] });
  await launchApp({ user: parent, path: `children/${ownChild.id}/portfolio` });

  await press('Download the book (PDF)');

  expect(await screen.findByText(/changed since this was made/)).toBeOnTheScreen();
});

test('offers the portfolio to the family when an admin archives a child', async () => {
  const { admin, parent, ownChild } = await createStory();
  await launchApp({ user: admin, path: `children/${ownChild.id}` });

  await press('Archive Mia');
  await press('Archive');
  await screen.findByText('Restore Mia');

  expect((await server.createApiClient(parent).listPortfolioOffers({})).offers).toMatchObject([{ childName: 'Mia' }]);
});

test('opens an offered portfolio from Home', async () => {
  const { admin, parent, ownChild } = await createStory();
  await server.createApiClient(admin).setChildArchived({ childId: ownChild.id, archived: true, offersPortfolio: true });
  await launchApp({ user: parent });

  await press(/^Keep Mia’s portfolio/);

  expect(await screen.findByText('A book to keep')).toBeOnTheScreen();
});
