import { waitFor } from '@testing-library/react-native';
import { expect } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { getDocumentEntityKey } from '../../../apps/client/src/features/documents/documentEntries.ts';
import { queueSave } from '../../../apps/client/src/features/documents/draftStore.ts';
import { addCommentWrite } from '../../../apps/client/src/features/engagement/engagementWrites.ts';
import { buildDocumentInput } from '../factories/documents.ts';
import { loadServices, signIn } from './startServices.ts';

/** Starts the app's background sync on `phone`, without its screens. */
export async function startSyncing(phone, user?) {
  const services = await loadServices(phone);
  if (user) {
    await signIn(services, user);
  }
  phone.onKill(services.start());
  return services;
}

export async function queueDraft(services, author, values) {
  const { docId, expectedVersion, ...content } = buildDocumentInput(values);
  await queueSave(await services.getUserScope(author.id), docId, { content, expectedVersion });
  return docId;
}

export function queueComment(services, author, docId, text) {
  const input = { docId, commentId: randomUUID(), text, parentCommentId: null };
  return services.outbox.enqueue(author.id, addCommentWrite, input, { label: `Comment: ${text}` });
}

export function waitUntilSent(services, author, timeout?) {
  return waitFor(() => expect(services.outbox.listEntries(author.id)).toEqual([]), { timeout });
}

export async function queueUpload(services, phone, author, { docId, mediaId }) {
  const scope = await services.getUserScope(author.id);
  const filePath = await phone.files.importFile(phone.picker.createFile().uri);
  const options = { label: 'Photo', filePath, prerequisiteKeys: [getDocumentEntityKey(docId)] };
  await scope.outbox.enqueue(author.id, scope.outbox.getDefinition('uploadMedia'), { mediaId }, options);
}
