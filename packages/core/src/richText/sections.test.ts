import { expect, test } from '@jest/globals';
import { omitEmptySections } from './sections.ts';

const createHeading = (text, level = 2) => ({ type: 'heading', attrs: { level }, content: [{ type: 'text', text }] });
const createParagraph = (text) => ({ type: 'paragraph', content: [{ type: 'text', text }] });

test('omits each heading that has only whitespace under it', () => {
  const filledSection = [createHeading('What happened'), createParagraph('A bee')];
  const content = [createHeading('Setting'), createParagraph(' '), ...filledSection, createHeading('Next')];

  expect(omitEmptySections({ type: 'doc', content }).content).toEqual(filledSection);
});

test('keeps a heading whose text is in a subsection', () => {
  const content = [createHeading('Morning'), createHeading('Garden', 3), createParagraph('A bee')];

  expect(omitEmptySections({ type: 'doc', content }).content).toEqual(content);
});
