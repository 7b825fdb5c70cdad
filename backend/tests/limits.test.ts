import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { endpoints } from '@ripieno/core';
import { MAX_STROKE_POINTS } from '@ripieno/core/contracts/annotations';
import { SOCKET_PATH } from '@ripieno/core/contracts/socket';
import {
  createEditStamp,
  createGroup,
  createUser,
  signInUser,
} from '@ripieno/test/support/factories';
import { uploadScore } from '@ripieno/test/support/scores';
import { openSocket } from '@ripieno/test/support/socketClient';
import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { z } from 'zod';
import { server } from './server';

const MEGABYTE = 1024 * 1024;

function listUnboundedLists(jsonSchema: z.core.JSONSchema.BaseSchema, path: string): string[] {
  if (jsonSchema.type === 'array' && !jsonSchema.maxItems && !jsonSchema.prefixItems) return [path];
  return Object.entries(jsonSchema).flatMap(([key, value]) =>
    value instanceof Object ? listUnboundedLists(value, `${path}.${key}`) : [],
  );
}

describe('input', () => {
  test('every list in the endpoint table has a maximum length', () => {
    const unboundedLists = Object.entries(endpoints).flatMap(([name, { query, body }]) =>
      [query, body]
        .filter(Boolean)
        .flatMap((schema) => listUnboundedLists(z.toJSONSchema(schema, { io: 'input' }), name)),
    );
    expect(unboundedLists).toEqual([]);
  });

  test('a JSON body over 1 MB is refused', async () => {
    const body = { email: 'a'.repeat(MEGABYTE) };
    await expect(server.anonymous.call(endpoints.sendSignInCode, { body })).rejects.toMatchObject({
      status: 413,
      message: 'That is too much to send at once.',
    });
  });

  test('a long run of combining marks is refused before it is normalized', async () => {
    const body = { email: '\u0301'.repeat(250_000) + '\u0316'.repeat(250_000) };
    await expect(server.anonymous.call(endpoints.sendSignInCode, { body })).rejects.toMatchObject({
      fields: { email: 'Use at most 254 characters.' },
    });
  });

  test.each([
    [0.5, 200],
    [2, 422],
  ])(
    'twenty full strokes at the coordinate %d get the status %d',
    async (coordinate, expectedStatus) => {
      const group = await createGroup(server);
      const params = { partScoreId: (await uploadScore(group)).id, page: 1 };
      const points = Array.from({ length: MAX_STROKE_POINTS }, () => [coordinate, coordinate]);
      const add = Array.from({ length: 20 }, () => ({
        id: randomUUID(),
        color: '#000',
        width: 2,
        points,
      }));
      const response = await group.manager.request(endpoints.saveInkEdit, {
        params,
        body: { add, ...createEditStamp(server) },
      });
      expect(response.status).toBe(expectedStatus);
    },
  );

  test('an account creates at most 20 groups an hour', async () => {
    const { manager, name, type, region, intro, timeZone, currency } = await createGroup(server);
    const body = { name, type, region, intro, timeZone, currency };
    for (let groupCount = 1; groupCount < 20; groupCount++) {
      await manager.call(endpoints.createGroup, { body });
    }
    expect((await manager.request(endpoints.createGroup, { body })).status).toBe(429);
  });
});

describe('sockets', () => {
  async function sendUntilClosed(messages: object[]): Promise<number> {
    const socket = new WebSocket(server.url + SOCKET_PATH);
    await once(socket, 'open');
    for (const message of messages) socket.send(JSON.stringify(message));
    const [closeCode] = await once(socket, 'close');
    return closeCode;
  }

  test('a message over 1 kB closes the socket', async () => {
    const token = randomUUID().repeat(30);
    expect(await sendUntilClosed([{ type: 'authenticate', token }])).toBe(1009);
  });

  test('the 61st message in a minute closes the socket', async () => {
    const { token } = await createUser(server);
    const pings = Array.from({ length: 60 }, () => ({ type: 'ping' }));
    expect(await sendUntilClosed([{ type: 'authenticate', token }, ...pings])).toBe(1008);
  });

  test('the 51st socket of an account is closed', async () => {
    const { token, email } = await createUser(server);
    await Promise.all(Array.from({ length: 50 }, () => openSocket(server.url, token)));
    const socket = await openSocket(server.url, (await signInUser(server, email)).token);
    expect(await socket.closeCode).toBe(1008);
  });
});
