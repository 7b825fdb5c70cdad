import { startTestServer } from './testServer';

/**
 * A global setup: migrates one database, which every test server then copies instead of migrating
 * its own. Resolves to the teardown.
 */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const server = await startTestServer();
  // PostgreSQL copies only a database that has no connections.
  await server.close();
  process.env.TEMPLATE_DATABASE = new URL(server.context.settings.databaseUrl).pathname.slice(1);
  return () => server.stop();
}
