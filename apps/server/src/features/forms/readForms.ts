import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import type { FormField } from '@childcare/core/forms/form.ts';
import type { FormDetails, FormSummary } from '@childcare/core/forms/formViews.ts';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { canEditForm, isAssignmentVisible, isFormAssignedTo, isFormVisible } from '../../access/forms.ts';
import { requireVisibleRow } from '../../access/predicate.ts';
import { requireRoom } from '../../access/rooms.ts';
import type { Tables } from '../../database/database.ts';
import { createKeysetOrder, getKeysetSortKey, sortByTitle, type SortDefinition } from '../../database/keysetOrder.ts';
import { createPage, PAGE_SIZE } from '../../database/paging.ts';
import { selectNamedUser } from '../../database/selectNamedUser.ts';
import type { ActorContext } from '../../http/handler.ts';
import { containsWords } from '../people/nameSearch.ts';
import { hasAnswers } from './lockForm.ts';

interface FormRow extends Pick<FormSummary, 'id' | 'title' | 'author'> {
  dueAt: Date;
  counts: Pick<FormSummary, 'assignmentCount' | 'submittedCount'>;
}

const SORTS = {
  newest: { expression: sql`form.created_at`, type: 'timestamp', isDescending: true },
  due_date: { expression: sql`form.due_at`, type: 'timestamp' },
  title: sortByTitle('form.title'),
} satisfies Record<string, SortDefinition>;

function selectForms({ database, actor }: ActorContext): SelectQueryBuilder<Tables, 'form', FormRow> {
  const counts = sql<FormRow['counts']>`(
    select json_build_object('assignmentCount', count(*), 'submittedCount', count(submitted_at))
    from form_assignment where form_id = form.id and ${isAssignmentVisible(actor)}
  )`;
  return database
    .selectFrom('form')
    .select(['form.id', 'title', 'dueAt', selectNamedUser('form.authorId').as('author'), counts.as('counts')])
    .where('form.orgId', '=', actor.orgId);
}

function mapFormSummary({ id, title, author, dueAt, counts }: FormRow): FormSummary {
  return { id, title, author, dueAt: dueAt.toISOString(), ...counts };
}

export async function listForms(
  context: ActorContext,
  { search, status, roomId, sort = 'newest', cursor }: RouteInput<'listForms'>,
): Promise<RouteOutput<'listForms'>> {
  if (roomId !== undefined) {
    await requireRoom(context, roomId);
  }
  const order = createKeysetOrder(SORTS[sort], 'form.id', cursor);
  const rows = await selectForms(context)
    .select(SORTS[sort].expression.as('sortValue'))
    .where(isFormVisible(context.actor))
    .$if(status !== undefined, (query) => query.where('dueAt', status === 'open' ? '>' : '<=', context.now))
    .$if(roomId !== undefined, (query) => query.where(isFormAssignedTo(sql<SqlBool>`child.room_id = ${roomId}`)))
    .where(containsWords(sql`form.title`, search))
    .where(order.isAfterCursor)
    .orderBy(order.orderBy)
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, getKeysetSortKey);
  return { items: items.map(mapFormSummary), nextCursor };
}

async function listTotals(
  { database, actor }: ActorContext,
  formId: string,
  fields: FormField[],
): Promise<FormDetails['totals']> {
  const textFieldIds = fields.filter((field) => field.type === 'text').map((field) => field.id);
  const { rows } = await sql<FormDetails['totals'][number]>`
    select answer."fieldId", count(*)::integer as count,
      case when answer."fieldId" <> all(${textFieldIds}::uuid[]) then answer.value end as value
    from form_assignment, jsonb_to_recordset(answers) as answer ("fieldId" uuid, value text)
    where form_id = ${formId} and ${isAssignmentVisible(actor)}
    group by 1, 3 order by 1, 3
  `.execute(database);
  return rows;
}

export async function getForm(context: ActorContext, { formId }: RouteInput<'getForm'>): Promise<FormDetails> {
  const storedRow = await selectForms(context)
    .select((eb) => ['fields', eb.parens(isFormVisible(context.actor)).as('isVisible')])
    .where('form.id', '=', formId)
    .executeTakeFirst();
  const row = requireVisibleRow('formId', formId, storedRow);
  return {
    ...mapFormSummary(row),
    fields: row.fields,
    totals: await listTotals(context, formId, row.fields),
    isFrozen: await hasAnswers(context.database, formId),
    canEdit: canEditForm(context.actor, row.author.id),
  };
}
