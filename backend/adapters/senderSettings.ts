import { z } from 'zod';
import { parseEnvironment } from '../src/settings';
import type { HttpSmsSettings } from './httpSmsSender';
import type { SmtpSettings } from './smtpMailSender';

const environmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL.' }),
  MAIL_FROM: z.string('Expected a sender address.').includes('@'),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
});

export function readSenderSettings(environment: NodeJS.ProcessEnv): {
  mail: SmtpSettings;
  sms: HttpSmsSettings | null;
} {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    mail: { url: values.SMTP_URL, from: values.MAIL_FROM },
    sms: values.SMS_GATEWAY_URL
      ? { url: values.SMS_GATEWAY_URL, token: values.SMS_GATEWAY_TOKEN }
      : null,
  };
}
