export const ROSTER_FIELD_LABELS = {
  firstName: 'Child’s first name',
  lastName: 'Child’s last name',
  fullName: 'Child’s full name',
  preferredName: 'Preferred name',
  birthDate: 'Date of birth',
  room: 'Room',
  status: 'Enrolment status',
  guardian1Name: 'Guardian’s name',
  guardian1LastName: 'Guardian’s last name',
  guardian1Email: 'Guardian’s e-mail',
  guardian1Phone: 'Guardian’s phone',
  guardian2Name: 'Second guardian’s name',
  guardian2LastName: 'Second guardian’s last name',
  guardian2Email: 'Second guardian’s e-mail',
  guardian2Phone: 'Second guardian’s phone',
  ignored: 'Not imported',
};

export type RosterField = keyof typeof ROSTER_FIELD_LABELS;
export const ROSTER_FIELDS = Object.keys(ROSTER_FIELD_LABELS) as RosterField[];

const GUARDIAN = '(?:parent|guardian|carer|parentguardian)s?';
const GUARDIAN_PREFIXES = {
  guardian1: `(?:${GUARDIAN}1?|(?:primary|first)${GUARDIAN})`,
  guardian2: `(?:${GUARDIAN}2|second(?:ary)?${GUARDIAN})`,
};
const EMAIL = 'email(?:address)?';
const PHONE = '(?:phone|mobile|mobilephone)(?:number)?';
const FIRST_NAME = '(?:firstname|givennames?)';
const LAST_NAME = '(?:lastname|surname|familyname)';

const HEADER_PATTERNS: [RosterField, string][] = [
  ['firstName', `(?:childs?)?${FIRST_NAME}`],
  ['lastName', `(?:childs?)?${LAST_NAME}`],
  ['fullName', 'childs?(?:name|fullname)?|name|fullname'],
  ['preferredName', '(?:childs?)?(?:preferredname|nickname|knownas)'],
  ['birthDate', '(?:childs?)?(?:dateofbirth|birthdate|birthday|dob)'],
  ['room', '(?:room|class|group)(?:name)?'],
  ['status', '(?:enrolment|enrollment|child)?status'],
  ['guardian1Email', EMAIL],
  ['guardian1Phone', PHONE],
  ...(['guardian1', 'guardian2'] as const).flatMap((guardian): [RosterField, string][] => [
    [`${guardian}Name`, `${GUARDIAN_PREFIXES[guardian]}(?:name|fullname|${FIRST_NAME})?`],
    [`${guardian}LastName`, GUARDIAN_PREFIXES[guardian] + LAST_NAME],
    [`${guardian}Email`, GUARDIAN_PREFIXES[guardian] + EMAIL],
    [`${guardian}Phone`, GUARDIAN_PREFIXES[guardian] + PHONE],
  ]),
];

export function recogniseHeader(header: string): RosterField {
  const key = header.toLowerCase().replace(/[^a-z0-9]/g, '');
  return HEADER_PATTERNS.find(([, pattern]) => new RegExp(`^(?:${pattern})$`).test(key))?.[0] ?? 'ignored';
}

export function countRecognisedHeaders(cells: string[]): number {
  return cells.filter((cell) => recogniseHeader(cell) !== 'ignored').length;
}

/** What the admin must fix in the columns before any row can be read. */
export function listColumnErrors(fields: RosterField[]): string[] {
  const requiredFields: RosterField[] = [fields.includes('fullName') ? 'fullName' : 'firstName', 'birthDate', 'room'];
  const repeatedFields = new Set(
    fields.filter((field, index) => field !== 'ignored' && fields.indexOf(field) !== index),
  );
  return [
    ...requiredFields
      .filter((field) => !fields.includes(field))
      .map((field) => `Choose the column for “${ROSTER_FIELD_LABELS[field]}”.`),
    ...[...repeatedFields].map((field) => `More than one column is “${ROSTER_FIELD_LABELS[field]}”. Keep one.`),
  ];
}
