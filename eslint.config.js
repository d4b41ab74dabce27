const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'api',
  'contexts',
  'services',
  'utils',
  'constants',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
}));

module.exports = [
  { ignores: ['server/', '**/dist/', '**/.expo/', 'android/', 'ios/'] },
  ...expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-undef': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/default': 'error',
      'import/named': 'error',
      // The rule's strongly connected component pass takes longer than the search that it saves.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      // On a phone, a leaked 0 or empty string outside <Text> throws.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator='&&']",
          message: 'Use a ternary that ends in null.',
        },
      ],
      // These index files would add every icon and locale to the bundle.
      'no-restricted-imports': ['error', 'lucide-react-native', 'date-fns'],
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: '.', from: ['dev', 'test', 'e2e', 'server'] }, ...layerZones] },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'test/**', 'benchmarks/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'e2e/**', 'plugins/**'],
    languageOptions: { globals: globals.node },
  },
];
