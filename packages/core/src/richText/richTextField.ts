import { countGraphemes } from 'unicode-segmenter/grapheme';
import { mixed, type MixedSchema } from 'yup';
import type { RichText, RichTextMark, RichTextNode } from './richText.ts';

export const MAX_BODY_LENGTH = 50_000;
export const MAX_NESTING_LEVEL = 10;

const LINK_PATTERN = /^(https?:\/\/|mailto:)\S{1,2000}$/i;
const BLOCK_TYPES = ['paragraph', 'heading', 'blockquote', 'bulletList', 'orderedList'];
const INLINE_TYPES = ['text', 'hardBreak'];

/** ProseMirror JSON before validation. */
interface UncheckedNode {
  type?: unknown;
  text?: unknown;
  content?: unknown;
  marks?: unknown;
  attrs?: { level?: unknown; start?: unknown; href?: unknown } | null;
}

class RichTextError extends Error {}

export function isSupportedLink(href: unknown): href is string {
  return typeof href === 'string' && LINK_PATTERN.test(href);
}

function parseList(value: unknown, name: string): UncheckedNode[] {
  if (!Array.isArray(value) || value.some((item) => typeof item !== 'object' || item === null)) {
    throw new RichTextError(`${name} is not an array of objects`);
  }
  return value;
}

function parseInteger(value: unknown, name: string, min: number, max: number): number {
  if (typeof value !== 'number' || !Number.isInteger(value) || value < min || value > max) {
    throw new RichTextError(`${name} is not an integer from ${min} to ${max}`);
  }
  return value;
}

function parseMark({ type, attrs }: UncheckedNode): RichTextMark {
  if (type === 'bold' || type === 'italic') {
    return { type };
  }
  if (type === 'link' && isSupportedLink(attrs?.href)) {
    return { type, attrs: { href: attrs.href } };
  }
  throw new RichTextError('a mark is not bold, italic or an http, https or mailto link');
}

function parseContent(node: UncheckedNode, allowedTypes: string[]): RichTextNode[] {
  const content = parseList(node.content, 'content').map((child) => parseNode(child, allowedTypes));
  if (content.length === 0 && allowedTypes !== INLINE_TYPES) {
    throw new RichTextError(`content of ${node.type} is empty`);
  }
  return content;
}

function parseAttributes({ type, attrs }: UncheckedNode): object {
  if (type === 'heading') {
    return { attrs: { level: parseInteger(attrs?.level, 'level', 1, 6) } };
  }
  return type === 'orderedList' ? { attrs: { start: parseInteger(attrs?.start ?? 1, 'start', 0, 2 ** 53) } } : {};
}

function parseChildren(node: UncheckedNode): object {
  switch (node.type) {
    case 'text': {
      if (typeof node.text !== 'string' || node.text === '') {
        throw new RichTextError('text is not a non-empty string');
      }
      const marks = parseList(node.marks ?? [], 'marks').map(parseMark);
      return marks.length > 0 ? { text: node.text, marks } : { text: node.text };
    }
    case 'hardBreak':
      return {};
    case 'paragraph':
    case 'heading':
      return node.content === undefined ? {} : { content: parseContent(node, INLINE_TYPES) };
    case 'bulletList':
    case 'orderedList':
      return { content: parseContent(node, ['listItem']) };
    default:
      return { content: parseContent(node, BLOCK_TYPES) };
  }
}

function parseNode(node: UncheckedNode, allowedTypes: string[]): RichTextNode {
  if (typeof node.type !== 'string' || !allowedTypes.includes(node.type)) {
    throw new RichTextError(`a node's type is not one of ${allowedTypes.join(', ')}`);
  }
  return { type: node.type, ...parseAttributes(node), ...parseChildren(node) } as RichTextNode;
}

/** Returns a copy of `value` without the attributes that only an editor needs, or null if it is not rich text. */
export function parseRichText(value: unknown): RichText | null {
  try {
    return parseNode(value ?? {}, ['doc']) as RichText;
  } catch (error) {
    if (error instanceof RichTextError) {
      return null;
    }
    throw error;
  }
}

function listChildNodes(node: RichTextNode): RichTextNode[] {
  return 'content' in node ? (node.content ?? []) : [];
}

function countCharacters(node: RichTextNode): number {
  return node.type === 'text'
    ? countGraphemes(node.text)
    : listChildNodes(node).reduce((count, child) => count + countCharacters(child), 0);
}

/** Each list or blockquote is one level. */
function getNestingLevel(node: RichTextNode): number {
  const childLevel = listChildNodes(node).reduce((level, child) => Math.max(level, getNestingLevel(child)), 0);
  return childLevel + (['blockquote', 'bulletList', 'orderedList'].includes(node.type) ? 1 : 0);
}

function findRichTextError(value: unknown): string | null {
  const richText = parseRichText(value);
  if (richText === null) {
    return 'This text has formatting that can’t be saved';
  }
  if (countCharacters(richText) > MAX_BODY_LENGTH) {
    return 'Use 50,000 characters at most';
  }
  return getNestingLevel(richText) > MAX_NESTING_LEVEL ? `Indent ${MAX_NESTING_LEVEL} levels at most` : null;
}

export function richTextField(): MixedSchema<RichText> {
  return mixed<RichText>()
    .defined()
    .transform((value: unknown) => parseRichText(value) ?? value)
    .test('richText', (value, { createError }) => {
      const message = findRichTextError(value);
      return message === null || createError({ message });
    });
}
