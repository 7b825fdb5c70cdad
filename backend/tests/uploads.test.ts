import { once } from 'node:events';
import { type ClientRequest, request as createRequest } from 'node:http';
import { endpoints } from '@ripieno/core';
import { buildUrl } from '@ripieno/core/contracts/endpoint';
import { createApiClient } from '@ripieno/test/support/apiClient';
import { createGroup } from '@ripieno/test/support/factories';
import { runWithTableLock } from '@ripieno/test/support/faults';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { sessions } from '../src/db/schema/accounts';
import { buildServer } from '../src/server';
import { server } from './server';

const MULTIPART_TYPE = 'multipart/form-data; boundary=end';
const FILE_PART =
  '--end\r\nContent-Disposition: form-data; name="file"\r\nContent-Type: application/octet-stream\r\n\r\ndata';
const LAST_BOUNDARY = '\r\n--end--\r\n';

// A second server on the same database, whose error log and response statuses are recorded.
const { app } = await buildServer(server.context);
const logError = vi.fn();
const statuses: number[] = [];
app.addHook('onRequest', async (request) => {
  request.log.error = logError;
});
app.addHook('onSend', async (_request, reply) => {
  statuses.push(reply.statusCode);
});
const serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => app.close());

let group, url, authorization;
beforeEach(async () => {
  logError.mockClear();
  statuses.length = 0;
  group = await createGroup(server);
  url = serverUrl + buildUrl(endpoints.previewHistoryImport, { params: group.params });
  authorization = `Bearer ${group.manager.token}`;
});

test('a file one byte over the limit is refused with the limit', async () => {
  const client = createApiClient(serverUrl, group.manager.token);
  const file = new File([new Uint8Array(5 * 1024 * 1024 + 1)], 'history.csv');
  await expect(
    client.call(endpoints.previewHistoryImport, { params: group.params, body: {}, file }),
  ).rejects.toMatchObject({ status: 413, message: 'This file is over the limit of 5 MB.' });
  expect(logError).not.toHaveBeenCalled();
});

test.each([
  ['has no boundary', 'multipart/form-data', FILE_PART, 400],
  ['is truncated', MULTIPART_TYPE, FILE_PART, 400],
  ['has two files', MULTIPART_TYPE, `${FILE_PART}\r\n${FILE_PART}${LAST_BOUNDARY}`, 400],
  ['has no file name', MULTIPART_TYPE, FILE_PART + LAST_BOUNDARY, 422],
  ['is JSON', 'application/json', '{}', 400],
])('an upload that %s is a client error', async (_title, contentType, body, expectedStatus) => {
  const headers = { authorization, 'content-type': contentType };
  expect((await fetch(url, { method: 'POST', headers, body })).status).toBe(expectedStatus);
  expect(logError).not.toHaveBeenCalled();
});

test('a field that follows the file is read', async () => {
  const body = new FormData();
  body.append('file', new File(['Date,Composer,Work\n01/02/2019,Bach,Air'], 'history.csv'));
  body.append('dateOrder', 'monthFirst');
  const response = await fetch(url, { method: 'POST', headers: { authorization }, body });
  expect((await response.json()).concerts).toMatchObject([{ date: '2019-01-02' }]);
});

/** Sends the start of a file. `incoming` is the request as the server sees it. */
async function startUpload() {
  const headers = { authorization, 'content-type': MULTIPART_TYPE };
  const outgoing: ClientRequest = createRequest(url, { method: 'POST', headers });
  outgoing.write(FILE_PART);
  const [incoming] = await once(app.server, 'request');
  async function abortUpload(): Promise<void> {
    await once(outgoing.destroy(), 'error');
    await vi.waitUntil(() => incoming.destroyed, 10_000);
  }
  return { incoming, abortUpload };
}

test('an upload that is aborted during its file is a client error', async () => {
  const { incoming, abortUpload } = await startUpload();
  await once(incoming, 'resume');
  await abortUpload();
  await expect.poll(() => statuses).toEqual([400]);
  expect(logError).not.toHaveBeenCalled();
});

test('an upload that is aborted during authorization is a client error', async () => {
  await runWithTableLock(server, sessions, async () => (await startUpload()).abortUpload());
  await expect.poll(() => statuses).toEqual([400]);
  expect(logError).not.toHaveBeenCalled();
});
