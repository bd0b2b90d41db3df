import { expect, test } from '@jest/globals';
import { createRichText } from './richText.ts';
import { richTextField } from './richTextField.ts';

const createDoc = (...content) => ({ type: 'doc', content });
const createLinkDoc = (attrs) =>
  createDoc({ type: 'paragraph', content: [{ type: 'text', text: 'here', marks: [{ type: 'link', attrs }] }] });

function createNestedList(level) {
  const content = [{ type: 'paragraph' }, ...(level > 1 ? [createNestedList(level - 1)] : [])];
  return { type: 'bulletList', content: [{ type: 'listItem', content }] };
}

test('removes the link attributes that only an editor needs', () => {
  const body = createLinkDoc({ href: 'https://example.com', title: null, target: '_blank' });

  expect(richTextField().validateSync(body)).toEqual(createLinkDoc({ href: 'https://example.com' }));
});

test.each([
  ['50,000 characters', createRichText('a'.repeat(50_000))],
  ['50,000 emoji', createRichText('🎨'.repeat(50_000))],
  ['10 levels of nesting', createDoc(createNestedList(10))],
  ['a mailto link', createLinkDoc({ href: 'mailto:office@example.com' })],
])('accepts %s', (_name, body) => {
  expect(richTextField().validateSync(body)).toEqual(body);
});

test.each([
  ['50,001 characters', createRichText('a'.repeat(50_001)), 'Use 50,000 characters at most'],
  ['11 levels of nesting', createDoc(createNestedList(11)), 'Indent 10 levels at most'],
  ['a javascript link', createLinkDoc({ href: 'javascript:alert(1)' }), 'formatting'],
  ['an unknown node', createDoc({ type: 'image' }), 'formatting'],
  ['text outside a paragraph', createDoc({ type: 'text', text: 'a' }), 'formatting'],
  ['a null node', createDoc(null), 'formatting'],
  ['a document without blocks', createDoc(), 'formatting'],
  ['a string', 'text', 'formatting'],
])('refuses %s', (_name, body, message) => {
  expect(() => richTextField().validateSync(body)).toThrow(message);
});
