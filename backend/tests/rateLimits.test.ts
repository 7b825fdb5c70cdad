import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { buildUrl } from '@ripieno/core/contracts/endpoint';
import { createApiClient } from '@ripieno/test/support/apiClient';
import {
  createGroup,
  createUser,
  readSignInCode,
  type TestUser,
} from '@ripieno/test/support/factories';
import { startTestServer } from '@ripieno/test/support/testServer';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildServer } from '../src/server';
import { readSettings, type Settings } from '../src/settings';

const WRITES_PER_MINUTE = 500;
const CODES_PER_IP = 400;

const server = await startTestServer({
  TRUST_PROXY: 'loopback',
  WRITES_PER_MINUTE: String(WRITES_PER_MINUTE),
});
afterAll(() => server.stop());

/** Resolves to the distinct statuses of `requestCount` requests. */
async function repeatRequest(
  requestCount: number,
  sendRequest: () => Promise<Response>,
): Promise<number[]> {
  const statuses = new Set<number>();
  for (let index = 0; index < requestCount; index++) {
    const response = await sendRequest();
    await response.arrayBuffer();
    statuses.add(response.status);
  }
  return [...statuses];
}

function requestCode(forwardedFor: string, serverUrl = server.url): Promise<Response> {
  return fetch(serverUrl + buildUrl(endpoints.sendSignInCode, {}), {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
    body: JSON.stringify({ email: `${randomUUID()}@example.org` }),
  });
}

/** Starts a server that shares the database but no in-memory counter. Resolves to its URL. */
async function startSecondServer(overrides: Partial<Settings> = {}): Promise<string> {
  const settings = { ...server.context.settings, ...overrides };
  const { app } = await buildServer({ ...server.context, settings });
  onTestFinished(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

test('eighty people behind one IP address sign in and join at once', async () => {
  const group = await createGroup(server);
  async function signInAndJoin(): Promise<void> {
    const email = `${randomUUID()}@example.org`;
    await server.anonymous.call(endpoints.sendSignInCode, { body: { email } });
    const { token } = await server.anonymous.call(endpoints.createSession, {
      body: { email, code: readSignInCode(server, email) },
    });
    await createApiClient(server.url, token).call(endpoints.joinGroup, {
      body: { code: group.inviteCode },
    });
  }
  await Promise.all(Array.from({ length: 80 }, signInAndJoin));
  const roster = await group.manager.call(endpoints.listMembers, { params: group.params });
  expect(roster.items).toHaveLength(81);
});

describe('after an IP address has had its sign-in codes for the hour', () => {
  const CLIENT_IP = '2001:db8:1:1::1';
  beforeAll(() => repeatRequest(CODES_PER_IP, () => requestCode(CLIENT_IP)));

  test.each([
    ['the same address is refused', CLIENT_IP, 429],
    ['an address in the same /64 is refused', '2001:db8:1:1::2', 429],
    ['an address that the client prepends is ignored', `192.0.2.1, ${CLIENT_IP}`, 429],
    ['another client of the proxy gets a code', '192.0.2.1', 200],
  ])('%s', async (_title, forwardedFor, expectedStatus) => {
    expect((await requestCode(forwardedFor)).status).toBe(expectedStatus);
  });

  test('a second server on the database refuses it too', async () => {
    expect((await requestCode(CLIENT_IP, await startSecondServer())).status).toBe(429);
  });

  test('a server that trusts no proxy ignores X-Forwarded-For', async () => {
    const serverUrl = await startSecondServer({ trustedProxies: [] });
    expect((await requestCode(CLIENT_IP, serverUrl)).status).toBe(200);
  });
});

test('TRUST_PROXY cannot trust every address with "true"', () => {
  expect(() => readSettings({ TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY');
});

test('wrong invite codes are counted across servers', async () => {
  const user = await createUser(server);
  const input = { body: { code: 'WRONG' } };
  await repeatRequest(10, () => user.request(endpoints.joinGroup, input));
  const secondClient = createApiClient(await startSecondServer(), user.token);
  expect((await secondClient.request(endpoints.joinGroup, input)).status).toBe(429);
});

describe('after an account has made its writes for the minute', () => {
  let user: TestUser;
  beforeAll(async () => {
    user = await createUser(server);
    await repeatRequest(WRITES_PER_MINUTE, () => user.request(endpoints.deleteCalendarFeed, {}));
  });

  test('its next write is refused with the time to wait', async () => {
    const response = await user.request(endpoints.createCalendarFeed, {});
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('it can still read', async () => {
    expect((await user.request(endpoints.getUser, {})).status).toBe(200);
  });

  test('another account on the same IP address can still write', async () => {
    const otherUser = await createUser(server);
    expect((await otherUser.request(endpoints.createCalendarFeed, {})).status).toBe(200);
  });
});

test('an account downloads at most 120 generated documents a minute', async () => {
  const user = await createUser(server);
  const downloadTemplate = () => user.request(endpoints.downloadHistoryTemplate, {});
  expect(await repeatRequest(120, downloadTemplate)).toEqual([200]);
  expect((await downloadTemplate()).status).toBe(429);
});
