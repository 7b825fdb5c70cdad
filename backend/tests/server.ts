import { startTestServer, type TestServer } from '@ripieno/test/support/testServer';

/** The server of the running test file, with a database of its own. */
export let server: TestServer;

export async function replaceServer(): Promise<void> {
  server = await startTestServer();
}
