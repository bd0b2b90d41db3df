import { STORED_DOCUMENT_TYPES } from '@childcare/core/documents/document.ts';
import {
  NQS_FRAMEWORK_CODE,
  type DateRange,
  type Report,
  type ReportInput,
  type ReportOutcome,
} from '@childcare/core/reports/report.ts';
import { sql, type SqlBool } from 'kysely';
import { isAboutArchivedChildrenOnly } from '../../access/documents.ts';
import { isAnyOf, type Predicate } from '../../access/predicate.ts';
import type { Database } from '../../database/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { selectOutcomeDescendants } from './outcomeDescendants.ts';
import type { ReportSubject } from './reportSubject.ts';

const documentCount = sql<number>`count(distinct document.id)::integer`.as('documentCount');

function isPublishedWithin({ fromDate, toDate }: DateRange): Predicate {
  return sql<SqlBool>`(document.status = 'published' and document.occurred_on between ${fromDate} and ${toDate})`;
}

function isAboutSubject({ kind, id }: ReportSubject): Predicate {
  return kind === 'room'
    ? sql<SqlBool>`(document.room_id = ${id} and not ${isAboutArchivedChildrenOnly})`
    : sql<SqlBool>`document.id in (select doc_id from document_child where child_id = ${id})`;
}

async function listTopLevelOutcomes(database: Database, frameworkId: string | undefined): Promise<ReportOutcome[]> {
  if (frameworkId === undefined) {
    return [];
  }
  return database
    .selectFrom('outcome')
    .select(['id', 'code', 'title'])
    .where('frameworkId', '=', frameworkId)
    .where('parentOutcomeId', 'is', null)
    .where('archived', '=', false)
    .orderBy('sortIndex')
    .orderBy('code')
    .execute();
}

async function countByType(database: Database, isCounted: Predicate): Promise<Report['typeCounts']> {
  const rows = await database
    .selectFrom('document')
    .select(['type', documentCount])
    .where(isCounted)
    .groupBy('type')
    .execute();
  return STORED_DOCUMENT_TYPES.map((type) => rows.find((row) => row.type === type) ?? { type, documentCount: 0 });
}

async function countByQualityArea(
  database: Database,
  isCounted: Predicate,
  areas: ReportOutcome[],
): Promise<Report['qualityAreas']> {
  const rows = await database
    .selectFrom('document')
    .innerJoin('documentOutcome', 'documentOutcome.docId', 'document.id')
    .innerJoin(selectOutcomeDescendants(areas.map(({ id }) => id)).as('descendant'), 'descendant.id', 'outcomeId')
    .select(['rootId', documentCount])
    .where(isCounted)
    .groupBy('rootId')
    .execute();
  return areas.map((area) => ({
    ...area,
    documentCount: rows.find((row) => row.rootId === area.id)?.documentCount ?? 0,
  }));
}

/** A child's figures include what was recorded in their earlier rooms. */
async function listChildCoverage(
  database: Database,
  subject: ReportSubject,
  range: DateRange,
  outcomes: ReportOutcome[],
): Promise<Report['children']> {
  const attendedDayCount = sql<number>`(
    select count(*)::integer from attendance
    where child_id = child.id and not absent and date between ${range.fromDate} and ${range.toDate}
  )`;
  const children = await database
    .selectFrom('child')
    .select(['id', 'firstName', 'lastName', 'preferredName', attendedDayCount.as('attendedDayCount')])
    .where(subject.kind === 'room' ? 'roomId' : 'id', '=', subject.id)
    .where('archived', '=', false)
    .orderBy(sql`lower(coalesce(preferred_name, first_name)), lower(last_name), id`)
    .execute();
  const childIds = children.map(({ id }) => id);
  const rows = await database
    .selectFrom('documentChild')
    .innerJoin('document', 'document.id', 'documentChild.docId')
    .innerJoin('documentOutcome', 'documentOutcome.docId', 'document.id')
    .innerJoin(selectOutcomeDescendants(outcomes.map(({ id }) => id)).as('descendant'), 'descendant.id', 'outcomeId')
    .select(['childId', 'rootId', documentCount])
    .where(isAnyOf('childId', childIds))
    .where(isPublishedWithin(range))
    .groupBy(['childId', 'rootId'])
    .execute();
  const countsByCell = new Map(rows.map((row) => [`${row.childId} ${row.rootId}`, row.documentCount]));
  return children.map((child) => ({
    ...child,
    documentCounts: outcomes.map((outcome) => countsByCell.get(`${child.id} ${outcome.id}`) ?? 0),
  }));
}

/** Staff who can see `subject` can read every published document about it, so no count is filtered by viewer. */
export async function buildReport(
  { database, actor }: ActorContext,
  subject: ReportSubject,
  { frameworkId, ...range }: ReportInput,
): Promise<Report> {
  const frameworks = await database
    .selectFrom('framework')
    .select(['id', 'code', 'name', 'archived'])
    .where('orgId', '=', actor.orgId)
    .orderBy('sortIndex')
    .execute();
  const framework = frameworks.find(({ id, archived }) => (frameworkId === undefined ? !archived : id === frameworkId));
  if (frameworkId !== undefined && !framework) {
    throw new NotFoundError('frameworkId', frameworkId);
  }
  const nqsFramework = frameworks.find(({ code, archived }) => code === NQS_FRAMEWORK_CODE && !archived);
  const outcomes = await listTopLevelOutcomes(database, framework?.id);
  const isCounted = sql<SqlBool>`(${isPublishedWithin(range)} and ${isAboutSubject(subject)})`;
  return {
    typeCounts: await countByType(database, isCounted),
    framework: framework ? { id: framework.id, name: framework.name } : null,
    outcomes,
    children: await listChildCoverage(database, subject, range, outcomes),
    qualityAreas: await countByQualityArea(database, isCounted, await listTopLevelOutcomes(database, nqsFramework?.id)),
  };
}
