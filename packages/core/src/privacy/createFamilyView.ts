import { getPlainText, type RichText } from '../richText/richText.ts';
import { findChildNameRanges } from './findChildNameRanges.ts';
import { getMediaHiddenReason, type MediaHiddenReason, type TaggedMedia } from './mediaVisibility.ts';
import type { NameCandidate } from './nameCandidates.ts';
import { createNameIndex } from './nameIndex.ts';
import { listDecodedHrefs, redactRichText, type ReplacementsByNode } from './redactRichText.ts';
import { redactText, type NameReplacement, type RedactedText, type Redactor } from './redactText.ts';

interface MediaText {
  caption: string;
  fileName: string | null;
}

export interface DocumentContent<Media extends MediaText> {
  title: string;
  body: RichText;
  exemptPhrases: readonly string[];
  media: readonly Media[];
}

export interface FamilyContext {
  familyChildIds: readonly string[];
  /** Every child whose name may be in the text, the family's own children included. */
  candidates: readonly NameCandidate[];
}

export interface FamilyMedia<Media> {
  /** The item as the author wrote it. A family gets `caption` and `fileName` below instead of its own. */
  source: Media;
  caption: RedactedText;
  fileName: RedactedText | null;
}

export interface FamilyView<Media> {
  title: RedactedText;
  body: RichText;
  media: FamilyMedia<Media>[];
  /** This field and the following ones explain the view to its author, and are never sent to a family. */
  bodyReplacements: ReplacementsByNode;
  /** Every replacement in the title, the body and the visible media. */
  replacements: NameReplacement[];
  hiddenMedia: { source: Media; reason: MediaHiddenReason }[];
}

export function createRedactor(
  { familyChildIds, candidates }: FamilyContext,
  exemptPhrases: readonly string[],
): Redactor {
  const index = createNameIndex(candidates, exemptPhrases);
  return (text) => redactText(text, index, (child) => child.id !== null && familyChildIds.includes(child.id));
}

/** Every text of `document` that `createFamilyView` redacts. */
export function listFamilyTexts({ title, body, media }: DocumentContent<MediaText>): string[] {
  const mediaTexts = media.flatMap((item) => [item.caption, item.fileName ?? '']);
  return [title, getPlainText(body), ...listDecodedHrefs(body), ...mediaTexts];
}

/** The candidates that `texts` name. Redacting `texts` with these alone gives the same result as with all of them. */
export function findNamedCandidates(texts: readonly string[], candidates: readonly NameCandidate[]): NameCandidate[] {
  const index = createNameIndex(candidates);
  return [...new Set(texts.flatMap((text) => findChildNameRanges(text, index)).flatMap((range) => range.children))];
}

/** What one family sees of `document`. The server's responses and the author's preview both come from here. */
export function createFamilyView<Media extends MediaText & TaggedMedia>(
  document: DocumentContent<Media>,
  family: FamilyContext,
): FamilyView<Media> {
  const redact = createRedactor(family, document.exemptPhrases);
  const title = redact(document.title);
  const { body, replacementsByNode } = redactRichText(document.body, redact);
  const media: FamilyMedia<Media>[] = [];
  const hiddenMedia: FamilyView<Media>['hiddenMedia'] = [];

  for (const source of document.media) {
    const reason = getMediaHiddenReason(source, family.familyChildIds);
    if (reason) {
      hiddenMedia.push({ source, reason });
    } else {
      const fileName = source.fileName === null ? null : redact(source.fileName);
      media.push({ source, caption: redact(source.caption), fileName });
    }
  }

  const replacements = [
    ...title.replacements,
    ...replacementsByNode.values(),
    ...media.flatMap((item) => [...item.caption.replacements, ...(item.fileName?.replacements ?? [])]),
  ];
  return { title, body, media, bodyReplacements: replacementsByNode, replacements, hiddenMedia };
}
