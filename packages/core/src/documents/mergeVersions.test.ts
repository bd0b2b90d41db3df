import { expect, test } from '@jest/globals';
import { createRichText, getPlainText } from '../richText/richText.ts';
import { createDocumentContent } from './documentContent.ts';
import { mergeVersions } from './mergeVersions.ts';

const createVersion = (title, text, id) =>
  createDocumentContent({
    occurredOn: '2027-03-09',
    title,
    body: createRichText(text),
    childIds: [id],
    media: [{ id }],
  });
const local = createVersion('Bees', 'Shared\nFrom the tablet', 'local');
const remote = createVersion('Asters', 'Shared\nFrom the computer', 'remote');

test('keeps both titles and both texts, and a shared paragraph once', () => {
  const { title, body, childIds } = mergeVersions(local, remote, 'both');

  expect([title, getPlainText(body)]).toEqual(['Asters', 'Shared\nFrom the computer\nBees\nFrom the tablet']);
  expect(childIds).toEqual(['remote', 'local']);
});

test.each([
  ['local', local, ['local', 'remote']],
  ['remote', remote, ['remote', 'local']],
])('keeps the %s text with the media of both versions', (choice, chosenVersion, expectedMediaIds) => {
  expect(mergeVersions(local, remote, choice)).toEqual({
    ...chosenVersion,
    media: expectedMediaIds.map((id) => ({ id })),
  });
});
