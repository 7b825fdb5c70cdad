import type { MailSender } from '@ripieno/backend/ports/mailSender';
import type { SmsSender } from '@ripieno/backend/ports/smsSender';

export interface OutboxMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export interface Outbox {
  mailSender: MailSender;
  smsSender: SmsSender;
  /** Newest first; every recipient's when `to` is omitted. */
  listMessages(to?: string): OutboxMessage[];
}

/** Local mail and SMS senders that keep their messages in memory. */
export function createOutbox(): Outbox {
  const messages: OutboxMessage[] = [];
  function storeMessage(message: OutboxMessage): Promise<void> {
    messages.unshift(message);
    return Promise.resolve();
  }
  return {
    mailSender: { send: storeMessage },
    smsSender: { send: (sms) => storeMessage({ ...sms, subject: 'Text message' }) },
    listMessages: (to) =>
      messages.filter((message) => !to || message.to === to.trim().toLowerCase()),
  };
}
