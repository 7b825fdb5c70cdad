import { endpoints } from '@ripieno/core';
import {
  createEvent,
  createGroup,
  createMember,
  createUser,
} from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import { removeMember } from '@ripieno/test/support/members';
import { describe, expect, test } from 'vitest';
import { server } from './server';

const joinGroup = (user, code, part?) => user.call(endpoints.joinGroup, { body: { code, part } });

describe('creating a group', () => {
  test('the creator is its manager and receives an eight-character code', async () => {
    const group = await createGroup(server);
    expect(group).toMatchObject({
      role: 'manager',
      inviteCode: expect.stringMatching(/^[A-Z\d]{8}$/),
    });
  });

  test('the parts come from the template of its type', async () => {
    const { parts } = await createGroup(server, { type: 'choir' });
    expect(parts.map((part) => part.name).join()).toBe(
      'Conductor,Soprano,Alto,Tenor,Bass,Accompanist',
    );
  });

  test.each([
    ['timeZone', 'Mars/Olympus'],
    ['currency', 'ZZZ'],
    ['name', '   '],
  ])('an invalid %s is refused by field', async (field, value) => {
    await expect(createGroup(server, { [field]: value })).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
  });
});

describe('joining by code', () => {
  test('a code ignores case, spaces and hyphens', async () => {
    const { id, inviteCode } = await createGroup(server);
    const typedCode = ` ${inviteCode.slice(0, 4)} - ${inviteCode.slice(4)}`.toLowerCase();
    expect(await joinGroup(await createUser(server), typedCode)).toMatchObject({
      groupId: id,
      role: 'member',
    });
  });

  test('the part defaults to the one that fits the profile', async () => {
    const group = await createGroup(server);
    const user = await createUser(server, { instrument: 'Violin', part: '2nd' });
    expect(await joinGroup(user, group.inviteCode)).toMatchObject({ part: 'Violin II' });
  });

  test('a part outside the group’s list is refused', async () => {
    const group = await createGroup(server);
    await expect(joinGroup(await createUser(server), group.inviteCode, 'Kazoo')).rejects.toThrow(
      '“Kazoo” is not one of',
    );
  });

  test('a code expires after 30 days', async () => {
    const group = await createGroup(server);
    server.clock.advanceTime({ days: 30 });
    await expect(createMember(server, group)).rejects.toThrow('Code not valid');
  });

  test('a manager who enters the code stays a manager', async () => {
    const group = await createGroup(server);
    expect(await joinGroup(group.manager, group.inviteCode)).toMatchObject({ role: 'manager' });
  });

  test('members do not see the code', async () => {
    const member = await createMember(server, await createGroup(server));
    const { items } = await member.call(endpoints.listMyGroups, {});
    expect(items).toMatchObject([{ inviteCode: null, codeExpiresAt: null, memberCount: 2 }]);
  });

  test('wrong codes are throttled per user', async () => {
    const group = await createGroup(server);
    const user = await createUser(server);
    await Promise.allSettled(Array.from({ length: 10 }, () => joinGroup(user, 'AAAAAAAA')));
    await expect(joinGroup(user, group.inviteCode)).rejects.toMatchObject({ status: 429 });
    await expect(createMember(server, group)).resolves.toBeDefined();
  });
});

describe('ending a membership', () => {
  test('a removed member loses access at once', async () => {
    const group = await createGroup(server);
    const member = await createMember(server, group);
    const event = await createEvent(server, group);
    await removeMember(group, member);
    await expect(
      member.call(endpoints.getEvent, { params: { eventId: event.id } }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('the old code fails for the removed member alone', async () => {
    const group = await createGroup(server);
    const member = await createMember(server, group);
    await removeMember(group, member);
    await expect(joinGroup(member, group.inviteCode)).rejects.toThrow('Code not valid');
    await expect(createMember(server, group)).resolves.toBeDefined();
  });

  test('a member who left can rejoin with the current code', async () => {
    const group = await createGroup(server);
    const member = await createMember(server, group);
    await removeMember(group, member, member);
    expect(await joinGroup(member, group.inviteCode)).toMatchObject({ status: 'active' });
  });

  test('only managers are told that a member has left', async () => {
    const group = await createGroup(server);
    const member = await createMember(server, group, { displayName: 'Tom Penny' });
    const otherMember = await createMember(server, group);
    await removeMember(group, member, member);
    expect(await listInbox(group.manager)).toMatchObject([{ title: 'Tom Penny has left' }]);
    expect(await listInbox(otherMember)).toEqual([]);
  });

  test('a member cannot remove another', async () => {
    const group = await createGroup(server);
    const [first, second] = [await createMember(server, group), await createMember(server, group)];
    await expect(removeMember(group, second, first)).rejects.toMatchObject({ status: 403 });
  });

  test('the last manager cannot leave', async () => {
    const group = await createGroup(server);
    await createMember(server, group);
    await expect(removeMember(group, group.manager)).rejects.toMatchObject({
      code: 'last_manager',
    });
  });
});

test('the roster is alphabetical whatever the accents and case', async () => {
  const group = await createGroup(server);
  await group.manager.call(endpoints.updateUser, { body: { displayName: 'Zoë' } });
  for (const displayName of ['Élodie', 'anna']) await createMember(server, group, { displayName });
  const { items } = await group.manager.call(endpoints.listMembers, { params: group.params });
  expect(items.map(({ displayName }) => displayName)).toEqual(['anna', 'Élodie', 'Zoë']);
});
