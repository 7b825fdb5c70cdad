import { startTestServer } from '@ripieno/test/support/testServer';
import { afterAll, beforeEach } from 'vitest';

/** One server and database for the test file that imports this module. */
export const server = await startTestServer();

beforeEach(() => server.clock.setTime('2027-01-11T12:00:00Z'));
afterAll(() => server.stop());
