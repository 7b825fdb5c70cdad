import { endpoints } from '@ripieno/core';
import { createEvent, createGroup, createMember, saveRsvp } from '@ripieno/test/support/factories';
import { runDuringDatabaseOutage } from '@ripieno/test/support/faults';
import { openSocket } from '@ripieno/test/support/socketClient';
import { beforeEach, expect, test } from 'vitest';
import { broadcastInvalidation } from '../src/realtime/broadcast';
import { server } from './server';

const SERVICE_RESTART_CLOSE_CODE = 1012;

server.context.log.level = 'silent';

let group, socket;
beforeEach(async () => {
  group = await createGroup(server);
  socket = await openSocket(server.url, group.manager.token);
});

test('a request during an outage gets a 500, which neither signs out nor drops a write', async () => {
  await runDuringDatabaseOutage(server, async () => {
    await expect(group.manager.call(endpoints.getUser, {})).rejects.toMatchObject({ status: 500 });
  });
  await socket.closeCode;
  expect(await group.manager.call(endpoints.getUser, {})).toMatchObject({ id: group.manager.id });
});

test('after an outage devices are made to reconnect, and live updates resume', async () => {
  const member = await createMember(server, group);
  const event = await createEvent(server, group);
  await runDuringDatabaseOutage(server);
  expect(await socket.closeCode).toBe(SERVICE_RESTART_CLOSE_CODE);

  const { messages } = await openSocket(server.url, group.manager.token);
  await saveRsvp(server, member, event.id, 'yes');
  await expect.poll(() => messages).toMatchObject([{ type: 'ready' }, { rsvpCounts: { yes: 1 } }]);
});

test('devices are made to reconnect when the query for a broadcast’s recipients fails', async () => {
  await broadcastInvalidation(server.context, { groupId: 'not a uuid' }, ['events']);
  expect(await socket.closeCode).toBe(SERVICE_RESTART_CLOSE_CODE);
});
