import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { endpoints } from '@ripieno/core';
import { seedDemoOnce } from '@ripieno/dev-server/demo/index';
import { DEMO_LOGINS } from '@ripieno/dev-server/demo/logins';
import { createPhoto, createPost } from '@ripieno/test/support/community';
import { createGroup, createMember, createUser, signInUser } from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import { removeMember } from '@ripieno/test/support/members';
import { openSocket } from '@ripieno/test/support/socketClient';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { server } from './server';

async function listTablesContaining(text) {
  const { db } = server.context;
  const { rows: tables } = await db.execute(
    sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
    const { rowCount } = await db.execute(
      sql`select from ${table} as entry where strpos(entry::text, ${text}) > 0`,
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

describe('deleting the demo member, who has records of every kind', () => {
  let member, manager, exportedData, totalsBefore, pictureRefs;

  async function readTotals() {
    const params = { groupId: (await manager.call(endpoints.listMyGroups, {})).items[0].id };
    const { events } = await manager.call(endpoints.getAttendanceReport, { params, query: {} });
    const { items: duesItems } = await manager.call(endpoints.getDuesReport, { params });
    const { items: pastEvents } = await manager.call(endpoints.listEvents, {
      params,
      query: { period: 'past' },
    });
    return { events, duesItems, pastEvents };
  }

  beforeAll(async () => {
    server.clock.setTime('2027-01-11T12:00:00Z');
    await seedDemoOnce(server.context);
    member = await signInUser(server, DEMO_LOGINS.member.email);
    manager = await signInUser(server, DEMO_LOGINS.manager.email);
    const groupId = (await member.call(endpoints.listMyGroups, {})).items[0].id;
    pictureRefs = [
      (await member.call(endpoints.uploadAvatar, { file: await createPhoto() })).avatarRef,
      (await createPost(member, { groupId, file: await createPhoto() })).photoRef,
    ];
    const formerGroup = await createGroup(server);
    await member.call(endpoints.joinGroup, { body: { code: formerGroup.inviteCode } });
    await removeMember(formerGroup, member, member);
    exportedData = await (await member.request(endpoints.exportAccount, {})).json();
    totalsBefore = await readTotals();
    await member.call(endpoints.deleteAccount, {});
  });

  test('the export before it held their records and nobody else’s id', () => {
    const sections = [
      'memberships',
      'answers',
      'attendance',
      'charges',
      'performances',
      'practice',
      'posts',
      'strokes',
    ];
    expect(sections.filter((section) => exportedData[section].length === 0)).toEqual([]);
    expect(JSON.stringify(exportedData)).not.toContain(manager.id);
  });

  test.each(['id', 'email', 'displayName'])('no table holds their %s', async (field) => {
    expect(await listTablesContaining(manager[field])).toContain('users');
    expect(await listTablesContaining(member[field])).toEqual([]);
  });

  test('their pictures are gone from the media directory', async () => {
    const paths = await readdir(server.context.settings.mediaDirectory, { recursive: true });
    expect(paths.filter((path) => pictureRefs.some((fileRef) => path.includes(fileRef)))).toEqual(
      [],
    );
  });

  test('their managers are told without the name', async () => {
    expect((await listInbox(manager)).map(({ title }) => title)).toContain('A member has left');
  });

  test('no total has changed', async () => {
    expect(await readTotals()).toEqual(totalsBefore);
  });

  test('their session is revoked', async () => {
    await expect(member.call(endpoints.getUser, {})).rejects.toMatchObject({ status: 401 });
  });
});

test('the last manager cannot delete their account', async () => {
  const group = await createGroup(server);
  await createMember(server, group);
  await expect(group.manager.call(endpoints.deleteAccount, {})).rejects.toThrow(
    `only manager of ${group.name}`,
  );
});

test('one of two managers remains when both delete their accounts concurrently', async () => {
  const group = await createGroup(server);
  const [second, observer] = [await createMember(server, group), await createMember(server, group)];
  await group.manager.call(endpoints.updateMember, {
    params: { ...group.params, userId: second.id },
    body: { role: 'manager' },
  });
  await Promise.allSettled(
    [group.manager, second].map((user) => user.call(endpoints.deleteAccount, {})),
  );
  const { items } = await observer.call(endpoints.listMembers, { params: group.params });
  expect(items.map(({ role }) => role).sort()).toEqual(['manager', 'member']);
});

test('a sole member’s group is dissolved with their account', async () => {
  const group = await createGroup(server, { region: randomUUID() });
  await group.manager.call(endpoints.deleteAccount, {});
  await expect(
    server.anonymous.call(endpoints.getGroupPage, { params: group.params }),
  ).rejects.toMatchObject({ status: 404 });
});

test('signing out everywhere closes the sessions of other devices', async () => {
  const phone = await createUser(server);
  const tablet = await signInUser(server, phone.email);
  const socket = await openSocket(server.url, tablet.token);
  await phone.call(endpoints.deleteAllSessions, {});
  await expect(tablet.call(endpoints.getUser, {})).rejects.toMatchObject({ status: 401 });
  expect(await socket.closeCode).toBe(4401);
});

test('a new name makes the group’s devices refetch the roster', async () => {
  const group = await createGroup(server);
  const member = await createMember(server, group);
  const socket = await openSocket(server.url, group.manager.token);
  await member.call(endpoints.updateUser, { body: { displayName: 'Ada Reed' } });
  await expect
    .poll(() => socket.messages)
    .toContainEqual({ type: 'invalidate', topics: expect.arrayContaining(['members', 'posts']) });
  socket.close();
});
