import {
  answerForm,
  CHOICE_FIELD,
  getOwnAssignment,
  sendForm,
  TEXT_FIELD,
  YES_NO_FIELD,
} from '@childcare/test-support/factories/forms.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

async function openFormsAsParent() {
  const fixture = await createTwoFamilies(server);
  const form = await sendForm(server, fixture);
  const { phone } = await launchApp({ user: fixture.parent, path: 'forms' });
  await screen.findByText(form.title);
  return { ...fixture, form, phone };
}

async function fillRequiredAnswers() {
  await press(/Goals for Term 2/);
  await fill(TEXT_FIELD.label, 'Drawing insects');
  await press('Yes', 'radio');
}

async function getSentForm({ parent, phone }) {
  await waitFor(() => expect(JSON.stringify(phone.toasts)).toContain('Form sent'));
  await screen.findByText(/^0 of \d answered$/);
  return (await server.createApiClient(parent).listAssignments({ sort: 'newest' })).items[0];
}

test('builds, reorders and sends a form', async () => {
  const { educator, parent } = await createTwoFamilies(server);
  const { phone } = await launchApp({ user: educator, path: 'form-builder' });
  await fill('Title', 'Excursion');
  await fill('Question 1', 'Anything we should know?');
  await press('Required', 'checkbox');
  await press('Add a question');
  await fill('Question 2', 'Which day?');
  await press('Question 2, Choice', 'radio');
  await fill('Question 2, choice 1', 'Monday');
  await fill('Question 2, choice 2', 'Friday');
  await press('Question 2, move up');
  await press('Possums', 'checkbox');

  await press('Send form');

  expect((await getSentForm({ parent, phone })).fields).toMatchObject([
    { type: 'choice', label: 'Which day?', choices: ['Monday', 'Friday'], isRequired: true },
    { type: 'text', label: 'Anything we should know?', choices: [], isRequired: false },
  ]);
});

test('shows what an incomplete form lacks', async () => {
  const { educator } = await createTwoFamilies(server);
  await launchApp({ user: educator, path: 'form-builder' });
  await press('Question 1, Choice', 'radio');

  await press('Send form');

  for (const message of [
    'Add a title',
    'Write the question',
    'Fill in or remove the empty choice',
    'Choose who gets this form',
  ]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

test('keeps a half-built form across a restart', async () => {
  const { educator } = await createTwoFamilies(server);
  const { phone } = await launchApp({ user: educator, path: 'form-builder' });
  await fill('Title', 'Excursion');
  await fill('Question 1', 'Which day?');

  await launchApp({ phone, path: 'forms' });
  await press(/Excursion/);

  expect(await screen.findByLabelText('Question 1')).toHaveDisplayValue('Which day?');
});

test('copies an earlier form for one child', async () => {
  const fixture = await createTwoFamilies(server);
  const form = await sendForm(server, fixture);
  const { phone } = await launchApp({ user: fixture.educator, path: `forms/${form.formId}` });
  await press('Form actions');
  await press('Copy to a new form');
  await fill('Title', 'Mia’s goals');
  await press('Children', 'radio');
  await press('Mia Walker', 'checkbox');

  await press('Send form');

  expect(await getSentForm({ ...fixture, phone })).toMatchObject({ title: 'Mia’s goals', fields: form.fields });
});

test('shows a missing answer beside its question', async () => {
  await openFormsAsParent();
  await press(/Goals for Term 2/);

  await press('Send answers');

  expect(await screen.findByText('Choose Yes or No')).toBeOnTheScreen();
});

test('keeps half-written answers across a restart', async () => {
  const { phone, form } = await openFormsAsParent();
  await fillRequiredAnswers();

  await launchApp({ phone, path: `forms/${form.formId}` });

  expect(await screen.findByLabelText(TEXT_FIELD.label)).toHaveDisplayValue('Drawing insects');
});

test('sends answers written offline to a form that was never opened', async () => {
  const { phone, parent, form } = await openFormsAsParent();
  await act(() => phone.network.setAirplaneMode(true));
  await fillRequiredAnswers();
  await press('Send answers');
  await screen.findByText('Only you and the educators see your answers.');

  await act(() => phone.network.setAirplaneMode(false));

  await waitFor(async () =>
    expect(await getOwnAssignment(server, parent, form)).toMatchObject({ status: 'submitted' }),
  );
});

test('stores the answers once when the response is lost', async () => {
  const { phone, educator } = await openFormsAsParent();
  let attemptCount = 0;
  phone.network.intercept = async (request, forward) => {
    const response = await forward();
    if (request.path.endsWith('/answers') && ++attemptCount === 1) {
      throw new TypeError('Network request failed');
    }
    return response;
  };
  await fillRequiredAnswers();

  await press('Send answers');

  await waitFor(() => expect(attemptCount).toBe(2));
  expect((await server.createApiClient(educator).listDocuments({})).items).toHaveLength(1);
});

test('keeps the answers when the questions changed, and sends them again', async () => {
  const { parent, educator, form } = await openFormsAsParent();
  await fillRequiredAnswers();
  await server.createApiClient(educator).saveForm({ ...form, fields: [TEXT_FIELD, YES_NO_FIELD] });
  await press('Send answers');
  await screen.findByText(/The questions have changed/);
  await waitFor(() => expect(screen.queryByText(CHOICE_FIELD.label)).toBeNull());

  await press('Send answers');

  await waitFor(async () =>
    expect((await getOwnAssignment(server, parent, form)).answers).toMatchObject([
      { value: 'Drawing insects' },
      { value: 'Yes' },
    ]),
  );
});

test('shows staff the totals and each answer', async () => {
  const fixture = await createTwoFamilies(server);
  const form = await sendForm(server, fixture);
  await answerForm(server, fixture.parent, form);
  await launchApp({ user: fixture.educator, path: `forms/${form.formId}` });
  expect(await screen.findByLabelText('Early numbers: 1')).toBeOnTheScreen();

  await press('Answered', 'radio');
  await press(/Mia Walker/);

  expect(await screen.findByText('Drawing insects')).toBeOnTheScreen();
});

test('opens parent input from the child’s profile', async () => {
  const fixture = await createTwoFamilies(server);
  await answerForm(server, fixture.parent, await sendForm(server, fixture));
  await launchApp({ user: fixture.educator, path: `children/${fixture.ownChild.id}` });

  await press(/Goals for Term 2/);

  expect(await screen.findByText('Drawing insects')).toBeOnTheScreen();
});
