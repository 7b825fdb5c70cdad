import { fileURLToPath } from 'node:url';
import { systemClock } from '@ripieno/backend/ports/clock';
import { buildServer } from '@ripieno/backend/server';
import { readSettings } from '@ripieno/backend/settings';
import { configuredDatabaseUrl, ensureConfiguredDatabase } from './databases';
import { seedDemoOnce } from './demo/index';
import { DEMO_LOGINS } from './demo/logins';
import { createOutbox } from './outbox';
import { mountOutbox } from './outboxRoutes';

await ensureConfiguredDatabase();

const settings = readSettings({
  DATABASE_URL: configuredDatabaseUrl,
  PUBLIC_URL: 'http://localhost:8081',
  APP_SECRET: 'development-only-secret-0123456789',
  MEDIA_DIR: fileURLToPath(new URL('../../media', import.meta.url)),
  LOG_LEVEL: 'warn',
  ...process.env,
});
const outbox = createOutbox();
const server = await buildServer({
  settings,
  clock: systemClock,
  mailSender: outbox.mailSender,
  smsSender: outbox.smsSender,
});
mountOutbox(server.app, outbox);
await seedDemoOnce(server.context);
const serverUrl = await server.start();

console.log(`\nRipieno is running.\n`);
if (process.env.PUBLIC_URL) console.log(`  App             ${settings.publicUrl}`);
console.log(`  Sign-in codes   ${serverUrl}/dev`);
console.log(`  API reference   ${serverUrl}/docs\n`);
for (const { email, description } of Object.values(DEMO_LOGINS)) {
  console.log(`  ${email.padEnd(22)}${description}`);
}
