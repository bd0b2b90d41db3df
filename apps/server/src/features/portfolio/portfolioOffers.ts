import { getShortName } from '@childcare/core/people/child.ts';
import { PORTFOLIO_OFFER_DAY_COUNT } from '@childcare/core/portfolio/portfolio.ts';
import { addDays } from 'date-fns/addDays';
import { isPortfolioOffered } from '../../access/portfolios.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';

/** Replaces any earlier offer. The caller has checked access to `childId`. */
export async function setPortfolioOffer(context: ActorContext, childId: string, isOffered: boolean): Promise<void> {
  const { database, actor, now } = context;
  await database.deleteFrom('portfolioOffer').where('childId', '=', childId).execute();
  if (!isOffered) {
    return;
  }
  const expiresAt = addDays(now, PORTFOLIO_OFFER_DAY_COUNT);
  await database.insertInto('portfolioOffer').values({ orgId: actor.orgId, childId, expiresAt }).execute();
  await notifyUsers(context, {
    kind: 'portfolio',
    target: { type: 'portfolio', id: childId },
    userIds: database.selectFrom('guardianship').select('parentId').where('childId', '=', childId),
    senderId: null,
    key: `portfolio:${childId}`,
    replacesEarlier: true,
  });
}

export const listPortfolioOffers: Handler<'listPortfolioOffers'> = async ({ database, actor, now }) => {
  const rows = await database
    .selectFrom('child')
    .innerJoin('portfolioOffer', 'portfolioOffer.childId', 'child.id')
    .select(['childId', 'firstName', 'lastName', 'preferredName', 'expiresAt'])
    .where(isPortfolioOffered(actor, now))
    .orderBy('expiresAt')
    .execute();
  return {
    offers: rows.map((row) => ({
      childId: row.childId,
      childName: getShortName(row),
      expiresAt: row.expiresAt.toISOString(),
    })),
  };
};
