import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { DEMO_LOGINS } from './demo/logins';
import type { Outbox, OutboxMessage } from './outbox';

function renderOutboxPage(messages: OutboxMessage[]): string {
  const loginItems = Object.values(DEMO_LOGINS).map(
    ({ email, description }) => `<li><code>${email}</code>: ${description}</li>`,
  );
  const messageCards = messages
    .slice(0, 100)
    .map(
      ({ to, subject, text }) =>
        `<article><small>To ${escapeHtml(to)}</small><h2>${escapeHtml(subject)}</h2><p>${escapeHtml(text)}</p></article>`,
    );
  return `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<meta http-equiv="refresh" content="5"><title>Ripieno outbox</title>
<style>
  body { max-width: 640px; margin: auto; padding: 24px; background: #ECEEFE; color: #0F172A; font: 16px/1.5 system-ui }
  article { margin: 12px 0; padding: 16px 24px; border-radius: 20px; background: white }
  h2 { margin: 0; font-size: 20px } p { white-space: pre-line; overflow-wrap: anywhere }
</style>
<h1>Outbox</h1><p>Sign in with any address, or with one from the demo:</p><ul>${loginItems.join('')}</ul>
${messageCards.join('') || '<article>Mail and text messages appear here.</article>'}</html>`;
}

export function mountOutbox(app: FastifyInstance, outbox: Outbox): void {
  const options = { schema: { hide: true } };
  app.get<{ Querystring: { to?: string } }>('/dev/outbox', options, (request) => ({
    items: outbox.listMessages(request.query.to),
  }));
  app.get('/dev', options, (_request, reply) =>
    reply.type('text/html').send(renderOutboxPage(outbox.listMessages())),
  );
}
