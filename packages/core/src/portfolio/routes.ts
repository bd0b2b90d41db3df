import { number, object } from 'yup';
import { dateField, emptySchema, enumField, idField, listField, stringField } from '../api/fields.ts';
import { PARENT_ROLES, ROLES, type RouteTable } from '../api/route.ts';
import { PORTFOLIO_FORMATS, portfolioOfferSchema, portfolioRangeSchema, portfolioSchema } from './portfolio.ts';

const volumeFileSchema = object({ volumeId: idField(), format: enumField(PORTFOLIO_FORMATS) });

export const portfolioRoutes = {
  getPortfolio: {
    summary: 'Get the caller’s unexpired portfolio of a child, and the date of the first story that one can hold',
    method: 'GET',
    path: '/children/:childId/portfolio',
    roles: ROLES,
    input: object({ childId: idField() }),
    output: object({
      childName: stringField(),
      firstStoryDate: dateField().nullable(),
      portfolio: portfolioSchema.nullable(),
    }),
  },
  startPortfolio: {
    summary: 'Queue a portfolio of a date range, in place of the caller’s earlier one of that child',
    method: 'POST',
    path: '/children/:childId/portfolio',
    roles: ROLES,
    carriesImages: true,
    input: portfolioRangeSchema.shape({ childId: idField() }),
    output: emptySchema,
  },
  getPortfolioLink: {
    summary: 'Get a signed link to one volume',
    method: 'GET',
    path: '/portfolio-volumes/:volumeId/link',
    roles: ROLES,
    carriesImages: true,
    input: volumeFileSchema,
    output: object({ link: stringField(), fileName: stringField() }),
  },
  downloadPortfolio: {
    summary: 'Download one volume as a PDF book or as a ZIP of photos',
    method: 'GET',
    path: '/portfolio-volumes/:volumeId/files/:format',
    roles: 'public',
    input: volumeFileSchema.shape({
      sessionId: idField(),
      expiresAt: number().required().integer(),
      signature: stringField(),
    }),
    output: 'file',
  },
  listPortfolioOffers: {
    summary: 'List the caller’s archived children whose portfolio is still on offer',
    method: 'GET',
    path: '/portfolio-offers',
    roles: PARENT_ROLES,
    input: emptySchema,
    output: object({ offers: listField(portfolioOfferSchema) }),
  },
} as const satisfies RouteTable;
