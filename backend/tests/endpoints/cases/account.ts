import { EDIT_STAMP, type EndpointCases, EVERYONE, PHOTO, SIGNED_IN } from '../endpointCase';

export const ACCOUNT_CASES: EndpointCases = {
  getSignInMethods: [EVERYONE],
  sendSignInCode: [EVERYONE, () => ({ body: { email: 'mina@example.org' } })],
  createSession: [
    EVERYONE,
    ({ member, signInCode }) => ({ body: { email: member.email, code: signInCode } }),
  ],
  deleteSession: [SIGNED_IN],
  deleteAllSessions: [SIGNED_IN],
  getUser: [SIGNED_IN],
  updateUser: [SIGNED_IN, () => ({ body: { displayName: 'Mina' } })],
  uploadAvatar: [SIGNED_IN, () => ({ file: PHOTO })],
  deleteAvatar: [SIGNED_IN],
  exportAccount: [SIGNED_IN],
  // The last manager of a group must name a successor first.
  deleteAccount: [{ ...SIGNED_IN, manager: 422, otherManager: 422 }],

  listInbox: [SIGNED_IN],
  markInboxRead: [SIGNED_IN, ({ announcementId }) => ({ body: { ids: [announcementId] } })],
  getNotificationSettings: [SIGNED_IN],
  saveNotificationSettings: [
    SIGNED_IN,
    () => ({ body: { mutedKinds: ['post'], isMailEnabled: true } }),
  ],
  unsubscribeFromMail: [
    EVERYONE,
    ({ unsubscribeToken }) => ({ params: { token: unsubscribeToken } }),
  ],

  getCalendarFeed: [SIGNED_IN],
  createCalendarFeed: [SIGNED_IN],
  deleteCalendarFeed: [SIGNED_IN],
  downloadCalendarFeed: [EVERYONE, ({ feedToken }) => ({ query: { token: feedToken } })],

  listPracticeEntries: [SIGNED_IN],
  addPractice: [SIGNED_IN, () => ({ body: { date: '2027-01-10', minutes: 30, ...EDIT_STAMP } })],
  correctPractice: [
    SIGNED_IN,
    () => ({ params: { date: '2027-01-10' }, body: { minutes: 30, ...EDIT_STAMP } }),
  ],
  deletePractice: [SIGNED_IN, () => ({ params: { date: '2027-01-10' }, body: EDIT_STAMP })],
};
