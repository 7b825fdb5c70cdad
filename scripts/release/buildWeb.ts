import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import pdfjsManifest from 'pdfjs-dist/package.json' with { type: 'json' };
import { generateSW } from 'workbox-build';
import { runExpo } from '../expoCli';

const COMPRESSIBLE_FILE_PATTERN = /\.(m?js|json|ttf|pfb|wasm|ico)$/;

async function writeServiceWorker(directory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(directory, 'serviceWorker.js'),
    globDirectory: directory,
    globPatterns: [
      '*.{html,js,ico}',
      'manifest.json',
      'assets/**/*.ttf',
      await findEntryScript(directory),
    ],
    // Paper refers to this font, but the app gives it Ionicons instead.
    globIgnores: ['**/MaterialCommunityIcons*'],
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(v1|docs|health)\b/],
    // The PDF renderer and the charts are cached on first use, because many visits need neither.
    runtimeCaching: [
      {
        urlPattern: /\/pdfjs\//,
        handler: 'CacheFirst',
        options: { cacheName: `pdfjs-${pdfjsManifest.version}` },
      },
      {
        urlPattern: /\/_expo\//,
        handler: 'CacheFirst',
        options: { cacheName: 'chunks', expiration: { maxEntries: 8 } },
      },
    ],
    importScripts: ['/notificationClick.js'],
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function findEntryScript(directory: string): Promise<string> {
  const path = /_expo\/[^"]+\.js/.exec(await readFile(join(directory, 'index.html'), 'utf8'))?.[0];
  if (!path) throw new Error(`${directory}/index.html names no script under _expo/`);
  return path;
}

async function writeCompressedCopies(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Exports the production web app, with its service worker and compressed copies of its files. */
export async function buildWeb(directory: string): Promise<void> {
  runExpo('mobile', ['export', '--platform', 'web', '--output-dir', directory], {
    // The web app uses its own origin, whatever `mobile/.env` sets for phone builds.
    EXPO_PUBLIC_API_URL: undefined,
    EXPO_NO_DOTENV: '1',
  });
  await writeServiceWorker(directory);
  const fileNames = (await readdir(directory, { recursive: true })).filter((name) =>
    COMPRESSIBLE_FILE_PATTERN.test(name),
  );
  await Promise.all(fileNames.map((name) => writeCompressedCopies(join(directory, name))));
}
