const { transformSync } = require('esbuild');

/** Compiles TypeScript and ES modules that need no Babel plugin, many times faster than Babel. */
module.exports = {
  process(source, sourcePath) {
    return transformSync(source, {
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      // For an .mjs name, esbuild would treat a dependency's whole exports object as its default.
      sourcefile: sourcePath.replace(/\.mjs$/, '.js'),
      sourcemap: 'both',
    });
  },
};
