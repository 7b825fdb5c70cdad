import { endpoints } from '@ripieno/core';
import { sendAnnouncement } from '@ripieno/test/support/announcements';
import { createComment, createPost } from '@ripieno/test/support/community';
import { createConcert } from '@ripieno/test/support/concerts';
import { sendBill } from '@ripieno/test/support/dues';
import { createGroup, createMember } from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import { removeMember } from '@ripieno/test/support/members';
import { createGuest } from '@ripieno/test/support/recruitment';
import { openSocket } from '@ripieno/test/support/socketClient';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { mailUnreadItemsJob } from '../src/services/inbox/unreadMail';
import { server } from './server';

let group, violist, oboist;
beforeEach(async () => {
  group = await createGroup(server);
  violist = await createMember(server, group, { part: 'Viola' });
  oboist = await createMember(server, group, { part: 'Oboe' });
});

const listTitles = async (user, query = {}) =>
  (await user.call(endpoints.listAnnouncements, { params: group.params, query })).items.map(
    ({ title }) => title,
  );
const markRead = (user) => user.call(endpoints.markInboxRead, { body: {} });
const listMail = (user) => server.outbox.listMessages(user.email);

async function runJobsAfter(minutes) {
  server.clock.advanceTime({ minutes });
  await server.runDueJobs();
}

