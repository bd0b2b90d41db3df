export interface TextRange {
  start: number;
  end: number;
}

export interface Word extends TextRange {
  text: string;
  /** `text` without case and accents. */
  key: string;
  /** The characters between the previous word and this one. */
  separator: string;
}

// Hangul is written with spaces, but its particles attach to the name.
const UNSPACED_SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar', 'Tibetan']
  .map((script) => `\\p{Script=${script}}`)
  .join('');
const DECOMPOSED_HANGUL_SYLLABLE = '[\\u1100-\\u115f][\\u1160-\\u11ff]+';
const UNSPACED_CHARACTER = `[${UNSPACED_SCRIPTS}\\u30fc][\\p{M}\\uff9e\\uff9f]*`;
// U+02BB and U+02BC are letters in Unicode, and apostrophes in names such as Keʻala.
const SPACED_LETTER = `(?![${UNSPACED_SCRIPTS}\\u02bb\\u02bc])\\p{L}\\p{M}*`;
// Splits NoahReport, but not McKenzie.
const CAMEL_CASE_BOUNDARY = '(?<=\\p{L}{2}\\p{Ll})\\p{Lu}';
const SPACED_WORD = `${SPACED_LETTER}(?:(?!${CAMEL_CASE_BOUNDARY})${SPACED_LETTER})*`;
const WORD_PATTERN = new RegExp(`${DECOMPOSED_HANGUL_SYLLABLE}|${UNSPACED_CHARACTER}|${SPACED_WORD}|\\p{Nd}+`, 'gu');

const ASCII_WORD_PATTERN = /^\w+$/;
// Accents, Hebrew and Arabic vowel points, and variation selectors. Indic and Thai vowel signs distinguish names.
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;
const UNDECOMPOSABLE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  þ: 'th',
};
const UNDECOMPOSABLE_LETTER_PATTERN = new RegExp(`[${Object.keys(UNDECOMPOSABLE_LETTERS).join('')}]`, 'g');

function createWordKey(text: string): string {
  if (ASCII_WORD_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(UNDECOMPOSABLE_LETTER_PATTERN, (letter) => UNDECOMPOSABLE_LETTERS[letter] ?? letter);
}

/** Splits `text` into runs of letters or digits. In a script without spaces, each character is a word. */
export function splitWords(text: string): Word[] {
  let previousEnd = 0;
  return Array.from(text.matchAll(WORD_PATTERN), ({ 0: wordText, index: start }) => {
    const separator = text.slice(previousEnd, start);
    previousEnd = start + wordText.length;
    return { text: wordText, key: createWordKey(wordText), separator, start, end: previousEnd };
  });
}

export function listWordKeys(text: string): string[] {
  return splitWords(text).map((word) => word.key);
}

export function isCapitalised(word: Word): boolean {
  return word.text.charAt(0) !== word.text.charAt(0).toLowerCase();
}

export const APOSTROPHES = "'’‘ʻʼ`´′";

export function isApostrophe(text: string): boolean {
  return text.length === 1 && APOSTROPHES.includes(text);
}
