const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Top to bottom: a layer imports only the layers after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'context',
  'services',
  'utils',
  'locales',
  'constants',
  'types',
];
const TOOLING = ['dev', 'e2e', 'scripts', 'tests'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), ...TOOLING],
}));

module.exports = defineConfig([
  globalIgnores(['backend/', 'types/generated/', '**/dist/', '**/.expo/', 'playwright-report/']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-empty': 'error',
      // tsc reports these, and the rules parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', `{${LAYERS.join(',')}}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, { target: 'index.tsx', from: TOOLING }] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['{app,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['axios', '@react-native-async-storage/*', 'expo-secure-store'],
              message: 'Screens and components reach the network and storage through hooks.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in constants/.',
        },
        {
          selector: 'Property[key.name=/^(fontSize|border.*Radius)$/] > Literal[value!=0]',
          message: 'Font size and radius literals belong in constants/.',
        },
      ],
    },
  },
]);
