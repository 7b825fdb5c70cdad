import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { ensureConfiguredDatabase } from './databases';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const hostname = isLan ? findLanAddress() : 'localhost';
const { PORT = '3000', APP_PORT = '8081' } = process.env;

await ensureConfiguredDatabase();

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false dev/server/main.ts',
      env: {
        PORT,
        HOST: isLan ? '0.0.0.0' : '127.0.0.1',
        PUBLIC_URL: `http://${hostname}:${APP_PORT}`,
      },
    },
    {
      name: 'app',
      command: `tsx scripts/expo.ts dev/app start --port ${APP_PORT} ${isLan ? '--lan' : '--localhost'}`,
      env: { EXPO_PUBLIC_API_URL: `http://${hostname}:${PORT}` },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => process.exit(1));
