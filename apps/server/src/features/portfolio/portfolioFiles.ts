import { sql, type SqlBool } from 'kysely';
import type { Predicate } from '../../access/predicate.ts';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/jobQueue.ts';

export interface PortfolioLocation {
  orgId: string;
  portfolioId: string;
}

export function getPortfolioStorageKey({ orgId, portfolioId }: PortfolioLocation): string {
  return `org/${orgId}/portfolio/${portfolioId}`;
}

export function getVolumeStorageKey(location: PortfolioLocation, volumeNumber: number): string {
  return `${getPortfolioStorageKey(location)}/${volumeNumber}.pdf`;
}

export const removePortfolioJob: Job<PortfolioLocation> = {
  name: 'removePortfolio',
  async run({ database, mediaStorage }, location) {
    await database.deleteFrom('portfolio').where('id', '=', location.portfolioId).execute();
    await mediaStorage.remove(getPortfolioStorageKey(location));
  },
};

/** Deletes the matching `portfolio` rows, and queues the removal of their files. */
export async function deletePortfolios({ database, jobQueue }: Context, predicate: Predicate): Promise<void> {
  const locations = await database
    .deleteFrom('portfolio')
    .where(predicate)
    .returning(['orgId', 'id as portfolioId'])
    .execute();
  for (const location of locations) {
    await jobQueue.enqueue(database, removePortfolioJob, location);
  }
}

/** Matches the child's own portfolios, and other children's that print a document that is also about this child. */
export function isPortfolioAboutChild(orgId: string, childId: string): Predicate {
  return sql<SqlBool>`(portfolio.org_id = ${orgId} and (portfolio.child_id = ${childId} or exists (
    select from portfolio_volume where portfolio_id = portfolio.id
      and doc_ids && array(select doc_id from document_child where child_id = ${childId})
  )))`;
}
