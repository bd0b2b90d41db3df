import { expect, test } from '@jest/globals';
import { applyAutomaticTags } from './automaticTags.ts';

const createTags = (childIds, hasAutomaticTags) => ({ childIds, hasAutomaticTags });

test.each([
  ['tags a new item with the only child', ['mia'], createTags([], true), createTags(['mia'], true)],
  ['waits for the first child', [], createTags([], true), createTags([], true)],
  ['clears an automatic tag for a second child', ['mia', 'noah'], createTags(['mia'], true), createTags([], false)],
  ['keeps the author’s tags', ['mia', 'noah'], createTags(['mia'], false), createTags(['mia'], false)],
  ['keeps the tag of a removed child', ['noah'], createTags(['mia'], true), createTags(['mia'], true)],
  ['does not tag a group’s item when one child remains', ['mia'], createTags([], false), createTags([], false)],
])('%s', (_name, childIds, item, expectedItem) => {
  expect(applyAutomaticTags({ childIds, media: [item] }).media).toEqual([expectedItem]);
});
