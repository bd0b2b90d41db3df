import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { updateRow } from '@childcare/test-support/factories/people.ts';

const OWN_ORGANISATION = { caller: 'admin', permittedOutsiders: ['otherOrganisationAdmin'] };

export default {
  startOrganisationExport: { ...OWN_ORGANISATION, createInput: () => ({}) },
  getOrganisationExport: {
    caller: 'admin',
    createInput: async ({ admin }, server) => ({
      exportId: (await server.createApiClient(admin).startOrganisationExport({})).exportId,
    }),
  },
  downloadOrganisationExport: { publicReason: 'takes a link signed for an admin’s session' },
  getChildRetention: { caller: 'admin', createInput: ({ ownChild }) => ({ childId: ownChild.id }) },
  deleteChild: {
    caller: 'admin',
    async createInput({ ownChild }, server) {
      await updateRow(server, 'child', ownChild.id, { archived: true });
      return { childId: ownChild.id, confirmationName: 'Mia Walker', reason: '' };
    },
  },
  deleteArchivedDocument: {
    caller: 'admin',
    async createInput({ educator, ownChild }, server) {
      const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });
      await updateRow(server, 'document', document.id, { status: 'archived' });
      return { docId: document.id };
    },
  },
  deleteOrganisation: {
    ...OWN_ORGANISATION,
    createInput: ({ organisation }) => ({ confirmationName: organisation.name }),
  },
};
