import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const appFiles = ['mobile/**/*.{js,ts,tsx}', 'dev/app/**/*.{js,ts,tsx}'];
const testFiles = ['*/tests/**', 'test/**'];

const toolingImports = {
  regex: '^(@ripieno/(dev-|test|bench)|(\\.\\./)+(dev|test|bench)/)',
  message: 'Product code must not import dev/, test/ or bench/.',
};

/** Forbids `files` to import from the named directories and packages. */
function restrictImports(files, directories, packages = []) {
  const layerImports = {
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: 'This import runs against the layer order in docs/architecture.md.',
  };
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: packages, patterns: [toolingImports, layerImports] },
      ],
    },
  };
}

const hermesPackages = ['@date-fns/tz'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'mobile/public', 'dev/app/public']),
  { files: appFiles, extends: [expoConfig] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: appFiles,
    // TypeScript already resolves imports, and these rules parse all of node_modules again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/array-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  restrictImports(['{backend,mobile}/*.ts', '{backend,mobile}/adapters/**'], ['tests']),
  restrictImports(['core/src/**'], ['backend', 'mobile'], [...hermesPackages, 'react']),
  restrictImports(['backend/src/**'], ['adapters']),
  restrictImports(['backend/src/routes/**'], ['adapters', 'db'], ['drizzle-orm']),
  restrictImports(['backend/src/services/**'], ['adapters', 'routes', 'middlewares'], ['fastify']),
  restrictImports(['backend/src/db/**'], ['adapters', 'routes', 'middlewares', 'services']),
  restrictImports(['mobile/src/**'], ['adapters'], hermesPackages),
  restrictImports(
    ['mobile/src/screens/**'],
    ['adapters', 'api', 'offline'],
    [...hermesPackages, 'axios'],
  ),
  restrictImports(['mobile/src/components/**'], ['adapters', 'screens'], hermesPackages),
  restrictImports(['mobile/src/services/**'], ['adapters', 'screens'], hermesPackages),
  restrictImports(['mobile/src/offline/**'], ['adapters', 'screens', 'services'], hermesPackages),
  restrictImports(
    ['mobile/src/api/**'],
    ['adapters', 'screens', 'services', 'offline'],
    hermesPackages,
  ),
  {
    files: ['core/src/**', 'mobile/src/**', 'mobile/adapters/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'DisplayNames',
          'ListFormat',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: 'Hermes lacks this API.' })),
        ...['formatToParts', 'toSorted'].map((property) => ({
          property,
          message: 'Hermes lacks this API on at least one platform.',
        })),
        { object: 'Alert', property: 'alert', message: 'Use confirmAction; it works on web too.' },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Use expo-crypto.' }],
    },
  },
);
