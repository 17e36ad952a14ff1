const { createHash } = require('node:crypto');
const path = require('node:path');

const babelJest = require('babel-jest');

const toolchainKey = JSON.stringify([
  require('../../../babel.config'),
  require('babel-preset-expo/package.json').version,
  require('react-native-worklets/package.json').version,
]);

/**
 * babel-jest with a cheaper cache key. Its own key loads the Babel configuration for each of the
 * thousands of modules in a test, and changes with every Jest option and checkout path.
 */
module.exports = {
  createTransformer(babelOptions) {
    return {
      ...babelJest.createTransformer(babelOptions),
      getCacheKey(source, sourcePath, { config, instrument }) {
        const relativePath = path.relative(config.rootDir, sourcePath);
        return createHash('sha1')
          .update(JSON.stringify([toolchainKey, babelOptions, relativePath, instrument]))
          .update(source)
          .digest('hex');
      },
    };
  },
};
