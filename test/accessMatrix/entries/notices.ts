import { postNotice } from '@childcare/test-support/factories/notices.ts';

async function createNoticeIdInput(fixture, server) {
  return { noticeId: (await postNotice(server, fixture)).noticeId };
}

// The other family's child is in the same room, so its notices reach them too.
const permittedOutsiders = ['otherFamilyParent'];

export default {
  saveNotice: { caller: 'educator', createInput: (fixture, server) => postNotice(server, fixture) },
  withdrawNotice: { caller: 'educator', createInput: createNoticeIdInput },
  getNotice: { caller: 'parent', permittedOutsiders, createInput: createNoticeIdInput },
  markNoticeRead: { caller: 'parent', permittedOutsiders, createInput: createNoticeIdInput },
  listNotices: {
    caller: 'parent',
    permittedOutsiders,
    async createInput(fixture, server) {
      await postNotice(server, fixture);
      return { roomId: fixture.room.id };
    },
  },
};
