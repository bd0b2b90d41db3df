import { ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { PortfolioScreen } from './PortfolioScreen';

export const portfolioScreens = {
  Portfolio: { component: PortfolioScreen, path: 'children/:childId/portfolio', roles: ROLES },
} satisfies ScreenTable;
