import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '@ripieno/test/support/testServer';
import { expect, onTestFinished, test } from 'vitest';

test('Apple’s association file is served as JSON, although it has no extension', async () => {
  const webDirectory = await mkdtemp(join(tmpdir(), 'ripieno-web-'));
  onTestFinished(() => rm(webDirectory, { recursive: true }));
  await mkdir(join(webDirectory, '.well-known'));
  await writeFile(join(webDirectory, '.well-known/apple-app-site-association'), '{"applinks":{}}');
  const server = await startTestServer({ WEB_DIR: webDirectory });
  onTestFinished(() => server.stop());

  const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);

  expect(response.headers.get('content-type')).toMatch(/^application\/json/);
  expect(await response.json()).toEqual({ applinks: {} });
});
