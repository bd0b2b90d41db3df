import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { object, type InferType } from 'yup';
import {
  dateField,
  idField,
  idListField,
  listField,
  requiredTextField,
  stringField,
  textField,
} from '../api/fields.ts';
import { addCalendarDays } from '../dates/calendarDate.ts';

const WORKDAY_COUNT = 5;

/** What an educator enters. */
export const followUpDetailsSchema = object({
  title: requiredTextField(200, 'Name the experience'),
  notes: textField(2000).trim(),
  plannedOn: dateField('Choose a day'),
  childIds: idListField(200),
  outcomeIds: idListField(100),
});

/** `roomId` and `sourceDocId` are fixed by the first save. */
export const followUpInputSchema = followUpDetailsSchema.shape({
  followUpId: idField(),
  roomId: idField(),
  sourceDocId: idField(),
});

export const followUpSchema = followUpInputSchema.shape({
  /** Null when the caller cannot read the source document. */
  sourceTitle: stringField().nullable(),
  /** The documents that record the experience and that the caller can read, oldest first. */
  docIds: listField(idField()),
});

export type FollowUpDetails = InferType<typeof followUpDetailsSchema>;
export type FollowUpInput = InferType<typeof followUpInputSchema>;
export type FollowUp = InferType<typeof followUpSchema>;

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addCalendarDays(date, 1 - getISODay(parseISO(date)));
}

export interface ProgramDay<Item> {
  date: string;
  followUps: Item[];
}

/** Monday to Friday of the week of `date`, and its weekend days that have a follow-up. */
export function listProgramDays<Item extends { plannedOn: string }>(
  date: string,
  followUps: Item[],
): ProgramDay<Item>[] {
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(getWeekStart(date), index))
    .map((dayDate) => ({ date: dayDate, followUps: followUps.filter(({ plannedOn }) => plannedOn === dayDate) }))
    .filter((day, index) => index < WORKDAY_COUNT || day.followUps.length > 0);
}
