import { getPlainText } from '@childcare/core/richText/richText.ts';
import { expect } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createDraft } from '../factories/documents.ts';
import { createTwoFamilies } from '../factories/people.ts';
import { launchApp } from './launchApp.tsx';
import { server } from './testPhone.ts';

/** Opens the editor on a new draft about Mia. `getValues` takes the fixture and overrides the draft's values. */
export async function openDraft({
  getValues = () => ({}),
  createDocument = createDraft,
  userName = 'educator',
  organisation,
} = {}) {
  const fixture = await createTwoFamilies(server, organisation);
  const values = { author: fixture.educator, children: [fixture.ownChild], ...(await getValues(fixture)) };
  const document = await createDocument(server, values);
  const path = `editor/${document.id}`;
  const { phone } = await launchApp({ user: fixture[userName], path });
  await screen.findByLabelText('Text');
  return { ...fixture, document, phone, path };
}

/** The server's copy, with its body as plain `text`. */
export async function getStoredDocument({ id }) {
  const row = await server.database.selectFrom('document').selectAll().where('id', '=', id).executeTakeFirst();
  return row && { ...row, text: getPlainText(row.body) };
}

export function waitForStoredDocument(document, expectedValues) {
  return waitFor(async () => expect(await getStoredDocument(document)).toMatchObject(expectedValues));
}

export function waitForToast(phone, message) {
  return waitFor(() => expect(phone.toasts).toContain(message));
}
