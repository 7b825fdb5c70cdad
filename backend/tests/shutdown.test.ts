import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { endpoints } from '@ripieno/core';
import { sendAnnouncement } from '@ripieno/test/support/announcements';
import { createApiClient } from '@ripieno/test/support/apiClient';
import { createGroup, createMember } from '@ripieno/test/support/factories';
import { runWithTableLock, waitForBlockedQuery } from '@ripieno/test/support/faults';
import { openSocket } from '@ripieno/test/support/socketClient';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { sessions } from '../src/db/schema/accounts';
import { createDeliveryQueue } from '../src/realtime/delivery';
import { buildServer } from '../src/server';
import { TaskTracker } from '../src/taskTracker';
import { server } from './server';

// A second server on the same database, so that a test can close it.
let app, start, sendMail, group, shutdown;
beforeEach(async () => {
  server.clock.setTime(null);
  sendMail = vi.fn();
  ({ app, start } = await buildServer({
    ...server.context,
    settings: { ...server.context.settings, port: 0 },
    mailSender: { send: sendMail },
  }));
  group = await createGroup(server);
});
afterEach(() => app.close());

/** Resolves once the HTTP server has closed, which is the earliest that the pool could end. */
async function beginShutdown(): Promise<void> {
  shutdown = app.close();
  app.server.closeAllConnections();
  await once(app.server, 'close');
  await setImmediate();
}

test('a request in flight gets its response and does not keep its connection alive', async () => {
  const client = createApiClient(await start(), group.manager.token);
  let request;
  await runWithTableLock(server, sessions, async () => {
    request = client.request(endpoints.getUser, {});
    await waitForBlockedQuery(server);
    shutdown = app.close();
    await expect.poll(() => app.server.listening).toBe(false);
  });
  const response = await request;
  expect([response.status, response.headers.get('connection')]).toEqual([200, 'close']);
  await shutdown;
});

test('shutdown awaits a request whose client has disconnected', async () => {
  const client = createApiClient(await start(), group.manager.token);
  await runWithTableLock(server, sessions, () =>
    Promise.allSettled([
      client.call(endpoints.updateUser, { body: { displayName: 'Ada Marsh' } }),
      waitForBlockedQuery(server).then(beginShutdown),
    ]),
  );
  await shutdown;
  expect((await group.manager.call(endpoints.getUser, {})).displayName).toBe('Ada Marsh');
});

test('shutdown terminates a socket that does not answer the close frame', async () => {
  const socket = await openSocket(await start(), group.manager.token);
  socket.pause();
  const onClosed = vi.fn();
  app.close(onClosed);
  await expect.poll(() => onClosed).toHaveBeenCalled();
});

test('a broadcast delivery is among the tasks that shutdown awaits', async () => {
  const tasks = new TaskTracker();
  const connections = { isEmpty: false, sendToUsers: vi.fn() };
  const message = { type: 'invalidate', topics: ['events'] };
  const enqueueBroadcast = createDeliveryQueue(server.context, connections, tasks);
  enqueueBroadcast({ kind: 'group', groupId: group.id, message });
  await tasks.waitForTasks();
  expect(connections.sendToUsers).toHaveBeenCalledWith([group.manager.id], message);
});

test('shutdown awaits a running job', async () => {
  await Promise.all([createMember(server, group), createMember(server, group)]);
  const firstMail = new Promise((resolve) =>
    sendMail.mockImplementationOnce(() => new Promise((acceptMail) => resolve(acceptMail))),
  );
  // The announcement is backdated, so that its mail is due at once.
  server.clock.advanceTime({ minutes: -11 });
  await sendAnnouncement(group);
  await start();

  const acceptMail = await firstMail;
  await beginShutdown();
  acceptMail();
  await shutdown;
  expect(sendMail).toHaveBeenCalledTimes(2);
});
