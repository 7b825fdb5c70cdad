import { endpoints } from '@ripieno/core';
import { idSchema } from '@ripieno/core/contracts/common';
import type { Endpoint, UntypedInput } from '@ripieno/core/contracts/endpoint';
import { serverMessageSchema } from '@ripieno/core/contracts/socket';
import { openSocket } from '@ripieno/test/support/socketClient';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { sendBroadcasts } from '../../src/realtime/broadcast';
import { FILE_KINDS } from '../../src/services/files/fileKinds';
import { server } from '../server';
import { ENDPOINT_CASES } from './cases/index';
import {
  type CallerKind,
  EDIT_STAMP,
  EVERYONE,
  FULL_MEMBERS,
  HIDDEN_OUTSIDE_GROUP,
  MEMBERS_AND_GUESTS,
  repeatStatus,
  SIGNED_IN,
  type Statuses,
} from './endpointCase';
import { createFixture } from './fixture';
import { flattenInput, replaceField } from './inputFields';
import { createSnapshot } from './snapshot';

const RSVP_REASON = 'At the dentist';

const fixture = await createFixture(server);
const otherFixture = await createFixture(server);
const { manager, member, guest, removedMember, visitor, params } = fixture;
await member.call(endpoints.saveRsvp, {
  params: { eventId: fixture.eventId },
  body: { answer: 'maybe', reason: RSVP_REASON, ...EDIT_STAMP, clientId: 'operation-0' },
});
const restoreSnapshot = await createSnapshot(server);
const users = {
  manager,
  member,
  guest,
  removedMember,
  visitor,
  otherManager: otherFixture.manager,
};
const callers = { ...users, signedOut: server.anonymous };

function getCase(endpointName: string): (typeof ENDPOINT_CASES)[number] {
  return ENDPOINT_CASES.find(({ name }) => name === endpointName);
}

async function collectStatuses(
  endpoint: Endpoint,
  input: UntypedInput,
): Promise<Partial<Statuses>> {
  const statuses: Partial<Statuses> = {};
  for (const [kind, caller] of Object.entries(callers)) {
    const response = await caller.request(endpoint, input);
    await response.arrayBuffer();
    statuses[kind] = response.status;
    if (response.ok && endpoint.method !== 'GET') await restoreSnapshot();
  }
  return statuses;
}

test('every endpoint has expected statuses', () => {
  expect(ENDPOINT_CASES.map(({ name }) => name).sort()).toEqual(Object.keys(endpoints).sort());
});

test.each(ENDPOINT_CASES)(
  '$name admits the expected callers',
  async ({ endpoint, buildInput, expectedStatuses }) => {
    expect(await collectStatuses(endpoint, buildInput(fixture))).toEqual(expectedStatuses);
  },
);

test.each([
  'getConcert',
  'getStageLayout',
  'downloadProgramme',
  'getEvent',
  'getEventReplies',
  'saveRsvp',
])('%s admits a guest to their own performance', async (name) => {
  const { endpoint, buildInput } = getCase(name);
  const { publicConcert } = fixture;
  const input = buildInput({
    ...fixture,
    draftConcert: publicConcert,
    eventId: publicConcert.eventId,
  });
  expect(await collectStatuses(endpoint, input)).toEqual(MEMBERS_AND_GUESTS);
});

describe('files', () => {
  const FILE_CASES: Record<keyof typeof FILE_KINDS, [string, Statuses]> = {
    score: [fixture.score.fileRef, FULL_MEMBERS],
    groupPicture: [fixture.logoRef, EVERYONE],
    avatar: [fixture.avatarRef, SIGNED_IN],
    postPhoto: [fixture.photoRef, HIDDEN_OUTSIDE_GROUP],
  };

  test.each(Object.keys(FILE_KINDS))('the kind %s admits the expected callers', async (kind) => {
    const [fileRef, expectedStatuses] = FILE_CASES[kind];
    expect(await collectStatuses(endpoints.getFile, { params: { fileRef } })).toEqual(
      expectedStatuses,
    );
  });
});

