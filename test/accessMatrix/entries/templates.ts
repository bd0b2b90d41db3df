import { createTemplate } from '@childcare/test-support/factories/documents.ts';

export default {
  listTemplates: {
    caller: 'educator',
    createInput: () => ({}),
    permittedOutsiders: ['otherOrganisationAdmin', 'otherRoomEducator'],
  },
  saveTemplate: {
    caller: 'admin',
    createInput: async ({ organisation }, server) => ({
      templateId: (await createTemplate(server, { organisation })).id,
      name: 'Bush kinder',
      docType: 'observation',
      bodySkeleton: [],
      archived: false,
    }),
  },
};
