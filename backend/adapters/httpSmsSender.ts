import type { SmsSender } from '../src/ports/smsSender';

const GATEWAY_TIMEOUT_MS = 10_000;

export interface HttpSmsSettings {
  url: string;
  token: string | undefined;
}

/** Posts `{ to, text }` as JSON to the host's own gateway. */
export function createHttpSmsSender({ url, token }: HttpSmsSettings): SmsSender {
  return {
    async send(sms) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(sms),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
    },
  };
}
