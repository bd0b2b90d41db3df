import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { getDemo } from '@childcare/test-support/browser/demo.ts';
import { createMessage } from '@childcare/test-support/factories/messages.ts';
import { createRoom, createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';

async function openDemoPath({ page, server, signIn }, role, path) {
  await signIn((await getDemo(server))[role]);
  await page.goto(path);
}

/** Signs in a parent whose only message has been unread for an hour. */
async function signInWaitingParent({ server, signIn }) {
  const fixture = await createTwoFamilies(server);
  const { parent, educator, ownChild, service } = fixture;
  await updateRow(server, 'service', service.id, { phone: '02 5550 1234' });
  const text = 'Mia left her puffer in the car. Is the spare still in her bag?';
  const conversationId = await createMessage(server, { sender: parent, recipient: educator, child: ownChild, text });
  const sentAt = new Date(server.clock.now() - 3_600_000);
  await server.database.updateTable('message').set({ sentAt }).where('conversationId', '=', conversationId).execute();
  await signIn(parent);
  return { ...fixture, conversationId };
}

defineScreenshots({
  async 'messages-list'(context) {
    await openDemoPath(context, 'educator', 'messages');
    await context.page.getByText('Could you save him').waitFor();
  },
  async 'messages-conversation'(context) {
    await openDemoPath(context, 'educator', 'messages');
    await context.page.getByRole('button', { name: /Sam Walker/ }).click();
    await context.page.getByText('Nan is collecting').waitFor();
  },
  async 'messages-new'(context) {
    await openDemoPath(context, 'parent', 'messages');
    await context.page.getByRole('button', { name: 'New message' }).click();
    await context.page.getByText('Admin · About Mia').waitFor();
  },
  async 'messages-empty'({ page, server, signIn }) {
    await signIn((await createTwoFamilies(server)).parent);
    await page.goto('messages');
    await page.getByText('No messages yet').waitFor();
  },
  async 'messages-offline'({ page, ...context }) {
    await page.goto(`messages/${(await signInWaitingParent(context)).conversationId}`);
    await page.getByText('If it’s urgent').waitFor();
    await page.context().setOffline(true);
    await page.getByLabel('Message', { exact: true }).fill('I can drop it in at lunch if not.');
    await page.getByRole('button', { name: 'Send message' }).click();
    await page.getByText('Pending sync', { exact: true }).last().waitFor();
  },
  async 'messages-read-only'({ page, ...context }) {
    const { service, ownChild, conversationId } = await signInWaitingParent(context);
    const room = await createRoom(context.server, { service, name: 'Wombats' });
    await updateRow(context.server, 'child', ownChild.id, { roomId: room.id });
    await page.goto(`messages/${conversationId}`);
    await page.getByText('If it’s urgent').waitFor();
  },
  async 'notifications-bell'(context) {
    await openDemoPath(context, 'parent', './');
    await context.page.getByRole('button', { name: /Notifications, \d+ unread/ }).waitFor();
  },
  async 'notifications-list'(context) {
    await openDemoPath(context, 'parent', 'notifications');
    await context.page.getByText('Mele Fonua sent you a message').waitFor();
  },
  async 'notifications-settings'({ page, server, signIn }) {
    await signIn((await createTwoFamilies(server)).educator);
    await page.goto('settings/notifications');
    await page.getByRole('switch', { name: 'Quiet hours' }).click();
    await page.getByLabel('Until').waitFor();
  },
});
