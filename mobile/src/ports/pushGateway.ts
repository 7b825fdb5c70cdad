import { inboxItemSchema } from '@ripieno/core/contracts/inbox';
import { createContext, useContext } from 'react';
import type { z } from 'zod';

export const pushMessageSchema = inboxItemSchema.pick({
  id: true,
  groupId: true,
  title: true,
  body: true,
  link: true,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export interface Reminder {
  message: PushMessage;
  dueAt: Date;
}

export type PushHandler = (message: PushMessage) => void;
export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The device's notification system. The entry point hands an implementation to `App`. */
export interface PushGateway {
  /** Prepares this installation, which `token` identifies, to show notifications. */
  register(token: string): Promise<void>;
  permissionState(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  /** Shows a message that arrived over the socket. Does nothing without permission. */
  deliver(message: PushMessage): Promise<void>;
  /** Replaces every pending reminder. `reminders` is ordered by `dueAt`, and may be empty. */
  scheduleReminders(reminders: Reminder[]): Promise<void>;
  /** Removes the notifications that the system still shows. */
  dismissNotifications(): Promise<void>;
  /** Subscribes to notifications being shown. Returns the unsubscribe function. */
  onReceive(handler: PushHandler): () => void;
  /** Subscribes to notifications being tapped. Returns the unsubscribe function. */
  onOpen(handler: PushHandler): () => void;
}

export const PushGatewayContext = createContext<PushGateway | null>(null);

export function usePushGateway(): PushGateway {
  const gateway = useContext(PushGatewayContext);
  if (!gateway) throw new Error('usePushGateway requires a PushGatewayContext provider');
  return gateway;
}
