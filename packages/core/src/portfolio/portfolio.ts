import { object, type InferType } from 'yup';
import { countField, dateField, enumField, idField, listField, stringField, timestampField } from '../api/fields.ts';

export const MAX_VOLUME_PHOTO_COUNT = 800;
export const MAX_VOLUME_STORY_COUNT = 400;
export const PORTFOLIO_LIFETIME_DAY_COUNT = 7;
export const PORTFOLIO_OFFER_DAY_COUNT = 90;

export const PORTFOLIO_FORMATS = ['pdf', 'zip'] as const;

export const portfolioRangeSchema = object({
  fromDate: dateField(),
  toDate: dateField().test(
    'order',
    'Choose a date on or after the first one',
    (toDate, { parent }) => !parent.fromDate || toDate >= parent.fromDate,
  ),
});

const portfolioVolumeSchema = object({
  id: idField(),
  fromDate: dateField(),
  toDate: dateField(),
  storyCount: countField(),
  photoCount: countField(),
});

export const portfolioSchema = object({
  status: enumField(['running', 'done', 'failed']),
  progressPercent: countField(),
  expiresAt: timestampField(),
  /** The finished volumes, in order. */
  volumes: listField(portfolioVolumeSchema),
});

export const portfolioOfferSchema = object({
  childId: idField(),
  childName: stringField(),
  expiresAt: timestampField(),
});

export type PortfolioFormat = (typeof PORTFOLIO_FORMATS)[number];
export type PortfolioRange = InferType<typeof portfolioRangeSchema>;
export type PortfolioVolume = InferType<typeof portfolioVolumeSchema>;
export type Portfolio = InferType<typeof portfolioSchema>;
