const { getDefaultConfig } = require('expo/metro-config');

// `nonInlinedRequires` replaces this list, which is its default.
const REACT_MODULES = [
  'React',
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-compiler-runtime',
  'react-native',
];

const config = getDefaultConfig(__dirname);
// Evaluates a module at its first use, so that start-up skips the screens behind Today.
// A module that is needed for its side effects alone must be imported without a binding.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    // Once inlined, RTK Query's import resolves as a `require`, which bundles a second, CJS copy.
    nonInlinedRequires: [...REACT_MODULES, '@reduxjs/toolkit'],
  },
});

module.exports = config;
