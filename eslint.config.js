const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// A layer may import only the layers listed after it.
const LAYERS = [
  'navigation',
  'screens',
  'layouts',
  'components',
  'hooks',
  'feedback',
  'types',
  'store',
  'services',
  'lib',
];

const layerZones = LAYERS.flatMap((directory, layerIndex) =>
  LAYERS.slice(0, layerIndex).map((higherDirectory) => ({
    target: `./src/${directory}`,
    from: `./src/${higherDirectory}`,
  })),
);

const screenAreaZones = readdirSync(`${__dirname}/src/screens`).map((area) => ({
  target: `./src/screens/${area}`,
  from: './src/screens',
  except: [`./${area}`],
}));

const productionZone = { target: ['./src', './index.ts'], from: ['./dev', './test'] };

const ROOT_IMPORTS = ['lucide-react-native', 'heroui-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: the root import bundles the whole package.',
}));

const GUARD_MESSAGE = "Use the app's own component, which has the double-tap guard.";
const UNGUARDED_COMPONENTS = [
  {
    name: 'react-native',
    importNames: ['Pressable', 'TouchableOpacity', 'Button'],
    message: GUARD_MESSAGE,
  },
  { name: 'heroui-native/button', importNames: ['Button'], message: GUARD_MESSAGE },
  {
    name: '@shopify/flash-list',
    importNames: ['FlashList'],
    message: 'Use RecyclerList, which ignores a late layout event.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const NETWORK_MESSAGE = 'The app makes no network request.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'src/uniwind-types.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      // These parse every imported package, and tsc reports the same faults.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      'max-lines-per-function': ['error', { max: 100, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      // An async function without await turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenAreaZones, productionZone] },
      ],
      'no-restricted-imports': ['error', ...ROOT_IMPORTS, ...UNGUARDED_COMPONENTS],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
          message: HERMES_MESSAGE,
        },
        {
          selector:
            'CatchClause[param=null], CallExpression[callee.property.name="catch"] > :function[params.length=0], Identifier[name="allSettled"]',
          message: "Keep the error's cause: rethrow it, or pass it to reportError.",
        },
        {
          selector: 'Identifier[name="__DEV__"], Literal[value="web"]',
          message: 'Code for the browser preview belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['src/components/{Pressable,BaseButton,RecyclerList}.tsx'],
    rules: { 'no-restricted-imports': ['error', ...ROOT_IMPORTS] },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/services/createDeviceServices.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['*.service'],
              allowTypeImports: true,
              message: 'Only createDeviceServices imports a device implementation.',
            },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, extends: [jestPlugin.configs['flat/recommended']] },
  {
    files: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
      'max-lines-per-function': 'off',
    },
  },
]);
