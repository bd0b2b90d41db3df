import { getPlainText, type RichText, type RichTextBlock } from './richText.ts';

export function isBlank(block: RichTextBlock): boolean {
  return getPlainText(block).trim() === '';
}

/** True when there is text besides headings. A template adds only headings, so an untouched one has none. */
export function hasBodyText(body: RichText): boolean {
  return body.content.some((block) => block.type !== 'heading' && !isBlank(block));
}

/** A section runs from a heading to the next heading of the same or a higher rank. */
function hasSectionText(level: number, followingBlocks: RichTextBlock[]): boolean {
  const endIndex = followingBlocks.findIndex((block) => block.type === 'heading' && block.attrs.level <= level);
  return hasBodyText({ type: 'doc', content: endIndex === -1 ? followingBlocks : followingBlocks.slice(0, endIndex) });
}

/** The body as readers get it: without blank blocks and headings that have no text. `content` can be empty. */
export function omitEmptySections(body: RichText): RichText {
  const blocks = body.content.filter((block) => !isBlank(block));
  const content = blocks.filter(
    (block, index) => block.type !== 'heading' || hasSectionText(block.attrs.level, blocks.slice(index + 1)),
  );
  return { type: 'doc', content };
}
