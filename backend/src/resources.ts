import { fileURLToPath } from 'node:url';

/**
 * The path of a file that ships with the server. This module is one directory below those files,
 * both here and in the release, where it is bundled into `server/`.
 */
export function getResourcePath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