test('an announcement for a part reaches only that part', async () => {
  const { id } = await sendAnnouncement(group, { parts: ['Viola'] });
  expect(await listInbox(violist)).toMatchObject([
    { link: `/announcements/${id}`, groupName: group.name },
  ]);
  expect(await listInbox(oboist)).toEqual([]);
  await expect(
    oboist.call(endpoints.getAnnouncement, { params: { announcementId: id } }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a concurrent repeat of a clientId sends once', async () => {
  const [first, second] = await Promise.all(
    [1, 2].map(() => sendAnnouncement(group, { clientId: 'once' })),
  );
  expect(second).toEqual(first);
  expect(await listInbox(violist)).toHaveLength(1);
});

test('pinning replaces the pinned announcement, which is listed first', async () => {
  for (const title of ['First', 'Second', 'Third']) {
    const { id } = await sendAnnouncement(group, { title });
    await group.manager.call(endpoints.pinAnnouncement, {
      params: { announcementId: id },
      body: { isPinned: title !== 'Third' },
    });
    server.clock.advanceTime({ minutes: 1 });
  }
  expect(await listTitles(violist)).toEqual(['Second', 'Third', 'First']);
});

test.each([
  ['only the pinned announcement for everyone', [], ['Door code']],
  ['no pinned announcement for another part', ['Viola'], []],
])('a concert’s new guest sees %s', async (_name, parts, titles) => {
  await sendAnnouncement(group);
  const { id } = await sendAnnouncement(group, { title: 'Door code', parts });
  await group.manager.call(endpoints.pinAnnouncement, {
    params: { announcementId: id },
    body: { isPinned: true },
  });
  const guest = await createGuest(server, group, (await createConcert(server, group)).eventId);
  expect(await listTitles(guest)).toEqual(titles);
});

test('a deleted announcement is neither listed, in an inbox nor mailed', async () => {
  const { id } = await sendAnnouncement(group);
  await group.manager.call(endpoints.deleteAnnouncement, { params: { announcementId: id } });
  await runJobsAfter(11);
  expect([await listTitles(violist), await listInbox(violist), listMail(violist)]).toEqual([
    [],
    [],
    [],
  ]);
});

test('search finds a word of the body without its accents', async () => {
  await sendAnnouncement(group, { title: 'Parts', body: 'The Dvořák has arrived.' });
  await sendAnnouncement(group);
  expect(await listTitles(violist, { q: 'dvor' })).toEqual(['Parts']);
});

test('reading an announcement makes a manager’s device refetch its readers', async () => {
  const socket = await openSocket(server.url, group.manager.token);
  const countInvalidations = () =>
    socket.messages.filter(({ topics }) => topics?.includes('announcements')).length;
  await sendAnnouncement(group);
  await expect.poll(countInvalidations).toBe(1);
  await markRead(oboist);
  await expect.poll(countInvalidations).toBe(2);
  socket.close();
});

test('managers see who has read an announcement', async () => {
  const { id } = await sendAnnouncement(group);
  await markRead(oboist);
  const { items } = await group.manager.call(endpoints.listRecipients, {
    params: { announcementId: id },
  });
  expect(Object.fromEntries(items.map(({ part, isRead }) => [part, isRead]))).toEqual({
    Oboe: true,
    Viola: false,
  });
});

describe('after a membership ends', () => {
  test('dues are the group’s only unread items', async () => {
    await sendAnnouncement(group);
    await createComment(oboist, (await createPost(violist, { groupId: group.id })).id);
    await sendBill(server, group, [violist]);
    await removeMember(group, violist, violist);
    expect(await listInbox(violist)).toMatchObject([{ kind: 'dues', isRead: false }]);
  });

  test('an unread announcement is mailed only to the others', async () => {
    await sendAnnouncement(group);
    await removeMember(group, violist);
    await runJobsAfter(10);
    expect([listMail(violist).length, listMail(oboist).length]).toEqual([0, 1]);
  });

  test('rejoining neither adds nor loses a read receipt', async () => {
    const { id } = await sendAnnouncement(group);
    await markRead(oboist);
    for (const member of [violist, oboist]) {
      await removeMember(group, member, member);
      await member.call(endpoints.joinGroup, { body: { code: group.inviteCode } });
    }
    const { items } = await group.manager.call(endpoints.listRecipients, {
      params: { announcementId: id },
    });
    expect(items.filter(({ isRead }) => isRead)).toMatchObject([{ userId: oboist.id }]);
  });
});

describe('mail for unread items', () => {
  test('goes out after ten minutes, only to those who have not read it', async () => {
    await sendAnnouncement(group);
    await markRead(oboist);
    await runJobsAfter(9);
    expect(listMail(violist)).toEqual([]);
    await runJobsAfter(1);
    expect(listMail(violist)).toMatchObject([{ subject: 'Bring a pencil · Harbour Sinfonia' }]);
    expect(listMail(oboist)).toEqual([]);
  });

  test('is not repeated when the job is retried after a failure', async () => {
    const { id } = await sendAnnouncement(group);
    const runJob = () => mailUnreadItemsJob.run(server.context, { notificationId: id });
    vi.spyOn(server.outbox.mailSender, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await expect(runJob()).rejects.toThrow('failed for 1 recipients');
    await Promise.all([runJob(), runJob()]);
    expect([listMail(violist).length, listMail(oboist).length]).toEqual([1, 1]);
  });

  test('is not sent for a muted kind, which still reaches the inbox', async () => {
    await violist.call(endpoints.saveNotificationSettings, {
      body: { isMailEnabled: true, mutedKinds: ['announcement'] },
    });
    await sendAnnouncement(group);
    await runJobsAfter(10);
    expect(listMail(violist)).toEqual([]);
    expect(await listInbox(violist)).toMatchObject([{ isMuted: true }]);
  });

  test('keeps markup and line breaks as text', async () => {
    await sendAnnouncement(group, {
      title: 'A\r\nBcc: x@example.org',
      body: '<script>alert(1)</script>',
    });
    await runJobsAfter(10);
    const [{ subject, html }] = listMail(violist);
    expect(subject).not.toMatch(/[\r\n]/);
    expect(html).toContain('&lt;script&gt;');
  });

  test('stops after a one-click unsubscribe', async () => {
    await sendAnnouncement(group);
    await runJobsAfter(10);
    const url = listMail(violist)[0].headers['List-Unsubscribe'].slice(1, -1);
    await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
    });
    await sendAnnouncement(group);
    await runJobsAfter(10);
    expect([listMail(violist).length, listMail(oboist).length]).toEqual([1, 2]);
  });

  test('cannot be stopped with an unsigned token', async () => {
    const params = { token: `${violist.id}_${'A'.repeat(43)}` };
    await expect(
      server.anonymous.call(endpoints.unsubscribeFromMail, { params }),
    ).rejects.toMatchObject({ status: 404 });
  });
});
