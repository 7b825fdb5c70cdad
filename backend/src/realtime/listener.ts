import pg from 'pg';
import type { Context } from '../context';
import { type Broadcast, BROADCAST_CHANNEL } from './broadcast';

const RECONNECT_DELAY_MS = 1000;
const CONNECTION_TIMEOUT_MS = 10_000;
// The connection only receives, and by default the system probes a silent one after two hours.
const KEEP_ALIVE_DELAY_MS = 10_000;

interface ListenerCallbacks {
  onBroadcast: (broadcast: Broadcast) => void;
  /** Also called after a reconnect, when broadcasts may have been missed. */
  onListening: () => void;
}

/** Holds a LISTEN connection and restores it when it drops. Resolves to a stop function. */
export async function listenForBroadcasts(
  { settings, log }: Context,
  { onBroadcast, onListening }: ListenerCallbacks,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connectListener(): Promise<void> {
    client = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('notification', ({ payload = '' }) => onBroadcast(JSON.parse(payload) as Broadcast));
    client.on('error', (error) => log.warn(`LISTEN connection lost: ${error.message}`));
    client.once('end', () => {
      if (!isStopped) reconnectTimer = setTimeout(() => void connectListener(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${BROADCAST_CHANNEL}`);
      onListening();
    } catch (error) {
      log.warn({ err: error }, 'LISTEN failed');
      await client.end();
    }
  }

  await connectListener();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    return client.end();
  };
}
