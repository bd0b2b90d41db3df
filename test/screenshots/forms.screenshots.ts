import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { answerForm, HOUR_MS, sendForm, TEXT_FIELD, YES_NO_FIELD } from '@childcare/test-support/factories/forms.ts';
import { postNotice } from '@childcare/test-support/factories/notices.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';

/** Signs in as `role`, with two forms and two notices unless `isEmpty`, and opens the path that `getPath` gives. */
async function openScreen({ page, server, signIn }, role, getPath, { isEmpty = false } = {}) {
  const fixture = await createTwoFamilies(server);
  const ids = {};
  if (!isEmpty) {
    const form = await sendForm(server, fixture, { dueInMs: 72 * HOUR_MS });
    await answerForm(server, fixture.otherParent, form);
    const { docId, id: assignmentId } = await answerForm(
      server,
      fixture.parent,
      await sendForm(server, fixture, { title: 'Settling in' }),
    );
    await postNotice(server, fixture, {
      title: 'Car park closed next week',
      isImportant: true,
      scope: 'service',
      scopeId: fixture.service.id,
    });
    const { noticeId } = await postNotice(server, fixture);
    await server.createApiClient(fixture.parent).markNoticeRead({ noticeId });
    Object.assign(ids, { formId: form.formId, noticeId, docId, assignmentId });
  }
  await signIn(fixture[role]);
  await page.goto(getPath(ids));
}

/** A scenario that opens a screen, runs `interact`, and waits for `text`. */
function createScenario(role, getPath, text, { interact, ...options } = {}) {
  return async (context) => {
    await openScreen(context, role, getPath, options);
    await interact?.(context.page);
    await context.page.getByText(text).filter({ visible: true }).first().waitFor();
  };
}

const click = (role, name) => (page) => page.getByRole(role, { name }).click();
const getFormPath = ({ formId }) => `forms/${formId}`;
const getCopyPath = ({ formId }) => `form-builder?sourceFormId=${formId}`;
const getNoticePath = ({ noticeId }) => `notices/${noticeId}`;

defineScreenshots({
  'forms-parent': createScenario('parent', () => 'forms', 'Settling in'),
  'forms-parent-empty': createScenario('parent', () => 'forms', 'No forms yet', { isEmpty: true }),
  'form-answering': createScenario('parent', getFormPath, 'Choose Yes or No', {
    async interact(page) {
      await page.getByLabel(TEXT_FIELD.label).fill('Drawing insects, and helping to water the tomatoes.');
      await click('radio', 'Early numbers')(page);
      await click('button', 'Send answers')(page);
    },
  }),
  'form-answered': createScenario('parent', ({ assignmentId }) => `form-answers/${assignmentId}`, YES_NO_FIELD.label),
  'forms-staff': createScenario('educator', () => 'forms', 'Settling in'),
  'forms-staff-empty': createScenario('educator', () => 'forms', 'No forms sent yet', { isEmpty: true }),
  'form-totals': createScenario('educator', getFormPath, 'Early numbers'),
  'form-waiting': createScenario('educator', getFormPath, 'Mia Walker', { interact: click('radio', 'Waiting') }),
  'form-builder': createScenario('admin', getCopyPath, 'Question 2'),
  'form-builder-errors': createScenario('admin', () => 'form-builder', 'Add a title', {
    interact: click('button', 'Send form'),
  }),
  'form-preview': createScenario('educator', getCopyPath, 'What families will see', {
    interact: click('button', 'Preview'),
  }),
  'form-frozen': createScenario('educator', ({ formId }) => `form-builder?formId=${formId}`, 'Noah Chen', {
    interact: click('radio', 'Children'),
  }),
  'parent-input': createScenario('educator', ({ docId }) => `documents/${docId}`, 'Drawing insects'),
  'notices-timeline': createScenario('parent', () => '', 'Hats on'),
  'notices-staff': createScenario('educator', () => 'notices', 'Hats on'),
  'notices-empty': createScenario('parent', () => 'notices', 'No notices yet', { isEmpty: true }),
  'notice-staff': createScenario('educator', getNoticePath, 'Read by 1 of 2'),
  'notice-composer': createScenario('educator', () => 'notice-composer', 'Post notice'),
  'notice-names-child': createScenario('educator', () => 'notice-composer', 'This names a child', {
    async interact(page) {
      await page.getByLabel('Title').fill('Cake on Friday');
      await page.getByLabel('Message', { exact: true }).fill('Noah is turning four.');
      await click('button', 'Post notice')(page);
    },
  }),
});
