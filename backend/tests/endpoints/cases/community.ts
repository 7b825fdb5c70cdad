import {
  buildGroupInput,
  CLIENT_ID,
  type EndpointCases,
  FORBIDDEN,
  FULL_MEMBERS,
  HIDDEN_OUTSIDE_GROUP,
  MANAGERS,
  MEMBERS_AND_GUESTS,
  PHOTO,
  SIGNED_IN,
  type Statuses,
} from '../endpointCase';

const AUTHOR: Statuses = { ...FORBIDDEN, member: 200 };
const CONTENT = { body: 'Hello.', ...CLIENT_ID };

export const COMMUNITY_CASES: EndpointCases = {
  listPosts: [MEMBERS_AND_GUESTS, ({ params }) => ({ query: params })],
  createPost: [MEMBERS_AND_GUESTS, ({ params }) => ({ body: { ...params, ...CONTENT } })],
  createPhotoPost: [
    MEMBERS_AND_GUESTS,
    ({ params }) => ({ body: { ...params, ...CONTENT }, file: PHOTO }),
  ],
  getPost: [HIDDEN_OUTSIDE_GROUP, ({ postId }) => ({ params: { postId } })],
  deletePost: [AUTHOR, ({ postId }) => ({ params: { postId } })],
  listComments: [HIDDEN_OUTSIDE_GROUP, ({ postId }) => ({ params: { postId } })],
  createComment: [HIDDEN_OUTSIDE_GROUP, ({ postId }) => ({ params: { postId }, body: CONTENT })],
  deleteComment: [AUTHOR, ({ postId, commentId }) => ({ params: { postId, commentId } })],

  // An author cannot report their own comment.
  reportContent: [
    { ...HIDDEN_OUTSIDE_GROUP, member: 422 },
    ({ postId, commentId }) => ({ body: { postId, commentId } }),
  ],
  listReportedContent: [SIGNED_IN],
  reviewContent: [
    MANAGERS,
    ({ postId, commentId }) => ({ body: { postId, commentId, decision: 'remove' } }),
  ],
  listBlockedUsers: [SIGNED_IN],
  setUserBlocked: [
    SIGNED_IN,
    ({ secondMember }) => ({ params: { userId: secondMember.id }, body: { isBlocked: true } }),
  ],

  listAnnouncements: [MEMBERS_AND_GUESTS, buildGroupInput],
  sendAnnouncement: [
    MANAGERS,
    ({ params }) => ({ params, body: { title: 'News', parts: ['Oboe'], ...CONTENT } }),
  ],
  getAnnouncement: [FULL_MEMBERS, ({ announcementId }) => ({ params: { announcementId } })],
  pinAnnouncement: [
    MANAGERS,
    ({ announcementId }) => ({ params: { announcementId }, body: { isPinned: true } }),
  ],
  deleteAnnouncement: [MANAGERS, ({ announcementId }) => ({ params: { announcementId } })],
  listRecipients: [MANAGERS, ({ announcementId }) => ({ params: { announcementId } })],
};
