import { createMessage } from '@childcare/test-support/factories/messages.ts';

/** Every notification route acts on the caller's own data. */
function createEntry(input) {
  return {
    caller: 'educator',
    permittedOutsiders: ['otherOrganisationAdmin', 'otherRoomEducator', 'otherFamilyParent'],
    async createInput({ parent, educator, ownChild }, server) {
      await createMessage(server, { sender: parent, recipient: educator, child: ownChild });
      return input;
    },
  };
}

export default {
  listNotifications: createEntry({}),
  getUnreadCounts: createEntry({}),
  markNotificationsRead: createEntry({ targetId: null }),
  getNotificationSettings: createEntry({}),
  saveNotificationSettings: createEntry({ mutedKinds: ['comment'], quietHours: null }),
  setPushToken: createEntry({ token: 'ExponentPushToken[device]', signedInUserIds: [] }),
};
