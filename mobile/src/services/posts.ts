import { endpoints } from '@ripieno/core';
import type { ContentId } from '@ripieno/core/contracts/moderation';
import type { Comment, CommentInput, Post, PostInput } from '@ripieno/core/contracts/posts';
import type { PickedFile } from '../api/upload';
import { sendUpload, sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery, withListedFallback } from '../offline/queries';

/** Without `groupId`, everyone's posts. */
export function usePosts(groupId: string | undefined): Resource<Post[]> {
  return useApiPages(endpoints.listPosts, { query: { groupId } });
}

export function usePost(postId: string): Resource<Post> {
  return withListedFallback(
    useApiQuery(endpoints.getPost, { params: { postId } }),
    endpoints.listPosts,
    postId,
  );
}

export function useComments(postId: string): Resource<Comment[]> {
  return useApiPages(endpoints.listComments, { params: { postId }, query: {} });
}

export function createPost(body: PostInput, photo: PickedFile | null): Promise<Post> {
  return photo
    ? sendUpload(endpoints.createPhotoPost, { body }, photo)
    : sendWrite(endpoints.createPost, { body });
}

export async function createComment(postId: string, body: CommentInput): Promise<void> {
  await sendWrite(endpoints.createComment, { params: { postId }, body });
}

export async function deleteContent({ postId, commentId }: ContentId): Promise<void> {
  if (commentId) await sendWrite(endpoints.deleteComment, { params: { postId, commentId } });
  else await sendWrite(endpoints.deletePost, { params: { postId } });
}
