import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import type { Answer } from '@childcare/core/forms/answers.ts';
import type { Assignment, FormResponse } from '@childcare/core/forms/formViews.ts';
import type { NamedEntity, TaggedChild } from '@childcare/core/reading/documentView.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { requireChildren } from '../../access/children.ts';
import { isAssignmentVisible, requireForm } from '../../access/forms.ts';
import { requireVisibleRow } from '../../access/predicate.ts';
import type { Database, Tables } from '../../database/database.ts';
import { createKeysetOrder, getKeysetSortKey, sortByTitle, type SortDefinition } from '../../database/keysetOrder.ts';
import { createPage, PAGE_SIZE } from '../../database/paging.ts';
import { selectNamedUser } from '../../database/selectNamedUser.ts';
import type { ActorContext } from '../../http/handler.ts';
import { containsWords } from '../people/nameSearch.ts';

const MAX_UNANSWERED_COUNT = 100;

interface ResponseRow extends Pick<FormResponse, 'id' | 'status'> {
  parent: NamedEntity;
  child: TaggedChild;
  submittedAt: Date | null;
  remindedAt: Date | null;
}

interface AssignmentRow extends ResponseRow, Omit<Assignment, keyof ResponseRow | 'dueAt' | 'answers'> {
  dueAt: Date;
  answers: Answer[] | null;
}

const SORTS = {
  // Unanswered by due time, then answered from the latest. 10^11 seconds is later than any due time.
  unanswered_first: {
    expression: sql`coalesce(1e11 - extract(epoch from submitted_at), extract(epoch from form.due_at))::float8`,
    type: 'number',
  },
  newest: { expression: sql`form_assignment.created_at`, type: 'timestamp', isDescending: true },
  title: sortByTitle('form.title'),
} satisfies Record<string, SortDefinition>;

export const CHILD_NAME_SORT: SortDefinition = {
  expression: sql`lower(coalesce(child.preferred_name, child.first_name) || ' ' || child.last_name)`,
  type: 'text',
};

export function selectResponses(
  database: Database,
): SelectQueryBuilder<Tables, 'formAssignment' | 'child', ResponseRow> {
  const child = sql<TaggedChild>`json_build_object(
    'id', child.id, 'firstName', child.first_name, 'lastName', child.last_name, 'preferredName', child.preferred_name
  )`;
  return database
    .selectFrom('formAssignment')
    .innerJoin('child', 'child.id', 'formAssignment.childId')
    .select(['formAssignment.id', 'status', 'submittedAt', 'remindedAt'])
    .select([child.as('child'), selectNamedUser('formAssignment.parentId').as('parent')]);
}

function selectAssignments(
  database: Database,
): SelectQueryBuilder<Tables, 'formAssignment' | 'child' | 'form', AssignmentRow> {
  return selectResponses(database)
    .innerJoin('form', 'form.id', 'formAssignment.formId')
    .select(['formId', 'title', 'dueAt', 'fields', 'fieldsVersion', 'answers', 'docId'])
    .select(selectNamedUser('form.authorId').as('author'));
}

function mapResponse({ id, parent, child, status, submittedAt, remindedAt }: ResponseRow): FormResponse {
  return {
    id,
    parent,
    child,
    status,
    submittedAt: submittedAt?.toISOString() ?? null,
    remindedAt: remindedAt?.toISOString() ?? null,
  };
}

function mapAssignment(row: AssignmentRow): Assignment {
  const { formId, title, author, fields, fieldsVersion, docId } = row;
  const details = { formId, title, author, fields, fieldsVersion, docId };
  return { ...mapResponse(row), ...details, dueAt: row.dueAt.toISOString(), answers: row.answers ?? [] };
}

export async function getAssignment(
  { database, actor }: ActorContext,
  { assignmentId }: RouteInput<'getAssignment'>,
): Promise<Assignment> {
  const row = await selectAssignments(database)
    .select((eb) => eb.parens(isAssignmentVisible(actor)).as('isVisible'))
    .where('formAssignment.id', '=', assignmentId)
    .where('formAssignment.orgId', '=', actor.orgId)
    .executeTakeFirst();
  return mapAssignment(requireVisibleRow('assignmentId', assignmentId, row));
}

export async function listAssignments(
  context: ActorContext,
  { search, status, childId, formId, sort = 'unanswered_first', cursor }: RouteInput<'listAssignments'>,
): Promise<RouteOutput<'listAssignments'>> {
  await requireChildren(context, childId === undefined ? [] : [childId]);
  const order = createKeysetOrder(SORTS[sort], 'formAssignment.id', cursor);
  const rows = await selectAssignments(context.database)
    .select(SORTS[sort].expression.as('sortValue'))
    .where(isAssignmentVisible(context.actor))
    .where((eb) => eb.and({ status, childId, formId }))
    .where(containsWords(sql`form.title`, search))
    .where(order.isAfterCursor)
    .orderBy(order.orderBy)
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, getKeysetSortKey);
  return { items: items.map(mapAssignment), nextCursor };
}

export async function listUnansweredAssignments({
  database,
  actor,
}: ActorContext): Promise<RouteOutput<'listUnansweredAssignments'>> {
  const rows = await selectAssignments(database)
    .where(isAssignmentVisible(actor))
    .where('status', '<>', 'submitted')
    .orderBy('dueAt')
    .limit(MAX_UNANSWERED_COUNT)
    .execute();
  return { assignments: rows.map(mapAssignment) };
}

export async function listFormResponses(
  context: ActorContext,
  { formId, status, cursor }: RouteInput<'listFormResponses'>,
): Promise<RouteOutput<'listFormResponses'>> {
  await requireForm(context, formId);
  const order = createKeysetOrder(CHILD_NAME_SORT, 'formAssignment.id', cursor);
  const rows = await selectResponses(context.database)
    .select(CHILD_NAME_SORT.expression.as('sortValue'))
    .where('formId', '=', formId)
    .where(isAssignmentVisible(context.actor))
    .$if(status !== undefined, (query) => query.where('status', status === 'submitted' ? '=' : '<>', 'submitted'))
    .where(order.isAfterCursor)
    .orderBy(order.orderBy)
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, getKeysetSortKey);
  return { items: items.map(mapResponse), nextCursor };
}
