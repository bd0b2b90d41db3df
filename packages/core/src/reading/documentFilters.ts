import { object, type InferType } from 'yup';
import { dateField, enumField, idField, textField } from '../api/fields.ts';
import { DOCUMENT_STATUSES, STORED_DOCUMENT_TYPES } from '../documents/document.ts';

export const MAX_SEARCH_LENGTH = 100;

export const DOCUMENT_SORTS = ['date_descending', 'date_ascending', 'title_ascending', 'title_descending'] as const;
export type DocumentSort = (typeof DOCUMENT_SORTS)[number];

export const documentFiltersSchema = object({
  search: textField(MAX_SEARCH_LENGTH).optional(),
  type: enumField(STORED_DOCUMENT_TYPES).optional(),
  childId: idField().optional(),
  roomId: idField().optional(),
  authorId: idField().optional(),
  /** Also matches the outcomes under it. */
  outcomeId: idField().optional(),
  /** Without it, the list has every status except `archived`. */
  status: enumField(DOCUMENT_STATUSES).optional(),
  /** Inclusive bounds on `occurredOn`. */
  fromDate: dateField().optional(),
  toDate: dateField().optional(),
  sort: enumField(DOCUMENT_SORTS).optional(),
});

export type DocumentFilters = InferType<typeof documentFiltersSchema>;
