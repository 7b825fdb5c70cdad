// Makes the release in dist/: the server, its resources and dependencies, and the web app.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../expoCli';
import { buildServer } from './buildServer';
import { buildWeb } from './buildWeb';

const releaseDirectory = join(ROOT_DIRECTORY, 'dist');

await rm(releaseDirectory, { recursive: true, force: true });
await buildServer(releaseDirectory);
await buildWeb(join(releaseDirectory, 'web'));
console.log('The release is in dist/. Run it with "npm start".');
