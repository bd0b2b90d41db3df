export default {
  listNameCandidates: { caller: 'educator', createInput: ({ room }) => ({ roomId: room.id }) },
};
