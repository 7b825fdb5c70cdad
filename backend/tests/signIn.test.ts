import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { createApiClient } from '@ripieno/test/support/apiClient';
import { createUser, readSignInCode } from '@ripieno/test/support/factories';
import { openSocket } from '@ripieno/test/support/socketClient';
import { describe, expect, test, vi } from 'vitest';
import { sessions, signInCodes } from '../src/db/schema/accounts';
import { deleteExpiredCredentialsJob } from '../src/services/accounts/expiredCredentials';
import { server } from './server';

const sendCode = (body) => server.anonymous.call(endpoints.sendSignInCode, { body });
const createSession = (body) => server.anonymous.call(endpoints.createSession, { body });
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

async function requestCode(email = `${randomUUID()}@example.org`) {
  await sendCode({ email });
  return { email, code: readSignInCode(server, email) };
}

async function failAttempts({ email, code }, attemptCount) {
  const attempts = Array.from({ length: attemptCount }, () =>
    createSession({ email, code: getWrongCode(code) }),
  );
  await Promise.allSettled(attempts);
}

describe('sign-in codes', () => {
  test('a mailed code opens a session for its address', async () => {
    const credentials = await requestCode();
    const { token } = await createSession(credentials);
    const user = await createApiClient(server.url, token).call(endpoints.getUser, {});
    expect(user).toMatchObject({ authSubject: credentials.email, displayName: '' });
  });

  test('an address ignores case and outer spaces', async () => {
    const user = await createUser(server);
    const session = await createSession(await requestCode(` ${user.email.toUpperCase()} `));
    expect(session.user.id).toBe(user.id);
  });

  test('a phone number is normalized to E.164', async () => {
    await sendCode({ phone: '0044 7700-900123' });
    const code = readSignInCode(server, '+447700900123');
    const session = await createSession({ phone: '+44 (0)7700 900123', code });
    expect(session.user.authSubject).toBe('+447700900123');
  });

  test('a code works once, even concurrently', async () => {
    const credentials = await requestCode();
    const results = await Promise.allSettled([
      createSession(credentials),
      createSession(credentials),
    ]);
    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a code expires after ten minutes', async () => {
    const credentials = await requestCode();
    server.clock.advanceTime({ minutes: 10 });
    await expect(createSession(credentials)).rejects.toMatchObject({ status: 422 });
  });

  test('the fifth attempt can succeed', async () => {
    const credentials = await requestCode();
    await failAttempts(credentials, 4);
    await expect(createSession(credentials)).resolves.toHaveProperty('token');
  });

  test('the sixth attempt is refused', async () => {
    const credentials = await requestCode();
    await failAttempts(credentials, 5);
    await expect(createSession(credentials)).rejects.toThrow('This code no longer works');
  });

  test('a new code cancels the previous one', async () => {
    const first = await requestCode();
    await requestCode(first.email);
    await expect(createSession(first)).rejects.toMatchObject({ status: 422 });
  });

  test('an address receives at most ten codes an hour', async () => {
    const { email } = await requestCode();
    for (let count = 1; count < 10; count++) await sendCode({ email });
    await expect(sendCode({ email })).rejects.toMatchObject({ status: 429 });
    server.clock.advanceTime({ hours: 1 });
    await expect(sendCode({ email })).resolves.toEqual({ ok: true });
  });

  test('failed attempts are limited across codes', async () => {
    const { email } = await requestCode();
    for (let count = 0; count < 3; count++) await failAttempts(await requestCode(email), 5);
    await expect(createSession(await requestCode(email))).rejects.toMatchObject({ status: 429 });
  });

  test('the response is the same for known and unknown addresses', async () => {
    const user = await createUser(server);
    expect(await sendCode({ email: user.email })).toEqual(
      await sendCode({ email: 'new@example.org' }),
    );
  });

  test('a mail failure is reported as a 503', async () => {
    vi.spyOn(server.outbox.mailSender, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await expect(requestCode()).rejects.toMatchObject({ status: 503, code: 'delivery_failed' });
  });

  test('codes and tokens are stored hashed', async () => {
    const credentials = await requestCode();
    const storedCodes = JSON.stringify(await server.context.db.select().from(signInCodes));
    const { token } = await createSession(credentials);
    expect(storedCodes).not.toContain(credentials.code);
    expect(JSON.stringify(await server.context.db.select().from(sessions))).not.toContain(token);
  });

  test('the clean-up job deletes only expired codes', async () => {
    await requestCode();
    server.clock.advanceTime({ days: 1 });
    await requestCode();
    await deleteExpiredCredentialsJob.run(server.context, null);
    expect(await server.context.db.$count(signInCodes)).toBe(1);
  });
});

describe('sessions', () => {
  test('each use extends a session', async () => {
    const user = await createUser(server);
    server.clock.advanceTime({ days: 89 });
    await user.call(endpoints.getUser, {});
    server.clock.advanceTime({ days: 89 });
    await expect(user.call(endpoints.getUser, {})).resolves.toMatchObject({ id: user.id });
  });

  test('a session expires after 90 idle days', async () => {
    const user = await createUser(server);
    server.clock.advanceTime({ days: 90, minutes: 1 });
    await expect(user.call(endpoints.getUser, {})).rejects.toMatchObject({ status: 401 });
  });

  test('signing out revokes the token and closes its socket', async () => {
    const user = await createUser(server);
    const socket = await openSocket(server.url, user.token);
    await user.call(endpoints.deleteSession, {});
    await expect(user.call(endpoints.getUser, {})).rejects.toMatchObject({ status: 401 });
    expect(await socket.closeCode).toBe(4401);
  });
});
