import {
  type ClientMessage,
  HEARTBEAT_INTERVAL_MS,
  type ServerMessage,
  serverMessageSchema,
  SOCKET_PATH,
  UNAUTHORIZED_CLOSE_CODE,
} from '@ripieno/core/contracts/socket';
import { parseJson } from '@ripieno/core/rules/json';
import { expireSession } from '../stores/session';
import { getBackoffDelayMs } from './backoff';
import { getServerUrl } from './serverUrl';

export interface Socket {
  /** Replaces any current connection, and keeps reconnecting with backoff until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

interface SocketHandlers {
  onMessage: (message: ServerMessage) => void;
  /** Called when a connection is lost, and when an attempt to connect fails. */
  onFailure: () => void;
}

export function createSocket(token: string, { onMessage, onFailure }: SocketHandlers): Socket {
  let webSocket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  let failureCount = 0;
  let isAwaitingMessage = false;

  function sendMessage(message: ClientMessage): void {
    webSocket?.send(JSON.stringify(message));
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    clearInterval(heartbeatTimer);
    if (!webSocket) return;
    webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
    webSocket.close();
    webSocket = null;
  }

  function scheduleReconnect(): void {
    disconnect();
    reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount++));
    onFailure();
  }

  /**
   * A connection that loses its network stays open, so only a missing heartbeat reveals the loss.
   */
  function checkHeartbeat(): void {
    if (isAwaitingMessage) return scheduleReconnect();
    isAwaitingMessage = true;
    sendMessage({ type: 'ping' });
  }

  function connect(): void {
    disconnect();
    isAwaitingMessage = true;
    heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
    webSocket = new WebSocket(getServerUrl().replace(/^http/, 'ws') + SOCKET_PATH);
    webSocket.onopen = () => sendMessage({ type: 'authenticate', token });
    webSocket.onclose = ({ code }) =>
      code === UNAUTHORIZED_CLOSE_CODE ? expireSession(token) : scheduleReconnect();
    webSocket.onmessage = ({ data }) => {
      isAwaitingMessage = false;
      failureCount = 0;
      // A newer server may send message types that this build does not know.
      const message = parseJson(serverMessageSchema, String(data));
      if (message) onMessage(message);
    };
  }

  return { connect, disconnect };
}
