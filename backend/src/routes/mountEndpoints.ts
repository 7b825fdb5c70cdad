import { errorBodySchema } from '@ripieno/core/contracts/common';
import { API_PREFIX, type Endpoint } from '@ripieno/core/contracts/endpoint';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifySchema, onSendHookHandler } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import type { Download, UploadedFile } from '../media/transfer';
import { type ApiRequest, createAuthorizer } from '../middlewares/authorization';
import { getClientIp, getRateName, type RateLimiters } from '../middlewares/rateLimits';
import { runWithUpload } from '../middlewares/upload';
import { parseInput } from '../middlewares/validation';
import type { TaskTracker } from '../taskTracker';
import { routes } from './index';

// Path separators, control characters, and the marks that can make an extension read backwards.
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\\p{Cc}\p{Bidi_Control}]/gu;

function describeEndpoint(endpoint: Endpoint): FastifySchema {
  const { params, query, body, upload } = endpoint;
  const uploadNote = upload ? ` Send the file, up to ${upload.maxMegabytes} MB, as \`file\`.` : '';
  return {
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}.${uploadNote}`,
    tags: [endpoint.topic],
    security: endpoint.access === 'public' ? [] : [{ bearerAuth: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    response: { ...('response' in endpoint && { 200: endpoint.response }), '4xx': errorBodySchema },
  };
}

/** Parsing strips undeclared fields. Compilation is lazy, to reduce startup cost. */
function createSerializer({ schema }: { schema: z.ZodType }): (data: unknown) => string {
  let compiledSchema: z.ZodType | undefined;
  return (data) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(data));
  };
}

/** Node would measure a string body twice and copy it once more to prepend the headers. */
const encodePayload: onSendHookHandler = (_request, _reply, payload, done) => {
  done(null, typeof payload === 'string' ? Buffer.from(payload) : payload);
};

function sendDownload(reply: FastifyReply, mediaType: string, download: Download): FastifyReply {
  return reply
    .headers({
      'content-type': mediaType,
      'content-disposition': contentDisposition(
        download.fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'),
      ),
      'x-content-type-options': 'nosniff',
      ...download.headers,
    })
    .send(download.content);
}

export function mountEndpoints(
  app: FastifyInstance,
  context: Context,
  tasks: TaskTracker,
  rateLimiters: RateLimiters,
): void {
  // The handler validates input itself: after authorization, and for multipart fields too.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(createSerializer);

  for (const route of routes) {
    const { endpoint } = route;
    const authorize = createAuthorizer(context, endpoint);

    async function handleRequest(request: ApiRequest, reply: FastifyReply): Promise<unknown> {
      const caller = await authorize(request);
      const rateName = getRateName(endpoint, caller !== null);
      if (rateName) await rateLimiters[rateName](request, reply, caller?.userId);

      const callRoute = (body: unknown, file?: UploadedFile): unknown =>
        route.handle({
          context,
          caller,
          getClientIp: () => getClientIp(request),
          params: endpoint.params && parseInput(endpoint.params, request.params),
          query: endpoint.query && parseInput(endpoint.query, request.query),
          body: endpoint.body && parseInput(endpoint.body, body),
          file,
        });
      if (!endpoint.upload) return callRoute(request.body ?? {});
      return runWithUpload(request, endpoint.upload.maxMegabytes, ({ fields, file }) =>
        callRoute(fields, file),
      );
    }

    app.route({
      method: endpoint.method,
      url: `${API_PREFIX}${endpoint.path}`,
      schema: describeEndpoint(endpoint),
      onSend: encodePayload,
      async handler(request: ApiRequest, reply) {
        reply.header('cache-control', 'no-store');
        const result = await tasks.trackTask(handleRequest(request, reply));
        if ('download' in endpoint)
          return sendDownload(reply, endpoint.download, result as Download);
        return result ?? { ok: true };
      },
    });
  }
}
