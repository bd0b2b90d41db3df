import {
  getPlainText,
  type RichText,
  type RichTextBlock,
  type RichTextInline,
  type RichTextMark,
  type RichTextNode,
} from '../richText/richText.ts';
import type { NameReplacement, Redactor } from './redactText.ts';

/** The text nodes of a redacted body that stand for a name. A Map serialises to `{}`, so it cannot reach a response. */
export type ReplacementsByNode = Map<RichTextInline, NameReplacement>;

export interface RedactedRichText {
  body: RichText;
  replacementsByNode: ReplacementsByNode;
}

function decodeHref(href: string): string {
  return href.replace(/(?:%[0-9a-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return ' ';
    }
  });
}

/** The address of each link in `node`, without percent-encoding. */
export function listDecodedHrefs(node: RichTextNode): string[] {
  if (node.type === 'text') {
    return (node.marks ?? []).flatMap((mark) => (mark.type === 'link' ? [decodeHref(mark.attrs.href)] : []));
  }
  return node.type === 'hardBreak' ? [] : (node.content ?? []).flatMap(listDecodedHrefs);
}

/** A link whose address names another child becomes plain text. */
function redactMarks(marks: RichTextMark[], redact: Redactor): RichTextMark[] {
  return marks.flatMap((mark): RichTextMark[] => {
    if (mark.type !== 'link') {
      return [{ type: mark.type }];
    }
    const { href } = mark.attrs;
    return redact(decodeHref(href)).replacements.length > 0 ? [] : [{ type: 'link', attrs: { href } }];
  });
}

/** A name can span several nodes. Its replacement takes the formatting of the node in which it starts. */
function redactInlines(nodes: RichTextInline[], redact: Redactor, result: ReplacementsByNode): RichTextInline[] {
  const sourceText = nodes.map(getPlainText).join('');
  const { replacements } = redact(sourceText);
  const redactedNodes: RichTextInline[] = [];
  let replacementIndex = 0;
  let offset = 0;
  let nodeEnd = 0;

  for (const node of nodes) {
    nodeEnd += getPlainText(node).length;
    if (node.type === 'hardBreak') {
      redactedNodes.push({ type: 'hardBreak' });
      offset = nodeEnd;
      continue;
    }
    const marks = redactMarks(node.marks ?? [], redact);
    while (offset < nodeEnd) {
      const replacement = replacements[replacementIndex];
      const isReplaced = replacement?.source.start === offset;
      const end = isReplaced ? replacement.source.end : Math.min(nodeEnd, replacement?.source.start ?? nodeEnd);
      const text = isReplaced ? replacement.text : sourceText.slice(offset, end);
      const redactedNode: RichTextInline = marks.length > 0 ? { type: 'text', text, marks } : { type: 'text', text };
      redactedNodes.push(redactedNode);
      if (isReplaced) {
        result.set(redactedNode, replacement);
        replacementIndex++;
      }
      offset = end;
    }
  }
  return redactedNodes;
}

export function redactRichText(richText: RichText, redact: Redactor): RedactedRichText {
  const replacementsByNode: ReplacementsByNode = new Map();

  function redactBlock(block: RichTextBlock): RichTextBlock {
    switch (block.type) {
      case 'paragraph':
      case 'heading':
        return block.content ? { ...block, content: redactInlines(block.content, redact, replacementsByNode) } : block;
      case 'blockquote':
        return { ...block, content: block.content.map(redactBlock) };
      case 'bulletList':
      case 'orderedList':
        return {
          ...block,
          content: block.content.map((item) => ({ ...item, content: item.content.map(redactBlock) })),
        };
    }
  }

  return { body: { type: 'doc', content: richText.content.map(redactBlock) }, replacementsByNode };
}
