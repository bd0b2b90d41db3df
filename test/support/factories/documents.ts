import { createDocumentContent } from '@childcare/core/documents/documentContent.ts';
import { createRichText } from '@childcare/core/richText/richText.ts';
import { randomUUID } from 'node:crypto';
import { insertRow } from './people.ts';

/** One item of a document's `media`. */
export function buildMediaDetails({ children = [], ...values } = {}) {
  const details = { id: randomUUID(), kind: 'photo', caption: '', fileName: null, showsChildren: true };
  return { ...details, hasAutomaticTags: false, childIds: children.map((child) => child.id), ...values };
}

/** The input of `saveDocument` for a new draft. `body` is rich text or a string. `room` defaults to the first child's. */
export function buildDocumentInput({
  children = [],
  room,
  outcomes = [],
  body = 'We followed a bee.',
  ...values
} = {}) {
  const content = createDocumentContent({
    type: 'learning_story',
    title: 'Where do the bees go?',
    body: typeof body === 'string' ? createRichText(body) : body,
    roomId: room?.id ?? children[0]?.roomId ?? null,
    occurredOn: '2027-01-05',
    childIds: children.map((child) => child.id),
    outcomeIds: outcomes.map((outcome) => outcome.id),
  });
  return { ...content, docId: randomUUID(), expectedVersion: 0, ...values };
}

function getDocumentRow(server, docId) {
  return server.database.selectFrom('document').selectAll().where('id', '=', docId).executeTakeFirstOrThrow();
}

/** Takes `author` and the values of `buildDocumentInput`, and returns the stored row. */
export async function createDraft(server, { author, ...values }) {
  const input = buildDocumentInput(values);
  await server.createApiClient(author).saveDocument(input);
  return getDocumentRow(server, input.docId);
}

/** Saves `changes` over the stored content. */
export async function editDocument(server, { document, editor, ...changes }) {
  const api = server.createApiClient(editor);
  const { content, version } = await api.getEditableDocument({ docId: document.id });
  const body = typeof changes.body === 'string' ? createRichText(changes.body) : (changes.body ?? content.body);
  await api.saveDocument({ ...content, ...changes, body, docId: document.id, expectedVersion: version });
  return getDocumentRow(server, document.id);
}

export async function publishDocument(server, { document, publisher }) {
  const { version } = await getDocumentRow(server, document.id);
  await server.createApiClient(publisher).publishDocument({ docId: document.id, expectedVersion: version });
  return getDocumentRow(server, document.id);
}

export async function createSubmittedDocument(server, values) {
  const { id, version } = await createDraft(server, values);
  await server.createApiClient(values.author).submitDocument({ docId: id, expectedVersion: version });
  return getDocumentRow(server, id);
}

export async function createPublishedDocument(server, { author, publisher = author, ...values }) {
  return publishDocument(server, { document: await createDraft(server, { author, ...values }), publisher });
}

export function createFramework(server, { organisation, ...values }) {
  const framework = { id: randomUUID(), orgId: organisation.id, code: 'EYLF', name: 'Early Years Learning Framework' };
  return insertRow(server, 'framework', { ...framework, sortIndex: 0, ...values });
}

export function createOutcome(server, { framework, ...values }) {
  const outcome = { id: randomUUID(), orgId: framework.orgId, frameworkId: framework.id, sortIndex: 0 };
  const details = { code: 'EYLF-1.1', title: 'Children feel safe, secure and supported' };
  return insertRow(server, 'outcome', { ...outcome, ...details, ...values });
}

export function createTemplate(server, { organisation, bodySkeleton = [], ...values }) {
  const template = { id: randomUUID(), orgId: organisation.id, name: 'Learning story', docType: 'learning_story' };
  return insertRow(server, 'template', { ...template, bodySkeleton: JSON.stringify(bodySkeleton), ...values });
}
