import { APOSTROPHES, type TextRange } from './words.ts';

export interface NameOccurrence extends TextRange {
  isHidden: boolean;
  isBarePossessive: boolean;
}

export interface TextEdit extends TextRange {
  text: string;
}

/** Consecutive hidden names of one list, which read as one replacement. */
interface HiddenRun extends TextRange {
  nameCount: number;
  isBarePossessive: boolean;
  /** The run ends its list with a conjunction, and a visible name and a comma precede it: "Mia, Noah and Ava". */
  conjunction: { start: number; text: string } | null;
}

// Grammar depends on nearby text only. The bound keeps the cost linear in the length of the text.
const CONTEXT_LENGTH = 120;
const COMMA_PATTERN = /^ *[,、，] *$/;
const CONJUNCTION_PATTERN = /^(?:,? +(and|or|&) +| *[&+/和] *)$/i;
const SENTENCE_START_PATTERN = /(?:^|\n|[.!?…]["”’')]*\s|[。！？]|[,:] +["“‘'])[^\p{L}\p{N},;]*$/u;
const ABBREVIATION_PATTERN = /\b(?:e\.g|i\.e|vs|mr|mrs|ms|dr)\. +$/i;
const QUOTATION_END_PATTERN = /[!?…]["”’'] +$/;
const SPEECH_VERB_PATTERN = /^ +(?:said|says|asked|asks|called|cried|exclaimed|replied|shouted|told|whispered)\b/;
const OPEN_QUOTATION_PATTERN = /(?:^|\s)['‘](?:[^'’\n]|['’]\p{L})*$/u;
const POSSESSIVE_PATTERN = new RegExp(`^([${APOSTROPHES}])(s(?!\\p{L})|(?!\\p{L}))`, 'iu');

function getSeparator(text: string, left: TextRange, right: TextRange): string {
  return text.slice(left.end, right.start).replace(/[^\S\n]/g, ' ');
}

function getTextBefore(text: string, offset: number): string {
  return text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
}

function getTextAfter(text: string, offset: number): string {
  return text.slice(offset, offset + CONTEXT_LENGTH);
}

/** Two names with a comma between them are usually two clauses: "After Mia helped Noah, Ava laughed". */
function isClauseBoundary(text: string, [first, second, third]: NameOccurrence[]): boolean {
  if (!first || !second || third) {
    return false;
  }
  return getSeparator(text, first, second).startsWith(',') && /^\S* +\p{L}/u.test(getTextAfter(text, second.end));
}

function groupIntoLists(text: string, names: NameOccurrence[]): NameOccurrence[][] {
  const lists: NameOccurrence[][] = [];
  let isPastConjunction = false;
  for (const name of names) {
    const list = lists.at(-1);
    const previousName = list?.at(-1);
    const separator = previousName && !previousName.isBarePossessive ? getSeparator(text, previousName, name) : '';
    const isConjunction = CONJUNCTION_PATTERN.test(separator);
    if (list && (isConjunction || (COMMA_PATTERN.test(separator) && !isPastConjunction))) {
      list.push(name);
    } else {
      lists.push([name]);
    }
    isPastConjunction = isConjunction;
  }
  return lists.flatMap((list) => (isClauseBoundary(text, list) ? list.map((name) => [name]) : [list]));
}

function listHiddenRuns(text: string, list: NameOccurrence[]): HiddenRun[] {
  const runs: HiddenRun[] = [];
  list.forEach((name, index) => {
    if (!name.isHidden) {
      return;
    }
    const { start, end, isBarePossessive } = name;
    const previousName = list[index - 1];
    const run = runs.at(-1);
    if (!run || !previousName?.isHidden) {
      runs.push({ start, end, isBarePossessive, nameCount: 1, conjunction: null });
      return;
    }
    const visibleName = list[index - run.nameCount - 1];
    const conjunctionText = CONJUNCTION_PATTERN.exec(getSeparator(text, previousName, name))?.[1];
    if (visibleName && conjunctionText && COMMA_PATTERN.test(getSeparator(text, visibleName, run))) {
      run.conjunction = { start: visibleName.end, text: ` ${conjunctionText} ` };
    }
    Object.assign(run, { end, isBarePossessive, nameCount: run.nameCount + 1 });
  });
  return runs;
}

function isSentenceStart(text: string, run: HiddenRun): boolean {
  const textBefore = getTextBefore(text, run.start);
  const isSpeechTag = QUOTATION_END_PATTERN.test(textBefore) && SPEECH_VERB_PATTERN.test(getTextAfter(text, run.end));
  return SENTENCE_START_PATTERN.test(textBefore) && !ABBREVIATION_PATTERN.test(textBefore) && !isSpeechTag;
}

/** The possessive ending that replaces the text from `run.end` to `end`, where the typed one does not fit. */
function getPossessiveEnding(text: string, run: HiddenRun): { ending: string; end: number } {
  const isPlural = run.nameCount > 1;
  if (run.isBarePossessive) {
    return { ending: isPlural ? "'" : "'s", end: run.end };
  }
  const [typedEnding = '', apostrophe = '', letterS = ''] = POSSESSIVE_PATTERN.exec(getTextAfter(text, run.end)) ?? [];
  if (isPlural && letterS) {
    return { ending: apostrophe, end: run.end + typedEnding.length };
  }
  const textBefore = getTextBefore(text, run.end);
  if (!isPlural && apostrophe && !letterS && /[sxz]$/i.test(textBefore) && !OPEN_QUOTATION_PATTERN.test(textBefore)) {
    return { ending: `${apostrophe}s`, end: run.end + typedEnding.length };
  }
  return { ending: '', end: run.end };
}

function createEdit(text: string, run: HiddenRun): TextEdit {
  const { ending, end } = getPossessiveEnding(text, run);
  if (run.conjunction) {
    return { start: run.conjunction.start, end, text: `${run.conjunction.text}friends${ending}` };
  }
  const [capitalised, lowerCase] = run.nameCount > 1 ? ['Friends', 'friends'] : ['A friend', 'a friend'];
  return { start: run.start, end, text: (isSentenceStart(text, run) ? capitalised : lowerCase) + ending };
}

/** The edits that make each hidden name read "a friend" with the grammar intact, in order and without overlap. */
export function createNameEdits(text: string, names: NameOccurrence[]): TextEdit[] {
  return groupIntoLists(text, names)
    .flatMap((list) => listHiddenRuns(text, list))
    .map((run) => createEdit(text, run));
}
