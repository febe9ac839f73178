const { readdirSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SHARED_DIRECTORIES = [
  'api',
  'calendar',
  'components',
  'device',
  'forms',
  'i18n',
  'offline',
  'session',
  'theme',
].map((name) => `./src/${name}`);

// Jest and the browser have these, so no test would fail.
const APIS_MISSING_FROM_HERMES = [
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];

const featureNames = readdirSync(path.join(__dirname, 'src/features'));

const importZones = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './tests'],
    message: 'The phone app must work with dev/ and tests/ deleted.',
  },
  { target: SHARED_DIRECTORIES, from: ['./src/features', './src/navigation'] },
  { target: './src/features', from: './src/navigation' },
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`, ...featureNames.map((otherName) => `./${otherName}/index.js`)],
    message: 'Import another feature through its index.js.',
  })),
];

module.exports = defineConfig([
  { ignores: ['**/build', 'server', '**/.expo', 'src/api/generated'] },
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: ['**/*.test.{js,jsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'sessionStorage'],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/<name>; the index adds 1.9 MB.',
        },
        { name: 'date-fns', message: 'Import date-fns/<function>; the index adds 200 KB.' },
        {
          name: 'react-native-paper',
          importNames: ['MD3DarkTheme', 'MD3LightTheme'],
          message: 'Import DefaultTheme; these bypass Paper’s Babel plugin and add 400 KB.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_FROM_HERMES.map((api) => ({
          ...api,
          message: 'Hermes lacks it on iOS or Android.',
        })),
      ],
    },
  },
  {
    files: ['**/*.test.{js,jsx}', 'tests/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.{js,mjs}', 'bench/**/*.js', '**/*.mjs'],
    languageOptions: { globals: globals.node },
    // Playwright fixtures receive a callback named `use`, which is not a React hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
