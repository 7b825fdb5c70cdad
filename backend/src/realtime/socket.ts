import websocket from '@fastify/websocket';
import {
  clientMessageSchema,
  HEARTBEAT_INTERVAL_MS,
  type ServerMessage,
  SOCKET_PATH,
  UNAUTHORIZED_CLOSE_CODE,
} from '@ripieno/core/contracts/socket';
import { parseJson } from '@ripieno/core/rules/json';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { Context } from '../context';
import { UnauthorizedError } from '../errors';
import { authenticateToken } from '../services/accounts/sessions';
import type { TaskTracker } from '../taskTracker';
import { ConnectionRegistry } from './connections';
import { createDeliveryQueue } from './delivery';
import { listenForBroadcasts } from './listener';

const MAX_MESSAGE_BYTES = 1024;
const MAX_MESSAGES_PER_WINDOW = 60;
const MESSAGE_WINDOW_MS = 60_000;
const MAX_SOCKETS_PER_USER = 50;
const IDLE_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;
// A phone without signal never answers a close frame, and shutdown waits for every socket.
const CLOSE_TIMEOUT_MS = 1000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

/** The returned function counts one message and reports whether it is within the rate limit. */
function createMessageCounter({ clock }: Context): () => boolean {
  let windowEndMs = 0;
  let messageCount = 0;
  return () => {
    const nowMs = clock.now().getTime();
    if (nowMs >= windowEndMs) {
      windowEndMs = nowMs + MESSAGE_WINDOW_MS;
      messageCount = 0;
    }
    messageCount += 1;
    return messageCount <= MAX_MESSAGES_PER_WINDOW;
  };
}

function handleConnection(
  context: Context,
  connections: ConnectionRegistry,
  tasks: TaskTracker,
  socket: WebSocket,
): void {
  const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);
  const sendMessage = (message: ServerMessage): void => socket.send(JSON.stringify(message));
  const countMessage = createMessageCounter(context);
  let hasSentToken = false;

  async function authenticateSocket(token: string): Promise<void> {
    try {
      const caller = await authenticateToken(context, token);
      if (socket.readyState !== socket.OPEN) return;
      if (connections.countSockets(caller.userId) >= MAX_SOCKETS_PER_USER) {
        return socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Too many sockets for this account');
      }
      connections.addSocket(socket, caller);
      sendMessage({ type: 'ready' });
      // A revocation that was delivered during the first query did not find this socket.
      await authenticateToken(context, token);
    } catch (error) {
      const isUnauthorized = error instanceof UnauthorizedError;
      socket.close(isUnauthorized ? UNAUTHORIZED_CLOSE_CODE : INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  socket.on('close', () => clearTimeout(idleTimer));
  socket.on('message', (data: Buffer) => {
    if (!countMessage()) return socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Too many messages');
    idleTimer.refresh();
    const message = parseJson(clientMessageSchema, data.toString());
    if (message?.type === 'authenticate' && !hasSentToken) {
      hasSentToken = true;
      void tasks.trackTask(authenticateSocket(message.token));
    } else if (message?.type === 'ping' && hasSentToken) {
      sendMessage({ type: 'pong' });
    } else {
      socket.close(POLICY_VIOLATION_CLOSE_CODE);
    }
  });
}

export async function mountSocket(
  app: FastifyInstance,
  context: Context,
  tasks: TaskTracker,
): Promise<void> {
  const connections = new ConnectionRegistry();
  const stopListening = await listenForBroadcasts(context, {
    onListening: () => connections.closeAll(),
    onBroadcast: createDeliveryQueue(context, connections, tasks),
  });
  app.addHook('preClose', stopListening);

  // Not inline, because the type declarations of ws lack `closeTimeout`.
  const options = { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
  await app.register(websocket, {
    options,
    // The default handler would log a client's oversized or malformed frame as a server error.
    errorHandler(error, socket, request) {
      request.log.info(`Socket terminated: ${error.message}`);
      socket.terminate();
    },
  });
  app.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) =>
    handleConnection(context, connections, tasks, socket),
  );
}
