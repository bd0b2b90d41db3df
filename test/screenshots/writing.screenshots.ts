import { createRichText } from '@childcare/core/richText/richText.ts';
import { applyTemplate } from '@childcare/core/templates/applyTemplate.ts';
import { installBundledFrameworks } from '@childcare/server/features/frameworks/installBundledFrameworks.ts';
import { installBuiltInTemplates } from '@childcare/server/features/templates/installBuiltInTemplates.ts';
import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import {
  buildMediaDetails,
  createDraft,
  createSubmittedDocument,
  editDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createChild, createRoom, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PHOTO_PATHS = ['honey-bee', 'dandelions', 'paint-brushes'].map((name) =>
  path.join(import.meta.dirname, `../../dev/demo/photos/${name}.jpg`),
);
const STORY_TEXT =
  'Mia spotted a bee in the asters and called Noah over. Together they followed it along the fence, counting each flower.';

async function createCentre(server) {
  const fixture = await createTwoFamilies(server);
  await installBundledFrameworks(server.database, fixture.organisation.id);
  await installBuiltInTemplates(server.database, fixture.organisation.id);
  await createRoom(server, { service: fixture.service, name: 'Koalas' });
  await createChild(server, { room: fixture.room, firstName: 'Isla', lastName: 'Reid', photoConsent: 'none' });
  const api = server.createApiClient(fixture.admin);
  return { ...fixture, ...(await api.listTemplates({})), ...(await api.listFrameworks({})) };
}

async function createStory(server) {
  const centre = await createCentre(server);
  const { educator, ownChild, otherChild, templates, frameworks } = centre;
  const template = templates.find(({ name }) => name === 'Learning story');
  const media = [[ownChild], [ownChild, otherChild], [otherChild]].map((children) => buildMediaDetails({ children }));
  const document = await createDraft(server, {
    author: educator,
    children: [ownChild, otherChild],
    templateId: template.id,
    body: applyTemplate(createRichText(STORY_TEXT), [], template.bodySkeleton),
    outcomes: frameworks[0].outcomes.filter(({ code }) => ['EYLF-2.4', 'EYLF-5.1'].includes(code)),
    media,
  });
  for (const [index, { id }] of media.entries()) {
    await server.upload(educator, 'uploadMedia', { mediaId: id }, readFileSync(PHOTO_PATHS[index]));
  }
  return { ...centre, document };
}

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();
const getBodyField = (page) => page.getByRole('textbox', { name: 'Text', exact: true });

/** Opens the story in the editor, runs `act`, and waits for `expectedText`. */
function createEditorScenario(expectedText, act = async () => {}) {
  return async ({ page, server, signIn }) => {
    const story = await createStory(server);
    await signIn(story.educator);
    await page.goto(`editor/${story.document.id}`);
    await getBodyField(page).waitFor();
    await act(page, server, story);
    await page.getByText(expectedText).first().waitFor();
  };
}

function createAdminScenario(expectedText, getPath, act = async () => {}) {
  return async ({ page, server, signIn }) => {
    const centre = await createCentre(server);
    await signIn(centre.admin);
    await page.goto(await getPath(centre, server));
    await act(page);
    await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  };
}

async function submitStory({ educator, ownChild }, server) {
  return createSubmittedDocument(server, { author: educator, children: [ownChild] });
}

defineScreenshots({
  editor: createEditorScenario('EYLF-2.4'),
  'editor-templates': createEditorScenario('Anecdotal record', (page) => clickButton(page, /^Template/)),
  'editor-children': createEditorScenario('No photo consent', (page) => clickButton(page, 'Tag children')),
  'editor-outcomes': createEditorScenario(/^Chosen$/, (page) => clickButton(page, /^(Outcomes|Edit outcomes)/)),
  'editor-links': createEditorScenario('Wei Chen', (page) => clickButton(page, /^Links/)),
  'editor-publish': createEditorScenario('a friend', (page) => clickButton(page, /^Publish$/)),
  'editor-exempt-phrase': createEditorScenario('Phrase to keep', async (page) => {
    await clickButton(page, /^Publish$/);
    await page.getByText('a friend').click();
  }),
  'editor-offline': createEditorScenario('Pending sync', async (page) => {
    await page.context().setOffline(true);
    await page.getByRole('textbox', { name: 'Title' }).fill('Where do the bees go when the rain comes?');
  }),
  'editor-conflict': createEditorScenario('From another device', async (page, server, { document, educator }) => {
    await editDocument(server, { document, editor: educator, body: 'Mia and Noah counted eleven flowers.' });
    await page.getByRole('textbox', { name: 'Title' }).fill('Following a bee');
    await clickButton(page, /also changed on another device/);
  }),
  'editor-publish-check': createAdminScenario(
    'Add a title',
    () => 'editor',
    (page) => clickButton(page, /^Publish$/),
  ),
  'editor-actions': createAdminScenario(
    'Return with a note',
    async (centre, server) => `editor/${(await submitStory(centre, server)).id}`,
    (page) => clickButton(page, 'More actions'),
  ),
  'review-queue': createAdminScenario('Where do the bees go?', (centre, server) =>
    submitStory(centre, server).then(() => 'review'),
  ),
  'review-queue-empty': createAdminScenario('Nothing to review', () => 'review'),
  templates: createAdminScenario('Jotting', () => 'settings/templates'),
  template: createAdminScenario('Section 1', ({ templates }) => `settings/template/${templates[0].id}`),
  frameworks: createAdminScenario('National Quality Standard', () => 'settings/frameworks'),
  framework: createAdminScenario('EYLF-1.1', ({ frameworks }) => `settings/frameworks/${frameworks[0].id}`),
});
