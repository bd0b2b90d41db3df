import { isMatch } from 'date-fns/isMatch';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { array, boolean, number, object, string, type Schema } from 'yup';

// Validation messages in this file and in the schemas built from it are shown to users beside the field.

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_PATTERN = /^(19|20)\d{2}-\d{2}-\d{2}$/;
const TIMESTAMP_PATTERN = /^(19|20)\d{2}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d{3})?Z$/;

export function isCalendarDate(value: string): boolean {
  return DATE_PATTERN.test(value) && isMatch(value, 'yyyy-MM-dd');
}

function isTimestamp(value: string): boolean {
  return TIMESTAMP_PATTERN.test(value) && isCalendarDate(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));
}

export function idField(message = 'Choose one of the options') {
  return string().required(message).matches(UUID_PATTERN, message);
}

export function idListField(maxCount: number) {
  return array(idField())
    .defined()
    .max(maxCount, `Choose ${maxCount} at most`)
    .test('unique', 'Choose each option once', (ids) => ids === undefined || new Set(ids).size === ids.length);
}

/** Text that may be empty. `maxLength` counts graphemes, so one emoji is one character. */
export function textField(maxLength: number) {
  return string()
    .defined()
    .test(
      'maxLength',
      `Use ${maxLength} characters at most`,
      (value) => typeof value !== 'string' || value.length <= maxLength || countGraphemes(value) <= maxLength,
    );
}

export function requiredTextField(maxLength: number, message: string) {
  return textField(maxLength).trim().required(message);
}

export function emailField() {
  return string().trim().lowercase().required('Enter an e-mail address').max(254).email('Check the e-mail address');
}

/** A calendar date as `yyyy-MM-dd`. It stays a string everywhere, so no time zone can shift it. */
export function dateField(message = 'Enter a real date') {
  return string()
    .required(message)
    .test('date', message, (value) => typeof value !== 'string' || isCalendarDate(value));
}

/** An instant in the format of `Date.prototype.toISOString`. */
export function timestampField() {
  return string()
    .required('Choose a time')
    .test('timestamp', 'Enter a real time', (value) => typeof value !== 'string' || isTimestamp(value));
}

export function enumField<const Value extends string>(values: readonly Value[], message = 'Choose one of the options') {
  return string().required(message).oneOf(values, message);
}

export function stringField() {
  return string().defined();
}

export function booleanField() {
  return boolean().required();
}

/** A non-negative integer that fits a PostgreSQL `integer`. */
export function countField() {
  return number()
    .required()
    .integer()
    .min(0)
    .max(2 ** 31 - 1);
}

export function listField<Item>(itemSchema: Schema<Item>) {
  return array<object, Item>(itemSchema).defined();
}

export function cursorField() {
  return string().max(2000).optional();
}

/** One page of a keyset-paged list. `nextCursor` is null on the last page. */
export function pageField<Item>(itemSchema: Schema<Item>) {
  return object({ items: listField(itemSchema), nextCursor: string().defined().nullable() });
}

export const emptySchema = object({});
