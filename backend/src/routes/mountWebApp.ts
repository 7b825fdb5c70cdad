import fastifyStatic from '@fastify/static';
import { API_PREFIX } from '@ripieno/core/contracts/endpoint';
import type { FastifyInstance } from 'fastify';
import { NotFoundError } from '../errors';

/** Serves the exported web app. Every screen's URL resolves to its `index.html`. */
export async function mountWebApp(
  app: FastifyInstance,
  webDirectory: string | null,
): Promise<void> {
  if (webDirectory) await app.register(fastifyStatic, { root: webDirectory });

  app.setNotFoundHandler((request, reply) => {
    const isPageRequest =
      request.method === 'GET' &&
      !request.url.startsWith(`${API_PREFIX}/`) &&
      request.headers.accept?.includes('text/html');
    if (!webDirectory || !isPageRequest) throw new NotFoundError('address');
    return reply.sendFile('index.html');
  });
}
