import { canBeBarePossessive, findInitial, isFormMatch, type WordSpan } from './matchNameForm.ts';
import type { NameIndex } from './nameIndex.ts';
import { splitWords, type TextRange, type Word } from './words.ts';

export interface ChildNameRange<Child> extends TextRange {
  /** Every child whom the text in this range can mean. */
  children: Child[];
  /** The range includes a possessive s that has no apostrophe. */
  isBarePossessive: boolean;
}

interface NameMatch<Child> {
  child: Child;
  end: number;
  isBarePossessive: boolean;
}

/** The full stop after an initial belongs to the name unless it also ends the sentence. */
function getInitialEnd(text: string, initial: Word): number {
  const continuesSentence = /^\.(?:[,;:!?)]|['’]s| +[\p{Ll}&(])/u.test(text.slice(initial.end, initial.end + 8));
  return continuesSentence ? initial.end + 1 : initial.end;
}

function listSpanMatches<Child>(
  text: string,
  span: WordSpan,
  key: string,
  index: NameIndex<Child>,
): NameMatch<Child>[] {
  const matches: NameMatch<Child>[] = [];
  for (const form of index.formsByKey.get(key) ?? []) {
    const initial = findInitial(span, form);
    if (isFormMatch(span, form) && (initial || !form.isAmbiguous)) {
      const end = initial ? getInitialEnd(text, initial) : span.lastWord.end;
      matches.push({ child: form.child, end, isBarePossessive: false });
    }
  }
  if (matches.length > 0 || !canBeBarePossessive(span.lastWord)) {
    return matches;
  }
  return (index.formsByKey.get(key.slice(0, -1)) ?? [])
    .filter((form) => !form.isAmbiguous && isFormMatch(span, form))
    .map((form) => ({ child: form.child, end: span.lastWord.end, isBarePossessive: true }));
}

/** Every name that starts at `words[startIndex]`, of any length. */
function listMatches<Child>(
  text: string,
  words: Word[],
  startIndex: number,
  index: NameIndex<Child>,
): NameMatch<Child>[] {
  const matches: NameMatch<Child>[] = [];
  const firstWord = words[startIndex];
  let key = '';
  for (let endIndex = startIndex; key === '' || index.keyPrefixes.has(key); endIndex++) {
    const lastWord = words[endIndex];
    if (!firstWord || !lastWord) {
      break;
    }
    key += lastWord.key;
    if (index.formsByKey.has(key) || index.formsByKey.has(key.slice(0, -1))) {
      const spanWords = words.slice(startIndex, endIndex + 1);
      const [nextWord, wordAfterNext] = words.slice(endIndex + 1, endIndex + 3);
      matches.push(
        ...listSpanMatches(text, { words: spanWords, firstWord, lastWord, nextWord, wordAfterNext }, key, index),
      );
    }
  }
  return matches;
}

/** The end offset of the longest exempt phrase that starts at `words[startIndex]`, or 0. */
function getExemptPhraseEnd(words: Word[], startIndex: number, exemptPhrases: string[][]): number {
  let end = 0;
  for (const keys of exemptPhrases) {
    const isMatch = keys.every((key, offset) => {
      const word = words[startIndex + offset];
      return word?.key === key && (offset === 0 || !word.separator.includes('\n'));
    });
    if (isMatch) {
      end = Math.max(end, words[startIndex + keys.length - 1]?.end ?? 0);
    }
  }
  return end;
}

/** Finds the children's names in `text`, in order and without overlap. The longest name at an offset wins. */
export function findChildNameRanges<Child>(text: string, index: NameIndex<Child>): ChildNameRange<Child>[] {
  const words = splitWords(text);
  const ranges: ChildNameRange<Child>[] = [];
  let exemptEnd = 0;
  let previousRangeEnd = 0;

  words.forEach(({ start }, wordIndex) => {
    exemptEnd = Math.max(exemptEnd, getExemptPhraseEnd(words, wordIndex, index.exemptPhrases));
    const matches = start < previousRangeEnd ? [] : listMatches(text, words, wordIndex, index);
    const end = matches.reduce((maxEnd, match) => Math.max(maxEnd, match.end), 0);
    if (end <= exemptEnd) {
      return;
    }
    const longestMatches = matches.filter((match) => match.end === end);
    const children = [...new Set(longestMatches.map((match) => match.child))];
    ranges.push({ start, end, children, isBarePossessive: longestMatches.every((match) => match.isBarePossessive) });
    previousRangeEnd = end;
  });
  return ranges;
}
