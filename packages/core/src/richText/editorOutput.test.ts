import { expect, test } from '@jest/globals';
import { parseEditorOutput, parseLinkAddress } from './editorOutput.ts';
import { createRichText } from './richText.ts';

test('keeps the text of a link with an unsupported scheme', () => {
  const text = { type: 'text', text: 'Call us', marks: [{ type: 'link', attrs: { href: 'tel:0255501234' } }] };

  expect(parseEditorOutput({ type: 'doc', content: [{ type: 'paragraph', content: [text] }] })).toEqual(
    createRichText('Call us'),
  );
});

test.each([
  [' example.com/bees ', 'https://example.com/bees'],
  ['http://example.com', 'http://example.com'],
  ['office@example.com', 'mailto:office@example.com'],
  ['javascript:alert(1)', null],
  ['two words', null],
])('parses the link address %j as %j', (text, expectedHref) => {
  expect(parseLinkAddress(text)).toBe(expectedHref);
});