describe('public pages', () => {
  afterEach(restoreSnapshot);

  const MANAGER_ONLY: Statuses = { ...repeatStatus(404), manager: 200 };
  const GROUP_ONLY: Statuses = { ...MANAGER_ONLY, member: 200, guest: 200 };

  test.each([
    ['getGroupPage', params, GROUP_ONLY],
    ['searchGroupPerformances', params, GROUP_ONLY],
    ['getPerformance', fixture.publicConcert.params, GROUP_ONLY],
    ['getPerformanceCalendar', fixture.publicConcert.params, GROUP_ONLY],
    ['getFile', { fileRef: fixture.logoRef }, GROUP_ONLY],
    ['getNotice', { noticeId: fixture.noticeId }, MANAGER_ONLY],
  ])('%s hides an unlisted group', async (name, pageParams, expectedStatuses) => {
    await manager.call(endpoints.updateGroupPage, { params, body: { isPublic: false } });
    expect(await collectStatuses(endpoints[name], { params: pageParams })).toEqual(
      expectedStatuses,
    );
  });

  test('only a manager can preview the page of a draft', async () => {
    const input = { params: fixture.draftConcert.params };
    expect(await collectStatuses(endpoints.getPerformance, input)).toEqual(MANAGER_ONLY);
  });
});

test('across all reads, each private value reaches only the expected callers', async () => {
  const privateValues: Record<string, [string, CallerKind[]]> = {
    inviteCode: [fixture.group.inviteCode, ['manager']],
    email: [member.email, ['member']],
    feedToken: [fixture.feedToken, ['member']],
    absence: [fixture.absence.id, ['member']],
    rsvpReason: [RSVP_REASON, ['manager', 'member']],
    charge: [fixture.charge.id, ['manager', 'member']],
    application: [fixture.applicationId, ['manager', 'visitor']],
    draftConcert: [fixture.draftConcert.id, ['manager', 'member']],
    rehearsal: [fixture.cancelledEventId, ['manager', 'member']],
    work: [fixture.work.id, ['manager', 'member']],
    scoreFile: [fixture.score.fileRef, ['manager', 'member']],
    groupComment: [fixture.commentId, ['manager', 'member', 'guest']],
    rosterEntry: [fixture.secondMember.id, ['manager', 'member', 'guest']],
  };
  // The calendar feed's input holds the member's own credential.
  const reads = ENDPOINT_CASES.filter(
    ({ name, endpoint }) =>
      endpoint.method === 'GET' &&
      name !== 'downloadCalendarFeed' &&
      endpoint.download !== 'application/pdf',
  );
  for (const [kind, caller] of Object.entries(callers)) {
    let responseText = '';
    for (const { endpoint, buildInput } of reads) {
      responseText += await (await caller.request(endpoint, buildInput(fixture))).text();
    }
    for (const [name, [value, expectedCallers]] of Object.entries(privateValues)) {
      expect
        .soft(responseText.includes(value), `${kind} reads ${name}`)
        .toBe(expectedCallers.includes(kind));
    }
  }
});

describe('an id from another group', () => {
  afterEach(restoreSnapshot);

  // These only select among the caller's own rows, so a foreign id matches nothing.
  const FILTER_FIELDS = [
    'getAttendanceGrid query.eventId',
    'listCharges query.itemId',
    'listPartScores query.workId',
    'markInboxRead body.ids.0',
    'orderSection body.userIds.0',
    'removePerformer params.userId',
    'removeRepertoireEntry params.workId',
  ];

  const substitutions = ENDPOINT_CASES.flatMap(({ name, endpoint, buildInput, allowedCallers }) => {
    const input = buildInput(fixture);
    const ownValues = flattenInput(input);
    // The status table covers the first path parameter, through `otherManager`.
    const firstParamPath = `params.${/:(\w+)/.exec(endpoint.path)?.[1]}`;
    return [...flattenInput(buildInput(otherFixture))]
      .filter(([path, value]) => path !== firstParamPath && value !== ownValues.get(path))
      .filter(([, value]) => idSchema.safeParse(value).success)
      .map(([path, foreignId]) => ({
        field: `${name} ${path}`,
        foreignId,
        sendRequest: () =>
          (allowedCallers.includes('manager') ? manager : visitor).request(
            endpoint,
            replaceField(input, path, foreignId),
          ),
      }));
  });

  test.each(substitutions.filter(({ field }) => !FILTER_FIELDS.includes(field)))(
    'is refused in $field',
    async ({ sendRequest }) => {
      expect((await sendRequest()).status).toBeOneOf([403, 404, 409, 422]);
    },
  );

  test.each(substitutions.filter(({ field }) => FILTER_FIELDS.includes(field)))(
    'matches nothing in $field',
    async ({ sendRequest, foreignId }) => {
      const response = await sendRequest();
      const concert = await manager.call(endpoints.getConcert, {
        params: fixture.draftConcert.params,
      });
      expect(response.status).toBe(200);
      expect(JSON.stringify([await response.json(), concert])).not.toContain(foreignId);
    },
  );
});

