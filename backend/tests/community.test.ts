import { endpoints } from '@ripieno/core';
import { createComment, createPhoto, createPost } from '@ripieno/test/support/community';
import { createGroup, createMember, createUser } from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import { beforeEach, describe, expect, test } from 'vitest';
import { addModeratorCommand } from '../src/commands/moderators';
import { server } from './server';

let group, author, readers, post;
beforeEach(async () => {
  group = await createGroup(server);
  [author, ...readers] = await Promise.all([1, 2, 3, 4].map(() => createMember(server, group)));
  post = await createPost(author, { groupId: group.id, file: await createPhoto() });
});

const listFeed = async (user, query = { groupId: group.id }) =>
  (await user.call(endpoints.listPosts, { query })).items;
const listComments = async (user) =>
  (await user.call(endpoints.listComments, { params: { postId: post.id }, query: {} })).items;
const listInboxKinds = async (user) => (await listInbox(user)).map(({ kind }) => kind);
const listReviewIds = async (user) =>
  (await user.call(endpoints.listReportedContent, {})).items.map(({ id }) => id);
const getPhotoStatus = async (user) =>
  (await user.request(endpoints.getFile, { params: { fileRef: post.photoRef } })).status;
const reviewPost = (user, decision) =>
  user.call(endpoints.reviewContent, { body: { postId: post.id, decision } });
const sendReports = (users, commentId?) =>
  Promise.all(
    users.map((user) =>
      user.call(endpoints.reportContent, { body: { postId: post.id, commentId } }),
    ),
  );

describe('posts', () => {
  test('2,000 characters are accepted, with line breaks counted once in a photo post', async () => {
    const body = `${'🎻\n'.repeat(999)}🎺🎺`;
    expect(await createPost(author, { body, file: await createPhoto() })).toMatchObject({ body });
  });

  test('2,001 characters are refused', async () => {
    await expect(createPost(author, { body: 'a'.repeat(2001) })).rejects.toThrow(
      'Use at most 2,000 characters.',
    );
  });

  test('a repeated clientId posts once', async () => {
    await Promise.all(
      [1, 2].map(() => createPost(author, { groupId: group.id, clientId: 'once' })),
    );
    expect(await listFeed(author)).toHaveLength(2);
  });

  test('the feed continues after a cursor, newest first', async () => {
    server.clock.advanceTime({ minutes: 1 });
    await createPost(author, { groupId: group.id });
    const query = { groupId: group.id, limit: 1 };
    const { nextCursor } = await author.call(endpoints.listPosts, { query });
    expect(await listFeed(author, { ...query, cursor: nextCursor })).toMatchObject([
      { id: post.id },
    ]);
  });

  test('comments continue after a cursor, oldest first', async () => {
    await createComment(readers[0], post.id);
    server.clock.advanceTime({ minutes: 1 });
    await createComment(readers[1], post.id);
    const listPage = (cursor?) =>
      author.call(endpoints.listComments, {
        params: { postId: post.id },
        query: { limit: 1, cursor },
      });
    const { nextCursor } = await listPage();
    expect(await listPage(nextCursor)).toMatchObject({
      items: [{ authorId: readers[1].id }],
      nextCursor: null,
    });
  });

  test('the public feed excludes a group’s post', async () => {
    const outsider = await createUser(server);
    expect((await listFeed(outsider, {})).map(({ id }) => id)).not.toContain(post.id);
  });

  test('a group’s feed is for its members only', async () => {
    const outsider = await createUser(server);
    await expect(listFeed(outsider)).rejects.toMatchObject({ status: 403 });
  });

  test('a group’s comments are for its members only', async () => {
    const outsider = await createUser(server);
    await expect(listComments(outsider)).rejects.toMatchObject({ status: 404 });
  });

  test('a group’s photo is for its members only', async () => {
    const outsider = await createUser(server);
    expect([await getPhotoStatus(outsider), await getPhotoStatus(readers[0])]).toEqual([404, 200]);
  });

  test('a post notifies the group and a comment notifies the author', async () => {
    await createComment(readers[0], post.id);
    expect([await listInboxKinds(readers[0]), await listInboxKinds(author)]).toEqual([
      ['post'],
      ['comment'],
    ]);
  });

  test('only the author deletes a post', async () => {
    await expect(
      group.manager.call(endpoints.deletePost, { params: { postId: post.id } }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('deleting a post deletes its photo', async () => {
    await createComment(readers[0], post.id);
    await author.call(endpoints.deletePost, { params: { postId: post.id } });
    expect(await getPhotoStatus(author)).toBe(404);
  });

  test('deleting a post deletes the inbox items that quote it', async () => {
    await createComment(readers[0], post.id);
    await author.call(endpoints.deletePost, { params: { postId: post.id } });
    expect([...(await listInboxKinds(readers[0])), ...(await listInboxKinds(author))]).toEqual([]);
  });

  test('a block hides posts in both directions', async () => {
    await createPost(readers[0], { groupId: group.id, body: 'Mine' });
    await readers[0].call(endpoints.setUserBlocked, {
      params: { userId: author.id },
      body: { isBlocked: true },
    });
    expect(await listFeed(readers[0])).toMatchObject([{ body: 'Mine' }]);
    expect(await listFeed(author)).toMatchObject([{ id: post.id }]);
  });
});

describe('reports', () => {
  test('one person reporting three times hides nothing', async () => {
    await sendReports([readers[0], readers[0], readers[0]]);
    expect(await listFeed(readers[1])).toHaveLength(1);
  });

  test('three reporters hide a post from everyone but its author', async () => {
    await sendReports(readers);
    expect(await listFeed(readers[0])).toEqual([]);
    expect(await listFeed(author)).toMatchObject([{ hidden: true }]);
  });

  test('three reporters hide a comment', async () => {
    await createComment(author, post.id);
    await sendReports(readers, (await listComments(author))[0].id);
    expect(await listFeed(readers[0])).toMatchObject([{ commentCount: 0 }]);
  });

  test('a reviewer can see a hidden post’s photo', async () => {
    await sendReports(readers);
    expect([await getPhotoStatus(readers[0]), await getPhotoStatus(group.manager)]).toEqual([
      404, 200,
    ]);
  });

  test('restoring uses the reports up', async () => {
    await sendReports(readers);
    await reviewPost(group.manager, 'restore');
    await sendReports([...readers, group.manager]);
    expect(await listFeed(readers[0])).toHaveLength(1);
  });

  test('a member cannot review', async () => {
    await sendReports(readers);
    await expect(reviewPost(readers[0], 'remove')).rejects.toMatchObject({ status: 403 });
  });

  test.each([
    ['a manager’s own post', () => createPost(group.manager, { groupId: group.id })],
    ['a post to everyone', () => createPost(author)],
  ])('%s is reviewed only by a moderator', async (_name, writePost) => {
    const moderator = await createUser(server);
    await addModeratorCommand.run(server.context.db, moderator.email);
    post = await writePost();
    await sendReports(readers);
    expect(await listReviewIds(group.manager)).toEqual([]);
    expect(await listReviewIds(moderator)).toContain(post.id);
  });
});
