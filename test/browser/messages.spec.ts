import { expect, signIn, test } from '@childcare/test-support/browser/browserTest.ts';
import { createMessage } from '@childcare/test-support/factories/messages.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';

const POLL_INTERVAL_MS = 30_000;

let secondaryServer;

test.beforeEach(async ({ server }) => {
  secondaryServer = await server.startSecondaryServer();
});

test.afterEach(() => secondaryServer.stop());

/** The educator uses `page` on the first server, and the parent a browser of their own on a second process. */
async function openConversationOnTwoServers({ page, browser, server }) {
  const { educator, parent, ownChild } = await createTwoFamilies(server);
  const conversationId = await createMessage(server, { sender: parent, recipient: educator, child: ownChild });
  const secondaryUrl = `${secondaryServer.url}/app/`;
  const parentPage = await (await browser.newContext({ baseURL: secondaryUrl })).newPage();
  await Promise.all([signIn(page, educator), signIn(parentPage, parent)]);
  await parentPage.goto(`messages/${conversationId}`);
  await expect(parentPage.getByText('Sent', { exact: true })).toBeVisible();
  await page.goto(`messages?selectedId=${conversationId}`);
  await expect(parentPage.getByText(/^Read /)).toBeVisible();
  return parentPage;
}

test('shows typing, delivery and read state between users of two servers', async ({ page, browser, server }) => {
  const parentPage = await openConversationOnTwoServers({ page, browser, server });
  const composer = page.getByLabel('Message', { exact: true });

  await composer.pressSequentially('Mia had a lovely morning');
  await expect(parentPage.getByRole('status', { name: 'Priya Nair is typing' })).toBeVisible();
  await composer.press('Enter');

  await expect(parentPage.getByLabel(/^Priya Nair, .*Mia had a lovely morning$/)).toBeVisible();
  await expect(parentPage.getByRole('status', { name: 'Priya Nair is typing' })).toBeHidden();
  await expect(page.getByText(/^Read /)).toBeVisible();
  await expect(composer).toHaveValue('');
  await parentPage.context().close();
});

test('polls for messages once the socket is cut', async ({ page, browser, server }) => {
  const sockets = [];
  let isCut = false;
  await page.clock.install();
  await page.routeWebSocket('**/socket', (socket) =>
    isCut ? socket.close() : sockets.push(socket, socket.connectToServer()),
  );
  const parentPage = await openConversationOnTwoServers({ page, browser, server });
  await expect(page.getByRole('img', { name: '1 unread' })).toBeHidden();
  isCut = true;
  await Promise.all(sockets.map((socket) => socket.close()));
  const message = page.getByLabel(/^Sam Walker, .*Running late$/);

  await parentPage.getByLabel('Message', { exact: true }).fill('Running late');
  await parentPage.getByRole('button', { name: 'Send message' }).click();
  await expect(parentPage.getByText('Sent', { exact: true })).toBeVisible();
  await expect(message).toBeHidden();
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(message).toBeVisible();
  await parentPage.context().close();
});

test('loads earlier messages when the history is scrolled up', async ({ page, server }) => {
  const { educator, parent, ownChild } = await createTwoFamilies(server);
  let conversationId;
  for (let index = 1; index <= 45; index += 1) {
    conversationId = await createMessage(server, {
      sender: parent,
      recipient: educator,
      child: ownChild,
      text: `Note ${index}`,
    });
  }
  await signIn(page, educator);
  await page.goto(`messages/${conversationId}`);
  await page.getByText('Note 45', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});
