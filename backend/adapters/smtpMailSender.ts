import type { Transporter } from 'nodemailer';
import { z } from 'zod';
import { type MailSender, RecipientRejectedError } from '../src/ports/mailSender';

// Shorter than the app's request timeout, so that the user receives the server's explanation.
const SMTP_TIMEOUT_MS = 10_000;

const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

export interface SmtpSettings {
  url: string;
  from: string;
}

export function createSmtpMailSender({ url, from }: SmtpSettings): MailSender {
  const transportUrl = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    transportUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  let transport: Transporter | undefined;
  return {
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      transport ??= createTransport(transportUrl.href);
      try {
        await transport.sendMail({ from, ...mail });
      } catch (error) {
        const isRejection = recipientRejectionSchema.safeParse(error).success;
        throw isRejection ? new RecipientRejectedError(String(error)) : error;
      }
    },
  };
}
