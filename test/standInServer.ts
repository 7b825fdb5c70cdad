import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { endpoints } from '@ripieno/core';
import {
  API_PREFIX,
  type DownloadEndpoint,
  type Endpoint,
  type EndpointResponse,
  type JsonEndpoint,
  type ParsedInput,
  type UntypedInput,
} from '@ripieno/core/contracts/endpoint';
import type { ServerMessage } from '@ripieno/core/contracts/socket';
import createRouter from 'find-my-way';
import { WebSocketServer } from 'ws';

type Fault =
  | { kind: 'delay'; delayMs: number }
  | { kind: 'drop' }
  | { kind: 'captivePortal' }
  | { kind: 'refuse'; status: number; message: string };

type ReceivedRequest = UntypedInput & { token: string | undefined };

/** Avoids `Date.now`, which a test replaces to make only the device's clock wrong. */
const getServerTimeMs = (): number => new Date().getTime();

/**
 * An in-memory server for the app's tests. It mounts the endpoint table, validates input and
 * output, and answers with what a test has set. It holds no business rule.
 */
export class StandInServer {
  private readonly responses = new Map<Endpoint, unknown>();
  private readonly faults = new Map<Endpoint | undefined, Fault | null>();
  private readonly requests = new Map<Endpoint, ReceivedRequest[]>();
  private readonly router = createRouter();
  private readonly httpServer = createServer((request, response) =>
    this.router.lookup(request, response),
  );
  private readonly socketServer = new WebSocketServer({
    server: this.httpServer,
    verifyClient: () => !this.faults.get(undefined),
  });

  /** Resolves to the server's URL. */
  async start(): Promise<string> {
    for (const endpoint of Object.values<Endpoint>(endpoints)) {
      this.router.on(
        endpoint.method,
        API_PREFIX + endpoint.path,
        (request, response, params, _store, query) =>
          this.handleRequest(endpoint, request, response, { params, query }),
      );
    }
    this.socketServer.on('connection', (socket) =>
      socket.once('message', () => socket.send(JSON.stringify({ type: 'ready' }))),
    );
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.dropSockets();
    this.httpServer.closeAllConnections();
    await once(this.httpServer.close(), 'close');
  }

  reset(): void {
    for (const map of [this.responses, this.faults, this.requests]) map.clear();
  }

  /** Without a response, a list is empty and any other endpoint answers 404. */
  setResponse<E extends JsonEndpoint>(
    endpoint: E,
    response: EndpointResponse<E> | ((input: ParsedInput<E>) => EndpointResponse<E>),
  ): void {
    this.responses.set(endpoint, response);
  }

  setDownload(endpoint: DownloadEndpoint, content: string): void {
    this.responses.set(endpoint, content);
  }

  /** Applies to `endpoint`, or without one to every endpoint and new socket. Null clears it. */
  setFault(fault: Fault | null, endpoint?: Endpoint): void {
    this.faults.set(endpoint, fault);
  }

  listRequests(endpoint: Endpoint): ReceivedRequest[] {
    return this.requests.get(endpoint) ?? [];
  }

  get socketCount(): number {
    return this.socketServer.clients.size;
  }

  sendMessage(message: ServerMessage): void {
    for (const socket of this.socketServer.clients) socket.send(JSON.stringify(message));
  }

  dropSockets(): void {
    for (const socket of this.socketServer.clients) socket.terminate();
  }

  private async handleRequest(
    endpoint: Endpoint,
    request: IncomingMessage,
    response: ServerResponse,
    { params, query }: UntypedInput,
  ): Promise<unknown> {
    const sendJson = (status: number, body: unknown): unknown =>
      response
        .writeHead(status, {
          'content-type': 'application/json',
          'x-server-time': getServerTimeMs(),
        })
        .end(JSON.stringify(body));
    const input = {
      token: request.headers.authorization?.replace('Bearer ', ''),
      params: endpoint.params?.parse({ ...(params as object) }),
      query: endpoint.query?.parse({ ...(query as object) }),
      body: endpoint.upload ? undefined : endpoint.body?.parse(await json(request)),
    };
    this.requests.set(endpoint, [...this.listRequests(endpoint), input]);

    const preset = this.responses.get(endpoint);
    const fault = this.faults.get(endpoint) ?? this.faults.get(undefined);
    if (fault?.kind === 'drop') return response.destroy();
    if (fault?.kind === 'captivePortal') return response.end('<h1>Sign in to Wi-Fi</h1>');
    if (fault?.kind === 'refuse')
      return sendJson(fault.status, { code: 'refused', message: fault.message });
    if (fault?.kind === 'delay') await sleep(fault.delayMs);
    if ('download' in endpoint && preset)
      return response.writeHead(200, { 'x-server-time': getServerTimeMs() }).end(preset);

    const schema = 'response' in endpoint ? endpoint.response : undefined;
    const body = preset
      ? schema?.parse(typeof preset === 'function' ? preset(input) : preset)
      : schema?.safeParse({ items: [], nextCursor: null }).data;
    return body
      ? sendJson(200, body)
      : sendJson(404, { code: 'not_found', message: 'No response is set.' });
  }
}
