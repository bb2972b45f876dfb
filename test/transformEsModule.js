const { transformSync } = require('esbuild');

/** A Jest transformer from an ES module to CommonJS, for packages that need no Babel plugin. */
module.exports = {
  process(source) {
    const { code } = transformSync(source, { format: 'cjs', loader: 'jsx', jsx: 'automatic' });
    return { code };
  },
};
