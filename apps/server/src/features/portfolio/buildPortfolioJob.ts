import { splitIntoVolumes } from '@childcare/core/portfolio/splitIntoVolumes.ts';
import type { Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { listViewers } from '../../access/actor.ts';
import { requirePortfolioSubject } from '../../access/portfolios.ts';
import type { Context } from '../../context.ts';
import type { Tables } from '../../database/database.ts';
import type { Job } from '../../jobs/jobQueue.ts';
import { getPortfolioStorageKey } from './portfolioFiles.ts';
import { getContentHash, isInPortfolio, loadStories } from './portfolioStories.ts';
import { renderVolume } from './renderVolume.ts';

async function buildPortfolio(context: Context, portfolio: Selectable<Tables['portfolio']>): Promise<void> {
  const { database } = context;
  const { id: portfolioId, orgId, childId, requesterId } = portfolio;
  const [requester] = await listViewers(context, [requesterId]);
  if (!requester) {
    throw new Error(`requesterId ${requesterId} is archived`);
  }
  const subject = await requirePortfolioSubject(context, requester, childId);
  const documents = await database
    .selectFrom('document')
    .select('id')
    .where(isInPortfolio(subject, portfolio))
    .orderBy('occurredOn')
    .orderBy('createdAt')
    .execute();
  const volumes = splitIntoVolumes(
    await loadStories(
      database,
      subject,
      documents.map(({ id }) => id),
    ),
  );
  await database.deleteFrom('portfolioVolume').where('portfolioId', '=', portfolioId).execute();

  for (const [index, stories] of volumes.entries()) {
    const volume = {
      volumeNumber: index + 1,
      photoCount: stories.reduce((sum, story) => sum + story.photoCount, 0),
      fromDate: stories.at(0)?.occurredOn ?? portfolio.fromDate,
      toDate: stories.at(-1)?.occurredOn ?? portfolio.toDate,
    };
    const source = { ...volume, location: { orgId, portfolioId }, subject, stories, volumeCount: volumes.length };
    await renderVolume(context, source, async (fraction) => {
      await database
        .updateTable('portfolio')
        .set({ progressPercent: Math.floor((100 * (index + fraction)) / volumes.length) })
        .where('id', '=', portfolioId)
        .returning('id')
        .executeTakeFirstOrThrow(() => new Error(`portfolioId ${portfolioId} was replaced or deleted`));
    });
    await database
      .insertInto('portfolioVolume')
      .values({
        ...volume,
        id: randomUUID(),
        portfolioId,
        docIds: stories.map(({ id }) => id),
        contentHash: getContentHash(stories),
      })
      .execute();
  }
}

/** An error marks the portfolio as failed, so the retry does nothing. After a crash, the retry starts over. */
export const buildPortfolioJob: Job<{ portfolioId: string }> = {
  name: 'buildPortfolio',
  async run(context, { portfolioId }) {
    const { database, mediaStorage } = context;
    const portfolio = await database
      .selectFrom('portfolio')
      .selectAll()
      .where((eb) => eb.and({ id: portfolioId, status: 'running' }))
      .executeTakeFirst();
    if (!portfolio) {
      return;
    }
    const updatePortfolio = database.updateTable('portfolio').where('id', '=', portfolioId);
    try {
      await buildPortfolio(context, portfolio);
      await updatePortfolio.set({ status: 'done', progressPercent: 100 }).execute();
    } catch (error) {
      await updatePortfolio.set({ status: 'failed' }).execute();
      await database.deleteFrom('portfolioVolume').where('portfolioId', '=', portfolioId).execute();
      await mediaStorage.remove(getPortfolioStorageKey({ orgId: portfolio.orgId, portfolioId }));
      throw error;
    }
  },
};
