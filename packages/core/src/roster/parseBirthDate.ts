import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

// Separators are replaced by spaces first. A two-digit year is tried before a four-digit one, which would accept it too.
const DAY_FIRST_PATTERNS = ['d M yy', 'd M yyyy', 'd MMM yy', 'd MMM yyyy', 'd MMMM yyyy', 'MMM d yyyy', 'MMMM d yyyy'];
const MONTH_FIRST_PATTERNS = ['M d yy', 'M d yyyy'];
const MAX_AGE_YEAR_COUNT = 20;

function parseWithPatterns(text: string, patterns: string[], today: string): string | undefined {
  const date = patterns.map((pattern) => parse(text, pattern, parseISO(today))).find(isValid);
  return date && lightFormat(date, 'yyyy-MM-dd');
}

export function parseBirthDate(cell: string, today: string): { birthDate: string } | { error: string } {
  const text = cell
    .replace(/[T ]\d{1,2}:\d{2}.*$/, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bSept\b/i, 'Sep')
    .replace(/[\s/.,-]+/g, ' ')
    .trim();
  if (text === '') {
    return { error: 'The date of birth is missing.' };
  }
  const birthDate = parseWithPatterns(text, /^\d{4} /.test(text) ? ['yyyy M d'] : DAY_FIRST_PATTERNS, today);
  if (birthDate === undefined) {
    const isMonthFirst = parseWithPatterns(text, MONTH_FIRST_PATTERNS, today) !== undefined;
    return {
      error: isMonthFirst
        ? `“${cell}” has the month first. Dates must be day first, such as 25/12/2024.`
        : `There is no such date as “${cell}”.`,
    };
  }
  if (birthDate > today || Number(birthDate.slice(0, 4)) < Number(today.slice(0, 4)) - MAX_AGE_YEAR_COUNT) {
    return { error: `“${cell}” can’t be a child’s date of birth.` };
  }
  return { birthDate };
}
