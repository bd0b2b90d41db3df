import { buildAttendanceEvent, recordAttendanceEvents } from '@childcare/test-support/factories/attendance.ts';
import {
  createDraft,
  createFramework,
  createOutcome,
  createPublishedDocument,
} from '@childcare/test-support/factories/documents.ts';
import { answerForm, sendForm } from '@childcare/test-support/factories/forms.ts';
import {
  createChild,
  createEducator,
  createRoom,
  createTwoFamilies,
  updateRow,
} from '@childcare/test-support/factories/people.ts';
import { createFollowUp } from '@childcare/test-support/factories/planning.ts';
import { readPdf } from '@childcare/test-support/readPdf.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { beforeEach, describe, expect, test } from '@jest/globals';

const server = setUpTestServer();
let fixture;
let api;

beforeEach(async () => {
  // 00:30 on 15 March in Sydney.
  await server.clock.setTime(Date.parse('2027-03-14T13:30:00Z'));
  fixture = await createTwoFamilies(server);
  api = server.createApiClient(fixture.educator);
});

async function listProgram() {
  return (await api.getProgram({ roomId: fixture.room.id, date: '2027-03-10' })).followUps;
}

async function printProgram() {
  const response = await api.exportProgramPdf({ roomId: fixture.room.id, date: '2027-03-10' });
  return readPdf(Buffer.from(await response.arrayBuffer())).text;
}

test('lists the follow-ups from Monday to Sunday in date order', async () => {
  for (const plannedOn of ['2027-03-15', '2027-03-14', '2027-03-08', '2027-03-07']) {
    await createFollowUp(server, fixture, { plannedOn });
  }

  expect((await listProgram()).map(({ plannedOn }) => plannedOn)).toEqual(['2027-03-08', '2027-03-14']);
});

test('plans from parent input', async () => {
  await answerForm(server, fixture.parent, await sendForm(server, fixture));
  const [source] = (await api.listDocuments({ type: 'parent_input' })).items;

  await createFollowUp(server, fixture, { sourceDocId: source.id });

  expect(await listProgram()).toMatchObject([{ sourceTitle: source.title }]);
});

test('keeps a follow-up editable after its child has moved rooms', async () => {
  const input = await createFollowUp(server, fixture);
  const room = await createRoom(server, { service: fixture.service });
  await updateRow(server, 'child', fixture.ownChild.id, { roomId: room.id });

  await api.saveFollowUp({ ...input, title: 'Nest building' });

  expect(await listProgram()).toMatchObject([{ title: 'Nest building', childIds: input.childIds }]);
});

test('refuses a change by another room’s educator who names their own room', async () => {
  const input = await createFollowUp(server, fixture);
  const room = await createRoom(server, { service: fixture.service });
  const otherApi = server.createApiClient(await createEducator(server, { rooms: [room] }));

  await expect(otherApi.saveFollowUp({ ...input, roomId: room.id, childIds: [] })).rejects.toMatchObject({
    status: 403,
  });
});

test('hides a follow-up whose only child is archived', async () => {
  await createFollowUp(server, fixture);
  await createFollowUp(server, fixture, { childIds: [], title: 'Group time' });

  await updateRow(server, 'child', fixture.ownChild.id, { archived: true });

  expect(await listProgram()).toMatchObject([{ title: 'Group time' }]);
});

test('links a document back to its follow-up’s source', async () => {
  const { followUpId, sourceDocId } = await createFollowUp(server, fixture);
  const { id: docId } = await createDraft(server, { author: fixture.educator, room: fixture.room });

  await api.linkFollowUpDocument({ followUpId, docId });

  expect((await api.listDocumentFollowUps({ docId })).followUps).toMatchObject([
    { sourceDocId, sourceTitle: 'A feather', docIds: [docId] },
  ]);
});

test('erases a deleted child’s name from a follow-up that remains', async () => {
  const { admin, otherChild } = fixture;
  await createFollowUp(server, fixture, { title: 'Noah shows Mia the nest' });
  await updateRow(server, 'child', otherChild.id, { archived: true });

  await server
    .createApiClient(admin)
    .deleteChild({ childId: otherChild.id, confirmationName: 'Noah Chen', reason: 'Requested by the family' });
  await server.runJobs();

  expect(await listProgram()).toMatchObject([{ title: 'A friend shows Mia the nest' }]);
});

describe('the printed program', () => {
  test('has each day’s experiences, notes and outcomes, and no child’s name', async () => {
    await createChild(server, { room: fixture.room, firstName: 'Will' });
    const outcome = await createOutcome(server, {
      framework: await createFramework(server, { organisation: fixture.organisation }),
    });
    const text = { title: 'Mia’s bird hide', notes: 'We will ask Will and Noah Chen to help.' };
    await createFollowUp(server, fixture, { ...text, childIds: [], outcomeIds: [outcome.id] });

    expect(await printProgram()).toMatch(
      /Week of 8 March 2027.*Wednesday 10 March A friend’s bird hide We will ask friends to help\. EYLF-1\.1/,
    );
  });

  test('hides the name that a child had when the follow-up was saved', async () => {
    await createFollowUp(server, fixture, { title: 'Painting with Mia' });
    await updateRow(server, 'child', fixture.ownChild.id, { firstName: 'Amelia' });

    expect(await printProgram()).toContain('Painting with a friend');
  });

  test('hides the name of a child who was enrolled afterwards', async () => {
    await createFollowUp(server, fixture, { title: 'Welcome song for Aarav' });
    await createChild(server, { room: fixture.room, firstName: 'Aarav' });

    expect(await printProgram()).toContain('Welcome song for a friend');
  });

  test('keeps markup as text', async () => {
    await createFollowUp(server, fixture, { title: '#set page(…) <script>' });

    expect(await printProgram()).toContain('#set page(…) <script>');
  });
});

test.each([
  { event: 'sign_in', date: '2027-03-02', isListed: true },
  { event: 'sign_in', date: '2027-03-01', isListed: false },
  { event: 'absent', date: '2027-03-10', isListed: false },
  { event: 'sign_in', date: '2027-03-10', type: 'observation', occurredOn: '2027-03-02', isListed: false },
  { event: 'sign_in', date: '2027-03-10', type: 'observation', occurredOn: '2027-03-01', isListed: true },
  { event: 'sign_in', date: '2027-03-10', type: 'daily_update', occurredOn: '2027-03-10', isListed: true },
])('lists the undocumented children on 15 March for %j', async ({ event, date, type, occurredOn, isListed }) => {
  const { educator: author, ownChild, room } = fixture;
  await recordAttendanceEvents(server, author, [buildAttendanceEvent(ownChild, event, '08:00', { date })]);
  if (type) {
    await createPublishedDocument(server, { author, children: [ownChild], type, occurredOn });
  }

  expect(await api.listUndocumentedChildren({ roomId: room.id })).toEqual({
    childIds: isListed ? [ownChild.id] : [],
  });
});
