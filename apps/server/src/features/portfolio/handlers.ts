import { PORTFOLIO_LIFETIME_DAY_COUNT, type Portfolio } from '@childcare/core/portfolio/portfolio.ts';
import type { portfolioRoutes } from '@childcare/core/portfolio/routes.ts';
import { addDays } from 'date-fns/addDays';
import { sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { randomUUID } from 'node:crypto';
import { requirePortfolioSubject } from '../../access/portfolios.ts';
import type { Predicate } from '../../access/predicate.ts';
import type { Database } from '../../database/database.ts';
import { InvalidInputError } from '../../http/errors.ts';
import type { ActorContext, Handlers } from '../../http/handler.ts';
import { buildPortfolioJob } from './buildPortfolioJob.ts';
import { downloadPortfolio, getPortfolioLink } from './downloadPortfolio.ts';
import { deletePortfolios, removePortfolioJob } from './portfolioFiles.ts';
import { listPortfolioOffers } from './portfolioOffers.ts';
import { isInPortfolio } from './portfolioStories.ts';

function isOwnPortfolio({ actor }: ActorContext, childId: string): Predicate {
  return sql<SqlBool>`(portfolio.child_id = ${childId} and portfolio.requester_id = ${actor.userId})`;
}

async function findFirstStoryDate(database: Database, predicate: Predicate): Promise<string | null> {
  const row = await database
    .selectFrom('document')
    .select('occurredOn')
    .where(predicate)
    .orderBy('occurredOn')
    .limit(1)
    .executeTakeFirst();
  return row?.occurredOn ?? null;
}

async function findOwnPortfolio(context: ActorContext, childId: string): Promise<Portfolio | null> {
  const row = await context.database
    .selectFrom('portfolio')
    .select(['status', 'progressPercent', 'expiresAt'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('portfolioVolume')
          .select(['portfolioVolume.id', 'portfolioVolume.fromDate', 'portfolioVolume.toDate', 'photoCount'])
          .select(sql<number>`cardinality(doc_ids)`.as('storyCount'))
          .whereRef('portfolioId', '=', 'portfolio.id')
          .orderBy('volumeNumber'),
      ).as('volumes'),
    )
    .where(isOwnPortfolio(context, childId))
    .where('expiresAt', '>', context.now)
    .executeTakeFirst();
  return row ? { ...row, expiresAt: row.expiresAt.toISOString() } : null;
}

export const portfolioHandlers: Handlers<typeof portfolioRoutes> = {
  downloadPortfolio,
  getPortfolioLink,
  listPortfolioOffers,

  async getPortfolio(context, { childId }) {
    const subject = await requirePortfolioSubject(context, context.actor, childId);
    return {
      childName: subject.shortName,
      firstStoryDate: await findFirstStoryDate(context.database, isInPortfolio(subject)),
      portfolio: await findOwnPortfolio(context, childId),
    };
  },

  async startPortfolio(context, { childId, fromDate, toDate }) {
    const { database, jobQueue, actor, now } = context;
    const subject = await requirePortfolioSubject(context, actor, childId);
    if ((await findFirstStoryDate(database, isInPortfolio(subject, { fromDate, toDate }))) === null) {
      throw new InvalidInputError(
        'portfolio_empty',
        `no document is dated from fromDate ${fromDate} to toDate ${toDate}`,
      );
    }
    // The lock makes concurrent requests replace each other instead of violating the unique key.
    await database.selectFrom('child').select('id').where('id', '=', childId).forNoKeyUpdate().execute();
    await deletePortfolios(context, isOwnPortfolio(context, childId));

    const { orgId, userId: requesterId } = actor;
    const portfolioId = randomUUID();
    const expiresAt = addDays(now, PORTFOLIO_LIFETIME_DAY_COUNT);
    await database
      .insertInto('portfolio')
      .values({ id: portfolioId, orgId, childId, requesterId, fromDate, toDate, expiresAt })
      .execute();
    await jobQueue.enqueue(database, buildPortfolioJob, { portfolioId });
    await jobQueue.enqueue(database, removePortfolioJob, { orgId, portfolioId }, expiresAt);
    return {};
  },
};
