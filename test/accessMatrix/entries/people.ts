import { createPng } from '@childcare/test-support/factories/media.ts';
import { buildChildInput } from '@childcare/test-support/factories/people.ts';

const INVITEE = { name: 'Jo Singh', email: 'jo@example.com', phone: '' };
const OTHER_STAFF = ['otherOrganisationAdmin', 'otherRoomEducator'];
const createPhotoSubject = ({ ownChild }) => ({ subjectType: 'child', subjectId: ownChild.id });

export default {
  moveChildren: {
    caller: 'admin',
    createInput: ({ ownChild, room }) => ({ roomId: room.id, childIds: [ownChild.id] }),
  },
  setProfilePhoto: { caller: 'admin', createInput: createPhotoSubject, createBody: () => createPng() },
  removeProfilePhoto: { caller: 'admin', createInput: createPhotoSubject },
  getProfilePhoto: {
    caller: 'parent',
    async createInput(fixture, server) {
      await server.upload(fixture.admin, 'setProfilePhoto', createPhotoSubject(fixture), createPng());
      return {
        photoId: (await server.createApiClient(fixture.admin).getChild({ childId: fixture.ownChild.id })).child.photoId,
      };
    },
  },
  listRoomChildren: { caller: 'educator', createInput: ({ room }) => ({ roomId: room.id }) },
  listChildren: { caller: 'educator', createInput: () => ({}), permittedOutsiders: OTHER_STAFF },
  getChild: { caller: 'educator', createInput: ({ ownChild }) => ({ childId: ownChild.id }) },
  saveChild: { caller: 'admin', createInput: ({ ownChild, room }) => buildChildInput({ room, childId: ownChild.id }) },
  setChildArchived: { caller: 'admin', createInput: ({ ownChild }) => ({ childId: ownChild.id, archived: true }) },
  setPhotoConsent: {
    caller: 'parent',
    createInput: ({ ownChild }) => ({ childId: ownChild.id, photoConsent: 'none' }),
  },
  inviteGuardian: {
    caller: 'admin',
    createInput: ({ ownChild }) => ({ childId: ownChild.id, restricted: false, ...INVITEE }),
  },
  setGuardianRestricted: {
    caller: 'admin',
    createInput: ({ ownChild, parent }) => ({ childId: ownChild.id, userId: parent.id, restricted: true }),
  },
  removeGuardian: {
    caller: 'admin',
    createInput: ({ ownChild, parent }) => ({ childId: ownChild.id, userId: parent.id }),
  },
  listPeople: { caller: 'educator', createInput: () => ({ group: 'parents' }), permittedOutsiders: OTHER_STAFF },
  getPerson: { caller: 'educator', createInput: ({ parent }) => ({ userId: parent.id }) },
  inviteStaff: { caller: 'admin', createInput: ({ room }) => ({ role: 'educator', roomIds: [room.id], ...INVITEE }) },
  updatePerson: { caller: 'admin', createInput: ({ parent }) => ({ userId: parent.id, name: 'Sam Lee', phone: '' }) },
  setEducatorRooms: {
    caller: 'admin',
    createInput: ({ educator, room }) => ({ userId: educator.id, roomIds: [room.id] }),
  },
  setPersonArchived: { caller: 'admin', createInput: ({ parent }) => ({ userId: parent.id, archived: true }) },
  resendInvite: { caller: 'admin', createInput: ({ parent }) => ({ userId: parent.id }) },
};
