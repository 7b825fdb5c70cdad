import { createHttpSmsSender } from './adapters/httpSmsSender';
import { readSenderSettings } from './adapters/senderSettings';
import { createSmtpMailSender } from './adapters/smtpMailSender';
import { systemClock } from './src/ports/clock';
import { getResourcePath } from './src/resources';
import { buildServer } from './src/server';
import { readSettings } from './src/settings';

const settings = readSettings({ WEB_DIR: getResourcePath('web'), ...process.env });
const { mail, sms } = readSenderSettings(process.env);

const server = await buildServer({
  settings,
  clock: systemClock,
  mailSender: createSmtpMailSender(mail),
  smsSender: sms && createHttpSmsSender(sms),
});
await server.start();

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.app.close());
