import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ROOT_DIRECTORY, runExpo } from '../../scripts/expoCli';

export const WEB_DIRECTORY = join(ROOT_DIRECTORY, 'dev/app/dist');

/** Exports the dev entry for the web. `REUSE_WEB_BUILD=1` keeps the previous export. */
export default function buildWebApp(): void {
  if (process.env.REUSE_WEB_BUILD) return;
  // On two cores, Metro would use one.
  const workerCount = String(Math.min(8, availableParallelism()));
  // Minifying is a quarter of a cold build, and makes a journey no faster.
  runExpo('dev/app', ['export', '--platform', 'web', '--no-minify', '--max-workers', workerCount], {
    EXPO_PUBLIC_API_URL: undefined,
  });
}
