import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { endpoints } from '@ripieno/core';
import { UNAUTHORIZED_CLOSE_CODE } from '@ripieno/core/contracts/socket';
import { sendAnnouncement } from '@ripieno/test/support/announcements';
import { createApiClient } from '@ripieno/test/support/apiClient';
import { createConcert } from '@ripieno/test/support/concerts';
import {
  createEditStamp,
  createEvent,
  createGroup,
  createMember,
  createUser,
  saveRsvp,
} from '@ripieno/test/support/factories';
import { runDuringDatabaseOutage, startSecondProcess } from '@ripieno/test/support/faults';
import { openSocket } from '@ripieno/test/support/socketClient';
import { findWork } from '@ripieno/test/support/works';
import { sql } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { server } from './server';

const JOB_POLL_OPTIONS = { timeout: 40_000 };

const mailedAddresses = [];
const handleRecipient = vi.fn((_address, _session, callback) => callback());
const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: handleRecipient,
  async onData(stream, { envelope }, callback) {
    await text(stream);
    mailedAddresses.push(envelope.rcptTo[0].address);
    callback();
  },
});

let secondProcess, group, member;
beforeAll(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  secondProcess = await startSecondProcess(server, { SMTP_URL });
});
beforeEach(async () => {
  server.clock.setTime(null);
  mailedAddresses.length = 0;
  handleRecipient.mockClear();
  group = await createGroup(server);
  member = await createMember(server, group);
});
afterAll(async () => {
  await secondProcess.stop();
  smtpServer.close();
});

const listMessages = ({ messages }, type) => messages.filter((message) => message.type === type);

test('an RSVP sent to one process reaches a socket on the other', async () => {
  const event = await createEvent(server, group);
  const socket = await openSocket(secondProcess.url, group.manager.token);
  await saveRsvp(server, member, event.id, 'yes');
  await expect
    .poll(() => listMessages(socket, 'rsvpCounts'))
    .toMatchObject([{ rsvpCounts: { yes: 1 } }]);
});

test('the reason with the longest JSON encoding fits in a NOTIFY payload', async () => {
  const event = await createEvent(server, group);
  const socket = await openSocket(secondProcess.url, member.token);
  const reason = '\u0001'.repeat(200);
  await member.call(endpoints.saveRsvp, {
    params: { eventId: event.id },
    body: { answer: 'no', reason, ...createEditStamp(server) },
  });
  await expect.poll(() => listMessages(socket, 'myAnswer')).toMatchObject([{ myReason: reason }]);
});

test('a sign-out sent to one process closes the socket on the other', async () => {
  const socket = await openSocket(secondProcess.url, member.token);
  await member.call(endpoints.deleteSession, {});
  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('a concert published through both processes at once alerts once', async () => {
  const follower = await createUser(server);
  const { id: workId } = await findWork(server, 'dvorak 9');
  await follower.call(endpoints.saveWorkAlert, { params: { workId } });
  const { params } = await createConcert(server, group);
  await group.manager.call(endpoints.addProgrammeItem, { params, body: { workId } });
  const urls = [server.url, secondProcess.url];
  const sockets = await Promise.all(urls.map((url) => openSocket(url, follower.token)));

  await Promise.all(
    urls.map((url) =>
      createApiClient(url, group.manager.token).call(endpoints.setConcertPublication, {
        params,
        body: { isPublic: true },
      }),
    ),
  );
  // Delivery is in commit order, so every alert precedes the close that a sign-out causes.
  await follower.call(endpoints.deleteSession, {});
  for (const socket of sockets) {
    await socket.closeCode;
    expect(listMessages(socket, 'inboxItem')).toMatchObject([{ item: { kind: 'alert' } }]);
  }
});

describe('mail through the job runner and SMTP', () => {
  const refuseNextRecipient = (responseCode) =>
    handleRecipient.mockImplementationOnce((_address, _session, callback) =>
      callback(Object.assign(new Error('Refused'), { responseCode })),
    );

  /** The announcement is backdated, so that its mail is due at once. */
  async function enqueueMail() {
    server.clock.advanceTime({ minutes: -11 });
    await sendAnnouncement(group);
  }

  async function waitForJobs() {
    const query = sql`select from graphile_worker.jobs
      where task_identifier = 'mail_unread_items' and (attempts > 0 or run_at <= now())`;
    await expect
      .poll(async () => (await server.context.db.execute(query)).rowCount, JOB_POLL_OPTIONS)
      .toBe(0);
  }

  test('is sent once after the mail server was unavailable', async () => {
    refuseNextRecipient(421);
    await enqueueMail();
    await waitForJobs();
    expect(mailedAddresses).toEqual([member.email]);
  });

  test('is not retried for an address that is refused permanently', async () => {
    refuseNextRecipient(550);
    await enqueueMail();
    await waitForJobs();
    expect(handleRecipient).toHaveBeenCalledOnce();
  });

  test('is sent once after a database outage in the middle of its job', async () => {
    const recipientCallback = new Promise((resolve) =>
      handleRecipient.mockImplementationOnce((_address, _session, callback) => resolve(callback)),
    );
    await enqueueMail();
    const answerRecipient = await recipientCallback;
    await runDuringDatabaseOutage(server, async () => {
      answerRecipient(Object.assign(new Error('Refused'), { responseCode: 421 }));
      await expect
        .poll(() => secondProcess.logLines.join('\n'), JOB_POLL_OPTIONS)
        .toContain('Job runner restart failed');
    });
    await waitForJobs();
    expect(mailedAddresses).toEqual([member.email]);
  });
});
