const { readdirSync } = require('node:fs');
const path = require('node:path');

const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const importSortPlugin = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx,mjs}'];
const PAGE_DIRECTORIES = readdirSync(path.join(__dirname, 'src/pages'));

const LAYER_ZONES = [
  { target: './src/shared', from: './src', except: ['./shared'] },
  { target: './src/services', from: './src', except: ['./services', './shared'] },
  ...PAGE_DIRECTORIES.map(directory => ({
    target: `./src/pages/${directory}`,
    from: './src',
    except: [...new Set([`./pages/${directory}`, './pages/common', './services', './shared'])],
  })),
  { target: './src', from: './server' },
  { target: './server', from: './src', except: ['./shared/domain'] },
];
const RELEASE_ZONES = [
  { target: ['./src', './server', './index.js'], from: ['./dev', './test', './benchmarks'] },
];

// Node provides these, so tests cannot detect that Hermes does not.
const HERMES_UNSUPPORTED_PROPERTIES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
  { property: 'formatToParts' },
  { property: 'toSorted' },
].map(restriction => ({ ...restriction, message: 'Hermes does not support it.' }));

module.exports = [
  { ignores: ['android/', 'build/', 'ios/'] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin, 'simple-import-sort': importSortPlugin },
    languageOptions: { globals: { performance: 'readonly' } },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } },
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, ...RELEASE_ZONES] }],
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      'no-restricted-properties': ['error', ...HERMES_UNSUPPORTED_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
          message: 'iOS ignores live regions. Use useAnnouncement.',
        },
        {
          selector: 'Property[key.name=/^outline(Style|Width)$/]',
          message: 'Reset browser focus rings in dev/preview/preview.css.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import from lucide-react-native/icons/<name>.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmSheet.' },
      ],
      'react-native/no-raw-text': ['error', { skip: ['SvgText'] }],
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: [...TEST_FILES, 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: 'readonly' } },
    rules: { 'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }] },
  },
  {
    files: ['*.config.js', '**/*.mjs', 'server/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/**', 'test/e2e/**'], languageOptions: { globals: globals.browser } },
];
