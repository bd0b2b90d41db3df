import { formatDate } from '@childcare/core/dates/formatDate.ts';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { PortfolioSubject } from '../../access/portfolios.ts';
import type { Context } from '../../context.ts';
import { storePdf } from '../../pdf/renderPdf.ts';
import { wrapJpegInPdf } from '../../pdf/wrapJpegInPdf.ts';
import { mapDocumentPdfData, mapImageKeys, type DocumentPdfData } from '../pdf/documentPdfData.ts';
import { getPortfolioStorageKey, getVolumeStorageKey, type PortfolioLocation } from './portfolioFiles.ts';
import type { PortfolioStory } from './portfolioStories.ts';

const BOOK_JPEG_QUALITY = 65;
const MAX_FULL_SIZE_PHOTO_COUNT = 400;

export interface VolumeSource {
  location: PortfolioLocation;
  subject: PortfolioSubject;
  stories: PortfolioStory[];
  fromDate: string;
  toDate: string;
  volumeNumber: number;
  photoCount: number;
  volumeCount: number;
}

/** What templates/portfolio.typ reads. */
interface PortfolioPdfData {
  childName: string;
  serviceName: string;
  dateRange: string;
  volumeLabel: string | null;
  stories: (DocumentPdfData & { month: string })[];
}

function mapPortfolioPdfData({
  subject,
  stories,
  fromDate,
  toDate,
  volumeNumber,
  volumeCount,
}: VolumeSource): PortfolioPdfData {
  return {
    childName: subject.fullName,
    serviceName: subject.serviceName,
    dateRange: fromDate === toDate ? formatDate(fromDate) : `${formatDate(fromDate)} to ${formatDate(toDate)}`,
    volumeLabel: volumeCount > 1 ? `Volume ${volumeNumber} of ${volumeCount}` : null,
    stories: stories.map((story) => ({
      ...mapDocumentPdfData(story, 'pdf'),
      month: format(parseISO(story.occurredOn), 'MMMM yyyy'),
    })),
  };
}

/** The renderer holds nearly five copies of every image's bytes, so a large volume gets about half the pixels. */
function compressPhoto(jpegPath: string, volumePhotoCount: number): Promise<Buffer> {
  const maxSide = volumePhotoCount > MAX_FULL_SIZE_PHOTO_COUNT ? 720 : 1024;
  return sharp(jpegPath)
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: BOOK_JPEG_QUALITY })
    .toBuffer();
}

export async function renderVolume(
  context: Context,
  source: VolumeSource,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<void> {
  const { mediaStorage } = context;
  const { location, stories, volumeNumber } = source;
  const imageDirectoryKey = `${getPortfolioStorageKey(location)}/images`;
  const imageKeysByName: Record<string, string> = {};
  await mkdir(mediaStorage.getPath(imageDirectoryKey), { recursive: true });

  for (const [index, story] of stories.entries()) {
    for (const [name, jpegKey] of Object.entries(mapImageKeys(location.orgId, story, 'pdf'))) {
      const imageKey = `${imageDirectoryKey}/${name}`;
      const jpeg = await compressPhoto(mediaStorage.getPath(jpegKey), source.photoCount);
      await writeFile(mediaStorage.getPath(imageKey), await wrapJpegInPdf(jpeg));
      imageKeysByName[name] = imageKey;
    }
    // The renderer, which reports no progress, counts as the last quarter.
    await reportProgress((0.75 * (index + 1)) / stories.length);
  }
  const pdfSource = { templateName: 'portfolio', data: mapPortfolioPdfData(source), imageKeysByName };
  await storePdf(context, pdfSource, getVolumeStorageKey(location, volumeNumber));
  await mediaStorage.remove(imageDirectoryKey);
}
