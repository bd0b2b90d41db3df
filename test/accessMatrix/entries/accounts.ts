const ownDataEntry = {
  caller: 'parent',
  createInput: () => ({}),
  permittedOutsiders: ['otherOrganisationAdmin', 'otherRoomEducator', 'otherFamilyParent'],
};

export default {
  signIn: { publicReason: 'takes a password' },
  requestEmailCode: { publicReason: 'returns nothing, and mails only the given address' },
  signInWithCode: { publicReason: 'takes an e-mailed code' },
  createOrganisation: { publicReason: 'takes an e-mailed code' },
  getInvite: { publicReason: 'takes an invite code' },
  acceptInvite: { publicReason: 'takes an invite code' },
  refreshSession: { publicReason: 'takes a refresh token' },
  signOut: { publicReason: 'takes a refresh token' },
  getProfile: ownDataEntry,
  listAccountUsers: ownDataEntry,
  switchUser: { caller: 'parent', createInput: ({ parent }) => ({ userId: parent.id }) },
};