describe('socket messages', () => {
  afterEach(restoreSnapshot);

  const MESSAGE_CASES: [type: string, endpointName: string, recipients: CallerKind[]][] = [
    ['rsvpCounts', 'saveRsvp', ['manager', 'member']],
    ['myAnswer', 'saveRsvp', ['member']],
    ['marks', 'saveMarks', ['manager']],
    ['ink', 'saveInkEdit', ['member']],
    ['inboxItem', 'createBill', ['member']],
    ['inboxItem', 'createApplication', ['manager']],
    ['inboxItem', 'createPost', ['manager', 'guest']],
    ['inboxItem', 'sendAnnouncement', ['guest']],
    ['invalidate', 'editStageLayout', ['manager', 'member']],
    ['invalidate', 'createEvent', ['manager', 'member', 'guest']],
    ['invalidate', 'createPart', ['manager', 'member', 'guest']],
    ['invalidate', 'createPost', ['manager', 'member', 'guest']],
    ['invalidate', 'createNotice', ['manager', 'member', 'guest']],
    ['invalidate', 'pinAnnouncement', ['manager', 'member', 'guest']],
    ['invalidate', 'removeRepertoireEntry', ['manager', 'member', 'guest']],
    ['invalidate', 'saveBookmark', ['member']],
    ['invalidate', 'addPractice', ['member']],
    ['invalidate', 'saveWorkAlert', ['member']],
    // Managers see who has read an announcement.
    ['invalidate', 'markInboxRead', ['manager', 'member']],
  ];

  test('every message type that carries data has expected recipients', () => {
    const types = serverMessageSchema.options.map((option) => option.shape.type.value);
    expect(new Set(['ready', 'pong', ...MESSAGE_CASES.map(([type]) => type)])).toEqual(
      new Set(types),
    );
  });

  test('a socket without a session is closed before any message', async () => {
    const socket = await openSocket(server.url, '');
    expect([await socket.closeCode, socket.messages]).toEqual([4401, []]);
  });

  test.each(MESSAGE_CASES)(
    '%s after %s reaches only %j',
    async (type, endpointName, expectedRecipients) => {
      const sockets = await Promise.all(
        Object.entries(users).map(async ([kind, { token }]) => ({
          kind,
          ...(await openSocket(server.url, token)),
        })),
      );
      onTestFinished(() => sockets.forEach((socket) => socket.close()));
      const listRecipients = (messageType: string): string[] =>
        sockets
          .filter(({ messages }) => messages.some((message) => message.type === messageType))
          .map(({ kind }) => kind);

      const { endpoint, buildInput, allowedCallers } = getCase(endpointName);
      await callers[allowedCallers[0]].call(endpoint, buildInput(fixture));
      // Messages arrive in commit order, so this one marks the end of the call's messages.
      for (const { id: userId } of Object.values(users)) {
        await sendBroadcasts(server.context, { kind: 'user', userId, message: { type: 'pong' } });
      }
      await expect.poll(() => listRecipients('pong')).toEqual(Object.keys(users));
      expect(listRecipients(type)).toEqual(expectedRecipients);
    },
  );
});
