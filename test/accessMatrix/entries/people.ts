export default {
  listRoomChildren: { caller: 'educator', createInput: ({ room }) => ({ roomId: room.id }) },
  saveChild: {
    caller: 'admin',
    createInput: ({ ownChild }) => ({ ...ownChild, id: undefined, orgId: undefined, childId: ownChild.id }),
  },
};
