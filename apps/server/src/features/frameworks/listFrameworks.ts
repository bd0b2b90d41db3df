import type { RouteOutput } from '@childcare/core/api/routes.ts';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ActorContext } from '../../http/handler.ts';

const RECENT_DOCUMENT_COUNT = 20;
const RECENT_OUTCOME_COUNT = 5;

async function listRecentOutcomeIds({ database, actor }: ActorContext): Promise<string[]> {
  const recentDocuments = database
    .selectFrom('document')
    .select(['id', 'createdAt'])
    .where('authorId', '=', actor.userId)
    .orderBy('createdAt', 'desc')
    .limit(RECENT_DOCUMENT_COUNT);
  const rows = await database
    .selectFrom(recentDocuments.as('recentDocument'))
    .innerJoin('documentOutcome', 'documentOutcome.docId', 'recentDocument.id')
    .select('outcomeId')
    .groupBy('outcomeId')
    .orderBy((eb) => eb.fn.max('recentDocument.createdAt'), 'desc')
    .orderBy('outcomeId')
    .limit(RECENT_OUTCOME_COUNT)
    .execute();
  return rows.map((row) => row.outcomeId);
}

export async function listFrameworks(context: ActorContext): Promise<RouteOutput<'listFrameworks'>> {
  const frameworks = await context.database
    .selectFrom('framework')
    .select(['id', 'code', 'name', 'attribution', 'archived'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('outcome')
          .select(['outcome.id', 'outcome.code', 'title', 'parentOutcomeId', 'outcome.archived'])
          .whereRef('frameworkId', '=', 'framework.id')
          .orderBy('outcome.sortIndex'),
      ).as('outcomes'),
    )
    .where('orgId', '=', context.actor.orgId)
    .orderBy('sortIndex')
    .execute();
  return { frameworks, recentOutcomeIds: await listRecentOutcomeIds(context) };
}
