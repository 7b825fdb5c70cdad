import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const PDFJS_ASSETS = ['legacy/build/pdf.worker.min.mjs', 'wasm', 'standard_fonts', 'cmaps', 'iccs'];

const require = createRequire(import.meta.url);

/** pdf.js fetches these files at run time, so the web app serves them under `/pdfjs/`. */
function copyPdfjsAssets(projectDirectory: string): void {
  const packageDirectory = dirname(require.resolve('pdfjs-dist/package.json'));
  for (const asset of PDFJS_ASSETS) {
    const destination = join(projectDirectory, 'public/pdfjs', basename(asset));
    cpSync(join(packageDirectory, asset), destination, { recursive: true });
  }
}

/** Runs the Expo CLI, without network access, in the project at `projectPath` below the root. */
export function runExpo(
  projectPath: string,
  expoArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): void {
  const projectDirectory = join(ROOT_DIRECTORY, projectPath);
  copyPdfjsAssets(projectDirectory);
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...environment,
    },
  });
}
