import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Settings } from '@ripieno/backend/settings';
import { ROOT_DIRECTORY } from '../../scripts/expoCli';

export const RELEASE_DIRECTORY = join(ROOT_DIRECTORY, 'dist');

export interface ReleaseServer {
  url: string;
  processId: number | undefined;
  logLines: string[];
  /** Sends `signal`, by default SIGTERM, and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the built release as a process of its own. Rejects with its error output if it exits early. */
export async function startReleaseServer(
  { databaseUrl, mediaDirectory }: Pick<Settings, 'databaseUrl' | 'mediaDirectory'>,
  {
    directory = RELEASE_DIRECTORY,
    nodeArguments = ['server/main.js'],
    environment = {},
  }: { directory?: string; nodeArguments?: string[]; environment?: NodeJS.ProcessEnv } = {},
): Promise<ReleaseServer> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: directory,
    env: {
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: mediaDirectory,
      PORT: '0',
      PUBLIC_URL: 'http://127.0.0.1',
      APP_SECRET: randomUUID(),
      SMTP_URL: 'smtp://127.0.0.1:1',
      MAIL_FROM: 'ripieno@example.org',
      ...environment,
    },
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) => logLines.push(line));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const listeningUrl = /listening at ([^"]+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    void exit.then(() => reject(new Error(logLines.join('\n'))));
  });
  return {
    url,
    logLines,
    processId: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
