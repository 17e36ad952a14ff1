const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PRODUCTION_FILES = ['index.ts', '{src,functions,packages}/**/*.{ts,tsx}'];

/** A layer of `src` imports only the layers that follow it. */
const APP_LAYERS = ['navigation', 'features', 'components', 'store', 'services'];

const layerZones = APP_LAYERS.slice(1).map((layer, layerIndex) => ({
  target: `./src/${layer}`,
  from: APP_LAYERS.slice(0, layerIndex + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports run one way: ${APP_LAYERS.join(' -> ')}.`,
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'No feature imports another. Share the code, or compose them in src/navigation.',
}));

const packageZones = [
  {
    target: ['./src/theme', './src/locales'],
    from: ['navigation', 'features', 'components', 'store'].map((layer) => `./src/${layer}`),
    message: 'The theme and the locales are imported by the UI and do not import it.',
  },
  { target: './functions', from: './src', message: 'The server shares only @sorrel/domain.' },
  {
    target: './packages',
    from: ['./src', './functions'],
    message: 'The domain package imports neither the app nor the server.',
  },
  {
    target: ['./index.ts', './src', './functions', './packages'],
    from: ['./dev', './test', './bench'],
    message: 'Production code receives stand-ins as arguments.',
  },
];

const STAND_IN_RESTRICTIONS = [
  { selector: 'Identifier[name="__DEV__"]', message: 'Pass a stand-in from dev/ instead.' },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Supply what the browser preview lacks from dev/.',
  },
];

/** What Node and the browser preview accept, but a phone does not. */
const PHONE_RESTRICTIONS = [
  {
    selector:
      'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
    message: 'React Native rejects a string outside Text, which the browser preview renders.',
  },
  {
    selector: [
      'MemberExpression[property.name=/^(toSorted|formatToParts|formatRange|throwIfAborted)$/]',
      'MemberExpression[object.name=/^(Object|Map|Array)$/][property.name=/^(groupBy|fromAsync)$/]',
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
      'MemberExpression[object.name="crypto"][property.name!="getRandomValues"]',
      'MemberExpression[object.name=/^(Buffer|Iterator|document|localStorage)$/]',
    ].join(),
    message: 'This API is missing from Hermes on iOS, Android or both.',
  },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
      '[object.callee.object.name!="Object"][property.name!="next"]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: 'MemberExpression[property.name="localeCompare"]',
    message: 'Use compareText: Hermes creates a native collator for every call.',
  },
  {
    selector: 'JSXAttribute[name.name="aria-live"]',
    message: 'iOS ignores aria-live. Use useAnnouncement or useChangeAnnouncement.',
  },
];

const COLOR_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Take colours from src/theme.',
};

module.exports = defineConfig(
  globalIgnores(['**/{.cache,.expo,dist,lib}/', '{android,ios,coverage}/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-warning-comments': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: TYPESCRIPT_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      // TypeScript checks these, and the import plugin would parse every dependency to repeat it.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-default-export': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...packageZones] },
      ],
      'no-restricted-syntax': ['error', ...STAND_IN_RESTRICTIONS],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...STAND_IN_RESTRICTIONS,
        ...PHONE_RESTRICTIONS,
        COLOR_RESTRICTION,
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'lucide-react-native'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import a subpath: Metro bundles everything that an index file exports.',
          })),
          patterns: [
            {
              group: ['**/functions/**', '@sorrel/functions', '@sorrel/functions/**'],
              allowTypeImports: true,
              message: 'The app imports only types from the server.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/domain/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...STAND_IN_RESTRICTIONS, ...PHONE_RESTRICTIONS] },
  },
  // Catalog content is data, whose length says nothing about its complexity.
  { files: ['functions/catalog/**'], rules: { 'max-lines': 'off' } },
);
