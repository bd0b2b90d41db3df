import type { PortfolioRange } from '@childcare/core/portfolio/portfolio.ts';
import { sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { createHash } from 'node:crypto';
import { selectFamilyCandidates } from '../../access/familyProjection.ts';
import type { PortfolioSubject } from '../../access/portfolios.ts';
import { isAnyOf, type Predicate } from '../../access/predicate.ts';
import type { Database } from '../../database/database.ts';
import { isInJournal } from '../journal/childDocuments.ts';
import type { PrintableDocument } from '../pdf/documentPdfData.ts';
import { getReadableContent, uploadedMedia } from '../reading/readableContent.ts';

const BATCH_SIZE = 25;

const authorName = sql<string>`(select name from app_user where app_user.id = document.author_id)`;

export interface PortfolioStory extends PrintableDocument {
  /** Includes the poster frames of videos, which the book prints too. */
  photoCount: number;
}

export function isInPortfolio({ family, childId }: PortfolioSubject, range?: PortfolioRange): Predicate {
  const isInRange = range ? sql`document.occurred_on between ${range.fromDate} and ${range.toDate}` : sql`true`;
  return sql<SqlBool>`(${isInJournal(family, childId)} and ${isInRange})`;
}

async function loadStoryBatch(
  database: Database,
  subject: PortfolioSubject,
  docIds: string[],
): Promise<PortfolioStory[]> {
  const rows = await database
    .selectFrom('document')
    .select(['id', 'type', 'title', 'body', 'exemptPhrases', 'occurredOn', authorName.as('authorName')])
    .select([uploadedMedia.as('media'), selectFamilyCandidates(subject.family).as('candidates')])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('documentOutcome')
          .innerJoin('outcome', 'outcome.id', 'documentOutcome.outcomeId')
          .select(['outcome.code', 'outcome.title'])
          .whereRef('documentOutcome.docId', '=', 'document.id')
          .orderBy('outcome.code')
          .orderBy('outcome.id'),
      ).as('outcomes'),
    )
    .where(isAnyOf('document.id', docIds))
    .where(isInPortfolio(subject))
    .orderBy(sql`array_position(${docIds}::uuid[], document.id)`)
    .execute();

  return rows.map((row) => {
    const { id, type, occurredOn, outcomes } = row;
    const childMedia = row.media.filter((item) => item.tags.some((tag) => tag.childId === subject.childId));
    const { title, body, media: readableMedia } = getReadableContent(subject.family, { ...row, media: childMedia });
    // Only printed fields, so that a consent change that hides nothing leaves the content hash as it is.
    const media = readableMedia.map(({ id, kind, caption, fileName, width, height, thumbhash }) => ({
      id,
      kind,
      caption,
      fileName,
      width,
      height,
      thumbhash,
    }));
    const photoCount = media.filter((item) => item.thumbhash !== null).length;
    const { serviceName } = subject;
    return {
      id,
      type,
      title,
      body,
      occurredOn,
      outcomes,
      media,
      photoCount,
      serviceName,
      author: { name: row.authorName },
    };
  });
}

/** Those of `docIds` that the family can read now, in the same order. Batches keep redaction from blocking requests. */
export async function loadStories(
  database: Database,
  subject: PortfolioSubject,
  docIds: string[],
): Promise<PortfolioStory[]> {
  const stories: PortfolioStory[] = [];
  for (let offset = 0; offset < docIds.length; offset += BATCH_SIZE) {
    stories.push(...(await loadStoryBatch(database, subject, docIds.slice(offset, offset + BATCH_SIZE))));
  }
  return stories;
}

export function getContentHash(stories: PortfolioStory[]): string {
  return createHash('sha256').update(JSON.stringify(stories)).digest('base64url');
}
