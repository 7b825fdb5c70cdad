import { afterAll, beforeEach } from 'vitest';
import { replaceServer, server } from './server';

// Runs before each test file. The files share a process, so every other module loads only once.
await replaceServer();
beforeEach(() => server.clock.setTime('2027-01-11T12:00:00Z'));
afterAll(() => server.stop());
