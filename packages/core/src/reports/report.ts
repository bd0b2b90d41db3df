import { object, type InferType } from 'yup';
import { countField, dateField, enumField, idField, isCalendarDate, listField, stringField } from '../api/fields.ts';
import { addCalendarDays } from '../dates/calendarDate.ts';
import { STORED_DOCUMENT_TYPES, type StoredDocumentType } from '../documents/document.ts';
import { taggedChildSchema } from '../reading/documentView.ts';

const MAX_REPORT_DAY_COUNT = 366;

/** The framework whose top-level outcomes are the quality areas. */
export const NQS_FRAMEWORK_CODE = 'NQS';

export const DOCUMENT_TYPE_PLURAL_LABELS: Record<StoredDocumentType, string> = {
  learning_story: 'Learning stories',
  observation: 'Observations',
  daily_update: 'Daily updates',
  reflection: 'Reflections',
  parent_input: 'Parent input',
};

/** Both bounds are inclusive. */
export const dateRangeSchema = object({
  fromDate: dateField(),
  toDate: dateField().when('fromDate', ([fromDate], field) =>
    typeof fromDate === 'string' && isCalendarDate(fromDate)
      ? field
          .test('order', 'Choose a date on or after the first one', (toDate) => toDate >= fromDate)
          .test('length', 'Choose a year at most', (toDate) => toDate < addCalendarDays(fromDate, MAX_REPORT_DAY_COUNT))
      : field,
  ),
});

/** A date range with exactly one of `roomId` and `childId`. */
export const reportScopeSchema = dateRangeSchema.shape({
  childId: idField().optional(),
  roomId: idField()
    .optional()
    .test(
      'subject',
      'Choose either a room or a child',
      (roomId, { parent }) => (roomId === undefined) !== ((parent as { childId?: string }).childId === undefined),
    ),
});

/** Without `frameworkId`, coverage uses the organisation's first unarchived framework. */
export const reportInputSchema = reportScopeSchema.shape({ frameworkId: idField().optional() });

const reportOutcomeSchema = object({ id: idField(), code: stringField(), title: stringField() });

const childCoverageSchema = taggedChildSchema.shape({
  /** One count for each of the report's `outcomes`, in the same order. */
  documentCounts: listField(countField()),
  attendedDayCount: countField(),
});

export const reportSchema = object({
  typeCounts: listField(object({ type: enumField(STORED_DOCUMENT_TYPES), documentCount: countField() })),
  framework: object({ id: idField(), name: stringField() }).nullable(),
  /** The framework's top-level outcomes. */
  outcomes: listField(reportOutcomeSchema),
  children: listField(childCoverageSchema),
  qualityAreas: listField(reportOutcomeSchema.shape({ documentCount: countField() })),
});

export type DateRange = InferType<typeof dateRangeSchema>;
export type ReportScope = InferType<typeof reportScopeSchema>;
export type ReportInput = InferType<typeof reportInputSchema>;
export type ReportOutcome = InferType<typeof reportOutcomeSchema>;
export type ChildCoverage = InferType<typeof childCoverageSchema>;
export type Report = InferType<typeof reportSchema>;
