export default {
  getProfile: {
    caller: 'parent',
    createInput: () => ({}),
    permittedOutsiders: ['otherOrganisationAdmin', 'otherRoomEducator', 'otherFamilyParent'],
  },
};
