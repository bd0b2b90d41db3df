const createBody = () => 'First name,Last name,Birthday,Room\nAva,Lee,03/04/2023,Possums';

export default {
  previewRoster: { caller: 'admin', createInput: ({ service }) => ({ serviceId: service.id }), createBody },
  importRoster: {
    caller: 'admin',
    createInput: ({ service }) => ({ serviceId: service.id, sendsInvites: false }),
    createBody,
  },
};
