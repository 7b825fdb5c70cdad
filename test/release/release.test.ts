import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from '@playwright/test';
import { endpoints } from '@ripieno/core';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '@ripieno/dev-server/databases';
import { SMTPServer } from 'smtp-server';
import { createApiClient } from '../support/apiClient';
import { openDevice } from '../support/browser';
import { fillField, findText, pressButton, selectOption, selectTab } from '../support/journey';
import { findScorePage, waitForScorePage } from '../support/reader';
import { RELEASE_DIRECTORY, startReleaseServer } from '../support/releaseServer';
import { createPdf } from '../support/scores';

const EMAIL = 'founder@example.org';
const GROUP_NAME = 'City <b>Strings</b> $& Co';

// The tests share one installation and run in order: start, use, stop.
test.describe.configure({ mode: 'serial' });

const databaseName = `ripieno_release_${randomUUID().slice(0, 8)}`;
const mailMessages = [];
const consoleLines = [];
const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, _session, callback) {
    mailMessages.push(await text(stream));
    callback();
  },
});
let directory, settings, server, secondServer, phone, signInCode, token, founder, group;

test.beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'ripieno-release-'));
  await cp(RELEASE_DIRECTORY, directory, { recursive: true, verbatimSymlinks: true });
  await ensureDatabase(databaseName);
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  settings = {
    databaseUrl: getDatabaseUrl(databaseName),
    mediaDirectory: join(directory, 'media'),
  };
});

test.afterAll(async () => {
  await phone?.context().close();
  await Promise.all([server?.stop(), secondServer?.stop()]);
  smtpServer.close();
  await dropDatabase(databaseName);
  await rm(directory, { recursive: true });
});

for (const name of ['SMTP_URL', 'APP_SECRET']) {
  test(`the server refuses to start without ${name}`, async () => {
    await expect(
      startReleaseServer(settings, { directory, environment: { [name]: undefined } }),
    ).rejects.toThrow(name);
  });
}

test('two processes start together on an empty database', async () => {
  const environment = { SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}` };
  [server, secondServer] = await Promise.all(
    [1, 2].map(() => startReleaseServer(settings, { directory, environment })),
  );
  for (const { url } of [server, secondServer])
    expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
});

test('a founder signs in with a code sent over SMTP and creates a group', async ({ browser }) => {
  phone = await openDevice(browser, server.url);
  phone.on('console', (message) => consoleLines.push(message.text()));
  await fillField(phone, 'Email', EMAIL);
  await pressButton(phone, 'Send code');
  await expect.poll(() => mailMessages).toHaveLength(1);
  [, signInCode] = /^Subject: .*(\d{6})/m.exec(mailMessages[0]);
  await fillField(phone, 'Sign-in code', signInCode);
  await fillField(phone, 'Your name', 'Mina Kim');
  await pressButton(phone, 'Violin');
  await pressButton(phone, 'Continue');
  await pressButton(phone, /^Create group/);
  await fillField(phone, 'Group name', GROUP_NAME);
  await fillField(phone, 'Region', 'Bristol');
  await pressButton(phone, 'Create group');
  await expect(phone.getByTestId('invite-code')).toBeVisible();
  await pressButton(phone, 'Back');

  ({ token } = JSON.parse(await phone.evaluate(() => localStorage.getItem('ripieno.session'))));
  founder = createApiClient(secondServer.url, token);
  [group] = (await founder.call(endpoints.listMyGroups, {})).items;
});

test('they add a rehearsal, answer it and take the roll', async () => {
  await pressButton(phone, 'Add an event');
  await fillField(phone, 'Title', 'First rehearsal');
  await fillField(phone, 'Date', '2099-07-07');
  await pressButton(phone, 'Save event');
  await selectOption(phone, 'Yes');
  await pressButton(phone, /First rehearsal/);
  await pressButton(phone, 'Take attendance');
  await expect(findText(phone, 'Not counted until Tue 7 Jul.')).toBeVisible();
  await selectOption(phone, 'Present: Mina Kim');

  const [event] = (
    await founder.call(endpoints.listEvents, { params: { groupId: group.id }, query: {} })
  ).items;
  const readRollCall = async () =>
    JSON.stringify(await founder.call(endpoints.getRollCall, { params: { eventId: event.id } }));
  await expect.poll(readRollCall).toContain('"present"');
  expect(await readRollCall()).toContain('"yes"');
});

test('they mark a part, which opens with its ink after a restart with no network', async () => {
  const params = { groupId: group.id };
  const work = await founder.call(endpoints.addRepertoireWork, {
    params,
    body: { title: 'Elegy', composer: 'Ada Obi' },
  });
  await founder.call(endpoints.uploadPartScore, {
    params,
    body: { workId: work.id, part: 'Violin I' },
    file: await createPdf(2),
  });
  await phone.goto('/');
  await selectTab(phone, 'Scores');
  await pressButton(phone, /^Elegy/);
  await pressButton(phone, 'Mark');
  const { x, y } = await waitForScorePage(phone, 1);
  await phone.mouse.click(x + 100, y + 100);
  await expect(findText(phone, 'Saved')).toBeVisible();
  await phone.waitForLoadState('networkidle');

  await phone.setOffline(true);
  await phone.reload();
  await waitForScorePage(phone, 1);
  await expect(findScorePage(phone, 1, 1)).toBeVisible();
});

test('nothing violated the content policy', async () => {
  const policy = (await fetch(server.url)).headers.get('content-security-policy');
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(consoleLines.filter((message) => /Content Security Policy/.test(message))).toEqual([]);
});

test('the app’s script is compressed and cached for good', async () => {
  const [path] = /\/_expo\/[^"]+/.exec(await (await fetch(server.url)).text());
  const response = await fetch(server.url + path, { headers: { 'accept-encoding': 'br' } });
  await response.arrayBuffer();
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});

test('a shared link carries its title as text', async () => {
  const page = await (await fetch(`${server.url}/groups/${group.id}`)).text();
  expect(page).toContain('property="og:title" content="City &lt;b&gt;Strings&lt;/b&gt; $&amp; Co"');
});

test('an unlisted group’s link carries no title', async () => {
  await founder.call(endpoints.updateGroupPage, {
    params: { groupId: group.id },
    body: { isPublic: false },
  });
  expect(await (await fetch(`${server.url}/groups/${group.id}`)).text()).not.toContain('Strings');
});

test('the host names the first moderator', () => {
  const options = { cwd: directory, env: { DATABASE_URL: settings.databaseUrl }, encoding: 'utf8' };
  expect(
    execFileSync(process.execPath, ['server/cli.js', 'add-moderator', EMAIL], options),
  ).toContain('is now a moderator');
});

test('the server stops cleanly, and its log is JSON without the address, code or token', async () => {
  expect(await server.stop()).toBe(0);
  const entries = server.logLines.map((line) => ({
    ...JSON.parse(line),
    time: 0,
    responseTime: 0,
  }));
  expect(entries.length).toBeGreaterThan(20);
  expect(
    [EMAIL, signInCode, token, group.inviteCode].filter((secret) =>
      JSON.stringify(entries).includes(secret),
    ),
  ).toEqual([]);
});
