import { createNameEdits } from './createNameEdits.ts';
import { findChildNameRanges } from './findChildNameRanges.ts';
import type { NameIndex } from './nameIndex.ts';
import type { TextRange } from './words.ts';

/** `start` and `end` are offsets in the redacted text. */
export interface NameReplacement extends TextRange {
  text: string;
  /** The text as the author wrote it, and the range of it that was replaced. For staff only. */
  source: TextRange & { text: string };
}

export interface RedactedText {
  text: string;
  replacements: NameReplacement[];
}

export type Redactor = (text: string) => RedactedText;

/** A name stays if it can mean a visible child, so a first name that two children share stays for both families. */
export function redactText<Child>(
  sourceText: string,
  index: NameIndex<Child>,
  isVisible: (child: Child) => boolean,
): RedactedText {
  const names = findChildNameRanges(sourceText, index).map((range) => ({
    ...range,
    isHidden: !range.children.some(isVisible),
  }));
  const replacements: NameReplacement[] = [];
  let text = '';
  let sourceOffset = 0;
  for (const edit of createNameEdits(sourceText, names)) {
    text += sourceText.slice(sourceOffset, edit.start);
    const source = { text: sourceText, start: edit.start, end: edit.end };
    replacements.push({ text: edit.text, start: text.length, end: text.length + edit.text.length, source });
    text += edit.text;
    sourceOffset = edit.end;
  }
  return { text: text + sourceText.slice(sourceOffset), replacements };
}
