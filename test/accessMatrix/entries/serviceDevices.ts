const OTHER_STAFF = ['otherOrganisationAdmin', 'otherRoomEducator'];

async function requestApproval({ educator }, server) {
  const api = server.createApiClient(educator);
  await api.requestDeviceApproval({ name: 'Mia tablet' });
  return (await api.listServiceDevices({})).devices[0];
}

export default {
  listServiceDevices: {
    caller: 'admin',
    permittedOutsiders: OTHER_STAFF,
    createInput: (fixture, server) => requestApproval(fixture, server).then(() => ({})),
  },
  requestDeviceApproval: {
    caller: 'educator',
    permittedOutsiders: OTHER_STAFF,
    createInput: () => ({ name: 'Tablet' }),
  },
  setDeviceStatus: {
    caller: 'admin',
    createInput: async (fixture, server) => ({
      serviceDeviceId: (await requestApproval(fixture, server)).id,
      status: 'revoked',
    }),
  },
  setDeviceEnforcement: {
    caller: 'admin',
    permittedOutsiders: ['otherOrganisationAdmin'],
    createInput: () => ({ isEnforced: true }),
  },
};
