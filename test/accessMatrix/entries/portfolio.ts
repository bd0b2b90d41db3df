import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createPortfolio, PORTFOLIO_RANGE } from '@childcare/test-support/factories/portfolios.ts';

export default {
  getPortfolio: { caller: 'parent', createInput: ({ ownChild }) => ({ childId: ownChild.id }) },
  startPortfolio: {
    caller: 'parent',
    async createInput({ educator, ownChild }, server) {
      await createPublishedDocument(server, { author: educator, children: [ownChild] });
      return { childId: ownChild.id, ...PORTFOLIO_RANGE };
    },
  },
  getPortfolioLink: {
    caller: 'parent',
    async createInput({ educator, parent, ownChild }, server) {
      await createPublishedDocument(server, { author: educator, children: [ownChild] });
      const { volumes } = await createPortfolio(server, { user: parent, child: ownChild });
      return { volumeId: volumes[0].id, format: 'pdf' };
    },
  },
  downloadPortfolio: { publicReason: 'takes a link signed for the requester’s session' },
  listPortfolioOffers: { caller: 'parent', permittedOutsiders: ['otherFamilyParent'], createInput: () => ({}) },
};
