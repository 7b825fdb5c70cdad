import { type ServerMessage, UNAUTHORIZED_CLOSE_CODE } from '@ripieno/core/contracts/socket';
import type { WebSocket } from 'ws';
import type { UserCaller } from '../context';

const SERVICE_RESTART_CLOSE_CODE = 1012;
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** The authenticated sockets of this process. */
export class ConnectionRegistry {
  /** For each user id, the token hash of each of their sockets. */
  private readonly socketsByUser = new Map<string, Map<WebSocket, string>>();

  get isEmpty(): boolean {
    return this.socketsByUser.size === 0;
  }

  countSockets(userId: string): number {
    return this.socketsByUser.get(userId)?.size ?? 0;
  }

  addSocket(socket: WebSocket, { userId, tokenHash }: UserCaller): void {
    const sockets = this.socketsByUser.get(userId) ?? new Map<WebSocket, string>();
    this.socketsByUser.set(userId, sockets.set(socket, tokenHash));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByUser.delete(userId);
    });
  }

  sendToUsers(userIds: Iterable<string>, message: ServerMessage): void {
    const payload = JSON.stringify(message);
    for (const userId of userIds) {
      for (const socket of this.socketsByUser.get(userId)?.keys() ?? []) {
        // A device that has stopped reading refetches when it reconnects.
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
        else socket.send(payload);
      }
    }
  }

  /** For when broadcasts, revocations included, were missed: devices authenticate again and refetch. */
  closeAll(): void {
    for (const sockets of this.socketsByUser.values()) {
      for (const socket of sockets.keys()) socket.close(SERVICE_RESTART_CLOSE_CODE);
    }
  }

  closeSession({ userId, tokenHash }: UserCaller): void {
    for (const [socket, socketTokenHash] of this.socketsByUser.get(userId) ?? []) {
      if (socketTokenHash === tokenHash) socket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }
}
