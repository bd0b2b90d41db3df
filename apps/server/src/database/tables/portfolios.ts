import type { Portfolio } from '@childcare/core/portfolio/portfolio.ts';
import type { Generated } from 'kysely';

export interface PortfolioTables {
  portfolio: {
    id: string;
    orgId: string;
    childId: string;
    requesterId: string;
    fromDate: string;
    toDate: string;
    status: Generated<Portfolio['status']>;
    progressPercent: Generated<number>;
    expiresAt: Date;
  };
  portfolioVolume: {
    id: string;
    portfolioId: string;
    volumeNumber: number;
    fromDate: string;
    toDate: string;
    docIds: string[];
    photoCount: number;
    contentHash: string;
  };
  portfolioOffer: { childId: string; orgId: string; expiresAt: Date };
}
