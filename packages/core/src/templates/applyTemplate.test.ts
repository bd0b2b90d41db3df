import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { getPublishErrors } from '../documents/publishCheck.ts';
import { createRichText, getPlainText } from '../richText/richText.ts';
import { applyTemplate } from './applyTemplate.ts';

const createSections = (...headings) => headings.map((heading) => ({ heading, prompt: 'Write here' }));
const STORY = createSections('What happened', 'Where to next?');
const RECORD = createSections('Setting', 'What happened');

test('moves text without a heading under the first heading', () => {
  const body = applyTemplate(createRichText('A bee'), [], STORY);

  expect(getPlainText(body)).toBe('What happened\nA bee\nWhere to next?\n');
});

test('keeps written sections, removes unused ones and adds the new ones', () => {
  const body = applyTemplate(applyTemplate(createRichText('A bee'), [], STORY), STORY, RECORD);

  expect(getPlainText(body)).toBe('What happened\nA bee\nSetting\n');
});

test('leaves an empty paragraph when an untouched template is removed', () => {
  expect(applyTemplate(applyTemplate(createRichText(''), [], STORY), STORY, [])).toEqual(createRichText(''));
});

test('does not count an untouched template as a body', () => {
  const body = applyTemplate(createRichText(''), [], STORY);

  expect(getPublishErrors({ title: 'Bees', childIds: ['id'], staffOnly: false, body })).toEqual({
    body: 'Write something first',
  });
});

test('keeps every paragraph and every heading of the author, in order', () => {
  const headings = fc.constantFrom('Setting', 'What happened', 'Where to next?');
  const sections = fc.uniqueArray(headings).map((texts) => createSections(...texts));
  const blocks = fc.oneof(
    fc.nat().map((number) => createRichText(`own ${number}`).content[0]),
    fc
      .oneof(headings, fc.constant('own heading'))
      .map((text) => ({ type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text }] })),
  );
  const listOwnLines = (body) => getPlainText(body).match(/^own .*/gm);

  fc.assert(
    fc.property(fc.array(blocks), sections, sections, (content, previousSections, nextSections) => {
      const body = { type: 'doc', content };
      expect(listOwnLines(applyTemplate(body, previousSections, nextSections))).toEqual(listOwnLines(body));
    }),
    { seed: 1 },
  );
});
