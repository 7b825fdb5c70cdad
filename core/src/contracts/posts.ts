import { z } from 'zod';
import {
  clientIdSchema,
  createPageSchema,
  createRequiredTextSchema,
  idSchema,
  okSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { PICTURE_UPLOAD } from './pictures';

export const MAX_POST_LENGTH = 2000;

const commentSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  authorAvatarRef: z.string().nullable(),
  body: z.string(),
  createdAt: timestampSchema,
  /** Hidden by reports until it is reviewed. Only its author and reviewers still see it. */
  hidden: z.boolean(),
});
export type Comment = z.infer<typeof commentSchema>;

export const postSchema = commentSchema.extend({
  groupId: idSchema.nullable(),
  groupName: z.string().nullable(),
  photoRef: z.string().nullable(),
  /** Width divided by height. */
  photoAspectRatio: z.number().nullable(),
  commentCount: z.number(),
});
export type Post = z.infer<typeof postSchema>;

export const commentInputSchema = z.object({
  body: createRequiredTextSchema(MAX_POST_LENGTH, 'Write something first.'),
  clientId: clientIdSchema,
});
export type CommentInput = z.infer<typeof commentInputSchema>;

/** With a `groupId`, the post is for that group's members only. */
export const postInputSchema = commentInputSchema.extend({ groupId: idSchema.nullish() });
export type PostInput = z.infer<typeof postInputSchema>;

const feedQuerySchema = pageQuerySchema.extend({ groupId: idSchema.optional() });
export type FeedQuery = z.infer<typeof feedQuerySchema>;

const postParams = z.object({ postId: idSchema });

export const postEndpoints = {
  listPosts: defineEndpoint({
    method: 'GET',
    path: '/posts',
    summary: 'List everyone’s posts, or those of one of my groups, newest first',
    access: 'user',
    topic: 'posts',
    query: feedQuerySchema,
    response: createPageSchema(postSchema),
  }),
  createPost: defineEndpoint({
    method: 'POST',
    path: '/posts',
    summary: 'Write a post',
    access: 'user',
    topic: 'posts',
    body: postInputSchema,
    response: postSchema,
    invalidates: ['posts'],
  }),
  createPhotoPost: defineEndpoint({
    method: 'POST',
    path: '/photo-posts',
    summary: 'Write a post with a photo',
    access: 'user',
    topic: 'posts',
    upload: PICTURE_UPLOAD,
    body: postInputSchema,
    response: postSchema,
    invalidates: ['posts'],
  }),
  getPost: defineEndpoint({
    method: 'GET',
    path: '/posts/:postId',
    summary: 'Read a post',
    access: 'user',
    topic: 'posts',
    params: postParams,
    response: postSchema,
  }),
  deletePost: defineEndpoint({
    method: 'DELETE',
    path: '/posts/:postId',
    summary: 'Delete my post with its photo and comments',
    access: 'user',
    topic: 'posts',
    params: postParams,
    response: okSchema,
    invalidates: ['posts'],
  }),
  listComments: defineEndpoint({
    method: 'GET',
    path: '/posts/:postId/comments',
    summary: 'List a post’s comments, oldest first',
    access: 'user',
    topic: 'posts',
    params: postParams,
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  }),
  createComment: defineEndpoint({
    method: 'POST',
    path: '/posts/:postId/comments',
    summary: 'Comment on a post',
    access: 'user',
    topic: 'posts',
    params: postParams,
    body: commentInputSchema,
    response: okSchema,
    invalidates: ['posts'],
  }),
  deleteComment: defineEndpoint({
    method: 'DELETE',
    path: '/posts/:postId/comments/:commentId',
    summary: 'Delete my comment',
    access: 'user',
    topic: 'posts',
    params: postParams.extend({ commentId: idSchema }),
    response: okSchema,
    invalidates: ['posts'],
  }),
};
