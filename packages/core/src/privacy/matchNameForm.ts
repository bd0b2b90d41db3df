import { COMMON_WORDS, NAMES_ENDING_IN_S } from './commonWords.ts';
import type { NameForm } from './nameIndex.ts';
import { isApostrophe, isCapitalised, type Word } from './words.ts';

const CONTRACTION_SUFFIXES = new Set(['d', 'll', 'm', 're', 's', 't', 've']);
const SPACE_PATTERN = /^[^\S\r\n]+$/;
const JOINER_PATTERN = /^\p{Cf}*[-‐‑–._+]?$/u;

/** Consecutive words of a text whose keys, concatenated, equal the key of a name form. */
export interface WordSpan {
  words: Word[];
  firstWord: Word;
  lastWord: Word;
  nextWord: Word | undefined;
  wordAfterNext: Word | undefined;
}

function isLowerCaseCommonWord(word: Word): boolean {
  return COMMON_WORDS.has(word.text);
}

function isCapitalisedSyllable(word: Word): boolean {
  return isCapitalised(word) && word.key.length > 1;
}

/** Accepts Mary Jane for Mary-Jane and Min Jun for Minjun, but not "is a" for Isa or "she'll" for Shell. */
function hasValidSeparators({ words }: WordSpan, { wordOffsets }: NameForm<unknown>): boolean {
  let offset = 0;
  return words.every((word, index) => {
    const previousWord = words[index - 1];
    offset += previousWord?.key.length ?? 0;
    if (!previousWord || JOINER_PATTERN.test(word.separator)) {
      return true;
    }
    if (isApostrophe(word.separator)) {
      return wordOffsets.includes(offset) || !CONTRACTION_SUFFIXES.has(word.key);
    }
    const isSplitName = isCapitalisedSyllable(previousWord) && isCapitalisedSyllable(word);
    return SPACE_PATTERN.test(word.separator) && (wordOffsets.includes(offset) || isSplitName);
  });
}

/** True for "will", "we will cook" (Will Cook), "gave Noah green paint" (Noah Green) and "Don't". */
function isOrdinaryText({ words, firstWord, lastWord, nextWord }: WordSpan, { kind }: NameForm<unknown>): boolean {
  if (words.every(isLowerCaseCommonWord) || (nextWord?.key === 't' && isApostrophe(nextWord.separator))) {
    return true;
  }
  const [givenWord, surnameWord] = kind === 'surname_then_given' ? [lastWord, firstWord] : [firstWord, lastWord];
  const isSpaced = SPACE_PATTERN.test(lastWord.separator);
  return kind !== 'given' && isSpaced && isCapitalised(givenWord) && isLowerCaseCommonWord(surnameWord);
}

export function isFormMatch(span: WordSpan, form: NameForm<unknown>): boolean {
  return hasValidSeparators(span, form) && !isOrdinaryText(span, form);
}

/** Returns the word after a given name if it is the initial of that child's surname. */
export function findInitial({ nextWord, wordAfterNext }: WordSpan, form: NameForm<unknown>): Word | undefined {
  if (form.kind !== 'given' || !nextWord || !form.surnameInitials.includes(nextWord.key)) {
    return undefined;
  }
  if (!SPACE_PATTERN.test(nextWord.separator) && !/^[-_]?$/.test(nextWord.separator)) {
    return undefined;
  }
  if (!wordAfterNext) {
    return nextWord;
  }
  const isArticleOrPronoun = ['a', 'i', 'I'].includes(nextWord.text) && SPACE_PATTERN.test(wordAfterNext.separator);
  const startsContraction = isApostrophe(wordAfterNext.separator) && wordAfterNext.key !== 's';
  const startsCompound = wordAfterNext.separator === '-' && SPACE_PATTERN.test(nextWord.separator);
  return isArticleOrPronoun || startsContraction || startsCompound ? undefined : nextWord;
}

/** True if `word` can be a name followed by a possessive s that lacks its apostrophe, as in "Noahs hat". */
export function canBeBarePossessive(word: Word): boolean {
  const stem = word.key.slice(0, -1);
  const minStemLength = isCapitalised(word) ? 3 : 4;
  return (
    word.key.endsWith('s') &&
    stem.length >= minStemLength &&
    !COMMON_WORDS.has(stem) &&
    !COMMON_WORDS.has(word.key) &&
    !NAMES_ENDING_IN_S.has(word.key)
  );
}
