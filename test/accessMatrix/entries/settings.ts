import { TEST_PASSWORD } from '@childcare/test-support/factories/people.ts';

const OWN_DATA = {
  caller: 'parent',
  permittedOutsiders: ['otherOrganisationAdmin', 'otherRoomEducator', 'otherFamilyParent'],
};
const OWN_ORGANISATION = { caller: 'admin', createInput: () => ({}), permittedOutsiders: ['otherOrganisationAdmin'] };

export default {
  updateProfile: { ...OWN_DATA, createInput: () => ({ name: 'Sam Lee', phone: '' }) },
  changePassword: {
    ...OWN_DATA,
    createInput: () => ({ currentPassword: TEST_PASSWORD, newPassword: 'another long password' }),
  },
  listSessions: { ...OWN_DATA, createInput: () => ({}) },
  closeAccount: { ...OWN_DATA, createInput: () => ({ currentPassword: TEST_PASSWORD }) },
  revokeSession: {
    caller: 'parent',
    createInput: async ({ parent }, server) => ({
      sessionId: (await server.createApiClient(parent).listSessions({})).sessions[0].id,
    }),
  },
  listAuditEvents: {
    ...OWN_ORGANISATION,
    async createInput({ parent, ownChild }, server) {
      await server.createApiClient(parent).setPhotoConsent({ childId: ownChild.id, photoConsent: 'none' });
      return {};
    },
  },
  getCheckoutLink: OWN_ORGANISATION,
  getCheckoutPage: { publicReason: 'takes a link signed for an admin’s session' },
  receiveBillingEvent: { publicReason: 'the billing provider verifies the payload' },
};
