import { endpoints } from '@ripieno/core';
import { listBlockedUsers, setUserBlocked } from '../services/community/blocks';
import { deleteOwnContent } from '../services/community/content';
import { getPost, listComments, listPosts } from '../services/community/readPosts';
import { listReportedContent, reportContent, reviewContent } from '../services/community/reports';
import { createComment, createPost } from '../services/community/writePosts';
import { bindEndpoint, type Route } from './route';

export const communityRoutes: Route[] = [
  bindEndpoint(endpoints.listPosts, ({ context, caller, query }) =>
    listPosts(context, caller.userId, query),
  ),
  bindEndpoint(endpoints.createPost, ({ context, caller, body }) =>
    createPost(context, caller.userId, body),
  ),
  bindEndpoint(endpoints.createPhotoPost, ({ context, caller, body, file }) =>
    createPost(context, caller.userId, body, file),
  ),
  bindEndpoint(endpoints.getPost, ({ context, caller, params }) =>
    getPost(context, caller.userId, params.postId),
  ),
  bindEndpoint(endpoints.deletePost, ({ context, caller, params }) =>
    deleteOwnContent(context, caller.userId, params),
  ),
  bindEndpoint(endpoints.listComments, ({ context, caller, params, query }) =>
    listComments(context, caller.userId, params.postId, query),
  ),
  bindEndpoint(endpoints.createComment, ({ context, caller, params, body }) =>
    createComment(context, caller.userId, params.postId, body),
  ),
  bindEndpoint(endpoints.deleteComment, ({ context, caller, params }) =>
    deleteOwnContent(context, caller.userId, params),
  ),
  bindEndpoint(endpoints.reportContent, ({ context, caller, body }) =>
    reportContent(context, caller.userId, body),
  ),
  bindEndpoint(endpoints.listReportedContent, ({ context, caller }) =>
    listReportedContent(context, caller.userId),
  ),
  bindEndpoint(endpoints.reviewContent, ({ context, caller, body }) =>
    reviewContent(context, caller.userId, body),
  ),
  bindEndpoint(endpoints.listBlockedUsers, ({ context, caller }) =>
    listBlockedUsers(context, caller.userId),
  ),
  bindEndpoint(endpoints.setUserBlocked, ({ context, caller, params, body }) =>
    setUserBlocked(context, caller.userId, params.userId, body.isBlocked),
  ),
];
