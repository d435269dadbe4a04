const { transformSync } = require('esbuild')

/** Many times faster than Babel, for code that needs none of its plugins. */
module.exports = {
  process(source, filePath) {
    return transformSync(source, {
      loader: filePath.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      sourcefile: filePath,
      sourcemap: true,
    })
  },
}
