import { createRichText } from '@childcare/core/richText/richText.ts';
import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { getDemo } from '@childcare/test-support/browser/demo.ts';
import {
  createDraft,
  createFramework,
  createOutcome,
  createPublishedDocument,
  createSubmittedDocument,
  publishDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createComment } from '@childcare/test-support/factories/engagement.ts';
import { createQueuedMedia } from '@childcare/test-support/factories/media.ts';
import { createChild, createParent, createTwoFamilies, insertRow } from '@childcare/test-support/factories/people.ts';
import { readFile } from 'node:fs/promises';

const PHOTO_NAMES = ['honey-bee', 'dandelions', 'creek', 'citrus-slices'];

function createBody() {
  const [opening, quote, ...ideas] = createRichText(
    [
      'Mia spotted a bee in the asters and called Noah over. Together they followed it along the fence, counting each flower.',
      '“It’s taking the yellow dust home.”',
      'Plant lavender by the sandpit',
      'Borrow a book about hives',
    ].join('\n'),
  ).content;
  const heading = { type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text: 'What next?' }] };
  const list = { type: 'bulletList', content: ideas.map((idea) => ({ type: 'listItem', content: [idea] })) };
  return { type: 'doc', content: [opening, { type: 'blockquote', content: [quote] }, heading, list] };
}

async function createStories(server) {
  const { organisation, room, admin, educator, ownChild, otherChild, parent, otherParent } =
    await createTwoFamilies(server);
  const sibling = await createChild(server, { room, firstName: 'Leo' });
  await insertRow(server, 'guardianship', { orgId: organisation.id, parentId: parent.id, childId: sibling.id });
  const framework = await createFramework(server, { organisation });
  const title = 'Children become socially responsible and show respect for the environment';
  const outcomes = [await createOutcome(server, { framework, code: 'EYLF-2.4', title })];
  const byEducator = { author: educator, children: [ownChild] };
  await createDraft(server, { ...byEducator, title: 'Building a dam at bush kinder' });
  await createSubmittedDocument(server, { ...byEducator, type: 'observation', title: 'Mia mixes a new green' });
  await createSubmittedDocument(server, {
    author: educator,
    room,
    type: 'reflection',
    staffOnly: true,
    title: 'Calmer mornings with the hens',
  });
  await createPublishedDocument(server, {
    author: admin,
    children: [sibling],
    type: 'daily_update',
    title: 'Sour, sweet and in between',
    body: 'Leo tasted a lemon, pulled a face, and asked for another slice.',
  });
  const document = await createDraft(server, {
    author: educator,
    children: [ownChild, otherChild],
    body: createBody(),
    outcomes,
    staffNotes: 'Follow up with the magnifying glasses.',
  });
  for (const photoName of PHOTO_NAMES) {
    const { id: mediaId } = await createQueuedMedia(server, { document, children: [ownChild] });
    const photo = await readFile(new URL(`../../dev/demo/photos/${photoName}.jpg`, import.meta.url));
    await server.upload(educator, 'uploadMedia', { mediaId }, photo);
  }
  await publishDocument(server, { document, publisher: educator });
  const parentCommentId = await createComment(server, {
    document,
    author: parent,
    text: 'She has been drawing bees all week!',
  });
  await createComment(server, { document, author: educator, text: 'We would love to see them.', parentCommentId });
  await server.createApiClient(parent).likeDocument({ docId: document.id });
  await server.createApiClient(otherParent).likeDocument({ docId: document.id });
  await server.createApiClient(parent).markDocumentRead({ docId: document.id });
  return { educator, parent, document };
}

async function openStory({ page, server, signIn }, role) {
  const stories = await createStories(server);
  await signIn(stories[role]);
  await page.goto(`documents/${stories.document.id}`);
  await page.getByText('We would love to see them.').waitFor();
}

async function openDocumentation({ page, server, signIn }) {
  await signIn((await createStories(server)).educator);
  await page.goto('documents');
  await page.getByText('Where do the bees go?').waitFor();
}

defineScreenshots({
  async timeline({ page, server, signIn }) {
    await signIn((await createStories(server)).parent);
    await page.getByText('Where do the bees go?').waitFor();
  },
  async 'timeline-demo'({ page, server, signIn }) {
    await signIn((await getDemo(server)).parent);
    await page.getByText('Where do the bees go?').waitFor();
  },
  async 'documentation-demo'({ page, server, signIn }) {
    await signIn((await getDemo(server)).educator);
    await page.goto('documents');
    await page.getByText('Sour, sweet and in between').waitFor();
  },
  async 'timeline-empty'({ page, server, signIn }) {
    await signIn((await createTwoFamilies(server)).parent);
    await page.getByText('No documentation yet').waitFor();
  },
  async 'timeline-no-child'({ page, server, signIn }) {
    const { organisation } = await createTwoFamilies(server);
    await signIn(await createParent(server, { children: [], orgId: organisation.id }));
    await page.getByText('Ask your service to link your child').waitFor();
  },
  async 'timeline-error'({ page, server, signIn }) {
    await page.route('**/timeline*', (route) => route.abort());
    await signIn((await createTwoFamilies(server)).parent);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
  },
  async 'timeline-loading'({ page, server, signIn }) {
    await page.route('**/timeline*', () => {});
    await signIn((await createTwoFamilies(server)).parent);
    await page.getByRole('progressbar').waitFor();
  },
  document: (context) => openStory(context, 'parent'),
  async 'document-offline-comment'(context) {
    const { page } = context;
    await openStory(context, 'parent');
    await page.context().setOffline(true);
    await page.getByLabel('Comment', { exact: true }).fill('I’ll bring them in tomorrow.');
    await page.getByRole('button', { name: 'Send comment' }).click();
    await page.getByText('Pending sync').scrollIntoViewIfNeeded();
  },
  async 'document-staff-reply'(context) {
    await openStory(context, 'educator');
    await context.page.getByRole('button', { name: 'Reply to Sam Walker' }).click();
    await context.page.getByText('Only Sam Walker and staff').waitFor();
  },
  async 'document-readers'(context) {
    await openStory(context, 'educator');
    await context.page.getByRole('button', { name: /^Read by/ }).click();
    await context.page.getByText('Liked by').waitFor();
  },
  documentation: openDocumentation,
  async 'documentation-dates'(context) {
    await openDocumentation(context);
    await context.page.getByRole('button', { name: 'Dates' }).click();
    await context.page.getByText('Last 7 days').waitFor();
  },
  async 'documentation-empty'({ page, server, signIn }) {
    await signIn((await createTwoFamilies(server)).educator);
    await page.goto('documents');
    await page.getByText('No documentation yet').waitFor();
  },
});
