import type { InferType, Schema } from 'yup';
import { enumField } from '../api/fields.ts';
import { noticeSummarySchema } from '../notices/notice.ts';
import { timelineItemSchema } from './documentView.ts';

const documentEntrySchema = timelineItemSchema.shape({ kind: enumField(['document']) });
const noticeEntrySchema = noticeSummarySchema.shape({ kind: enumField(['notice']) });

export type TimelineEntry = InferType<typeof documentEntrySchema> | InferType<typeof noticeEntrySchema>;

/** yup has no union type, so the schema is chosen by the entry's `kind`. */
export const timelineEntrySchema = (documentEntrySchema as Schema).when('.kind', ([kind], schema: Schema) =>
  kind === 'notice' ? noticeEntrySchema : schema,
) as Schema<TimelineEntry>;
