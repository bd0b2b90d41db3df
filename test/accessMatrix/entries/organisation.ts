export default {
  saveService: {
    caller: 'admin',
    createInput: ({ service }) => ({
      serviceId: service.id,
      name: 'Wattle',
      type: 'centre',
      timeZone: 'Australia/Perth',
      phone: '',
    }),
  },
  saveRoom: {
    caller: 'admin',
    createInput: ({ room }) => ({ roomId: room.id, serviceId: room.serviceId, name: 'Wombats', capacity: 12 }),
  },
};
