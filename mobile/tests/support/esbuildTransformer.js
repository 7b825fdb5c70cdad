const { transformSync } = require('esbuild');

/** Converts ES modules to CommonJS for Jest, many times faster than Babel does. */
module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'tsx',
      jsx: 'automatic',
      format: 'cjs',
      sourcefile: path,
      sourcemap: true,
    }),
};
