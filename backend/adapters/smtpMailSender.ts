import { createTransport } from 'nodemailer';
import type { MailSender } from '../src/ports/mailSender';

// Shorter than the app's request timeout, so that the user receives the server's explanation.
const SMTP_TIMEOUT_MS = 10_000;

export interface SmtpSettings {
  url: string;
  from: string;
}

export function createSmtpMailSender({ url, from }: SmtpSettings): MailSender {
  const transportUrl = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    transportUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(transportUrl.href);
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
