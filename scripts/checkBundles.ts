// Exports the production app for all three platforms and checks what each bundle was built from.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT_DIRECTORY, runExpo } from './expoCli';

const OUTPUT_PATH = '.cache/bundles';
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|bench|mobile\/tests)\//;
// Paper's Babel plugin removes this module unless an import has a name that it cannot resolve.
const PAPER_INDEX_SOURCE = '/node_modules/react-native-paper/lib/module/index.js';

// Bytecode adds nothing to this check, and Hermes ships no compiler for Linux on Arm.
runExpo('mobile', ['export', '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_PATH]);

for (const platform of ['ios', 'android', 'web']) {
  const directory = join(ROOT_DIRECTORY, 'mobile', OUTPUT_PATH, '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as { sources: string[] })
          .sources,
    );
  if (!sources.includes('/mobile/index.ts'))
    throw new Error(`The ${platform} source map lacks /mobile/index.ts`);

  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);
  if (sources.includes(PAPER_INDEX_SOURCE))
    throw new Error(`The ${platform} bundle contains all of react-native-paper`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
