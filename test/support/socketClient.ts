import {
  type ServerMessage,
  serverMessageSchema,
  SOCKET_PATH,
} from '@ripieno/core/contracts/socket';
import { WebSocket } from 'ws';

export interface SocketClient {
  /** Every message so far, starting with `ready`. */
  messages: ServerMessage[];
  /** Resolves to the close code. */
  closeCode: Promise<number>;
  sendPing(): void;
  /** Stops reading, like a device that has lost its signal. */
  pause(): void;
  close(): void;
}

/** Resolves once the server has accepted or refused `token`. */
export async function openSocket(serverUrl: string, token: string): Promise<SocketClient> {
  const socket = new WebSocket(serverUrl + SOCKET_PATH);
  const messages: ServerMessage[] = [];
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.once('open', () => socket.send(JSON.stringify({ type: 'authenticate', token })));
  socket.on('message', (data: Buffer) =>
    messages.push(serverMessageSchema.parse(JSON.parse(data.toString()))),
  );
  await new Promise((resolve, reject) =>
    socket.once('message', resolve).once('close', resolve).on('error', reject),
  );
  return {
    messages,
    closeCode,
    sendPing: () => socket.send(JSON.stringify({ type: 'ping' })),
    pause: () => socket.pause(),
    close: () => socket.close(),
  };
}
