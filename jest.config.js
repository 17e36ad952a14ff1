const { availableParallelism } = require('node:os');

const SUPPORT_DIRECTORY = '<rootDir>/test/support/jest';
const ESBUILD_TRANSFORMER = `${SUPPORT_DIRECTORY}/esbuildTransformer.js`;

/** Packages that resolve to ES modules, which Jest cannot load without a transform. */
const ES_MODULE_PACKAGES = [
  '@?firebase/',
  '@noble/',
  '@reduxjs/',
  'csv-stringify/',
  'd3-',
  'immer/',
  'internmap/',
  'jose/',
  'lucide-react-native/',
  'react-redux/',
  'uuid/',
  'yaml/',
].join('|');

/** Packages that ship Flow, JSX or worklets, and so need Babel. */
const NATIVE_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gorhom/',
  '@react-navigation/',
  '@shopify/flash-list/',
  'standard-navigation/',
].join('|');

function createProject(name, testPatterns) {
  return {
    id: `sorrel-${name}`,
    displayName: name,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    modulePathIgnorePatterns: ['<rootDir>/(\\.cache|dist|android|ios)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: [],
  };
}

function createNodeProject(name, testPatterns) {
  return {
    ...createProject(name, testPatterns),
    transform: { '\\.(ts|m?js)$': ESBUILD_TRANSFORMER },
    transformIgnorePatterns: [`/node_modules/(?!.*/node_modules/|${ES_MODULE_PACKAGES})`],
  };
}

function createNativeProject(name, platform, testPatterns) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': babelTransform, ...assetTransforms } = preset.transform;
  const project = createProject(name, testPatterns);
  return {
    ...preset,
    ...project,
    testEnvironment: `${SUPPORT_DIRECTORY}/NativeEnvironment.js`,
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...project.moduleNameMapper,
      // The entry that Metro uses. Worklets of the CommonJS build capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
    transform: {
      [`/node_modules/(${ES_MODULE_PACKAGES}).*\\.m?js$`]: ESBUILD_TRANSFORMER,
      '\\.[jt]sx?$': [`${SUPPORT_DIRECTORY}/babelTransformer.js`, babelTransform[1]],
      ...assetTransforms,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!.*/node_modules/|${ES_MODULE_PACKAGES}|${NATIVE_PACKAGES}|@lobehub/)`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: [...preset.setupFiles, `${SUPPORT_DIRECTORY}/setUpNative.ts`],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/configureTestingLibrary.ts`],
  };
}

/** Jest runs a project's globalSetup only when one of its tests is selected. */
function addEmulators(project) {
  return {
    ...project,
    globalSetup: `${SUPPORT_DIRECTORY}/globalSetup.ts`,
    globalTeardown: `${SUPPORT_DIRECTORY}/globalTeardown.ts`,
    setupFiles: [...project.setupFiles, `${SUPPORT_DIRECTORY}/setUpEmulators.ts`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker retains the modules of each finished test file, and would exceed Node's heap limit.
  workerIdleMemoryLimit: '1200MB',
  projects: [
    createNodeProject('unit', ['{bench,dev,functions,packages,src}/**/*.test.ts']),
    createNativeProject('components', 'ios', ['{dev,src}/**/*.test.tsx']),
    addEmulators({
      ...createNodeProject('backend', ['test/backend/**/*.test.ts']),
      setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/checkFirestoreConfiguration.ts`],
    }),
    addEmulators(createNativeProject('ios', 'ios', ['test/{acceptance,flows}/**/*.test.tsx'])),
    addEmulators(createNativeProject('android', 'android', ['test/acceptance/**/*.test.tsx'])),
  ],
};
