import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { API_PREFIX } from '@ripieno/core/contracts/endpoint';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { renderAppPage } from '../documents/appPage';
import { NotFoundError } from '../errors';
import { getLinkPreview } from '../services/browse/linkPreview';
import type { TaskTracker } from '../taskTracker';

const CONTENT_HASH_PATTERN = /[\da-f]{32}/;

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // pdf.js decodes scans with WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web and expo-font write their style sheets at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Serves the exported web app. A path with no extension is a screen, and gets `index.html`. */
export async function mountWebApp(
  app: FastifyInstance,
  context: Context,
  tasks: TaskTracker,
  webDirectory: string,
): Promise<void> {
  // An encapsulated scope, so that API responses do not get the headers that only pages need.
  await app.register(async (scope) => {
    await scope.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    });
    await scope.register(fastifyStatic, { root: webDirectory, serve: false, preCompressed: true });

    scope.get<{ Params: { '*': string } }>(
      '/*',
      { schema: { hide: true }, compress: false },
      async (request, reply) => {
        if (request.url.startsWith(`${API_PREFIX}/`)) throw new NotFoundError('address');
        const path = request.params['*'];
        // Phones verify app links against these JSON files. Apple's has no extension.
        if (path.startsWith('.well-known/')) {
          return reply
            .type('application/json')
            .sendFile(path, { contentType: false, dotfiles: 'allow' });
        }
        if (extname(path)) {
          return reply.sendFile(
            path,
            CONTENT_HASH_PATTERN.test(path) ? { maxAge: '1y', immutable: true } : {},
          );
        }
        const preview = await tasks.trackTask(getLinkPreview(context, path));
        const indexHtml = await readFile(join(webDirectory, 'index.html'), 'utf8');
        const page = renderAppPage(indexHtml, preview, context.settings.publicUrl);
        return reply
          .type('text/html; charset=utf-8')
          .header('cache-control', 'no-cache')
          .send(page);
      },
    );
  });
}
