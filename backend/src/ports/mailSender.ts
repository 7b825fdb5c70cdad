export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

/** The mail server refuses the address permanently, so a retry cannot succeed. */
export class RecipientRejectedError extends Error {}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}
