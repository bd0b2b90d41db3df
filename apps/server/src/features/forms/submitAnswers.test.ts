import {
  answerForm,
  buildAnswersInput,
  CHOICE_FIELD,
  getOwnAssignment,
  HOUR_MS,
  sendForm,
  TEXT_FIELD,
  YES_NO_FIELD,
} from '@childcare/test-support/factories/forms.ts';
import { createParent, createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { readPdf } from '@childcare/test-support/readPdf.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

async function createAssignedForm(values?) {
  const fixture = await createTwoFamilies(server);
  const form = await sendForm(server, fixture, values);
  const assignment = await getOwnAssignment(server, fixture.parent, form);
  const [parentApi, staffApi] = [fixture.parent, fixture.educator].map(server.createApiClient);
  return { ...fixture, form, assignment, parentApi, staffApi };
}

test('totals each question', async () => {
  const { form, parent, otherParent, staffApi } = await createAssignedForm();
  await answerForm(server, parent, form);
  await answerForm(server, otherParent, form, { text: 'Trains', choice: '' });

  const { totals, submittedCount } = await staffApi.getForm({ formId: form.formId });

  expect(submittedCount).toBe(2);
  expect(new Set(totals)).toEqual(
    new Set([
      { fieldId: TEXT_FIELD.id, value: null, count: 2 },
      { fieldId: CHOICE_FIELD.id, value: 'Early numbers', count: 1 },
      { fieldId: YES_NO_FIELD.id, value: 'Yes', count: 2 },
    ]),
  );
});

test('refuses a blank required answer and a choice that is not offered', async () => {
  const { assignment, parentApi } = await createAssignedForm();

  const submission = parentApi.submitAnswers(buildAnswersInput(assignment, { text: ' ', yesNo: 'Maybe' }));

  await expect(submission).rejects.toMatchObject({
    fieldErrors: { [TEXT_FIELD.id]: 'Write an answer', [YES_NO_FIELD.id]: 'Choose Yes or No' },
  });
});

test('refuses answers written for questions that have changed', async () => {
  const { form, assignment, parentApi, staffApi } = await createAssignedForm();
  await staffApi.saveForm({ ...form, fields: [{ ...YES_NO_FIELD, label: 'May we go to the creek?' }] });

  await expect(parentApi.submitAnswers(buildAnswersInput(assignment))).rejects.toMatchObject({ code: 'form_changed' });
});

test('stores one document when a submission is repeated concurrently', async () => {
  const { assignment, parentApi, staffApi } = await createAssignedForm();

  await Promise.all([1, 2, 3].map(() => parentApi.submitAnswers(buildAnswersInput(assignment))));

  expect((await staffApi.listDocuments({})).items).toHaveLength(1);
});

test('refuses different answers after a submission', async () => {
  const { form, parent } = await createAssignedForm();
  await answerForm(server, parent, form);

  await expect(answerForm(server, parent, form, { yesNo: 'No' })).rejects.toMatchObject({
    code: 'form_already_answered',
  });
});

test('accepts an overdue form', async () => {
  const { form, parent } = await createAssignedForm({ dueInMs: HOUR_MS });
  await server.advanceClock(HOUR_MS);
  await server.runJobs();
  expect(await getOwnAssignment(server, parent, form)).toMatchObject({ status: 'overdue' });

  expect(await answerForm(server, parent, form)).toMatchObject({ status: 'submitted' });
});

test('lists a guardian’s unanswered forms first, soonest due first', async () => {
  const fixture = await createAssignedForm({ title: 'Later', dueInMs: 3 * HOUR_MS });
  await answerForm(server, fixture.parent, await sendForm(server, fixture, { title: 'Done', dueInMs: HOUR_MS }));
  await sendForm(server, fixture, { title: 'Sooner', dueInMs: 2 * HOUR_MS });

  const { items } = await fixture.parentApi.listAssignments({});

  expect(items.map((item) => item.title)).toEqual(['Sooner', 'Later', 'Done']);
});

test('hides answers from the child’s other guardian', async () => {
  const fixture = await createTwoFamilies(server);
  const api = server.createApiClient(await createParent(server, { children: [fixture.ownChild], name: 'Jess Walker' }));
  const { id: assignmentId, docId } = await answerForm(server, fixture.parent, await sendForm(server, fixture));

  const refusals = await Promise.allSettled([
    api.getAssignment({ assignmentId }),
    api.getDocument({ docId }),
    api.exportDocumentPdf({ docId }),
  ]);

  expect(refusals.map((refusal) => refusal.reason?.status)).toEqual([403, 403, 403]);
  expect((await api.listAssignments({})).items).toMatchObject([{ status: 'pending', answers: [] }]);
  expect((await api.listTimeline({})).items).toEqual([]);
});

test('lists answers as parent input, by type, child and search', async () => {
  const { form, parent, ownChild, staffApi } = await createAssignedForm();
  await answerForm(server, parent, form);

  const { items } = await staffApi.listDocuments({ type: 'parent_input', childId: ownChild.id, search: 'insects' });

  expect(items).toMatchObject([{ title: 'Goals for Term 2', author: { name: 'Sam Walker' } }]);
});

test('does not let staff change parent input', async () => {
  const { form, parent, admin } = await createAssignedForm();
  const { docId } = await answerForm(server, parent, form);
  const api = server.createApiClient(admin);

  await expect(api.getEditableDocument({ docId })).rejects.toMatchObject({ status: 404 });
  await expect(api.archiveDocument({ docId })).rejects.toMatchObject({ status: 403 });
});

test('exports answers to PDF as text', async () => {
  const { form, parent, staffApi } = await createAssignedForm();
  const { docId } = await answerForm(server, parent, form, { text: '#set page(width: 1pt)' });

  const { text } = await readPdf(Buffer.from(await (await staffApi.exportDocumentPdf({ docId })).arrayBuffer()));

  for (const expectedText of ['Parent input', TEXT_FIELD.label, '#set page(width: 1pt)', 'Early numbers']) {
    expect(text).toContain(expectedText);
  }
});

test('exports CSV with a byte order mark, and with formulas and line breaks as text', async () => {
  const { form, parent, ownChild, staffApi } = await createAssignedForm({ title: 'Goals\r\nSet-Cookie: a=b' });
  await updateRow(server, 'child', ownChild.id, { firstName: '=SUM(A1)', lastName: 'Nguyễn\nSmith' });
  await answerForm(server, parent, form, { text: '@cmd, "quoted" <script>' });

  const response = await staffApi.exportFormCsv({ formId: form.formId });

  const rows = Buffer.from(await response.arrayBuffer())
    .toString()
    .split('\r\n');
  expect(rows.map((row) => row.replace(/\d{4}-\d\d-\d\d \d\d:\d\d/, 'TIME'))).toEqual([
    `\ufeff"Child","Room","Guardian","Status","Answered at","${TEXT_FIELD.label}","${CHOICE_FIELD.label}","${YES_NO_FIELD.label}"`,
    `"'=SUM(A1) Nguyễn\nSmith","Possums","Sam Walker","Answered","TIME","'@cmd, ""quoted"" <script>","Early numbers","Yes"`,
    expect.stringMatching(/^"Noah Chen","Possums","Wei Chen","Not answered yet",,/),
    '',
  ]);
  expect(response.headers.get('set-cookie')).toBeNull();
});
