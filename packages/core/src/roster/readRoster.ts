import { ValidationError, type AnyObjectSchema } from 'yup';
import { emailField, requiredTextField } from '../api/fields.ts';
import { roomDetailsSchema } from '../organisation/organisation.ts';
import { childDetailsSchema, type ChildName } from '../people/child.ts';
import { contactDetailsSchema } from '../people/person.ts';
import { listWordKeys } from '../privacy/words.ts';
import { countRecognisedHeaders, listColumnErrors, recogniseHeader, type RosterField } from './columns.ts';
import { parseBirthDate } from './parseBirthDate.ts';

const MAX_TITLE_ROW_COUNT = 20;
const MIN_HEADER_CELL_COUNT = 3;
const ENROLLED_STATUS_PATTERN = /^(|active|enrolled|current|casual|permanent|confirmed|yes|true)$/i;

const nameSchema = childDetailsSchema.pick(['firstName', 'lastName', 'preferredName']);
const roomNameSchema = roomDetailsSchema.pick(['name']);
const guardianSchema = contactDetailsSchema.shape({
  name: requiredTextField(120, 'Enter the guardian’s name'),
  email: emailField(),
});

export interface RosterGuardian {
  name: string;
  email: string;
  phone: string;
}

export interface RosterChild extends ChildName {
  rowNumber: number;
  birthDate: string;
  roomName: string;
  guardians: RosterGuardian[];
}

/** `rowNumber` is the row's number in a spreadsheet, or null for a problem with the columns. */
export interface RowMessage {
  rowNumber: number | null;
  message: string;
}

export interface Roster {
  columns: { header: string; field: RosterField }[];
  children: RosterChild[];
  skippedRows: RowMessage[];
  errors: RowMessage[];
}

type GetCell = (field: RosterField) => string;

export function getNameKey(name: string): string {
  return listWordKeys(name).join('') || name;
}

export function getChildKey({
  firstName,
  lastName,
  birthDate,
}: Pick<RosterChild, 'firstName' | 'lastName' | 'birthDate'>): string {
  return `${getNameKey(`${firstName} ${lastName}`)} ${birthDate}`;
}

function listFieldErrors(schema: AnyObjectSchema, values: Record<string, string | null>): string[] {
  try {
    schema.validateSync(values, { abortEarly: false });
    return [];
  } catch (error) {
    return (error as ValidationError).inner.map(({ path = '', message }) =>
      values[path] ? `${message}: “${values[path]}”.` : `${message}.`,
    );
  }
}

/** A full name is "First Last" or "Last, First". */
function readName(getCell: GetCell): ChildName {
  const preferredName = getCell('preferredName') || null;
  if (getCell('firstName') !== '' || getCell('fullName') === '') {
    return { firstName: getCell('firstName'), lastName: getCell('lastName'), preferredName };
  }
  const [firstName = '', ...lastNames] = getCell('fullName')
    .split(/\s*,\s*/)
    .reverse()
    .join(' ')
    .split(' ');
  return { firstName, lastName: getCell('lastName') || lastNames.join(' '), preferredName };
}

function readGuardians(getCell: GetCell): RosterGuardian[] {
  return (['guardian1', 'guardian2'] as const)
    .map((prefix) => ({
      name: `${getCell(`${prefix}Name`)} ${getCell(`${prefix}LastName`)}`.trim(),
      email: getCell(`${prefix}Email`).toLowerCase(),
      phone: getCell(`${prefix}Phone`),
    }))
    .filter(({ name, email }) => name !== '' || email !== '');
}

function readRow(getCell: GetCell, rowNumber: number, today: string): RosterChild | string[] {
  const name = readName(getCell);
  const guardians = readGuardians(getCell);
  const parsedDate = parseBirthDate(getCell('birthDate'), today);
  const messages = [
    ...listFieldErrors(nameSchema, { ...name }),
    ...('error' in parsedDate ? [parsedDate.error] : []),
    ...listFieldErrors(roomNameSchema, { name: getCell('room') }),
    ...guardians.flatMap((guardian) => listFieldErrors(guardianSchema, { ...guardian })),
  ];
  return messages.length > 0 || 'error' in parsedDate
    ? messages
    : { rowNumber, ...name, ...parsedDate, roomName: getCell('room'), guardians };
}

/** The row with the most recognised headers, or else the first that is as wide as a table. */
function findHeaderIndex(rows: string[][]): number {
  const counts = rows.slice(0, MAX_TITLE_ROW_COUNT).map(countRecognisedHeaders);
  const maxCount = Math.max(0, ...counts);
  return maxCount > 1
    ? counts.indexOf(maxCount)
    : rows.findIndex((cells) => cells.filter(Boolean).length >= MIN_HEADER_CELL_COUNT);
}

/** Exports with one row per guardian repeat the child. */
function addChild(childrenByKey: Map<string, RosterChild>, child: RosterChild): string | undefined {
  const earlierChild = childrenByKey.get(getChildKey(child)) ?? { ...child, guardians: [] };
  childrenByKey.set(getChildKey(child), earlierChild);
  for (const guardian of child.guardians) {
    if (!earlierChild.guardians.some(({ email }) => email === guardian.email)) {
      earlierChild.guardians.push(guardian);
    }
  }
  return getNameKey(earlierChild.roomName) === getNameKey(child.roomName)
    ? undefined
    : `Row ${earlierChild.rowNumber} has the same child in another room.`;
}

/** `rawRows` has one item per spreadsheet row, empty ones included. `chosenFields` replaces the recognised columns. */
export function readRoster(rawRows: string[][], today: string, chosenFields?: RosterField[]): Roster {
  const rows = rawRows.map((cells) => cells.map((cell) => cell.normalize().replace(/\s+/g, ' ').trim()));
  const headerIndex = findHeaderIndex(rows);
  const headers = rows[headerIndex] ?? [];
  const columns = headers.map((header, index) => ({ header, field: chosenFields?.[index] ?? recogniseHeader(header) }));
  const fields = columns.map(({ field }) => field);
  const columnErrors =
    headerIndex < 0 ? ['No table was found. The file needs a row of column names.'] : listColumnErrors(fields);
  if (columnErrors.length > 0) {
    return {
      columns,
      children: [],
      skippedRows: [],
      errors: columnErrors.map((message) => ({ rowNumber: null, message })),
    };
  }

  const childrenByKey = new Map<string, RosterChild>();
  const skippedRows: RowMessage[] = [];
  const errors: RowMessage[] = [];
  rows.forEach((cells, index) => {
    if (index <= headerIndex || cells.every((cell) => cell === '') || cells.join() === headers.join()) {
      return;
    }
    const rowNumber = index + 1;
    const getCell: GetCell = (field) => cells[fields.indexOf(field)] ?? '';
    if (!ENROLLED_STATUS_PATTERN.test(getCell('status'))) {
      const { firstName, lastName } = readName(getCell);
      skippedRows.push({ rowNumber, message: `${firstName} ${lastName} has the status “${getCell('status')}”.` });
      return;
    }
    const result = readRow(getCell, rowNumber, today);
    const messages = Array.isArray(result) ? result : [addChild(childrenByKey, result) ?? []].flat();
    errors.push(...messages.map((message) => ({ rowNumber, message })));
  });
  return { columns, children: [...childrenByKey.values()], skippedRows, errors };
}
