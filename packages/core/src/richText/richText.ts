import { mixed } from 'yup';

export type RichTextMark = { type: 'bold' } | { type: 'italic' } | { type: 'link'; attrs: { href: string } };

export type RichTextInline = { type: 'text'; text: string; marks?: RichTextMark[] } | { type: 'hardBreak' };

export interface RichTextListItem {
  type: 'listItem';
  content: RichTextBlock[];
}

export type RichTextBlock =
  | { type: 'paragraph'; content?: RichTextInline[] }
  | { type: 'heading'; attrs: { level: number }; content?: RichTextInline[] }
  | { type: 'blockquote'; content: RichTextBlock[] }
  | { type: 'bulletList'; content: RichTextListItem[] }
  | { type: 'orderedList'; attrs?: { start: number }; content: RichTextListItem[] };

/** The ProseMirror JSON that both editors read and write. */
export interface RichText {
  type: 'doc';
  content: RichTextBlock[];
}

export type RichTextNode = RichText | RichTextBlock | RichTextListItem | RichTextInline;

/** Describes rich text in responses. Input needs the full validation of `richTextField`. */
export const richTextOutputSchema = mixed<RichText>().defined();

export function createRichText(plainText: string): RichText {
  const paragraphs = plainText
    .split(/\r?\n/)
    .map((text): RichTextBlock =>
      text ? { type: 'paragraph', content: [{ type: 'text', text }] } : { type: 'paragraph' },
    );
  return { type: 'doc', content: paragraphs };
}

/** The text of `node`, with one line per paragraph or heading. */
export function getPlainText(node: RichTextNode): string {
  if (node.type === 'text') {
    return node.text;
  }
  if (node.type === 'hardBreak') {
    return '\n';
  }
  const separator = node.type === 'paragraph' || node.type === 'heading' ? '' : '\n';
  return (node.content ?? []).map(getPlainText).join(separator);
}
