import { getPlainText, type RichText, type RichTextBlock } from '../richText/richText.ts';
import { isBlank } from '../richText/sections.ts';
import type { TemplateSection } from './template.ts';

interface BodySection {
  /** Null for the text before the first heading. */
  heading: RichTextBlock | null;
  blocks: RichTextBlock[];
}

const EMPTY_PARAGRAPH: RichTextBlock = { type: 'paragraph' };

function splitSections(body: RichText): BodySection[] {
  const sections: BodySection[] = [{ heading: null, blocks: [] }];
  for (const block of body.content.filter((candidate) => !isBlank(candidate))) {
    if (block.type === 'heading') {
      sections.push({ heading: block, blocks: [] });
    } else {
      sections.at(-1)?.blocks.push(block);
    }
  }
  return sections;
}

function hasHeading(section: BodySection, heading: string): boolean {
  return section.heading !== null && getPlainText(section.heading).trim() === heading;
}

function createSection(heading: string, blocks: RichTextBlock[]): BodySection {
  return { heading: { type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text: heading }] }, blocks };
}

function listBlocks({ heading, blocks }: BodySection): RichTextBlock[] {
  return heading === null ? blocks : [heading, ...(blocks.length > 0 ? blocks : [EMPTY_PARAGRAPH])];
}

/**
 * Changes the template of `body` and keeps everything that the author wrote. Only the unused headings of
 * `previousSections` are removed. Text that had no heading moves under the first new one.
 */
export function applyTemplate(
  body: RichText,
  previousSections: TemplateSection[],
  nextSections: TemplateSection[],
): RichText {
  const keptSections = splitSections(body).filter(
    (section) => section.blocks.length > 0 || !previousSections.some(({ heading }) => hasHeading(section, heading)),
  );
  const addedHeadings = nextSections
    .map(({ heading }) => heading)
    .filter((heading) => !keptSections.some((section) => hasHeading(section, heading)));

  const [firstHeading, ...otherHeadings] = addedHeadings;
  const [openingSection] = keptSections;
  const sections =
    keptSections.length === 1 && openingSection && firstHeading !== undefined
      ? [createSection(firstHeading, openingSection.blocks), ...otherHeadings.map((text) => createSection(text, []))]
      : [...keptSections, ...addedHeadings.map((text) => createSection(text, []))];

  const content = sections.flatMap(listBlocks);
  return { type: 'doc', content: content.length > 0 ? content : [EMPTY_PARAGRAPH] };
}
