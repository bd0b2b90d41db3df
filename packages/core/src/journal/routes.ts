import { object } from 'yup';
import { cursorField, enumField, idField, pageField } from '../api/fields.ts';
import { ROLES, type RouteTable } from '../api/route.ts';
import { JOURNAL_OUTCOME_CODES, journalDaySchema, journalPhotoSchema, journalStorySchema } from './journal.ts';

const childPageSchema = object({ childId: idField(), cursor: cursorField() });
const documentPageSchema = childPageSchema.shape({ outcomeCode: enumField(JOURNAL_OUTCOME_CODES).optional() });

export const journalRoutes = {
  listJournalStories: {
    summary: 'List the published documents about a child, latest date first',
    method: 'GET',
    path: '/children/:childId/journal/stories',
    roles: ROLES,
    input: documentPageSchema,
    output: pageField(journalStorySchema),
  },
  listJournalPhotos: {
    summary: 'List the photos and videos tagged with a child; a page holds those of up to 20 documents',
    method: 'GET',
    path: '/children/:childId/journal/photos',
    roles: ROLES,
    carriesImages: true,
    input: documentPageSchema,
    output: pageField(journalPhotoSchema),
  },
  listJournalDays: {
    summary: 'List the days on which a child was signed in or absent, latest first; refuses a restricted guardian',
    method: 'GET',
    path: '/children/:childId/journal/days',
    roles: ROLES,
    input: childPageSchema,
    output: pageField(journalDaySchema),
  },
} as const satisfies RouteTable;
