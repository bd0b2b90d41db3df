import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { getPlainText, type RichText } from '../richText/richText.ts';

const MAX_EXCERPT_LENGTH = 240;

/** The start of `body` on one line, without headings. */
export function createExcerpt(body: RichText): string {
  const blocks = body.content.filter((block) => block.type !== 'heading');
  const text = blocks.map(getPlainText).join(' ').replace(/\s+/g, ' ').trim();
  let excerpt = '';
  for (const grapheme of splitGraphemes(text)) {
    if (excerpt.length >= MAX_EXCERPT_LENGTH) {
      return `${excerpt.trimEnd()}…`;
    }
    excerpt += grapheme;
  }
  return excerpt;
}
