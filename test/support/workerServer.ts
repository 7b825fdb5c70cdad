import { WEB_DIRECTORY } from './buildWebApp';
import { startTestServer, type TestServer } from './testServer';

/** The one server that a Playwright worker runs at a time. */
export class WorkerServer {
  private running?: { key: string; server: TestServer };
  /** Every server takes the port of the first, because the worker's devices stay on one origin. */
  private port = 0;

  /** Keeps the running server if it was started for `key`. Otherwise starts an empty one. */
  async acquireServer(key: string): Promise<TestServer> {
    if (this.running?.key !== key) {
      await this.stopServer();
      const server = await startTestServer({ WEB_DIR: WEB_DIRECTORY }, this.port);
      this.port = Number(new URL(server.url).port);
      this.running = { key, server };
    }
    this.running.server.clock.setTime(null);
    return this.running.server;
  }

  async stopServer(): Promise<void> {
    await this.running?.server.stop();
    this.running = undefined;
  }
}
