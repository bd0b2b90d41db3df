import { createFramework, createOutcome } from '@childcare/test-support/factories/documents.ts';

export default {
  listFrameworks: {
    caller: 'educator',
    createInput: () => ({}),
    permittedOutsiders: ['otherOrganisationAdmin', 'otherRoomEducator'],
  },
  saveFramework: {
    caller: 'admin',
    createInput: async ({ organisation }, server) => ({
      frameworkId: (await createFramework(server, { organisation })).id,
      code: 'OURS',
      name: 'Our philosophy',
      attribution: '',
      archived: false,
    }),
  },
  saveOutcome: {
    caller: 'admin',
    async createInput({ organisation }, server) {
      const framework = await createFramework(server, { organisation });
      const parentOutcomeId = (await createOutcome(server, { framework, code: 'EYLF-1' })).id;
      const outcomeId = (await createOutcome(server, { framework, parentOutcomeId })).id;
      return { frameworkId: framework.id, outcomeId, parentOutcomeId, code: 'E-1', title: 'Safe', archived: false };
    },
  },
  removeOutcome: {
    caller: 'admin',
    createInput: async ({ organisation }, server) => ({
      outcomeId: (await createOutcome(server, { framework: await createFramework(server, { organisation }) })).id,
    }),
  },
};
