import { endpoints } from '@ripieno/core';
import { sendAnnouncement } from '@ripieno/test/support/announcements';
import {
  createEvent,
  createGroup,
  createMember,
  createUser,
} from '@ripieno/test/support/factories';
import { removeMember } from '@ripieno/test/support/members';
import { applyToGroup, createNotice } from '@ripieno/test/support/recruitment';
import { openSocket } from '@ripieno/test/support/socketClient';
import { beforeEach, describe, expect, test } from 'vitest';
import { server } from './server';

let group, member;
beforeEach(async () => {
  group = await createGroup(server);
  member = await createMember(server, group, { part: 'Viola' });
});

const getMemberParams = (user) => ({ ...group.params, userId: user.id });
const updateMember = (caller, user, body) =>
  caller.call(endpoints.updateMember, { params: getMemberParams(user), body });
const joinGroup = (user, code) => user.call(endpoints.joinGroup, { body: { code } });
const callAsManager = (endpoint, body?) =>
  group.manager.call(endpoint, { params: group.params, body });

async function listManagerIds(reader) {
  const { items } = await reader.call(endpoints.listMembers, { params: group.params });
  return items.filter(({ role }) => role === 'manager').map(({ userId }) => userId);
}

describe('roles and parts', () => {
  test('a member changes their own part', async () => {
    expect(await updateMember(member, member, { part: 'cello' })).toMatchObject({ part: 'Cello' });
  });

  test('a member cannot promote themselves', async () => {
    await expect(updateMember(member, member, { role: 'manager' })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('a member cannot change another’s part', async () => {
    await expect(updateMember(member, group.manager, { part: 'Tuba' })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('the last manager cannot step down', async () => {
    await expect(
      updateMember(group.manager, group.manager, { role: 'member' }),
    ).rejects.toMatchObject({ code: 'last_manager' });
  });

  test('a handover swaps the roles', async () => {
    await callAsManager(endpoints.handOverGroup, { userId: member.id });
    expect(await listManagerIds(member)).toEqual([member.id]);
  });

  test.each([
    ['step down', (self) => updateMember(self, self, { role: 'member' })],
    ['demote each other', (self, other) => updateMember(self, other, { role: 'member' })],
    ['leave', (self) => removeMember(group, self, self)],
    ['remove each other', (self, other) => removeMember(group, other, self)],
  ])('one manager remains when two %s concurrently', async (_name, act) => {
    const observer = await createMember(server, group);
    await updateMember(group.manager, member, { role: 'manager' });
    await Promise.allSettled([act(member, group.manager), act(group.manager, member)]);
    expect(await listManagerIds(observer)).toHaveLength(1);
  });
});

describe('invite codes', () => {
  test('regenerating invalidates the old code', async () => {
    await callAsManager(endpoints.regenerateInviteCode);
    await expect(createMember(server, group)).rejects.toThrow('Code not valid');
  });

  test('a removed member can use a code issued after the removal', async () => {
    await removeMember(group, member);
    const { inviteCode } = await callAsManager(endpoints.regenerateInviteCode);
    expect(await joinGroup(member, inviteCode)).toMatchObject({ status: 'active', role: 'member' });
  });

  test('no poster is made for an expired code', async () => {
    server.clock.advanceTime({ days: 30 });
    const response = await group.manager.request(endpoints.downloadInvitePoster, {
      params: group.params,
    });
    expect(await response.json()).toMatchObject({ code: 'code_expired' });
  });
});

test('a removed member’s socket receives nothing more from the group', async () => {
  const socket = await openSocket(server.url, member.token);
  const otherGroup = await createGroup(server);
  await joinGroup(member, otherGroup.inviteCode);
  await removeMember(group, member);
  await sendAnnouncement(group, { title: 'Private' });
  // Messages arrive in commit order, so this one marks the end.
  await sendAnnouncement(otherGroup, { title: 'Marker' });

  const listAnnouncementMessages = () =>
    socket.messages.filter(
      ({ item, topics }) => item?.kind === 'announcement' || topics?.join() === 'announcements',
    );
  await expect
    .poll(listAnnouncementMessages)
    .toMatchObject([{ item: { title: 'Marker' } }, { type: 'invalidate' }]);
});

describe('dissolving', () => {
  test('is refused while there are other members', async () => {
    await expect(callAsManager(endpoints.dissolveGroup)).rejects.toMatchObject({
      code: 'has_members',
    });
  });

  test('invalidates the invite code', async () => {
    await removeMember(group, member, member);
    await callAsManager(endpoints.dissolveGroup);
    await expect(joinGroup(member, group.inviteCode)).rejects.toThrow('Code not valid');
  });

  test('unlists the group', async () => {
    await removeMember(group, member, member);
    await callAsManager(endpoints.dissolveGroup);
    await expect(
      member.call(endpoints.getGroupPage, { params: group.params }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('declines pending applications', async () => {
    await removeMember(group, member, member);
    await applyToGroup(member, group);
    await callAsManager(endpoints.dissolveGroup);
    expect((await member.call(endpoints.listMyApplications, {})).items).toMatchObject([
      { status: 'declined' },
    ]);
  });
});

test('a new time zone moves the end of each deadline', async () => {
  await createNotice(server, group, { deadline: '2027-02-01' });
  await callAsManager(endpoints.updateGroupSettings, { timeZone: 'Asia/Seoul' });
  expect((await callAsManager(endpoints.listGroupNotices)).items).toMatchObject([
    { closesAt: '2027-02-01T15:00:00.000Z' },
  ]);
});

test('the manager summary counts what is waiting', async () => {
  await applyToGroup(await createUser(server), group);
  const unmarkedEvent = await createEvent(server, group, { hoursFromNow: -48 });
  await createEvent(server, group, { hoursFromNow: -20 * 24 });
  await createEvent(server, group, { type: 'performance' });
  expect(await callAsManager(endpoints.getManagerSummary)).toMatchObject({
    pendingApplicationCount: 1,
    unmarkedEventIds: [unmarkedEvent.id],
    draftConcertCount: 1,
    hasRepertoire: false,
  });
});
