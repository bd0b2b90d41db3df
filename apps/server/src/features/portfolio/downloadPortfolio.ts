import { createAttachmentHeader } from '@childcare/core/media/attachmentHeader.ts';
import { createFileName } from '@childcare/core/media/fileName.ts';
import type { PortfolioFormat } from '@childcare/core/portfolio/portfolio.ts';
import { makeZip } from 'client-zip';
import { parseISO } from 'date-fns/parseISO';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { requireSessionActor } from '../../access/actor.ts';
import { requirePortfolioSubject } from '../../access/portfolios.ts';
import { requireVisibleRow } from '../../access/predicate.ts';
import { requireImageAccess, requireSubscription } from '../../access/routePolicy.ts';
import { checkLink, signLink } from '../../access/signedLinks.ts';
import { ConflictError, UnauthenticatedError } from '../../http/errors.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { getOriginalStorageKey } from '../media/storageKeys.ts';
import { getVolumeStorageKey } from './portfolioFiles.ts';
import { getContentHash, loadStories, type PortfolioStory } from './portfolioStories.ts';

interface VolumeFile {
  childId: string;
  fileName: string;
  pdfStorageKey: string;
  stories: PortfolioStory[];
}

function getDownloadPath(volumeId: string, format: PortfolioFormat): string {
  return `/portfolio-volumes/${volumeId}/files/${format}`;
}

/** Checks that the caller still has access to the child, and that the family can still see all that was printed. */
async function requireVolumeFile(
  context: ActorContext,
  volumeId: string,
  format: PortfolioFormat,
): Promise<VolumeFile> {
  const { database, actor, now } = context;
  const row = await database
    .selectFrom('portfolioVolume')
    .innerJoin('portfolio', 'portfolio.id', 'portfolioVolume.portfolioId')
    .selectAll('portfolioVolume')
    .select((eb) => ['orgId', 'childId', eb('requesterId', '=', actor.userId).as('isVisible')])
    .where('portfolioVolume.id', '=', volumeId)
    .where('orgId', '=', actor.orgId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  const volume = requireVisibleRow('volumeId', volumeId, row);
  const { childId, volumeNumber, fromDate, toDate } = volume;
  const subject = await requirePortfolioSubject(context, actor, childId);
  const stories = await loadStories(database, subject, volume.docIds);
  if (getContentHash(stories) !== volume.contentHash) {
    throw new ConflictError('portfolio_outdated', `the documents of volumeId ${volumeId} changed after it was built`);
  }
  const title = `${subject.shortName} ${format === 'pdf' ? 'portfolio' : 'photos'} ${fromDate} to ${toDate}`;
  const fileName = createFileName(volumeNumber > 1 ? `${title} volume ${volumeNumber}` : title, format);
  return { childId, fileName, pdfStorageKey: getVolumeStorageKey(volume, volumeNumber), stories };
}

/** The running number keeps the names unique, and in the book's order. */
async function* generatePhotoEntries(
  { mediaStorage, actor }: ActorContext,
  stories: PortfolioStory[],
): AsyncGenerator<{ name: string; lastModified: Date; input: Buffer }> {
  const photos = stories.flatMap((story) =>
    story.media.filter(({ kind }) => kind === 'photo').map(({ id }) => ({ id, story })),
  );
  for (const [index, { id, story }] of photos.entries()) {
    const storageKey = getOriginalStorageKey({ orgId: actor.orgId, docId: story.id, id, kind: 'photo' });
    yield {
      name: createFileName(`${story.occurredOn} ${String(index + 1).padStart(3, '0')} ${story.title}`, 'jpg'),
      lastModified: parseISO(story.occurredOn),
      input: await readFile(mediaStorage.getPath(storageKey)),
    };
  }
}

export const getPortfolioLink: Handler<'getPortfolioLink'> = async (context, { volumeId, format }) => {
  const { fileName } = await requireVolumeFile(context, volumeId, format);
  return { fileName, link: signLink(context, getDownloadPath(volumeId, format)) };
};

export const downloadPortfolio: Handler<'downloadPortfolio'> = async (
  publicContext,
  { volumeId, format, ...link },
  { reply },
) => {
  if (checkLink(publicContext, getDownloadPath(volumeId, format), link) !== 'valid') {
    throw new UnauthenticatedError('invalid_link', 'the link is expired or its signature does not match');
  }
  const context = { ...publicContext, actor: await requireSessionActor(publicContext, link.sessionId) };
  requireImageAccess(context.actor);
  requireSubscription(context.actor, 'read');
  const { childId, fileName, pdfStorageKey, stories } = await requireVolumeFile(context, volumeId, format);
  await recordAuditEvent(context, 'portfolio.exported', childId, { format });

  reply.header('content-disposition', createAttachmentHeader(fileName));
  return format === 'pdf'
    ? reply.type('application/pdf').send(createReadStream(context.mediaStorage.getPath(pdfStorageKey)))
    : reply.type('application/zip').send(Readable.fromWeb(makeZip(generatePhotoEntries(context, stories))));
};
